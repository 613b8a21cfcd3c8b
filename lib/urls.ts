const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The address in its encoded, absolute form; null when it is not an address. */
export function resolveUrl(address: string, base?: string): URL | null {
  try {
    return new URL(address, base);
  } catch {
    return null;
  }
}

/** HTTPS, or plain HTTP that stays on this device or on the origin it was reached `from`. */
export function isSecureUrl(address: string, from?: string): boolean {
  const url = resolveUrl(address);
  if (url?.protocol !== 'http:') return url?.protocol === 'https:';
  const origin = from === undefined ? null : resolveUrl(from);
  if (origin?.protocol === 'https:') return false;
  return LOOPBACK.test(url.hostname) || url.origin === origin?.origin;
}
