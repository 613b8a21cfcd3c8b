import { keepRuntimeFile } from '@/lib/runtimeFiles';
import type { Drawing } from './load';

/** Skia remembers a failed fetch of its own and never tries again, so its file is fetched for it. */
export const fetchDrawing = () => Promise.all([import('./boot.web'), keepRuntimeFile('canvaskit.wasm')]);

const load = () => fetchDrawing().then(([{ boot }]) => boot());

let loading: Promise<Drawing> | null = null;

/** All that needs Skia. A browser starts it when ink is first needed. */
export const loadDrawing = (): Promise<Drawing> =>
  (loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  }));
