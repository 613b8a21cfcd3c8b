import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, EmptyState, goToTab, useContentFrame } from '@/shared';
import { size, space } from '@/theme';
import { useBookView } from '../hooks/useBooks';
import type { DisplayState } from '../lib';
import { useBookText } from '../strings/book';
import { bookFacts, BookHeading } from './BookHeading';
import { BookStatus } from './BookStatus';

const LOOKS = {
  unknown: { icon: 'help-circle', tone: 'neutral' },
  notDownloaded: { icon: 'download', tone: 'accent' },
  onItsWay: { icon: 'download-cloud', tone: 'accent' },
  stopped: { icon: 'pause', tone: 'warning' },
  away: { icon: 'hard-drive', tone: 'warning' },
  damaged: { icon: 'alert-triangle', tone: 'danger' },
} as const;

const REASONS: Partial<Record<DisplayState, keyof typeof LOOKS>> = {
  not_downloaded: 'notDownloaded',
  paused: 'stopped',
  failed: 'stopped',
  missing: 'away',
  corrupt: 'damaged',
};

/** Fills a screen: says why a book cannot be opened, and offers the way to get it. */
export function BookUnavailable({ bookId }: { bookId: string }) {
  const t = useBookText();
  const view = useBookView(bookId);
  const { padding } = useContentFrame(size.sheet);
  const reason = view ? (REASONS[view.state] ?? 'onItsWay') : 'unknown';
  return (
    <ScrollView contentContainerStyle={[styles.page, padding]}>
      <View>
        <EmptyState {...LOOKS[reason]} title={t(reason)} message={t(`${reason}Message`)}>
          {!view && <Button label={t('toDownloads')} onPress={() => goToTab('downloads')} />}
        </EmptyState>
      </View>
      {view && (
        <Card style={styles.card}>
          <BookHeading book={view.book} readable={false} facts={bookFacts(view.book)} />
          <BookStatus view={view} />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  card: { gap: space.md, padding: space.md, paddingBottom: space.sm },
});
