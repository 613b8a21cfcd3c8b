import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { SearchBox, Sheet } from '@/shared';
import { space } from '@/theme';
import { useText } from '../strings';
import { SearchResults, type Place } from './SearchResults';

interface BookSearchProps {
  book: ReadyBook;
  /** The phrase that is marked now, so that its other hits are one tap away. */
  find?: string;
  onPick(place: Place): void;
}

export function BookSearchSheet({ onClose, ...search }: BookSearchProps & { onClose(): void }) {
  const t = useText();
  return (
    <Sheet title={t('searchBook')} subtitle={search.book.title} scroll={false} onClose={onClose}>
      <BookSearch {...search} />
    </Sheet>
  );
}

/** Holds the query inside the sheet's portal, where a late update cannot move the cursor. */
function BookSearch({ book, find = '', onPick }: BookSearchProps) {
  const t = useText();
  const [query, setQuery] = useState(find);
  const books = useMemo(() => [book], [book]);
  return (
    <>
      <View style={styles.padding}>
        <SearchBox
          testID="book-search-input"
          autoFocus={find === ''}
          placeholder={t('placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SearchResults
        books={books}
        query={query}
        namesBooks={false}
        padding={styles.padding}
        onPick={(_, place) => onPick(place)}
      />
    </>
  );
}

const styles = StyleSheet.create({ padding: { paddingHorizontal: space.lg, paddingBottom: space.md } });
