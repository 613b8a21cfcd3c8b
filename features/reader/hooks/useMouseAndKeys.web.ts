import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { magnify, panBy } from '../lib/zoom';
import type { Camera } from './useCamera';
import type { Paging } from './useMoveGesture';

const KEY_PAN = 80;
const KEY_ZOOM = 1.25;
/** Wheel travel that doubles the zoom. A trackpad's pinch comes as small steps with Ctrl held. */
const DOUBLING = { wheel: 400, pinch: 100 };

/** The wheel and + and - zoom, the side arrows turn pages, and the other two scroll. */
export function useMouseAndKeys(stage: RefObject<View | null>, camera: Camera, paging: Paging): void {
  const { scene, zoom, centre } = camera;
  const turn = (step: number) => paging.onTurn(scene.page + step);
  const keys: Partial<Record<string, () => void>> = {
    ArrowRight: () => turn(Math.sign(paging.stride)),
    ArrowLeft: () => turn(-Math.sign(paging.stride)),
    PageDown: () => turn(1),
    PageUp: () => turn(-1),
    ArrowDown: () => zoom.set(panBy(scene, zoom.get(), { x: 0, y: -KEY_PAN })),
    ArrowUp: () => zoom.set(panBy(scene, zoom.get(), { x: 0, y: KEY_PAN })),
    '+': () => zoom.set(magnify(scene, zoom.get(), KEY_ZOOM, centre)),
    '-': () => zoom.set(magnify(scene, zoom.get(), 1 / KEY_ZOOM, centre)),
  };

  const onKey = useEffectEvent((event: KeyboardEvent, element: HTMLElement) => {
    const act = keys[event.key];
    // A sheet or another screen on top hides the stage from assistive tools, and gets the keys too.
    const covered = element.closest('[aria-hidden="true"]');
    if (!act || covered || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    act();
  });

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const factor = 2 ** (-event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel));
    zoom.set(magnify(scene, zoom.get(), factor, { x: event.clientX, y: event.clientY }));
  });

  useEffect(() => {
    const element: unknown = stage.current;
    if (!(element instanceof HTMLElement)) return;
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('keydown', (event) => onKey(event, element), { signal });
    element.addEventListener('wheel', (event) => onWheel(event), { signal, passive: false });
    return () => listening.abort();
  }, [stage]);
}
