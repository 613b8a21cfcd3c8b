import { StyleSheet, View } from 'react-native';
import { percentOf } from '@/features/downloads';
import { formatBytes, joinFacts, useCommonText } from '@/lib/i18n';
import { Button, Card, EmptyState, ProgressTrack, Text, type IconName } from '@/shared';
import { size, space } from '@/theme';
import type { WorkProgress } from '../lib';
import { useMoveText } from '../strings/move';

interface WorkingProps {
  icon: IconName;
  title: string;
  message: string;
  progress: WorkProgress;
  onCancel(): void;
}

/** Long work that goes through the books one by one. */
export function Working({ progress, onCancel, ...heading }: WorkingProps) {
  const t = useMoveText();
  const common = useCommonText();
  const { booksDone, booksTotal: total, bytesDone, bytesTotal } = progress;
  const step = t('step', { current: Math.min(booksDone + 1, total), total });
  return (
    <View style={styles.block}>
      <View>
        <EmptyState {...heading} />
      </View>
      <Card style={styles.card}>
        <View style={styles.line}>
          <Text variant="book" numberOfLines={1} style={styles.fill}>
            {progress.title ?? t('moment')}
          </Text>
          <Text variant="strong" color="accent">{`${percentOf(bytesDone, bytesTotal)}%`}</Text>
        </View>
        <ProgressTrack value={bytesDone / bytesTotal} label={heading.title} height={6} />
        {total > 0 && (
          <Text variant="caption" color="muted">
            {joinFacts(step, formatBytes(bytesTotal))}
          </Text>
        )}
      </Card>
      <Button label={common('cancel')} tone="card" onPress={onCancel} style={styles.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: size.sheet },
  card: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.xxl },
  fill: { flex: 1 },
  cancel: { alignSelf: 'center', marginTop: space.xl },
});
