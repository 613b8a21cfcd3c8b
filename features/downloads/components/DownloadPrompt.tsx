import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/shared';
import { size, space } from '@/theme';
import { useBookView } from '../hooks/useBooks';
import { useBookText } from '../strings/book';
import { BookButtons } from './BookButtons';
import { BookStatus } from './BookStatus';

/** Offers a book that is not on the device, then shows its progress. Nothing once it can be read. */
export function DownloadPrompt({ bookId }: { bookId: string }) {
  const t = useBookText();
  const view = useBookView(bookId);
  if (view?.readable) return null;
  return (
    <View>
      {' '}
      <View style={styles.prompt}>
        <Icon name="cloud-off" size={18} color="muted" />
        <View style={styles.words}>
          <Text variant="label" color="muted">
            {t('notDownloaded')}
          </Text>
          {!view && (
            <Text variant="caption" color="muted">
              {t('withdrawn')}
            </Text>
          )}
        </View>
        {view?.state === 'not_downloaded' && <BookButtons view={view} />}
      </View>
      {view && view.state !== 'not_downloaded' && <BookStatus view={view} />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
  words: { flex: 1 },
});
