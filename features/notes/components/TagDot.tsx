import { View } from 'react-native';
import { radius, TAG_COLORS } from '@/theme';
import type { Note } from '../lib/note';

export function TagDot({ tag, size = 10 }: { tag: Note['colorTag']; size?: number }) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: TAG_COLORS[tag] }}
    />
  );
}
