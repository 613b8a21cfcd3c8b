import { ScrollView } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { Button, EmptyState } from '@/shared';
import { size, themedStyles } from '@/theme';
import { useText } from '../strings';

export function PageFailure({ onRetry }: { onRetry(): void }) {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title={t('pageFailed')}
        message={t('pageFailedMessage')}
      >
        <Button label={common('retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
  content: { flexGrow: 1, paddingVertical: size.target },
}));
