import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/lib/i18n';
import { useFileUri } from '@/lib/services';
import { Badge, Icon } from '@/shared';
import { radius, space, themedStyles } from '@/theme';
import { pictureOf, type Note } from '../lib/note';

export function Thumbnail({ note }: { note: Note }) {
  const styles = useStyles();
  const { uri } = useFileUri(pictureOf(note));
  const icon = note.type === 'snapshot' ? 'image' : note.hasVideo ? 'video' : 'mic';
  return (
    <View style={styles.frame}>
      <View style={styles.behind}>
        <Icon name={icon} color="muted" />
      </View>
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          recyclingKey={note.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {note.durationSec !== null && <Badge tone="solid" icon={icon} label={formatClock(note.durationSec)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    minWidth: 78,
    height: 104,
    justifyContent: 'flex-end',
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  behind: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
