import { CatalogError, type CatalogClient } from '@/lib/services';
import { isSecureUrl, resolveUrl } from '@/lib/urls';

const TIMEOUT_MS = 15_000;
const MAX_BYTES = 20_000_000;
/** Expo's fetch has an HTTP cache but ignores `cache`. In a browser, the header would force a preflight. */
const FRESH: RequestInit =
  process.env.EXPO_OS === 'web' ? { cache: 'no-cache' } : { headers: { 'Cache-Control': 'no-cache' } };

/** The body as text. Stops reading as soon as it passes the limit. */
async function readBody(response: Response): Promise<string> {
  if (Number(response.headers.get('content-length')) > MAX_BYTES) throw new CatalogError('too_large');
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let size = 0;
  for (let part = await reader?.read(); part && !part.done; part = await reader?.read()) {
    size += part.value.length;
    if (size > MAX_BYTES) throw new CatalogError('too_large');
    text += decoder.decode(part.value, { stream: true });
  }
  return text + decoder.decode();
}

/**
 * On the web the address may be relative to the page. `trustedOrigin` admits plain HTTP from one
 * origin, for a catalog on a developer's own network.
 */
export function createCatalogClient(address: string, trustedOrigin?: string): CatalogClient {
  const url = resolveUrl(address, globalThis.location?.origin)?.href ?? address;
  return {
    async fetch() {
      if (!isSecureUrl(url, trustedOrigin)) throw new CatalogError('insecure');
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(url, { ...FRESH, signal: request.signal, credentials: 'omit' });
        if (!response.ok) throw new CatalogError('unreachable');
        if (!isSecureUrl(response.url, url)) throw new CatalogError('insecure');
        return { url: response.url, body: await readBody(response) };
      } catch (error) {
        throw error instanceof CatalogError ? error : new CatalogError('unreachable');
      } finally {
        clearTimeout(timer);
        request.abort();
      }
    },
  };
}
