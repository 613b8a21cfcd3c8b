// Skia paints into plain canvases here. Its own view would open a WebGL context for each layer, which
// stalls a page turn and cannot be read back into a lesson's video.
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { DryInkProps, WetInkProps } from './layers';
import { showInk } from './raster.web';

function Layer({ canvas, onLayout }: { canvas: RefObject<HTMLCanvasElement | null>; onLayout?(): void }) {
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <canvas ref={canvas} style={{ width: '100%', height: '100%' }} />
    </View>
  );
}

export function DryInk({ strokes, page }: DryInkProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const show = () => {
    if (canvas.current) showInk(canvas.current, strokes, page);
  };
  useLayoutEffect(show);
  return <Layer canvas={canvas} onLayout={show} />;
}

export function WetInk({ nib, trail, page }: WetInkProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useAnimatedReaction(
    () => trail.get(),
    (points) => {
      if (canvas.current) showInk(canvas.current, points.length > 0 ? [{ ...nib, points }] : [], page.get());
    },
  );
  return <Layer canvas={canvas} />;
}
