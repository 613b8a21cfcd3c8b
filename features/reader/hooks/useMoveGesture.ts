import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, confine, magnify, panBy } from '../lib/zoom';
import { GLIDE, type Camera } from './useCamera';

/** A swipe turns the page once it has gone, or would coast, this many points. */
const SWIPE = 64;
const COAST_SECONDS = 0.12;
/** How far the first and last pages give, as a share of the screen. */
const GIVE = 0.08;

export interface Paging {
  pageCount: number;
  /** Points from one page to the next; negative when later pages lie to the left. */
  stride: number;
  onTurn(page: number): void;
}

interface MoveOptions extends Paging {
  /** One finger is busy marking the page, so only two move it. */
  marking: boolean;
  onTap(): void;
}

/** Swipe to turn, drag to pan, and pinch or tap twice to zoom. */
export function useMoveGesture(camera: Camera, { pageCount, stride, marking, onTurn, onTap }: MoveOptions) {
  const { scene, zoom, position, heading, glideTo, toggleZoom } = camera;
  const { page } = scene;
  const origin = useSharedValue({ x: 0, y: 0 });
  const purpose = useSharedValue<'mark' | 'turn' | 'pan'>('pan');

  const slideTo = (target: number) => {
    'worklet';
    heading.set(target);
    position.set(withTiming(target, GLIDE));
    if (target !== page) scheduleOnRN(onTurn, target);
  };

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => origin.set({ x, y }))
    .onStart(({ x, y }) => {
      const shift = { x: x - origin.get().x, y: y - origin.get().y };
      const atEdge = Math.abs(panBy(scene, zoom.get(), shift).x - confine(scene, zoom.get()).x) < 1;
      const sideways = Math.abs(shift.x) > Math.abs(shift.y);
      purpose.set(marking ? 'mark' : sideways && atEdge ? 'turn' : 'pan');
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) {
        if (purpose.get() === 'turn') slideTo(page);
        purpose.set('pan');
      }
      if (purpose.get() === 'pan') zoom.set(panBy(scene, zoom.get(), { x: changeX, y: changeY }));
      if (purpose.get() === 'turn') {
        position.set(clamp(position.get() - changeX / stride, 1 - GIVE, pageCount + GIVE));
      }
    })
    .onEnd(({ x, velocityX, velocityY }) => {
      const coast = { x: velocityX * COAST_SECONDS, y: velocityY * COAST_SECONDS };
      if (purpose.get() === 'pan' && !marking) glideTo(panBy(scene, zoom.get(), coast));
      if (purpose.get() !== 'turn') return;
      const travel = x - origin.get().x + coast.x;
      const step = Math.abs(travel) > SWIPE ? -Math.sign(travel * stride) : 0;
      slideTo(clamp(page + step, 1, pageCount));
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    zoom.set(magnify(scene, zoom.get(), scaleChange, { x: focalX, y: focalY })),
  );

  const doubleTap = Gesture.Tap()
    .enabled(!marking)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(24)
    .onStart(({ x, y }) => toggleZoom({ x, y }));

  const tap = Gesture.Tap()
    .enabled(!marking)
    .maxDistance(8)
    .onStart(() => scheduleOnRN(onTap));

  return Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(doubleTap, tap));
}
