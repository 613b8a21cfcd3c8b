import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { Button, EmptyState, goToTab, Screen, ScrollScreen, SearchBox, useContentFrame } from '@/shared';
import { size } from '@/theme';
import { FilterBar } from '../components/FilterBar';
import { NoteList } from '../components/NoteList';
import { NotesPending } from '../components/NotesPending';
import { useNotes } from '../hooks/useNotes';
import { filterNotes, NO_FILTER, prepareSearch, type NoteFilter } from '../lib/filter';
import type { Note } from '../lib/note';
import { useText } from '../strings';

export function NotesView() {
  const t = useText();
  const common = useCommonText();
  const { notes, loaded, ...pending } = useNotes();

  if (loaded && notes.length > 0) return <NoteBrowser notes={notes} />;
  return (
    <ScrollScreen title={common('notes')} maxWidth={size.grid}>
      {loaded ? (
        <EmptyState icon="edit-3" title={t('empty')}>
          <Button label={t('toLibrary')} onPress={() => goToTab('library')} />
        </EmptyState>
      ) : (
        <NotesPending {...pending} />
      )}
    </ScrollScreen>
  );
}

function NoteBrowser({ notes }: { notes: readonly Note[] }) {
  const t = useText();
  const common = useCommonText();
  const { paddingHorizontal } = useContentFrame(size.grid).padding;
  const [filter, setFilter] = useState(NO_FILTER);
  const change = useCallback((patch: Partial<NoteFilter>) => setFilter((now) => ({ ...now, ...patch })), []);
  const clear = useCallback(() => setFilter(NO_FILTER), []);
  const applied = useDeferredValue(filter);
  const matches = useMemo(() => filterNotes(notes, applied), [notes, applied]);
  const { query, ...choices } = filter;

  useEffect(() => prepareSearch(notes), [notes]);

  return (
    <Screen title={common('notes')} maxWidth={size.grid} subtitle={t('count', { count: matches.length })}>
      <View style={{ paddingHorizontal }}>
        <SearchBox
          testID="notes-search"
          placeholder={t('search')}
          value={query}
          onChangeText={(typed) => change({ query: typed })}
        />
      </View>
      <FilterBar notes={notes} onChange={change} {...choices} />
      <NoteList matches={matches} filter={applied} onClear={clear} />
    </Screen>
  );
}
