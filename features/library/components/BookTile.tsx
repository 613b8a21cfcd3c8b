import { useSelector } from '@legendapp/state/react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalogOf } from '@/features/catalog';
import { percentOf } from '@/features/downloads';
import { useServices } from '@/lib/services';
import { Badge, openBook, Tap, Text } from '@/shared';
import { radius, space } from '@/theme';
import type { ShelfBook } from '../lib/shelf';
import { useText } from '../strings';
import { Cover } from './Cover';

export const BookTile = memo(function BookTile({ book, width }: { book: ShelfBook; width: number }) {
  const t = useText();
  const { bookId, title, subject, edition, ready } = book;
  const catalog = catalogOf(useServices());
  const isOutdated = useSelector(() => (catalog.find(bookId)?.edition ?? edition) !== edition);

  return (
    <Tap testID={`tile-${bookId}`} onPress={() => openBook(bookId)} style={[styles.tile, { width }]}>
      <Cover book={ready} width={width} />
      <View style={styles.words}>
        <Text variant="book" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.subject}>
            {subject}
          </Text>
          <Text variant="caption" color="muted" aria-hidden>
            ·
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.edition}>
            {edition}
          </Text>
        </View>
      </View>
      <View style={styles.corner}>
        {!ready && <Badge tone="warning" icon="alert-circle" label={t('missing')} />}
        {ready && isOutdated && <Badge tone="accent" icon="arrow-up-circle" label={t('newEdition')} />}
        {ready?.lastReadAt && (
          <Badge tone="card" label={t('percent', { percent: percentOf(ready.lastPage, ready.pageCount) })} />
        )}
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md },
  words: { gap: 2, paddingHorizontal: 2, paddingVertical: space.sm },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  subject: { flexShrink: 1 },
  edition: { flexShrink: 0, maxWidth: '50%' },
  corner: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.sm,
  },
});
