import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  url: string;
  close(): void;
}

/** Serves a browser build on loopback. With `port` 0, the system picks a free one. */
export async function startStaticServer(directory: string, port = 0): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
