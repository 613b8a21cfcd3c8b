import { Canvas, ClipOp, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Point, Rect } from '@/lib/geometry';
import { shapeOf, shapesOf, type Shape } from '../lib/shapes';
import type { Nib, Strokes } from '../lib/stroke';
import { paintInk } from './paint';

function record(shapes: readonly Shape[], { x, y, width, height }: Rect): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.clipRect(Skia.XYWHRect(x, y, width, height), ClipOp.Intersect, false);
  canvas.translate(x, y);
  paintInk(canvas, shapes, width);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function Layer({ picture }: { picture: SkPicture | SharedValue<SkPicture> }) {
  // Skia draws again whenever the canvas gets new children.
  const drawing = useMemo(() => <Picture picture={picture} />, [picture]);
  return <Canvas style={StyleSheet.absoluteFill}>{drawing}</Canvas>;
}

export interface DryInkProps {
  strokes: Strokes;
  /** Where the page lies in the layer. */
  page: Rect;
}

/** Finished strokes. Fills its parent. */
export function DryInk({ strokes, page: { x, y, width, height } }: DryInkProps) {
  const picture = useMemo(
    () => record(shapesOf(strokes, { width, height }), { x, y, width, height }),
    [strokes, x, y, width, height],
  );
  return <Layer picture={picture} />;
}

export interface WetInkProps {
  nib: Nib;
  trail: SharedValue<readonly Point[]>;
  page: SharedValue<Rect>;
}

/** The stroke under the finger, drawn on the UI thread in a layer of its own, however full the page is. */
export function WetInk({ nib, trail, page }: WetInkProps) {
  const picture = useDerivedValue(() => {
    const points = trail.get();
    return record(points.length > 0 ? [shapeOf({ ...nib, points }, page.get())] : [], page.get());
  });
  return <Layer picture={picture} />;
}
