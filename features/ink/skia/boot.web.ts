import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { runtimeUrl } from '@/lib/runtimeFiles';
import type { Drawing } from './load';

export async function boot(): Promise<Drawing> {
  await LoadSkiaWeb({ locateFile: () => runtimeUrl('canvaskit.wasm') });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It travels in this chunk, but cannot run before Skia.
  return require('./drawing');
}
