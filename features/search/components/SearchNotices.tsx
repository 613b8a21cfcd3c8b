import { StyleSheet } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { Banner, Button, Card, ProgressTrack, Text } from '@/shared';
import { useCommonText } from '@/lib/i18n';
import { space } from '@/theme';
import type { SearchResult } from '../lib/findings';
import { useText } from '../strings';

const NAMED_BOOKS = 3;

/** Says what a search has not covered, so that a missing hit is never a mystery. */
export function SearchNotices({ result, onRetry }: { result: SearchResult; onRetry(): void }) {
  const t = useText();
  const common = useCommonText();
  const { stage, progress, textless, failed } = result;

  function titles(books: ReadyBook[]): string {
    const named = books.slice(0, NAMED_BOOKS).map(({ title }) => t('quoted', { title }));
    const rest = books.length - named.length;
    return [...named, ...(rest > 0 ? [t('others', { total: rest })] : [])].join(t('comma'));
  }

  return (
    <>
      {stage === 'indexing' && (
        <Card style={styles.card}>
          <Text variant="small" color="muted">
            {t('indexingShare', { percent: Math.floor(progress * 100) })}
          </Text>
          <ProgressTrack value={progress} label={t('indexing')} />
        </Card>
      )}
      {failed.length > 0 && (
        <Banner
          icon="alert-triangle"
          message={`${t('failed')} ${titles(failed)}.`}
          action={<Button compact tone="plain" label={common('retry')} onPress={onRetry} />}
        />
      )}
      {textless.length > 0 && (
        <Banner tone="neutral" icon="image" message={`${t('textless')} ${titles(textless)}. ${t('scans')}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
