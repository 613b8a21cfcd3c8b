import { useSelector } from '@legendapp/state/react';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { formatBytes, joinFacts } from '@/lib/i18n';
import { useServices, type StorageRoot, type Volume } from '@/lib/services';
import { useSetting } from '@/lib/settings';
import { Button, Chip, EmptyState, Segments, Text, useContentFrame } from '@/shared';
import { space, themedStyles } from '@/theme';
import { moverOf, storedBooks, totalBytes, type StoredBook } from '../lib';
import { otherRoot } from '../lib/movePlan';
import { useVolumeText } from '../strings/volumes';
import { BookChoice } from './BookChoice';

const byGradeThenTitle = (a: StoredBook, b: StoredBook) =>
  (Number(a.gradeId) || 0) - (Number(b.gradeId) || 0) || a.title.localeCompare(b.title);

/** Picks books on one volume, and copies or moves them to the other. */
export function BookPicker({ volumes }: { volumes: readonly Volume[] }) {
  const t = useVolumeText();
  const styles = useStyles();
  const services = useServices();
  const { padding } = useContentFrame();
  const [from, setFrom] = useState(useSetting('storageRoot'));
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  const to = otherRoot(from);
  const books = useSelector(() =>
    storedBooks(services)
      .filter(({ roots }) => roots.includes(from))
      .sort(byGradeThenTitle),
  );
  const chosen = books.filter(({ bookId }) => ticked.has(bookId));
  const allChosen = chosen.length === books.length;
  const bytes = totalBytes(chosen);
  const freeBytes = volumes.find(({ root }) => root === to)?.freeBytes ?? 0;

  function turn(root: StorageRoot): void {
    setFrom(root);
    setTicked(new Set());
  }

  function toggle(bookId: string): void {
    const next = new Set(ticked);
    if (!next.delete(bookId)) next.add(bookId);
    setTicked(next);
  }

  function begin(kind: 'copy' | 'move'): void {
    const bookIds = chosen.map(({ bookId }) => bookId);
    void moverOf(services).transfer(kind, bookIds, to);
    router.replace('/settings/move');
  }

  const header = (
    <View style={styles.header}>
      <Segments
        label={t('direction')}
        value={from}
        onChange={turn}
        options={volumes.map(({ root }) => ({ value: root, label: t(`to_${otherRoot(root)}`) }))}
      />
      {books.length === 0 ? (
        <EmptyState icon="book" title={t('noBooks')} message={t(`noBooks_${from}`)} />
      ) : (
        <View style={[styles.line, styles.wrapping]}>
          <View style={styles.tally}>
            <Text variant="strong">
              {joinFacts(
                t('chosen', { chosen: chosen.length, total: books.length }),
                bytes > 0 && formatBytes(bytes),
              )}
            </Text>
            <Text variant="small" color={bytes > freeBytes ? 'danger' : 'muted'}>
              {joinFacts(t(`name_${to}`), t('free', { size: formatBytes(freeBytes) }))}
            </Text>
          </View>
          <Chip
            label={t('selectAll')}
            selected={allChosen}
            onPress={() => setTicked(new Set(allChosen ? [] : books.map(({ bookId }) => bookId)))}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={books}
        keyExtractor={({ bookId }) => bookId}
        renderItem={({ item }) => (
          <BookChoice book={item} chosen={ticked.has(item.bookId)} onToggle={() => toggle(item.bookId)} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: padding.paddingHorizontal }}
      />
      {books.length > 0 && (
        <View style={[styles.footer, padding]}>
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
            {t('difference')}
          </Text>
          <View style={styles.line}>
            {(['copy', 'move'] as const).map((kind) => (
              <Button
                key={kind}
                label={t(kind)}
                tone={kind === 'copy' ? 'card' : 'solid'}
                disabled={chosen.length === 0}
                onPress={() => begin(kind)}
                style={styles.fill}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { gap: space.lg, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  tally: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  footer: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
