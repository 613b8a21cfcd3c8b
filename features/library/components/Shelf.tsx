import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useContentFrame } from '@/shared';
import { size, space } from '@/theme';
import { filterShelf, type ShelfBook } from '../lib/shelf';
import { BookTile } from './BookTile';

interface ShelfProps {
  shelf: readonly ShelfBook[];
  query: string;
  header: ReactElement | null;
  empty: ReactElement;
}

const COLUMN_WIDTH = 180;
const GAP = space.lg;

export function Shelf({ shelf, query, header, empty }: ShelfProps) {
  const books = filterShelf(shelf, query);
  const { width, padding } = useContentFrame(size.grid);
  const columns = Math.max(2, Math.floor(width / COLUMN_WIDTH));
  const tileWidth = (width - GAP * (columns - 1)) / columns;
  // Whole rows, since the list's own columns are not mirrored in Arabic on the web.
  const rows = Array.from({ length: Math.ceil(books.length / columns) }, (_, row) =>
    books.slice(row * columns, (row + 1) * columns),
  );
  const list = useRef<FlashListRef<ShelfBook[]>>(null);
  useEffect(() => list.current?.scrollToTop(), [query]);

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {item.map((book, column) => (
            <BookTile key={column} book={book} width={tileWidth} />
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={padding}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GAP, paddingBottom: space.md } });
