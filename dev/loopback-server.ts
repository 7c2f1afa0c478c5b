import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** An HTTP server that only this computer can reach. */
export class LoopbackServer {
  private readonly sockets = new Set<Socket>();

  private constructor(readonly httpServer: Server) {
    httpServer.on('connection', (socket) => {
      this.sockets.add(socket);
      socket.once('close', () => this.sockets.delete(socket));
    });
  }

  /** With `port` 0, the system chooses a free port. */
  static async start(port = 0): Promise<LoopbackServer> {
    // A throttled upload outlasts the default request timeout, and closing an idle connection
    // races with the client's next request on it.
    const httpServer = createServer({ requestTimeout: 0, keepAliveTimeout: 0 });
    const server = new LoopbackServer(httpServer);
    await once(httpServer.listen(port, LOOPBACK_ADDRESS), 'listening');
    return server;
  }

  get port(): number {
    return (this.httpServer.address() as AddressInfo).port;
  }

  get origin(): string {
    return `http://${LOOPBACK_ADDRESS}:${this.port}`;
  }

  /** Also closes the connections that are in use, upgraded ones included. Idempotent. */
  async close(): Promise<void> {
    const closed = new Promise((resolve) => this.httpServer.close(resolve));
    for (const socket of this.sockets) socket.destroy();
    await closed;
  }
}

/** Returns `preferredPort` when it is free, and otherwise a port that the system chooses. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = await LoopbackServer.start(preferredPort).catch(() => LoopbackServer.start());
  const { port } = server;
  await server.close();
  return port;
}
