/** Expo's modules take percent-encoded `file://` URIs, and blob-util takes plain paths. */
export const toUri = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));

/** A web address may hold brackets and bars. iOS escapes those, and with them each escape already there. */
export function toStrictUrl(url: string): string {
  const pathAt = url.indexOf('/', url.indexOf('//') + 2);
  return url.slice(0, pathAt) + url.slice(pathAt).replace(/[[\\\]^`{|}]/g, encodeURIComponent);
}
