import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import express from 'express';
import { createProxyServer, proxyUpgrade } from 'httpxy';
import { WebSocketServer } from 'ws';

import type { LoopbackServer } from '../loopback-server';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { PhoneSession } from './bridge/phone-session';
import { PHONE_PATHS } from './bridge/protocol';
import { createFrameRouter } from './create-frame-router';
import { createPhoneRouter } from './create-phone-router';
import type { WebBundle } from './web-bundle';

/** The page's origin. It serves the bundle and connects one page at a time to `phone`. */
export class PreviewWebServer {
  private readonly webSocketServer = new WebSocketServer({ noServer: true });
  private session: PhoneSession | null = null;

  constructor(
    private readonly server: LoopbackServer,
    private readonly phone: SimulatedPhone,
    private readonly bundle: WebBundle,
  ) {
    const proxy = createProxyServer({ target: bundle.metroOrigin });
    const app = express()
      .use((request, response, next) => {
        if (this.isOwnRequest(request)) next();
        else response.sendStatus(403);
      })
      .use(createPhoneRouter(phone))
      .use(createFrameRouter(phone))
      .use((request, response) => proxy.web(request, response));
    server.httpServer.on('request', app);
    server.httpServer.on('upgrade', (request, socket, head) =>
      this.upgradeConnection(request, socket, head),
    );
  }

  async close(): Promise<void> {
    await this.session?.close();
    await this.server.close();
  }

  /** Keeps other websites that are open in the same browser away from the phone's files. */
  private isOwnRequest({ headers: { host = '', origin } }: IncomingMessage): boolean {
    const ownHosts = ['127.0.0.1', 'localhost'].map((name) => `${name}:${this.server.port}`);
    return ownHosts.includes(host) && (origin === undefined || origin === `http://${host}`);
  }

  private upgradeConnection(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    if (!this.isOwnRequest(request)) {
      socket.destroy();
    } else if (request.url === PHONE_PATHS.rpc) {
      this.webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        void this.session?.close();
        this.session = new PhoneSession(webSocket, this.phone);
      });
    } else {
      // The page reports a failure of Metro's hot-reload socket itself.
      proxyUpgrade(this.bundle.metroOrigin, request, socket, head).catch(() => socket.destroy());
    }
  }
}
