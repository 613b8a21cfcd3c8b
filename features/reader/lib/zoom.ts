import type { Point, Rect, Size } from '@/lib/geometry';

export const MAX_SCALE = 5;

/** How far one page is magnified, and scrolled past its frame's top left corner. Other pages are not. */
export type Zoom = { page: number; scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { page: 0, scale: 1, x: 0, y: 0 };

/** A page on the screen. */
export interface Scene {
  page: number;
  /** The page's size when not magnified. */
  paper: Size;
  /** Under 1 while the page is shown smaller than that, to stay clear of the open tools. */
  fit?: number;
  /** The part of the screen that no bar covers. Any part of the page can be brought into it. */
  frame: Rect;
}

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(most, value));
}

/** The nearest zoom that the scene allows. */
export function confine(scene: Scene, zoom: Zoom): Zoom {
  'worklet';
  const { page, paper, frame, fit = 1 } = scene;
  const { scale, x, y } = zoom.page === page ? zoom : NO_ZOOM;
  return {
    page,
    scale,
    x: clamp(x, 0, paper.width * fit * scale - frame.width),
    y: clamp(y, 0, paper.height * fit * scale - frame.height),
  };
}

/** Where the page lies on the screen. It is centred along a side that fits its frame. */
export function placePage(scene: Scene, zoom: Zoom): Rect {
  'worklet';
  const { paper, frame, fit = 1 } = scene;
  const { scale, x, y } = confine(scene, zoom);
  const width = paper.width * fit * scale;
  const height = paper.height * fit * scale;
  return {
    x: frame.x - x + Math.max(0, Math.floor((frame.width - width) / 2)),
    y: frame.y - y + Math.max(0, Math.floor((frame.height - height) / 2)),
    width,
    height,
  };
}

export function panBy(scene: Scene, zoom: Zoom, shift: Point): Zoom {
  'worklet';
  const from = confine(scene, zoom);
  return confine(scene, { ...from, x: from.x - shift.x, y: from.y - shift.y });
}

/** Magnifies by `factor`, keeping what is under `focus` there as far as the page's edges allow. */
export function magnify(scene: Scene, zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const before = confine(scene, zoom).scale;
  const scale = clamp(before * factor, 1, MAX_SCALE);
  const box = placePage(scene, zoom);
  return confine(scene, {
    page: scene.page,
    scale,
    x: scene.frame.x - focus.x + ((focus.x - box.x) * scale) / before,
    y: scene.frame.y - focus.y + ((focus.y - box.y) * scale) / before,
  });
}

/** A point of the screen as fractions of the page that lies at `box`. */
export function onPage(point: Point, box: Rect): Point {
  'worklet';
  return { x: (point.x - box.x) / box.width, y: (point.y - box.y) / box.height };
}

/** The part of the page that is on the screen: its size in whole points, and its fractions of the page. */
export function partInView(box: Rect, screen: Size): { size: Size; region: Rect } {
  const corner = { x: Math.max(0, Math.ceil(box.x)), y: Math.max(0, Math.ceil(box.y)) };
  const width = Math.max(1, Math.floor(Math.min(screen.width, box.x + box.width)) - corner.x);
  const height = Math.max(1, Math.floor(Math.min(screen.height, box.y + box.height)) - corner.y);
  const region = { ...onPage(corner, box), width: width / box.width, height: height / box.height };
  return { size: { width, height }, region };
}
