import { StyleSheet, View } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { Button, EmptyState, Spinner } from '@/shared';
import { useText } from '../strings';

/** Stands in for notes that are still being read from storage, or could not be. */
export function NotesPending({ failed, retry }: { failed: boolean; retry(): void }) {
  const t = useText();
  const common = useCommonText();
  return failed ? (
    <EmptyState icon="alert-triangle" tone="warning" title={t('loadFailed')} message={t('loadFailedMessage')}>
      <Button label={common('retry')} onPress={retry} />
    </EmptyState>
  ) : (
    <View style={styles.centre}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
