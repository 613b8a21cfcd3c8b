import { once } from 'node:events';
import fs from 'node:fs';
import { get } from 'node:http';
import { dirname } from 'node:path';
import { createGunzip } from 'node:zlib';
import { appendBytes, isAndroid, pathFromUri, storage } from './storage';

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };

export const getFreeDiskStorageAsync = async () => storage.freeBytes;

/** Every download that was created, newest last. */
export const tasks = [];

/** Writes any body, whatever its status: on Android as it comes, on iOS only once it is whole. */
export function createDownloadResumable(url, uri, options, onProgress) {
  let request;
  let cancelled = false;

  async function follow(address) {
    request = get(address, { agent: false, headers: { 'Accept-Encoding': 'gzip', ...options.headers } });
    const [response] = await once(request, 'response');
    const { location } = response.headers;
    return location ? follow(new URL(location, address).href) : response;
  }

  async function receive(path) {
    const response = await follow(url);
    const totalBytesExpectedToWrite = Number(response.headers['content-length'] ?? -1);
    const leftToCaller = isAndroid && ('Range' in options.headers || 'Accept-Encoding' in options.headers);
    const unzips = response.headers['content-encoding'] === 'gzip' && !leftToCaller;
    let totalBytesWritten = 0;
    fs.writeFileSync(path, '');
    for await (const chunk of unzips ? response.pipe(createGunzip()) : response) {
      totalBytesWritten += chunk.length;
      if (task.listening) onProgress({ totalBytesWritten, totalBytesExpectedToWrite });
      appendBytes(path, chunk);
    }
    const { statusCode, rawHeaders } = response;
    const pairs = rawHeaders.flatMap((name, at) => (at % 2 ? [] : [[name, rawHeaders[at + 1]]]));
    return { uri, status: statusCode, headers: Object.fromEntries(pairs) };
  }

  const task = {
    url,
    options,
    listening: false,
    /** Makes the native cancel throw, and the download go on. */
    stubborn: false,

    async downloadAsync() {
      task.listening = true;
      const path = pathFromUri(uri);
      if (!fs.existsSync(dirname(path))) throw new Error(`Directory for '${path}' doesn't exist.`);
      const landing = isAndroid ? path : `${storage.cache}/CFNetworkDownload_${tasks.indexOf(task)}.tmp`;
      try {
        const result = await receive(landing);
        fs.renameSync(landing, path);
        return result;
      } catch (error) {
        if (cancelled) return null;
        throw new Error(error.message);
      }
    },

    async cancelAsync() {
      task.listening = false;
      if (task.stubborn) throw new Error('No download object available');
      cancelled = true;
      request?.destroy();
    },
  };
  tasks.push(task);
  return task;
}
