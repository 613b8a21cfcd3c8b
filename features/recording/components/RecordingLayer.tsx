import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import type { LessonRecording } from '../hooks/useLessonRecording';
import { CameraBubble } from './CameraBubble';
import { DeniedSheet } from './DeniedSheet';
import { ModeSheet } from './ModeSheet';
import { StoppedSheet } from './StoppedSheet';
import { TimerPill } from './TimerPill';

/** Lies over the Reader and lets its touches through. */
export function RecordingLayer({ recording }: { recording: LessonRecording }) {
  const { active, sheet, start, closeSheet } = recording;
  return (
    <>
      {active && <OnAir {...recording} />}
      {sheet?.name === 'modes' && <ModeSheet onChoose={start} onClose={closeSheet} />}
      {sheet?.name === 'denied' && <DeniedSheet device={sheet.device} onClose={closeSheet} />}
      {sheet?.name === 'stopped' && <StoppedSheet reason={sheet.reason} onClose={closeSheet} />}
    </>
  );
}

function OnAir({ mode, bubble }: LessonRecording) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A browser may refuse the wake lock, and releasing it then fails.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={[styles.layer, { top, bottom, marginHorizontal: Math.max(left, right) }]}>
      <TimerPill />
      {mode === 'video' && <CameraBubble ref={bubble} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    start: 0,
    end: 0,
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
});
