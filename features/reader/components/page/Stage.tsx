import { useState, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ReadyBook } from '@/features/downloads';
import { WetInk, type Finger, type Nib } from '@/features/ink';
import { Spinner } from '@/shared';
import type { Camera } from '../../hooks/useCamera';
import { useLagging } from '../../hooks/useLagging';
import type { Layout } from '../../hooks/useLayout';
import { useMarkGesture } from '../../hooks/useMarkGesture';
import { useMouseAndKeys } from '../../hooks/useMouseAndKeys';
import { useMoveGesture } from '../../hooks/useMoveGesture';
import type { Scenery } from '../../hooks/useScenery';
import { flowOf, withNeighbours } from '../../lib/pages';
import { placePage } from '../../lib/zoom';
import { CloseUp } from './CloseUp';
import { Leaf } from './Leaf';
import { PageView } from './PageView';

const NEIGHBOURS_AFTER_MS = 80;
const SPINNER_AFTER_MS = 400;

interface StageProps {
  ref: RefObject<View | null>;
  book: ReadyBook;
  layout: Layout;
  scenery: Scenery;
  camera: Camera;
  /** What one finger does in place of moving the page. */
  finger: Finger | null;
  nib: Nib | null;
  onTurn(page: number): void;
  onTap(): void;
  onError(page: number): void;
  /** Marks that fill the open page. */
  children: ReactNode;
}

/** The open page between its two neighbours, which are drawn ahead so that a turn is instant. */
export function Stage({ ref, book, layout, scenery, camera, finger, nib, children, ...events }: StageProps) {
  const { bookId, pdf, pageCount, language } = book;
  const { screen, sceneOf, onScreenLayout } = scenery;
  const { scene: open, resting } = camera;
  const paging = { pageCount, stride: screen.width * flowOf(language), onTurn: events.onTurn };
  const mark = useMarkGesture(camera, finger);
  const move = useMoveGesture(camera, { ...paging, marking: finger !== null, onTap: events.onTap });
  useMouseAndKeys(ref, camera, paging);

  // New neighbours wait until the open page is on the screen, so that they never delay it.
  const [lastShown, setLastShown] = useState(-Infinity);
  const arrived = Math.abs(lastShown - open.page) <= 2;
  const anchor = useLagging(arrived ? open.page : null, NEIGHBOURS_AFTER_MS);
  const pages = new Set([open.page, ...(anchor ? withNeighbours(anchor, pageCount) : [])]);
  const slow = useLagging(!arrived, SPINNER_AFTER_MS) && !arrived;

  function leafOf(page: number) {
    const scene = sceneOf(page);
    const [size, first] = [layout.sizeOf(page), layout.sizeOf(1)];
    if (!size || !first) return null;
    return (
      <Leaf key={page} bookId={bookId} scene={scene} camera={camera} stride={paging.stride} drawing={!!nib}>
        <PageView
          pdf={pdf}
          page={page}
          paper={scene.paper}
          relativeWidth={size.width / first.width}
          onShown={() => setLastShown(page)}
          onError={() => events.onError(page)}
        />
        {page === open.page && resting.scale > 1 && (
          <CloseUp pdf={pdf} scene={scene} box={placePage(scene, resting)} screen={screen} />
        )}
        {page === open.page && children}
      </Leaf>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(mark.gesture, move)}>
      <View collapsable={false} style={styles.stage} onLayout={onScreenLayout}>
        <View ref={ref} collapsable={false} style={styles.pages}>
          {[...pages].sort((a, b) => a - b).map(leafOf)}
          {nib && <WetInk nib={nib} trail={mark.trail} page={camera.box} />}
          {slow && <Spinner color="edge" />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  pages: {
    flex: 1,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    // Phones swap left and right in an Arabic interface, and a page must never mirror.
    ...Platform.select({ native: { direction: 'ltr' } as const }),
  },
});
