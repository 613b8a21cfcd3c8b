import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { Button, EmptyState, useCardColumns } from '@/shared';
import type { NoteFilter } from '../lib/filter';
import type { Note } from '../lib/note';
import { useText } from '../strings';
import { NoteCard } from './NoteCard';

interface NoteListProps {
  matches: readonly Note[];
  filter: NoteFilter;
  onClear(): void;
}

const idOf = (note: Note) => note.id;
const shapeOf = (note: Note) => note.type;
const renderNote = ({ item }: { item: Note }) => <NoteCard note={item} />;

export const NoteList = memo(function NoteList({ matches, filter, onClear }: NoteListProps) {
  const t = useText();
  const columns = useCardColumns();
  const list = useRef<FlashListRef<Note>>(null);

  useEffect(() => list.current?.scrollToTop(), [filter]);

  return (
    <FlashList
      key={columns.numColumns}
      {...columns}
      ref={list}
      data={matches}
      keyExtractor={idOf}
      getItemType={shapeOf}
      renderItem={renderNote}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState icon="search" title={t('noMatches')} message={t('noMatchesMessage')}>
          <Button tone="card" label={t('clearFilters')} onPress={onClear} />
        </EmptyState>
      }
    />
  );
});
