import { strToU8 } from 'fflate';
import * as v from 'valibot';

import { createId } from '../../domain/create-id';
import type { HttpRequest, HttpResponse } from '../../domain/ports/http-transport';
import type { GitHubServices } from '../github-services';
import type {
  AuthorizedHttpClient,
  AuthorizedRequest,
  RequestOutcome,
} from '../http/authorized-http-client';
import { parseJsonBody } from '../http/parse-json-body';
import type { GitHubRequest } from '../http/send-request';

const API_VERSION = '2026-03-10';
export const PAGE_SIZE = 100;

export interface RestRequest extends Omit<
  GitHubRequest,
  'operation' | 'url' | 'method' | 'headers'
> {
  /** Defaults to GET. */
  method?: HttpRequest['method'];
  /** Defaults to the API origin. */
  origin?: string;
  /** Already percent-encoded. */
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
}

/** GitHub's REST API. Every method rejects with the classified error for a failed response. */
export class RestClient {
  constructor(
    private readonly services: GitHubServices,
    private readonly httpClient: AuthorizedHttpClient,
  ) {}

  send(request: RestRequest): Promise<HttpResponse> {
    return this.httpClient.send(this.buildRequest(request));
  }

  sendOrGetSignedUrl(request: RestRequest): Promise<RequestOutcome> {
    return this.httpClient.sendOrGetSignedUrl(this.buildRequest(request));
  }

  async requestJson<Schema extends v.GenericSchema>(
    request: RestRequest,
    schema: Schema,
  ): Promise<v.InferOutput<Schema>> {
    const authorizedRequest = this.buildRequest(request);
    const response = await this.httpClient.send(authorizedRequest);
    return parseJsonBody(authorizedRequest.operation, response, schema);
  }

  postJson<Schema extends v.GenericSchema>(
    path: string,
    parameters: Record<string, unknown>,
    schema: Schema,
  ): Promise<v.InferOutput<Schema>> {
    const headers = { 'Content-Type': 'application/json' };
    const body = strToU8(JSON.stringify(parameters));
    return this.requestJson({ method: 'POST', path, headers, body }, schema);
  }

  async listAllPages<Schema extends v.GenericSchema>(
    path: string,
    itemSchema: Schema,
  ): Promise<v.InferOutput<Schema>[]> {
    const items: v.InferOutput<Schema>[] = [];
    for (let pageNumber = 1; ; pageNumber++) {
      const query = { per_page: String(PAGE_SIZE), page: String(pageNumber) };
      const page = await this.requestJson({ path, query }, v.array(itemSchema));
      items.push(...page);
      if (page.length < PAGE_SIZE) return items;
    }
  }

  private buildRequest({
    method = 'GET',
    origin = this.services.hosts.apiOrigin,
    path,
    query,
    headers,
    ...options
  }: RestRequest): AuthorizedRequest {
    const searchParameters = new URLSearchParams(query);
    // GitHub sends `max-age=60`, and a phone's HTTP cache may ignore the request's `no-cache`.
    if (method === 'GET') searchParameters.set('_', createId(this.services.cryptography));
    const queryString = searchParameters.toString();
    return {
      ...options,
      operation: `${method} ${path}`,
      authorizationScheme: 'Bearer',
      method,
      url: queryString ? `${origin}${path}?${queryString}` : `${origin}${path}`,
      headers: {
        Accept: 'application/vnd.github+json',
        'Cache-Control': 'no-cache',
        'X-GitHub-Api-Version': API_VERSION,
        ...headers,
      },
    };
  }
}
