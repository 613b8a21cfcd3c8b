import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { joinFacts } from '@/lib/i18n';
import { ProgressTrack, Text, useFill } from '@/shared';
import { size, space, themedStyles } from '@/theme';
import { useReadyBook } from '../hooks/useBooks';
import type { BookView } from '../lib';
import { useBookText } from '../strings/book';
import { causeOf, explain } from '../wording/problem';
import { amountAndSpeed, nextTry, timeLeft } from '../wording/progress';
import { BookButtons } from './BookButtons';
import { STATE_LOOKS, StateBadge } from './StateBadge';

const TRACK = 3;
/** The room that a short badge needs at the usual text size. */
const BADGE_ROOM = 80;

const hasBegun = ({ state, bytesDone }: BookView) =>
  state === 'downloading' ||
  (bytesDone > 0 && state !== 'ready' && state !== 'corrupt' && state !== 'missing');

function useFacts(view: BookView): string | undefined {
  const t = useBookText();
  const ready = useReadyBook(view.book.id);
  if (hasBegun(view)) return amountAndSpeed(view);
  if (view.state === 'waiting_wifi') return t('wifiOnly');
  if (!view.inCatalog) return t('withdrawn');
  if (!ready) return undefined;
  if (view.hasUpdate) return t('oldEdition', { edition: ready.edition });
  const onCard = ready.pdf.root === 'external';
  return joinFacts(t('pages', { count: ready.pageCount }), onCard && t('onCard'));
}

/**
 * A book's progress, state and main button. It keeps one height from tap to ready, through pauses and
 * retries, and grows only to explain a problem that waits for the student.
 */
export function BookStatus({ view, badgeID }: { view: BookView; badgeID?: string }) {
  const styles = useStyles();
  const { book, state, problem, retryAt } = view;
  const facts = useFacts(view);
  const { ink } = useFill(STATE_LOOKS[state].tone);
  const stuck = (state === 'failed' || state === 'corrupt') && retryAt === null;
  const detail = problem ? !stuck && causeOf(problem, view) : facts;
  const { fontScale } = useWindowDimensions();
  const wrapping = fontScale > 1 && styles.wrapping;
  const remaining = timeLeft(view.secondsLeft);

  return (
    <View style={styles.status}>
      {hasBegun(view) ? (
        <ProgressTrack value={view.fraction} label={book.title} color={ink} height={TRACK} />
      ) : (
        <View style={styles.rule} />
      )}
      <View style={[styles.line, wrapping]}>
        <View style={[styles.words, { flexBasis: BADGE_ROOM * fontScale }]}>
          <View style={[styles.state, wrapping]}>
            <StateBadge view={view} testID={badgeID} />
            {remaining && <Caption numberOfLines={1}>{remaining}</Caption>}
            {retryAt !== null && <Countdown key={retryAt} until={retryAt} />}
          </View>
          {detail && <Caption>{detail}</Caption>}
        </View>
        <BookButtons view={view} />
      </View>
      {problem && stuck && (
        <Text variant="small" color="danger" style={styles.explanation}>
          {explain(problem, view)}
        </Text>
      )}
    </View>
  );
}

function Caption(props: { children: string; numberOfLines?: number }) {
  return <Text variant="caption" color="muted" style={useStyles().caption} {...props} />;
}

function Countdown({ until }: { until: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return <Caption>{nextTry(Math.ceil((until - now) / 1000))}</Caption>;
}

const useStyles = themedStyles((colors) => ({
  status: { gap: space.sm },
  rule: { height: 1, marginVertical: (TRACK - 1) / 2, backgroundColor: colors.well },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target + space.xs },
  wrapping: { flexWrap: 'wrap' },
  explanation: { marginBottom: space.xs },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
