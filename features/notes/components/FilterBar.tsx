import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentFrame } from '@/shared';
import { size, space } from '@/theme';
import type { NoteFilter } from '../lib/filter';
import { COLOR_TAGS, NOTE_TYPES, type Note } from '../lib/note';
import { useText } from '../strings';
import { ChoiceFilter } from './ChoiceFilter';
import { DateFilter } from './DateFilter';
import { TagDot } from './TagDot';

interface FilterBarProps extends Omit<NoteFilter, 'query'> {
  notes: readonly Note[];
  onChange(patch: Partial<NoteFilter>): void;
}

/** The books that have notes, each under the title of its newest one. */
function booksIn(notes: readonly Note[]) {
  const titles = new Map<string, string>();
  for (const note of notes) if (!titles.has(note.bookId)) titles.set(note.bookId, note.bookTitle);
  return Array.from(titles, ([value, label]) => ({ value, label }));
}

export const FilterBar = memo(function FilterBar({ notes, onChange, ...filter }: FilterBarProps) {
  const t = useText();
  const { paddingHorizontal } = useContentFrame(size.grid).padding;
  const books = useMemo(() => booksIn(notes), [notes]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.chips, { paddingHorizontal }]}
    >
      <ChoiceFilter
        name={t('book')}
        anyLabel={t('allBooks')}
        choices={books}
        value={filter.bookId}
        onChange={(bookId) => onChange({ bookId })}
      />
      <ChoiceFilter
        name={t('type')}
        anyLabel={t('allTypes')}
        choices={NOTE_TYPES.map((value) => ({ value, label: t(value) }))}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
      <ChoiceFilter
        name={t('colour')}
        anyLabel={t('allColours')}
        choices={COLOR_TAGS.map((value) => ({
          value,
          label: t(value),
          sample: <TagDot tag={value} size={20} />,
        }))}
        value={filter.colorTag}
        onChange={(colorTag) => onChange({ colorTag })}
      />
      <DateFilter from={filter.from} to={filter.to} onChange={onChange} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: space.sm, paddingVertical: space.md },
});
