/** Expo's modules take percent-encoded `file://` URIs, and blob-util takes plain paths. */
export const toUri = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));
