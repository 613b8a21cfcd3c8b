import { StyleSheet } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { useCommonText } from '@/lib/i18n';
import { Banner, Button, Card, ProgressTrack, Text } from '@/shared';
import { space } from '@/theme';
import { useText } from '../strings';

// Each notice says what a search has not covered, so that a missing hit is never a mystery.

const NAMED_BOOKS = 3;

function useTitles(books: ReadyBook[]): string {
  const t = useText();
  const named = books.slice(0, NAMED_BOOKS).map(({ title }) => t('quoted', { title }));
  const rest = books.length - named.length;
  return [...named, ...(rest > 0 ? [t('others', { total: rest })] : [])].join(t('comma'));
}

export function IndexingNotice({ progress }: { progress: number }) {
  const t = useText();
  return (
    <Card style={styles.card}>
      <Text variant="small" color="muted">
        {t('indexingShare', { percent: Math.floor(progress * 100) })}
      </Text>
      <ProgressTrack value={progress} label={t('indexing')} />
    </Card>
  );
}

export function FailedNotice({ books, onRetry }: { books: ReadyBook[]; onRetry(): void }) {
  const t = useText();
  const common = useCommonText();
  const retry = <Button compact tone="plain" label={common('retry')} onPress={onRetry} />;
  return <Banner icon="alert-triangle" message={`${t('failed')} ${useTitles(books)}.`} action={retry} />;
}

export function TextlessNotice({ books }: { books: ReadyBook[] }) {
  const t = useText();
  return (
    <Banner tone="neutral" icon="image" message={`${t('textless')} ${useTitles(books)}. ${t('scans')}`} />
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
