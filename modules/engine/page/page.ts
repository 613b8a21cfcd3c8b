import { death, type FromWorker } from '../protocol';
import type { WasmUrls } from '../worker/serve';
import { toBase64, type FromPage, type ToPage } from './bridge';

declare const ReactNativeWebView: { postMessage(text: string): void };

const send = (message: FromPage) => ReactNativeWebView.postMessage(JSON.stringify(message));
const embedded = (id: string) => document.getElementById(id)?.textContent ?? '';

const workerUrl = URL.createObjectURL(new Blob([embedded('worker')], { type: 'text/javascript' }));
const workers = new Map<number, Worker>();

function spawn(id: number): Worker {
  const worker = new Worker(workerUrl);
  worker.onmessage = ({ data }: MessageEvent<FromWorker>) => {
    const bytes = data.type === 'result' && data.value instanceof Uint8Array && data.value;
    send({ worker: id, message: bytes ? { type: 'bytes', base64: toBase64(bytes) } : data });
  };
  worker.onerror = ({ message }) => send({ worker: id, message: death(message) });
  worker.postMessage({ pdfium: embedded('pdfium'), unrar: embedded('unrar') } satisfies WasmUrls);
  workers.set(id, worker);
  return worker;
}

function relay({ data }: MessageEvent<string>): void {
  const { worker: id, message }: ToPage = JSON.parse(data);
  if (message.type === 'stop') {
    workers.get(id)?.terminate();
    workers.delete(id);
    return;
  }
  if (message.type === 'stored') URL.revokeObjectURL(message.ticket);
  (workers.get(id) ?? spawn(id)).postMessage(message);
}

// iOS dispatches the app's messages on the window and Android on the document. Capturing hears both.
addEventListener('message', relay, { capture: true });
send('ready');
