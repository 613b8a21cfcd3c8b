import type { Drawing } from './load';

async function load(): Promise<Drawing> {
  // Fetched here because Skia remembers a failed fetch of its own, and never tries again.
  const [reply, { LoadSkiaWeb }] = await Promise.all([
    fetch('/runtime/canvaskit.wasm'),
    import('@shopify/react-native-skia/lib/module/web'),
  ]);
  if (!reply.ok) throw new Error(`CanvasKit answered ${reply.status}.`);
  const wasm = URL.createObjectURL(await reply.blob());
  await LoadSkiaWeb({ locateFile: () => wasm });
  URL.revokeObjectURL(wasm);
  return import('./drawing');
}

let loading: Promise<Drawing> | null = null;

/** All that needs Skia. A browser fetches it when ink is first needed. */
export const loadDrawing = (): Promise<Drawing> =>
  (loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  }));
