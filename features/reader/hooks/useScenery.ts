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
/** Stands in for a page that has not been measured yet. */
const A4: Size = { width: 595, height: 842 };

/** Shares out the screen between the bars and the page. Opening the tools moves the page but keeps its size. */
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
    sceneOf: (page: number): Scene => ({
      page,
      paper: fitPaper(sizeOf(page) ?? A4, frameOver(CAPSULE_HEIGHT)),
      frame: frameOver(dockHeight),
    }),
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
