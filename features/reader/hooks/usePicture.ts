import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { Rect, Size } from '@/lib/geometry';
import { useServices, type FileRef, type RenderRequest } from '@/lib/services';

interface Wanted extends Pick<RenderRequest, 'page' | 'format'> {
  pdf: FileRef;
  /** In points on the screen. */
  size: Size;
  region: Rect;
}

export interface Picture extends Pick<Wanted, 'size' | 'region'> {
  pixels: Size;
  bytes: Uint8Array;
}

/** Part of a page at the screen's resolution. The last picture stays until the next is ready. */
export function usePicture(wanted: Wanted, onError: (error: unknown) => void): Picture | null {
  const engine = useServices().pdf;
  const [picture, setPicture] = useState<Picture | null>(null);

  const render = useEffectEvent((signal: AbortSignal) => {
    const { pdf, page, format, size, region } = wanted;
    const pixels = {
      width: PixelRatio.getPixelSizeForLayoutSize(size.width),
      height: PixelRatio.getPixelSizeForLayoutSize(size.height),
    };
    engine.render(pdf, { page, format, size: pixels, region, signal }).then(
      (bytes) => signal.aborted || setPicture({ size, region, pixels, bytes }),
      (error: unknown) => signal.aborted || onError(error),
    );
  });

  const identity = JSON.stringify(wanted);
  useEffect(() => {
    const request = new AbortController();
    render(request.signal);
    return () => request.abort();
  }, [identity]);

  return picture;
}
