import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Rect, Size } from '@/lib/geometry';
import { size, space } from '@/theme';
import { fitPaper } from '../lib/pages';
import type { Scene } from '../lib/zoom';
import type { Layout } from './useLayout';

export const TOP_BAR_HEIGHT = 56;
const CAPSULE_HEIGHT = size.target + 2 * space.xs;
/** A page that would have to shrink more than this to clear the tools scrolls instead. */
const LEAST_FIT = 0.6;
/** Stands in for a page that has not been measured yet. */
const A4: Size = { width: 595, height: 842 };

/** Shares out the screen between the bars and the page. Opening the tools scales the page without redrawing it. */
export function useScenery({ sizeOf }: Layout) {
  const insets = useSafeAreaInsets();
  const [screen, setScreen] = useState<Size>(() => Dimensions.get('window'));
  const [dockHeight, setDockHeight] = useState(CAPSULE_HEIGHT);

  const x = Math.round(Math.max(insets.left, insets.right) + space.sm);
  const y = Math.round(insets.top + TOP_BAR_HEIGHT + space.xs);
  const frameOver = (dock: number): Rect => ({
    x,
    y,
    width: screen.width - 2 * x,
    height: screen.height - y - (space.sm + dock + space.md + insets.bottom),
  });

  return {
    screen,
    sceneOf(page: number): Scene {
      const paper = fitPaper(sizeOf(page) ?? A4, frameOver(CAPSULE_HEIGHT));
      const frame = frameOver(dockHeight);
      const fit = Math.min(1, frame.height / paper.height);
      return { page, paper, frame, fit: fit < LEAST_FIT ? 1 : fit };
    },
    // A browser reports a size of zero while another screen lies over this one.
    onScreenLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      if (layout.height > 0) setScreen(layout);
    },
    onDockLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      if (layout.height > 0) setDockHeight(layout.height);
    },
  };
}

export type Scenery = ReturnType<typeof useScenery>;
