import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Card, ProgressTrack, Text } from '@/shared';
import { space, type ColorName } from '@/theme';
import { booksOf, downloadsOf } from '../lib';
import { bookText } from '../strings/book';
import { useListText } from '../strings/list';
import { amountAndSpeed, percentOf, queueHeadline, timeLeft } from '../wording/progress';
import { BatchButtons } from './BatchButtons';

/** Overall progress while the queue has work, and otherwise how many of the listed books are here. */
export function SummaryCard({ bookIds }: { bookIds: readonly string[] }) {
  const { summary } = downloadsOf(useServices());
  const unfinished = useSelector(() => summary().active + summary().paused > 0);
  if (bookIds.length === 0 && !unfinished) return null;
  return (
    <Card testID="downloads-summary" style={styles.card}>
      {unfinished ? <QueueMeter /> : <ShelfMeter bookIds={bookIds} />}
      <BatchButtons bookIds={bookIds} />
    </Card>
  );
}

function QueueMeter() {
  const downloads = downloadsOf(useServices());
  const summary = useSelector(() => downloads.summary());
  const state = useSelector(() => downloads.queueState());
  const { active, bytesDone, bytesTotal, secondsLeft } = summary;
  return (
    <Meter
      title={queueHeadline(summary, state)}
      figure={`${percentOf(bytesDone, bytesTotal)}%`}
      value={bytesDone / bytesTotal}
      color={active > 0 && state === 'queued' ? 'accent' : 'warning'}
      detail={joinFacts(amountAndSpeed(summary), timeLeft(secondsLeft))}
    />
  );
}

function ShelfMeter({ bookIds }: { bookIds: readonly string[] }) {
  const t = useListText();
  const services = useServices();
  const failed = useSelector(() => downloadsOf(services).summary().failed);
  const listed = new Set(bookIds);
  const books = booksOf(services);
  const done = useSelector(() => books.allReady().filter(({ bookId }) => listed.has(bookId)).length);
  const complete = done === listed.size;
  return (
    <Meter
      title={t('onDevice')}
      figure={bookText('amount', { done, total: listed.size })}
      value={done / listed.size}
      color={complete ? 'success' : 'accent'}
      detail={failed > 0 ? t('failed', { count: failed }) : t(complete ? 'complete' : 'invitation')}
    />
  );
}

interface MeterProps {
  title: string;
  figure: string;
  value: number;
  color: ColorName;
  detail: string;
}

function Meter({ title, figure, value, color, detail }: MeterProps) {
  return (
    <View style={styles.meter}>
      <View style={styles.headline}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="strong" color={color} style={styles.figures}>
          {figure}
        </Text>
      </View>
      <ProgressTrack value={value} label={title} color={color} height={6} />
      <Text variant="caption" color="muted" style={styles.figures}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.xl },
  meter: { flexGrow: 8, flexBasis: 300, flexShrink: 1, gap: space.sm },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
