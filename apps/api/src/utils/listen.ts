import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartFailure } from './problem';

const GRACE_MS = 3000;
/** Time for 20 MB over a poor connection. */
const REQUEST_LIMIT_MS = 20 * 60 * 1000;
/** Longer than clients and proxies keep an idle connection, so that none is closed as it is reused. */
const IDLE_MS = 75_000;

async function bind(server: Server, host: string, ports: number[]): Promise<AddressInfo> {
  for (const port of ports) {
    try {
      await once(server.listen(port, host), 'listening');
      return server.address() as AddressInfo;
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') continue;
      throw new StartFailure(`The server cannot listen on ${host}, port ${port}: ${String(error)}`);
    }
  }
  throw new StartFailure(`Port ${ports[0]} is in use. Set another PORT.`);
}

/** Listens on the first of `ports` that is free. `close` gives requests under way a moment to finish. */
export async function listen(app: RequestListener, host: string, ports: number[]) {
  const server = createServer({ requestTimeout: REQUEST_LIMIT_MS, keepAliveTimeout: IDLE_MS }, app);
  const { address, family, port } = await bind(server, host, ports);
  const everywhere = address === '0.0.0.0' || address === '::';
  const name = everywhere ? 'localhost' : family === 'IPv6' ? `[${address}]` : address;
  return {
    url: `http://${name}:${port}`,
    async close() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(cutOff);
    },
  };
}
