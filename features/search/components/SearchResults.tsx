import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { EmptyState, Spinner, Text } from '@/shared';
import { space } from '@/theme';
import { useBookSearch } from '../hooks/useBookSearch';
import { MAX_HITS, type Hit } from '../lib/findings';
import { useText } from '../strings';
import { BookChips } from './BookChips';
import { HitCard } from './HitCard';
import { FailedNotice, IndexingNotice, TextlessNotice } from './SearchNotices';

/** A page to open, and the phrase to mark on it. */
export interface Place {
  page: number;
  find: string;
}

interface SearchResultsProps {
  /** A new array starts the search again. */
  books: readonly ReadyBook[];
  query: string;
  /** False where a heading names the one book already. */
  namesBooks?: boolean;
  /** Set while another screen is on top. */
  paused?: boolean;
  padding: ViewStyle;
  onPick(bookId: string, place: Place): void;
}

/** With fewer hits than this, all are a short scroll away. */
const CHIPS_FROM = 8;

/** The pages of some books on which a query occurs. */
export function SearchResults(props: SearchResultsProps) {
  const { books, query, namesBooks = true, paused = false, padding, onPick } = props;
  const t = useText();
  const { result, retry } = useBookSearch(books, query.trim(), paused);
  const [only, setOnly] = useState<{ query: string; bookId: string | null } | null>(null);
  const list = useRef<FlashListRef<Hit>>(null);
  const chosen = only?.query === result?.query ? (only?.bookId ?? null) : null;
  const shown = useMemo(
    () => (chosen ? result?.hits.filter(({ book }) => book.bookId === chosen) : result?.hits),
    [result, chosen],
  );
  useEffect(() => list.current?.scrollToTop(), [result?.query]);

  if (!result) return null;
  const { hits, stage, capped, failed, textless, query: find } = result;
  const scans = textless.length > 0 ? <TextlessNotice books={textless} /> : null;

  const header = (
    <View style={styles.header}>
      {stage === 'indexing' && <IndexingNotice progress={result.progress} />}
      {failed.length > 0 && <FailedNotice books={failed} onRetry={retry} />}
      {hits.length === 0 && scans}
      {hits.length >= CHIPS_FROM && (
        <BookChips hits={hits} chosen={chosen} onChoose={(bookId) => setOnly({ query: find, bookId })} />
      )}
      {hits.length > 0 && (
        <Text variant="small" color="muted" role="status" style={styles.total}>
          {capped ? t('capped', { total: MAX_HITS }) : t('found', { count: hits.length })}
        </Text>
      )}
    </View>
  );
  const empty = (
    <>
      {find === '' && <EmptyState icon="file-text" title={t('promptTitle')} message={t('prompt')} />}
      {find !== '' && stage === 'reading' && <Spinner />}
      {find !== '' && stage === 'done' && (
        <EmptyState icon="search" title={t('noneTitle')} message={t('none')} />
      )}
    </>
  );

  return (
    <FlashList
      ref={list}
      data={shown}
      keyExtractor={({ book, page }) => `${page}:${book.bookId}`}
      renderItem={({ item }) => (
        <HitCard
          hit={item}
          query={find}
          namesBook={namesBooks}
          onPress={() => {
            Keyboard.dismiss();
            onPick(item.book.bookId, { page: item.page, find });
          }}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={textless.length < books.length ? empty : null}
      ListFooterComponent={hits.length > 0 ? scans : null}
      contentContainerStyle={padding}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  total: { paddingHorizontal: space.xs },
});
