import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Finger } from '@/features/ink';
import type { Point, Size } from '@/lib/geometry';
import { onPage } from '../lib/zoom';
import type { Camera } from './useCamera';

/** Follows a single finger over the page from its first touch. A second finger calls the mark off. */
export function useMarkGesture({ box }: Camera, finger: Finger | null) {
  const trail = useSharedValue<readonly Point[]>([]);
  const down = useSharedValue(false);
  const { move, lift, cancel } = finger ?? {};

  const finish = (points: readonly Point[], shown: Size) => {
    lift?.(points, shown);
    // The trail stays for a frame, until the finished stroke has been drawn in its place.
    requestAnimationFrame(() => down.get() || trail.set([]));
  };

  const follow = ({ changedTouches }: GestureTouchEvent) => {
    'worklet';
    const touch = changedTouches[0];
    if (!touch || !down.get()) return;
    const points = trail.get();
    const to = onPage(touch, box.get());
    const start = points[0];
    const from = points[points.length - 1];
    trail.set([...points, to]);
    if (move && start && from) scheduleOnRN(move, { start, from, to }, box.get());
  };

  const callOff = () => {
    'worklet';
    if (!down.get()) return;
    down.set(false);
    trail.set([]);
    if (cancel) scheduleOnRN(cancel);
  };

  // Its raw touches are used, since a pan itself starts late and ignores a tap.
  const gesture = Gesture.Pan()
    .enabled(finger !== null)
    .onTouchesDown((event) => {
      if (event.numberOfTouches > 1) return callOff();
      down.set(true);
      trail.set([]);
      follow(event);
    })
    .onTouchesMove(follow)
    .onTouchesUp((event) => {
      if (!down.get()) return;
      follow(event);
      down.set(false);
      scheduleOnRN(finish, trail.get(), box.get());
    })
    .onTouchesCancelled(callOff);

  return { gesture, trail };
}
