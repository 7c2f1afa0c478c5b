import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Request, Response } from 'express';

import type { FaultEffect } from './fault';
import { createRestError, resolveReply, type Reply } from './reply';
import type { Route } from './route';
import type { LoggedRequest, TrafficController } from './traffic-controller';

/** One request and its response, passed through the log, throttle and faults of `traffic`. */
export class Exchange {
  private readonly logEntry: LoggedRequest;
  private readonly fault: FaultEffect | null;
  private readonly disconnection = new AbortController();

  constructor(
    private readonly request: Request,
    private readonly response: Response,
    private readonly traffic: TrafficController,
  ) {
    this.logEntry = {
      method: request.method,
      path: request.originalUrl,
      status: null,
      requestByteCount: 0,
      responseByteCount: 0,
    };
    traffic.requests.push(this.logEntry);
    this.fault = traffic.takeFaultEffect(this.logEntry);
    response.once('close', () => this.disconnection.abort());
  }

  async serveRoute(route: Route): Promise<void> {
    try {
      const reply = await this.createReplyWithFault(route);
      if (reply) await this.sendReply(reply);
    } catch (error) {
      // Streams fail when the connection closes. Any other failure is a defect of the server.
      if (!this.request.socket.destroyed) throw error;
    }
  }

  /** Returns null when the fault leaves the request without a response. */
  private async createReplyWithFault(route: Route): Promise<Reply | null> {
    const { fault } = this;
    if (fault?.type === 'stall') return null;
    if (fault?.type === 'drop') this.dropConnection();
    if (fault?.type === 'fail') return createFaultReply(fault);
    if (fault?.type === 'runBefore') await fault.callback();

    const reply = await this.createReply(route);
    if (fault?.type === 'dropResponse') this.dropConnection();
    return fault?.type === 'failAfterEffect' ? createFaultReply(fault) : reply;
  }

  private createReply(route: Route): Promise<Reply> {
    const { originalUrl, headers, params } = this.request;
    return resolveReply(() =>
      route.handleRequest({
        url: new URL(`http://${headers.host}${originalUrl}`),
        headers,
        getParameter: (name) => [params[name] ?? []].flat().join('/'),
        readBody: () => this.readRequestBody(),
      }),
    );
  }

  private async *readRequestBody(): AsyncGenerator<Buffer> {
    const maxByteCount = this.fault?.type === 'truncateRequest' ? this.fault.byteCount : Infinity;
    const chunks: AsyncIterable<Buffer> = this.request.iterator({ destroyOnReturn: false });
    for await (const chunk of chunks) {
      await this.traffic.uplink.waitForTransfer(chunk.length, this.disconnection.signal);
      this.logEntry.requestByteCount += chunk.length;
      if (this.logEntry.requestByteCount > maxByteCount) this.dropConnection();
      yield chunk;
    }
  }

  private async sendReply({ status, headers, body = Buffer.alloc(0) }: Reply): Promise<void> {
    // A client that is still sending would see a reset connection instead of the reply.
    await finished(Readable.from(this.readRequestBody()).resume());
    if (this.traffic.latencyMs > 0) await sleep(this.traffic.latencyMs);

    this.logEntry.status = status;
    const isBuffered = Buffer.isBuffer(body);
    this.response.writeHead(status, {
      ...(isBuffered && { 'content-length': body.length }),
      ...headers,
    });
    await pipeline(this.meterResponseBody(isBuffered ? [body] : body), this.response);
  }

  private async *meterResponseBody(
    chunks: Buffer[] | AsyncIterable<Buffer>,
  ): AsyncGenerator<Buffer> {
    const maxByteCount = this.fault?.type === 'truncateResponse' ? this.fault.byteCount : Infinity;
    for await (const chunk of chunks) {
      const sentChunk = chunk.subarray(0, maxByteCount - this.logEntry.responseByteCount);
      await this.traffic.downlink.waitForTransfer(sentChunk.length, this.disconnection.signal);
      this.logEntry.responseByteCount += sentChunk.length;
      if (sentChunk.length < chunk.length) {
        await new Promise((resolve) => this.response.write(sentChunk, resolve));
        this.dropConnection();
      }
      yield chunk;
    }
  }

  private dropConnection(): never {
    this.request.socket.destroy();
    throw new Error('An injected fault closed the connection');
  }
}

function createFaultReply(fault: Extract<FaultEffect, { status: number }>): Reply {
  const { status, message = 'Injected failure', headers } = fault;
  return createRestError(status, message, { headers }).reply;
}
