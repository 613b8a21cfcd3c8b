import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useContentFrame } from '@/shared';
import { size, space } from '@/theme';
import type { ShelfBook } from '../lib/shelf';
import { BookTile } from './BookTile';

interface ShelfProps {
  books: readonly ShelfBook[];
  header: ReactElement | null;
  empty: ReactElement;
}

const COLUMN_WIDTH = 180;
const GAP = space.lg;

export function Shelf({ books, header, empty }: ShelfProps) {
  const { width, padding } = useContentFrame(size.grid);
  const columns = Math.max(2, Math.floor(width / COLUMN_WIDTH));
  const tileWidth = (width - GAP * (columns - 1)) / columns;
  // Whole rows, since the list's own columns are not mirrored in Arabic on the web.
  const rows = Array.from({ length: Math.ceil(books.length / columns) }, (_, row) =>
    books.slice(row * columns, (row + 1) * columns),
  );

  return (
    <FlashList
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
