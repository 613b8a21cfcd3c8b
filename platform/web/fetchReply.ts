import { TransferError, type RangeRequest } from '@/lib/services/transfer';

type Wanted = Pick<RangeRequest, 'url' | 'headers' | 'maxSize' | 'signal'>;

/** A browser rejects a reply that it withholds just as it does a lost connection. This tells them apart. */
export async function fetchReply({ url, headers, maxSize, signal }: Wanted): Promise<Response> {
  const ask = (init?: RequestInit) => fetch(url, { ...init, signal, cache: 'no-store', credentials: 'omit' });

  async function diagnose(): Promise<TransferError['fault']> {
    await ask({ method: 'HEAD', mode: 'no-cors' });
    const whole = await ask().catch(() => null);
    await whole?.body?.cancel();
    if (!whole?.ok) return 'hidden';
    return Number(whole.headers.get('content-length')) === maxSize ? 'network' : 'compressed';
  }

  try {
    return await ask({ headers });
  } catch (error) {
    throw new TransferError(await diagnose().catch(() => 'network' as const), String(error));
  }
}
