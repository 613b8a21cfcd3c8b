import { ObservableHint, observablePrimitive } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { toast } from '@/shared';
import type { DryInkProps, WetInkProps } from '../skia/layers';
import { loadDrawing, type Drawing } from '../skia/load';
import { text } from '../strings';

const drawing$ = observablePrimitive<Drawing | null>(null);

/** Null until Skia has loaded, so that a page never waits for its ink. Each new layer tries again for all. */
function useDrawing(): Drawing | null {
  useEffect(() => {
    if (drawing$.peek()) return;
    loadDrawing().then(
      (drawing) => drawing$.set(ObservableHint.opaque({ ...drawing })),
      () => toast(text('noDrawing'), { kind: 'problem' }),
    );
  }, []);
  return useSelector(() => drawing$.get());
}

export function DryInk(props: DryInkProps) {
  const drawing = useDrawing();
  return drawing && <drawing.DryInk {...props} />;
}

export function WetInk(props: WetInkProps) {
  const drawing = useDrawing();
  return drawing && <drawing.WetInk {...props} />;
}
