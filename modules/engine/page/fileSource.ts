import { blobSource, fillFrom, type Source, type StoredFile } from '../worker/disk';

interface Bodies {
  blob: Blob;
  arraybuffer: ArrayBuffer;
}

/** A blocking request. Throws when nothing is at the address. */
export function load<Type extends keyof Bodies>(url: string, type: Type, range?: string): Bodies[Type] {
  const request = new XMLHttpRequest();
  request.open('GET', url, false);
  request.responseType = type;
  if (range) request.setRequestHeader('Range', `bytes=${range}`);
  request.send();
  if (!request.response) throw new Error('The WebView has no room for the file');
  return request.response;
}

/** Android's WebView reads ranges of a `file:` address. iOS's answers with the whole file, which is then kept. */
export async function fileSource({ address, size }: StoredFile): Promise<Source> {
  const opening = size > 0 ? load(address, 'blob', '0-0') : new Blob();
  if (opening.size === size) return blobSource(opening);
  return {
    size,
    read: (into, at) => fillFrom(load(address, 'arraybuffer', `${at}-${at + into.length - 1}`), into),
  };
}
