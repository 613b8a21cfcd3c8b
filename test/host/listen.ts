import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const LOOPBACK = '127.0.0.1';

export interface Binding {
  /** A free one by default. */
  port?: number;
  /** The interface to listen on; loopback by default. */
  address?: string;
}

export async function listen(handle: RequestListener, { port = 0, address = LOOPBACK }: Binding = {}) {
  // An idle connection that closed just as a client reused it would look like a fault.
  const server = createServer({ keepAliveTimeout: 0 }, handle).listen(port, address);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
