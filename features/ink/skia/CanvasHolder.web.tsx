import { View, type ViewProps } from 'react-native';

// A lesson's video is composed from the canvases on screen, and a browser wipes a WebGL canvas once it
// is shown. The first request for a context settles that, and this one comes before Skia's.
function keepPixels(holder: unknown): void {
  if (!(holder instanceof HTMLElement)) return;
  const options = { preserveDrawingBuffer: true, stencil: true, antialias: false };
  holder.querySelector('canvas')?.getContext('webgl2', options);
}

export function CanvasHolder(props: ViewProps) {
  return <View ref={keepPixels} {...props} />;
}
