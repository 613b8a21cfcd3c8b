export interface Connection {
  online: boolean;
  /** Mobile data, or another link that is paid for by the byte. */
  metered: boolean;
}

export interface Network {
  /** The same object until the connection changes. */
  current(): Connection;
  subscribe(onChange: () => void): () => void;
}
