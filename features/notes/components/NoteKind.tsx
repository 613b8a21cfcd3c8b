import { StyleSheet, View } from 'react-native';
import { formatDate, joinFacts } from '@/lib/i18n';
import { Text } from '@/shared';
import { space } from '@/theme';
import type { Note } from '../lib/note';
import { useText } from '../strings';
import { TagDot } from './TagDot';

/** A note's colour, type and date on one line. */
export function NoteKind({ note }: { note: Note }) {
  const t = useText();
  return (
    <View style={styles.line}>
      <View role="img" aria-label={t(note.colorTag)}>
        <TagDot tag={note.colorTag} />
      </View>
      <Text variant="caption" color="muted" style={styles.words}>
        {joinFacts(t(note.type), formatDate(note.createdAt))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
