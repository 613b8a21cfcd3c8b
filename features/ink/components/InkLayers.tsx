import { useEffect, useState } from 'react';
import { toast } from '@/shared';
import type { DryInkProps, WetInkProps } from '../skia/layers';
import { loadDrawing, type Drawing } from '../skia/load';
import { text } from '../strings';

/** Null until Skia has loaded, so that a page never waits for its ink. */
function useDrawing(): Drawing | null {
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  useEffect(() => {
    loadDrawing().then(setDrawing, () => toast(text('noDrawing'), { kind: 'problem' }));
  }, []);
  return drawing;
}

export function DryInk(props: DryInkProps) {
  const drawing = useDrawing();
  return drawing && <drawing.DryInk {...props} />;
}

export function WetInk(props: WetInkProps) {
  const drawing = useDrawing();
  return drawing && <drawing.WetInk {...props} />;
}
