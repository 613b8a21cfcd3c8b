const ENGINE_FILES = ['engine.worker.js', 'pdfium.wasm', 'unrar.wasm'] as const;

/** What the web build loads outside its bundle, when it is first needed. */
type RuntimeFile = (typeof ENGINE_FILES)[number] | 'canvaskit.wasm';

const kept = new Map<RuntimeFile, string>();
const fetching = new Map<RuntimeFile, Promise<void>>();

/** The kept copy if there is one, which needs no connection. */
export const runtimeUrl = (name: RuntimeFile): string => kept.get(name) ?? `/runtime/${name}`;

async function fetchCopy(name: RuntimeFile): Promise<void> {
  const reply = await fetch(runtimeUrl(name), { priority: 'low' });
  if (!reply.ok) throw new Error(`${name} answered ${reply.status}.`);
  kept.set(name, URL.createObjectURL(await reply.blob()));
}

/** Keeps a copy for as long as the page lives. A failed fetch is tried again by the next call. */
export async function keepRuntimeFile(name: RuntimeFile): Promise<void> {
  if (kept.has(name)) return;
  const copy = fetching.get(name) ?? fetchCopy(name).finally(() => fetching.delete(name));
  fetching.set(name, copy);
  await copy;
}

export const keepEngineFiles = () => Promise.all(ENGINE_FILES.map(keepRuntimeFile));
