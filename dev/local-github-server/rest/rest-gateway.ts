import { createRestError, resolveReply, type Reply, type ReplyHeaders } from '../http/reply';
import type { Method, Route, ServerRequest } from '../http/route';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../limits';
import type { ServerContext } from '../server-context';
import type { User } from '../state/state-file';

const API_VERSIONS = ['2022-11-28', '2026-03-10'];
const WRITE_POINT_COUNT = 5;

export interface RestCall {
  context: ServerContext;
  request: ServerRequest;
  user: User;
}

export interface RestEndpoint {
  method: Method;
  paths: string[];
  handleCall(call: RestCall): Reply | Promise<Reply>;
}

/** What every REST request passes first: header checks, authentication and rate limits. */
export class RestGateway {
  private activeRequestCount = 0;

  constructor(private readonly context: ServerContext) {}

  createRoute(endpoint: RestEndpoint): Route {
    return { ...endpoint, handleRequest: (request) => this.handleRequest(endpoint, request) };
  }

  private async handleRequest(endpoint: RestEndpoint, request: ServerRequest): Promise<Reply> {
    checkRequiredHeaders(request);
    const user = this.authenticateUser(request);
    const quotaHeaders = this.chargePrimaryLimit(user);

    this.activeRequestCount += 1;
    try {
      const reply = await resolveReply(() => {
        this.chargeSecondaryLimits(endpoint, user);
        return endpoint.handleCall({ context: this.context, request, user });
      });
      const cacheControl = endpoint.method === 'GET' ? 'private, max-age=60' : 'no-cache';
      return {
        ...reply,
        headers: { 'cache-control': cacheControl, ...quotaHeaders, ...reply.headers },
      };
    } finally {
      this.activeRequestCount -= 1;
    }
  }

  private authenticateUser(request: ServerRequest): User {
    const [, token] = /^(?:bearer|token) (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw createRestError(401, 'Requires authentication');
    const user = this.context.authorization.findUser(token);
    if (!user) throw createRestError(401, 'Bad credentials');
    return user;
  }

  private chargePrimaryLimit(user: User): ReplyHeaders {
    const limit = this.context.limits.restRequestsPerHour;
    const usage = this.context.rateLimiter.chargeFixedWindow({
      key: `requests ${user.id}`,
      limit,
      windowMs: HOUR_MS,
    });
    const headers = {
      'x-ratelimit-limit': String(limit),
      'x-ratelimit-remaining': String(Math.max(limit - usage.usedCount, 0)),
      'x-ratelimit-used': String(usage.usedCount),
      'x-ratelimit-reset': String(Math.ceil(usage.resetAtMs / SECOND_MS)),
      'x-ratelimit-resource': 'core',
    };
    if (usage.isExceeded) {
      throw createRestError(403, `API rate limit exceeded for user ID ${user.id}.`, { headers });
    }
    return headers;
  }

  private chargeSecondaryLimits({ method, paths }: RestEndpoint, user: User): void {
    const { limits, rateLimiter } = this.context;
    const message = 'You have exceeded a secondary rate limit. Please wait a few minutes.';
    if (this.activeRequestCount > limits.concurrentRestRequests) {
      throw createRestError(403, message);
    }

    const isWrite = method !== 'GET';
    const pointQuota = {
      key: `points ${user.id} ${method} ${paths[0]}`,
      limit: limits.endpointPointsPerMinute,
      windowMs: MINUTE_MS,
      cost: isWrite ? WRITE_POINT_COUNT : 1,
    };
    const writeQuotas = [
      { key: `writes/min ${user.id}`, limit: limits.restWritesPerMinute, windowMs: MINUTE_MS },
      { key: `writes/h ${user.id}`, limit: limits.restWritesPerHour, windowMs: HOUR_MS },
    ];
    const retryAfterSec = rateLimiter.chargeSlidingWindows(
      isWrite ? [pointQuota, ...writeQuotas] : [pointQuota],
    );
    if (retryAfterSec !== null) {
      throw createRestError(403, message, { headers: { 'retry-after': String(retryAfterSec) } });
    }
  }
}

function checkRequiredHeaders({ headers }: ServerRequest): void {
  if (!headers['user-agent']) {
    throw createRestError(403, 'Please make sure your request has a User-Agent header.');
  }
  const version = headers['x-github-api-version'];
  if (version !== undefined && !API_VERSIONS.includes(String(version))) {
    throw createRestError(400, `API version ${String(version)} is not supported.`);
  }
}
