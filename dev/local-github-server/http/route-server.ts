import express from 'express';

import { LoopbackServer } from '../../loopback-server';
import type { ServerClock } from '../server-context';
import { Exchange } from './exchange';
import { createNotFoundError } from './reply';
import type { Route } from './route';
import type { TrafficController } from './traffic-controller';

const EXPRESS_METHODS = { GET: 'get', POST: 'post', PUT: 'put', DELETE: 'delete' } as const;

const NOT_FOUND_ROUTE: Route = {
  method: 'GET',
  paths: [],
  handleRequest: () => createNotFoundError().reply,
};

/** One origin of the local GitHub server. */
export class RouteServer {
  private readonly activeExchanges = new Set<Promise<void>>();

  private constructor(private readonly server: LoopbackServer) {}

  static async start(): Promise<RouteServer> {
    return new RouteServer(await LoopbackServer.start());
  }

  get origin(): string {
    return this.server.origin;
  }

  serveRoutes(routes: Route[], traffic: TrafficController, clock: ServerClock): void {
    const createHandler =
      (route: Route): express.RequestHandler =>
      async (request, response) => {
        // Clients compare rate-limit reset times with this header, so both use the same clock.
        response.setHeader('date', new Date(clock.getTimeMs()).toUTCString());
        const exchange = new Exchange(request, response, traffic).serveRoute(route);
        this.activeExchanges.add(exchange);
        await exchange.finally(() => this.activeExchanges.delete(exchange));
      };

    const app = express().disable('x-powered-by');
    for (const route of routes) {
      app[EXPRESS_METHODS[route.method]](route.paths, createHandler(route));
    }
    app.use(createHandler(NOT_FOUND_ROUTE));
    this.server.httpServer.on('request', app);
  }

  /** Resolves once no route can write to the data directory any more. */
  async close(): Promise<void> {
    await this.server.close();
    await Promise.allSettled(this.activeExchanges);
  }
}
