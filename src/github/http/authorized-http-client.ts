import { base64 } from '@scure/base';
import { strToU8 } from 'fflate';

import type { AccessTokenProvider } from '../../domain/ports/code-host';
import { CodeHostError } from '../../domain/ports/code-host-error';
import type { HttpResponse } from '../../domain/ports/http-transport';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { GitHubServices } from '../github-services';
import { classifyResponse, isSuccessful } from './classify-response';
import { resolveAllowedUrl } from './resolve-allowed-url';
import { sendRequest, type GitHubRequest } from './send-request';

const REDIRECT_STATUSES = [301, 302, 307, 308];
const MAX_REDIRECT_COUNT = 5;

export interface AuthorizedRequest extends GitHubRequest {
  /** The REST API takes `Bearer`. Git endpoints answer it with 401, and take `Basic`. */
  authorizationScheme: 'Bearer' | 'Basic';
  /** Statuses below 500 that are a `server` error for this request, not a refusal. */
  transientStatuses?: number[];
}

export type RequestOutcome =
  { type: 'response'; response: HttpResponse } | { type: 'signedUrl'; url: string };

/** Sends requests with the user's token, which goes only to the origin that the caller named. */
export class AuthorizedHttpClient {
  constructor(
    private readonly services: GitHubServices,
    private readonly tokenProvider: AccessTokenProvider,
  ) {}

  /** Resolves with a 2xx response, and rejects with the classified error for any other. */
  async send(request: AuthorizedRequest): Promise<HttpResponse> {
    const outcome = await this.sendOrGetSignedUrl(request);
    if (outcome.type === 'response') return outcome.response;
    throw createInvalidResponseError(`${request.operation} redirected to a download origin`);
  }

  /** As `send`, but a redirect to a download origin is returned, not followed. */
  async sendOrGetSignedUrl(request: AuthorizedRequest): Promise<RequestOutcome> {
    const { hosts, clock } = this.services;
    const { origin } = new URL(request.url);
    let { url } = request;

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await this.sendWithCurrentToken({ ...request, url });
      if (isSuccessful(response)) return { type: 'response', response };
      if (request.transientStatuses?.includes(response.status)) {
        throw new CodeHostError('server', `${request.operation} returned HTTP ${response.status}`);
      }

      const { location } = response.headers;
      if (!REDIRECT_STATUSES.includes(response.status) || location === undefined) {
        throw classifyResponse(request.operation, response, clock.getTimeMs());
      }
      const target = resolveAllowedUrl(location, url, [origin, ...hosts.downloadOrigins]);
      if (target.origin !== origin) return { type: 'signedUrl', url: target.href };
      url = target.href;
    }
    throw createInvalidResponseError(
      `${request.operation} redirected more than ${MAX_REDIRECT_COUNT} times`,
    );
  }

  private async sendWithCurrentToken(request: AuthorizedRequest): Promise<HttpResponse> {
    const token = await this.tokenProvider.getAccessToken();
    const response = await this.sendWithToken(request, token);
    if (response.status !== 401) return response;
    return this.sendWithToken(request, await this.tokenProvider.replaceAccessToken(token));
  }

  private sendWithToken(
    { authorizationScheme, transientStatuses, ...request }: AuthorizedRequest,
    token: string,
  ): Promise<HttpResponse> {
    const credentials =
      authorizationScheme === 'Basic' ? base64.encode(strToU8(`x-access-token:${token}`)) : token;
    const headers = { ...request.headers, Authorization: `${authorizationScheme} ${credentials}` };
    return sendRequest(this.services, { ...request, headers });
  }
}
