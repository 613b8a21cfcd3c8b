import { useSelector } from '@legendapp/state/react';
import { View } from 'react-native';
import { formatClock } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Button, Text } from '@/shared';
import { radius, space, themedStyles } from '@/theme';
import { studioOf } from '../lib/stores';
import { LIMIT_SEC } from '../lib/takes';
import { useText } from '../strings';

const LAST_MINUTE = LIMIT_SEC - 60;

export function TimerPill() {
  const t = useText();
  const styles = useStyles();
  const studio = studioOf(useServices());
  const running = useSelector(studio.phase) === 'recording';
  const seconds = useSelector(studio.elapsedSec);
  const elapsed = formatClock(seconds);
  const limit = formatClock(LIMIT_SEC);

  return (
    <View style={styles.pill}>
      <View style={[styles.lamp, running && styles.lit]} />
      <Text
        role="timer"
        aria-label={t('elapsed', { elapsed, limit })}
        variant="label"
        color={seconds >= LAST_MINUTE ? 'danger' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {`${elapsed} / ${limit}`}
      </Text>
      <Button compact icon="square" label={t('stop')} busy={!running} onPress={() => studio.stop('asked')} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    padding: 3,
    paddingStart: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  lamp: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.edge },
  lit: { backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
}));
