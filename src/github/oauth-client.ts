import { strToU8 } from 'fflate';
import * as v from 'valibot';

import type { DeviceCode, DeviceCodePollResult, Tokens } from '../domain/ports/code-host';
import { CodeHostError } from '../domain/ports/code-host-error';
import type { GitHubServices } from './github-services';
import { classifyResponse } from './http/classify-response';
import { parseJsonBody } from './http/parse-json-body';
import { resolveAllowedUrl } from './http/resolve-allowed-url';
import { sendRequest } from './http/send-request';

const DEVICE_CODE_PATH = '/login/device/code';
const TOKEN_PATH = '/login/oauth/access_token';
/** The only OAuth scope that can create a private repository. */
const SCOPE = 'repo';
/** GitHub reports most OAuth errors with 200, and some with the standard's 400. */
const OAUTH_RESPONSE_STATUSES = [200, 400];
const MISCONFIGURATION_CODES = [
  'device_flow_disabled',
  'incorrect_client_credentials',
  'unsupported_grant_type',
];

const textSchema = v.pipe(v.string(), v.nonEmpty());
const secondsSchema = v.pipe(v.number(), v.minValue(0));
const errorSchema = v.object({ error: textSchema, interval: v.optional(secondsSchema) });
const deviceCodeSchema = v.object({
  device_code: textSchema,
  user_code: textSchema,
  verification_uri: textSchema,
  expires_in: secondsSchema,
  interval: secondsSchema,
});
const tokensSchema = v.object({
  access_token: textSchema,
  refresh_token: v.optional(textSchema),
  expires_in: v.optional(secondsSchema),
});

/** The OAuth device flow, which needs no client secret. `CodeHost` documents each method. */
export class OAuthClient {
  constructor(
    private readonly services: GitHubServices,
    private readonly clientId: string | undefined,
  ) {}

  async requestDeviceCode(): Promise<DeviceCode> {
    const body = await this.postForm(DEVICE_CODE_PATH, { scope: SCOPE }, deviceCodeSchema);
    if ('error' in body) throw createOAuthError(body.error);

    const { webOrigin } = this.services.hosts;
    return {
      deviceCode: body.device_code,
      userCode: body.user_code,
      verificationUrl: resolveAllowedUrl(body.verification_uri, webOrigin, [webOrigin]).href,
      expiresInMs: body.expires_in * 1000,
      intervalMs: body.interval * 1000,
    };
  }

  async pollDeviceCode(deviceCode: string): Promise<DeviceCodePollResult> {
    const parameters = {
      grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
      device_code: deviceCode,
    };
    const body = await this.postForm(TOKEN_PATH, parameters, tokensSchema);
    if (!('error' in body)) return { status: 'approved', tokens: this.convertTokens(body) };

    switch (body.error) {
      case 'authorization_pending':
        return { status: 'pending' };
      case 'slow_down':
        return { status: 'slowDown', intervalMs: body.interval ? body.interval * 1000 : null };
      case 'access_denied':
        return { status: 'denied' };
      // The documentation has both spellings. A code that was used or purged is `incorrect`.
      case 'expired_token':
      case 'token_expired':
      case 'incorrect_device_code':
        return { status: 'expired' };
      default:
        throw createOAuthError(body.error);
    }
  }

  async refreshTokens(refreshToken: string): Promise<Tokens | null> {
    const parameters = { grant_type: 'refresh_token', refresh_token: refreshToken };
    const body = await this.postForm(TOKEN_PATH, parameters, tokensSchema);
    return 'error' in body ? null : this.convertTokens(body);
  }

  private convertTokens(body: v.InferOutput<typeof tokensSchema>): Tokens {
    const nowMs = this.services.clock.getTimeMs();
    return {
      accessToken: body.access_token,
      refreshToken: body.refresh_token ?? null,
      expiresAtMs: body.expires_in === undefined ? null : nowMs + body.expires_in * 1000,
    };
  }

  private async postForm<Schema extends v.GenericSchema>(
    path: string,
    parameters: Record<string, string>,
    successSchema: Schema,
  ): Promise<v.InferOutput<Schema> | v.InferOutput<typeof errorSchema>> {
    if (!this.clientId) throw createMisconfigurationError('clientId is not set');

    const operation = `POST ${path}`;
    const response = await sendRequest(this.services, {
      operation,
      method: 'POST',
      url: `${this.services.hosts.webOrigin}${path}`,
      headers: { Accept: 'application/json', 'Content-Type': 'application/x-www-form-urlencoded' },
      body: strToU8(new URLSearchParams({ client_id: this.clientId, ...parameters }).toString()),
    });
    if (response.status === 404) {
      throw createMisconfigurationError(`No OAuth app has the client id ${this.clientId}`);
    }
    if (!OAUTH_RESPONSE_STATUSES.includes(response.status)) {
      throw classifyResponse(operation, response, this.services.clock.getTimeMs());
    }
    return parseJsonBody(operation, response, v.union([errorSchema, successSchema]));
  }
}

function createMisconfigurationError(message: string): CodeHostError {
  return new CodeHostError('rejected', message, { reason: 'clientMisconfigured' });
}

function createOAuthError(code: string): CodeHostError {
  const message = `The OAuth request failed with the code ${code}`;
  return MISCONFIGURATION_CODES.includes(code)
    ? createMisconfigurationError(message)
    : new CodeHostError('rejected', message);
}
