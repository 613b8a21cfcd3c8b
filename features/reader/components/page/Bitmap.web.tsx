import { useLayoutEffect, useRef } from 'react';
import type { Picture } from '../../hooks/usePicture';

export const BITMAP_FORMAT = 'rgba';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** Fills its parent with a picture from the PDF engine. */
export function Bitmap({ bytes, pixels }: Picture) {
  const canvas = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const rows = new Uint8ClampedArray(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
    canvas.current?.getContext('2d')?.putImageData(new ImageData(rows, pixels.width), 0, 0);
  }, [bytes, pixels]);

  return <canvas ref={canvas} {...pixels} style={FILL} />;
}
