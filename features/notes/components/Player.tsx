import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';
import { useFileUri, type FileRef } from '@/lib/services';
import { radius, space, themedStyles } from '@/theme';
import { useText } from '../strings';
import { MediaMissing } from './MediaMissing';
import { Picture } from './Picture';

interface PlayerProps {
  file: FileRef;
  picture: FileRef | null;
  hasVideo: boolean;
}

/** Room for the system's play button and time line. */
const CONTROLS_HEIGHT = 120;

/** Plays a lesson. One with no video shows its page above the controls. */
export function Player({ file, picture, hasVideo }: PlayerProps) {
  const t = useText();
  const styles = useStyles();
  const { uri, failed } = useFileUri(file);
  const height = Math.max(2 * CONTROLS_HEIGHT, useWindowDimensions().height * 0.45);

  if (failed) return <MediaMissing />;
  return (
    <View style={styles.player}>
      {!hasVideo && picture && (
        <Picture file={picture} label={t('snapshot')} maxHeight={height - CONTROLS_HEIGHT} />
      )}
      {uri && <Playback uri={uri} height={hasVideo ? height : CONTROLS_HEIGHT} />}
    </View>
  );
}

function Playback({ uri, height }: { uri: string; height: number }) {
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <MediaMissing />;
  return (
    <View style={styles.screen}>
      {/* Android can round the corners of a texture view only. */}
      <VideoView
        player={player}
        nativeControls
        playsInline
        surfaceType="textureView"
        style={{ width: '100%', height }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  player: { gap: space.md },
  screen: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.cinema },
}));
