import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';
import { useFileUri, type FileRef } from '@/lib/services';
import { radius, space, themedStyles } from '@/theme';
import { useText } from '../strings';
import { MediaMissing } from './MediaMissing';
import { Picture } from './Picture';
import { VoiceControls } from './VoiceControls';

interface PlayerProps {
  file: FileRef;
  picture: FileRef | null;
  hasVideo: boolean;
}

/** Plays a lesson. One with no video shows its page above the controls. */
export function Player({ file, ...lesson }: PlayerProps) {
  const { uri, failed } = useFileUri(file);
  if (failed) return <MediaMissing />;
  return uri ? <Playback uri={uri} {...lesson} /> : null;
}

function Playback({ uri, picture, hasVideo }: Omit<PlayerProps, 'file'> & { uri: string }) {
  const t = useText();
  const styles = useStyles();
  const height = Math.max(180, useWindowDimensions().height * (hasVideo ? 0.45 : 0.32));
  const player = useVideoPlayer(uri, (created) => {
    created.timeUpdateEventInterval = 0.5;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  if (status === 'error') return <MediaMissing />;
  return (
    <View style={styles.player}>
      {/* A browser plays only through a mounted view, and Android rounds only a texture view's corners. */}
      <View style={hasVideo ? styles.screen : styles.hidden}>
        <VideoView
          player={player}
          nativeControls
          playsInline
          surfaceType="textureView"
          style={{ width: '100%', height }}
        />
      </View>
      {!hasVideo && picture && <Picture file={picture} label={t('snapshot')} maxHeight={height} />}
      {!hasVideo && <VoiceControls player={player} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  player: { gap: space.md },
  screen: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.cinema },
  hidden: { display: 'none' },
}));
