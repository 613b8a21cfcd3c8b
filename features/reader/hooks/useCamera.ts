import { useLayoutEffect } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '@/lib/geometry';
import { motion } from '@/theme';
import { confine, magnify, NO_ZOOM, placePage, type Scene, type Zoom } from '../lib/zoom';
import { useLagging } from './useLagging';
import { useResting } from './useResting';

export const GLIDE = { duration: motion.slide, easing: Easing.out(Easing.cubic) };
const CLOSE_UP = 2.5;
/** A view that has been still this long is drawn afresh. */
const REST_MS = 80;
/** Skia does not say when it has drawn, so sharp ink gets this long before it is shown. */
const REDRAW_MS = 160;

/** The one transform that the page and all its layers follow. Gestures move it on the UI thread. */
export function useCamera(scene: Scene) {
  const { page, frame } = scene;
  const zoom = useSharedValue(NO_ZOOM);
  /** The page in the middle of the screen; a fraction during a swipe. */
  const position = useSharedValue(page);
  /** The page that `position` is at or on its way to. */
  const heading = useSharedValue(page);
  const resting = useResting(zoom, NO_ZOOM, REST_MS);
  const redrawn = confine(scene, useLagging(resting, REDRAW_MS) ?? NO_ZOOM);

  useLayoutEffect(() => {
    if (heading.get() !== page) position.set(page);
    heading.set(page);
  }, [page, position, heading]);

  // A page keeps its zoom until it has slid out of sight.
  useAnimatedReaction(
    () => position.get() === page,
    (arrived) => {
      if (arrived && zoom.get().page !== page && zoom.get().page !== NO_ZOOM.page) zoom.set(NO_ZOOM);
    },
  );

  const glideTo = (target: Zoom) => {
    'worklet';
    zoom.set(confine(scene, zoom.get()));
    zoom.set(withTiming(target, GLIDE));
  };
  const centre = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };

  return {
    scene,
    centre,
    zoom,
    position,
    heading,
    resting: confine(scene, resting),
    /** Where the page lies on the screen. */
    box: useDerivedValue(() => placePage(scene, zoom.get())),
    /** True while a magnified page is still, and has been drawn for where it lies. */
    settled: useDerivedValue(() => {
      const { scale, x, y } = confine(scene, zoom.get());
      const still = scale === redrawn.scale && x === redrawn.x && y === redrawn.y;
      return still && scale > 1 && position.get() === page;
    }),
    glideTo,
    toggleZoom: (focus: Point) => {
      'worklet';
      const magnified = confine(scene, zoom.get()).scale > 1;
      glideTo(magnify(scene, zoom.get(), magnified ? 0 : CLOSE_UP, focus));
    },
  };
}

export type Camera = ReturnType<typeof useCamera>;
