import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { motion, radius, themedStyles } from '@/theme';
import { useCover } from '../hooks/useCover';
import { BlankCover } from './BlankCover';

interface CoverProps {
  /** Null for a book whose card is out. */
  book: ReadyBook | null;
  width: number;
}

export function Cover({ book, width }: CoverProps) {
  const styles = useStyles();
  const shape = { borderRadius: width < 100 ? radius.sm : radius.md };
  return (
    <View aria-hidden style={[styles.cover, shape, { width }]}>
      <BlankCover width={width} missing={!book} />
      {book && <FirstPage key={`${book.sha256}:${book.pdf.root}:${book.bookId}`} book={book} />}
      <View style={[styles.edge, shape]} />
    </View>
  );
}

function FirstPage({ book }: { book: ReadyBook }) {
  const styles = useStyles();
  const { uri, onError } = useCover(book);
  const [isWide, setIsWide] = useState(false);
  if (!uri) return null;
  return (
    <Image
      testID="cover"
      accessibilityLabel=""
      source={{ uri, cacheKey: book.sha256 }}
      cachePolicy="memory"
      // Cropping a landscape page to this shape would cut its title off.
      contentFit={isWide ? 'contain' : 'cover'}
      transition={motion.press}
      onLoad={({ source }) => setIsWide(source.width >= source.height)}
      onError={onError}
      style={[StyleSheet.absoluteFill, isWide && styles.mount]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { aspectRatio: 3 / 4, overflow: 'hidden' },
  edge: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.pressed },
  mount: { backgroundColor: colors.well },
}));
