import { useSelector } from '@legendapp/state/react';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Card, ProgressTrack, Text } from '@/shared';
import { space, type ColorName } from '@/theme';
import { booksOf, downloadsOf, type QueueSummary } from '../lib';
import { bookText } from '../strings/book';
import { useListText } from '../strings/list';
import { amountAndSpeed, percentOf, queueHeadline, timeLeft } from '../wording/progress';
import { BatchButtons } from './BatchButtons';

interface SummaryProps {
  bookIds: readonly string[];
  summary: QueueSummary;
}

/** Overall progress while the queue has work, and otherwise how many of the listed books are here. */
export function SummaryCard({ bookIds }: Pick<SummaryProps, 'bookIds'>) {
  const downloads = downloadsOf(useServices());
  const summary = useDeferredValue(useSelector(() => downloads.summary()));
  return <Summary bookIds={bookIds} summary={summary} />;
}

const Summary = memo(function Summary({ bookIds, summary }: SummaryProps) {
  const unfinished = summary.active + summary.paused > 0;
  if (bookIds.length === 0 && !unfinished) return null;
  return (
    <Card testID="downloads-summary" style={styles.card}>
      {unfinished ? <QueueMeter summary={summary} /> : <ShelfMeter bookIds={bookIds} summary={summary} />}
      <BatchButtons bookIds={bookIds} anyActive={summary.active > 0} anyPaused={summary.paused > 0} />
    </Card>
  );
});

function QueueMeter({ summary }: Pick<SummaryProps, 'summary'>) {
  const t = useListText();
  const downloads = downloadsOf(useServices());
  const state = useSelector(() => downloads.queueState());
  const { active, bytesDone, bytesTotal, secondsLeft } = summary;
  return (
    <Meter
      title={queueHeadline(summary, state)}
      figure={t('percent', { percent: percentOf(bytesDone, bytesTotal) })}
      value={bytesDone / bytesTotal}
      color={active > 0 && state === 'queued' ? 'accent' : 'warning'}
      detail={joinFacts(amountAndSpeed(summary), timeLeft(secondsLeft))}
    />
  );
}

function ShelfMeter({ bookIds, summary: { failed } }: SummaryProps) {
  const t = useListText();
  const listed = new Set(bookIds);
  const books = booksOf(useServices());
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
