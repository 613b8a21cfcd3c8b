import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { Platform, StyleSheet, View } from 'react-native';
import { formatClock } from '@/lib/i18n';
import { Card, IconButton, ProgressTrack, Text } from '@/shared';
import { space } from '@/theme';
import { useText } from '../strings';

const SKIP_SECONDS = 15;
/** A player that has finished rests this close to its duration. */
const END_SECONDS = 0.2;
/** Playback runs left to right in Arabic too, as it does in the system's video controls. */
const UNMIRRORED = Platform.OS === 'web' ? { dir: 'ltr' } : { style: { direction: 'ltr' } as const };

/** The system's controls hide themselves over a picture, which a voice lesson does not have. */
export function VoiceControls({ player }: { player: VideoPlayer }) {
  const t = useText();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const position = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  const duration = Number.isFinite(player.duration) ? player.duration : position;

  function toggle() {
    if (isPlaying) return player.pause();
    if (player.duration - player.currentTime < END_SECONDS) player.replay();
    player.play();
  }

  return (
    <View {...UNMIRRORED}>
      <Card style={styles.card}>
        <ProgressTrack label={t('recording')} value={position / duration} />
        <View style={styles.row}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6} style={styles.time}>
            {formatClock(position)}
          </Text>
          <View style={styles.row}>
            <IconButton icon="rewind" label={t('rewind')} onPress={() => player.seekBy(-SKIP_SECONDS)} />
            <IconButton
              tone="solid"
              icon={isPlaying ? 'pause' : 'play'}
              label={t(isPlaying ? 'pause' : 'play')}
              onPress={toggle}
            />
            <IconButton icon="fast-forward" label={t('skip')} onPress={() => player.seekBy(SKIP_SECONDS)} />
          </View>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6} style={styles.time}>
            {formatClock(duration)}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  time: { fontVariant: ['tabular-nums'] },
});
