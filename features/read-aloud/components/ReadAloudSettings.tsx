import { StyleSheet, View } from 'react-native';
import { useServices } from '@/lib/services';
import { settingsOf, TTS_RATE, useSetting } from '@/lib/settings';
import { Group, GroupRow, IconButton, showFailure, Text } from '@/shared';
import { useSpeaking } from '../hooks/useSpeaking';
import { useText } from '../strings';

const STEP = 0.25;
/** English in both languages, since that is what the voice reads. */
const SAMPLE = [{ text: 'This is how your English book will sound.', boxes: [] }];

export function ReadAloudSettings() {
  const t = useText();
  const settings = settingsOf(useServices());
  const rate = useSetting('ttsRate');
  const { current, fault, start, stop } = useSpeaking(SAMPLE);
  const changeBy = (step: number) => void settings.change({ ttsRate: rate + step }).catch(showFailure);

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        tone="soft"
        label={t('slower')}
        disabled={rate - STEP < TTS_RATE.min}
        onPress={() => changeBy(-STEP)}
      />
      <Text
        variant="strong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={styles.rate}
      >
        {`${rate}×`}
      </Text>
      <IconButton
        icon="plus"
        tone="soft"
        label={t('faster')}
        disabled={rate + STEP > TTS_RATE.max}
        onPress={() => changeBy(STEP)}
      />
    </View>
  );

  return (
    <Group label={t('readAloud')}>
      <GroupRow icon="volume-2" label={t('speed')} control={stepper} />
      <GroupRow
        icon={current ? 'stop-circle' : 'play-circle'}
        label={t(current ? 'stop' : 'sample')}
        detail={fault ? t(fault) : undefined}
        end={null}
        onPress={current ? stop : start}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  rate: { minWidth: 56, fontVariant: ['tabular-nums'] },
});
