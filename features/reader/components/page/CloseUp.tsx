import { StyleSheet, View } from 'react-native';
import type { Rect, Size } from '@/lib/geometry';
import type { FileRef } from '@/lib/services';
import { usePicture } from '../../hooks/usePicture';
import { partInView, type Scene } from '../../lib/zoom';
import { Bitmap, BITMAP_FORMAT } from './Bitmap';

interface CloseUpProps {
  pdf: FileRef;
  scene: Scene;
  /** Where the magnified page has come to rest. */
  box: Rect;
  screen: Size;
}

/**
 * The part of a magnified page that is in view, drawn sharply and pinned to its place on the page. It is
 * never larger than the screen, whatever the zoom.
 */
export function CloseUp({ pdf, scene: { page, paper }, box, screen }: CloseUpProps) {
  // Without it the page is still there, only softer.
  const picture = usePicture({ pdf, page, ...partInView(box, screen), format: BITMAP_FORMAT }, console.warn);
  if (!picture) return null;

  const { size, region } = picture;
  const transform = [
    { translateX: (region.x + region.width / 2) * paper.width - size.width / 2 },
    { translateY: (region.y + region.height / 2) * paper.height - size.height / 2 },
    { scale: (region.width * paper.width) / size.width },
  ];
  return (
    <View key={JSON.stringify(region)} testID="close-up" style={[styles.corner, size, { transform }]}>
      <Bitmap {...picture} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, left: 0 } });
