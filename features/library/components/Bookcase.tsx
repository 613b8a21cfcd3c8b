import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchResults } from '@/features/search';
import { useServices } from '@/lib/services';
import { Banner, Button, EmptyState, openBook, SearchBox, useContentFrame } from '@/shared';
import { size, space } from '@/theme';
import { lastRead, type ShelfBook } from '../lib/shelf';
import { useText } from '../strings';
import { ContinueCard } from './ContinueCard';
import { InsideToggle } from './InsideToggle';
import { Shelf } from './Shelf';

/** The search field, over either the shelf that it filters or the pages that it finds. */
export function Bookcase({ shelf }: { shelf: readonly ShelfBook[] }) {
  const t = useText();
  const { padding } = useContentFrame(size.grid);
  const isFocused = useIsFocused();
  const [query, setQuery] = useState('');
  const [inside, setInside] = useState(false);
  const books = useMemo(() => shelf.flatMap(({ ready }) => ready ?? []), [shelf]);
  const resumed = query.trim() === '' ? lastRead(books) : null;

  // A tap on a book is likely next, and starting the engine is much of the wait for its first page.
  const { pdf } = useServices();
  useEffect(() => void pdf.warmUp(), [pdf]);

  const noMatch = (
    <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatch')}>
      <Button label={t('searchPages')} onPress={() => setInside(true)} />
    </EmptyState>
  );

  return (
    <>
      <View style={[styles.search, { paddingHorizontal: padding.paddingHorizontal }]}>
        <View style={styles.field}>
          <SearchBox
            testID="search-input"
            placeholder={t(inside ? 'findWords' : 'findBook')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <InsideToggle on={inside} onChange={setInside} />
        {books.length < shelf.length && (
          <Banner icon="hard-drive" message={t('cardOut')} style={styles.banner} />
        )}
      </View>
      {inside ? (
        <SearchResults books={books} query={query} paused={!isFocused} padding={padding} onPick={openBook} />
      ) : (
        <Shelf
          shelf={shelf}
          query={query}
          header={resumed && <ContinueCard book={resumed} />}
          empty={noMatch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    paddingBottom: space.sm,
  },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 320, paddingBottom: space.xs },
  banner: { width: '100%', marginVertical: space.xs },
});
