export interface CatalogReply {
  /** The address that answered; relative file addresses are resolved against it. */
  url: string;
  body: string;
}

export type CatalogFault = 'unreachable' | 'insecure' | 'too_large' | 'unreadable';

export class CatalogError extends Error {
  override readonly name = 'CatalogError';
  constructor(readonly fault: CatalogFault) {
    super(fault);
  }
}

export interface CatalogClient {
  /** Rejects with a `CatalogError`. A slow host or an error status is `unreachable`. */
  fetch(): Promise<CatalogReply>;
}
