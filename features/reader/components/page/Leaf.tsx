import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DryInk, useStrokes } from '@/features/ink';
import { useCommonText } from '@/lib/i18n';
import { themedStyles } from '@/theme';
import type { Camera } from '../../hooks/useCamera';
import { placePage, type Scene } from '../../lib/zoom';

interface LeafProps {
  bookId: string;
  scene: Scene;
  camera: Camera;
  stride: number;
  /** A pen is in hand, so the ink layer has to be ready before the first stroke. */
  drawing: boolean;
  /** The page's pictures and marks, which lie under its ink. */
  children: ReactNode;
}

/**
 * A page with its ink, moved as one by the camera. Magnified, that ink goes soft with the page, so a
 * sharp copy the size of the screen takes its place whenever the page is still.
 */
export function Leaf({ bookId, scene, camera, stride, drawing, children }: LeafProps) {
  const t = useCommonText();
  const styles = useStyles();
  const { page, paper } = scene;
  const { zoom, position, settled, resting } = camera;
  const open = page === camera.scene.page;
  const strokes = useStrokes(bookId, page);
  const inked = strokes.length > 0 || (open && drawing);

  const placed = useAnimatedStyle(() => {
    const box = placePage(scene, zoom.get());
    return {
      transform: [
        { translateX: box.x + (box.width - paper.width) / 2 + (page - position.get()) * stride },
        { translateY: box.y + (box.height - paper.height) / 2 },
        { scale: box.width / paper.width },
      ],
    };
  });
  const soft = useAnimatedStyle(() => ({ opacity: open && settled.get() ? 0 : 1 }));
  const sharp = useAnimatedStyle(() => ({ opacity: settled.get() ? 1 : 0 }));

  return (
    <>
      <Animated.View
        role="img"
        aria-label={t('page', { page })}
        aria-hidden={!open}
        style={[styles.leaf, paper, placed]}
      >
        {children}
        <Animated.View style={[StyleSheet.absoluteFill, soft]}>
          {inked && <DryInk strokes={strokes} page={{ x: 0, y: 0, ...paper }} />}
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.over, sharp]}>
        {inked && open && resting.scale > 1 && <DryInk strokes={strokes} page={placePage(scene, resting)} />}
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The hidden back face gives it a layer of its own, or Chromium leaves its ghost when the window grows.
  leaf: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.page, backfaceVisibility: 'hidden' },
  over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
