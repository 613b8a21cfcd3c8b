import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { causeOf, useDownloadBooks } from '@/features/downloads';
import { formatBytes, useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Button, EmptyState, goToTab, Group, GroupRow, showFailure } from '@/shared';
import { cleanupOf, totalBytes, type CorruptBook } from '../lib';
import { backToSettings } from '../navigation';
import { useCleanupText } from '../strings/cleanup';

/** What a check found, with the two ways to mend it: delete the files, or download them again. */
export function CorruptBooks({ books }: { books: readonly CorruptBook[] }) {
  const t = useCleanupText();
  const common = useCommonText();
  const cleanup = cleanupOf(useServices());
  const download = useDownloadBooks();
  const [stage, setStage] = useState<'found' | 'removing' | 'removed'>('found');
  const bookIds = books.map(({ bookId }) => bookId);
  const size = formatBytes(totalBytes(books));

  async function remove(): Promise<void> {
    setStage('removing');
    try {
      await cleanup.remove(bookIds);
      setStage('removed');
    } catch (error) {
      setStage('found');
      showFailure(error);
    }
  }

  const downloadAgain = (
    <Button
      label={t('again')}
      icon="download"
      disabled={stage === 'removing'}
      onPress={() => download(bookIds).then(() => goToTab('downloads'), showFailure)}
    />
  );

  if (stage === 'removed') {
    return (
      <EmptyState icon="check" tone="success" title={t('freed', { size })} message={t('freedMessage')}>
        {downloadAgain}
        <Button label={common('done')} tone="card" onPress={backToSettings} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.block}>
      <View>
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title={t('found', { count: books.length })}
          message={t('frees', { size })}
        >
          {downloadAgain}
          <Button
            label={t('remove')}
            icon="trash-2"
            tone="danger"
            busy={stage === 'removing'}
            onPress={remove}
          />
        </EmptyState>
      </View>
      <Group>
        {books.map(({ bookId, title, problem, bytes }) => (
          <GroupRow key={bookId} label={title} value={formatBytes(bytes)} detail={causeOf(problem)} />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ block: { flexGrow: 1, justifyContent: 'center' } });
