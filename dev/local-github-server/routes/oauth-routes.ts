import { text } from 'node:stream/consumers';

import * as v from 'valibot';

import type { Tokens } from '../../../src/domain/ports/code-host';
import { createJsonReply, createRestError, createTextReply, type Reply } from '../http/reply';
import { readJsonBody, type Route, type ServerRequest } from '../http/route';
import { HOUR_MS, SECOND_MS } from '../limits';
import type { ServerContext } from '../server-context';

const DEVICE_CODE_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:device_code';

const ERROR_DESCRIPTIONS = {
  access_denied: 'The authorization request was denied.',
  authorization_pending: 'The authorization request is still pending.',
  bad_refresh_token: 'The refresh token passed is incorrect or expired.',
  expired_token: 'The device_code has expired.',
  incorrect_client_credentials: 'The client_id is not valid.',
  incorrect_device_code: 'The device_code provided is not valid.',
  slow_down: 'Too many requests have been made in the same timeframe.',
  unsupported_grant_type: 'The grant type is not supported.',
};

type OAuthParameters = Record<string, string>;
type OAuthFields = Record<string, string | number>;

export function createOAuthRoutes(context: ServerContext): Route[] {
  return [
    createOAuthRoute(context, '/login/device/code', () => createDeviceCode(context)),
    createOAuthRoute(context, '/login/oauth/access_token', (parameters) =>
      exchangeGrant(context, parameters),
    ),
  ];
}

/** OAuth errors come with status 200, and are form-encoded unless the client accepts JSON. */
function createOAuthRoute(
  context: ServerContext,
  path: string,
  createFields: (parameters: OAuthParameters) => OAuthFields,
): Route {
  async function handleRequest(request: ServerRequest): Promise<Reply> {
    const parameters = await readParameters(request);
    const fields =
      parameters.client_id === context.clientId
        ? createFields(parameters)
        : describeError('incorrect_client_credentials');
    if (request.headers.accept?.includes('application/json')) return createJsonReply(200, fields);

    const form = new URLSearchParams();
    for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
    return createTextReply(200, form.toString(), {
      'content-type': 'application/x-www-form-urlencoded; charset=utf-8',
    });
  }
  return { method: 'POST', paths: [path], handleRequest };
}

async function readParameters(request: ServerRequest): Promise<OAuthParameters> {
  const bodyParameters = request.headers['content-type']?.includes('application/json')
    ? await readJsonBody(request, v.record(v.string(), v.string()))
    : Object.fromEntries(new URLSearchParams(await text(request.readBody())));
  return { ...Object.fromEntries(request.url.searchParams), ...bodyParameters };
}

function createDeviceCode({ authorization, limits, origin }: ServerContext): OAuthFields {
  const code = authorization.createCode();
  return {
    device_code: code.deviceCode,
    user_code: code.userCode,
    verification_uri: `${origin}/login/device`,
    expires_in: limits.deviceCodeLifetimeMs / SECOND_MS,
    interval: code.intervalMs / SECOND_MS,
  };
}

function exchangeGrant(context: ServerContext, parameters: OAuthParameters): OAuthFields {
  const retryAfterSec = context.rateLimiter.chargeSlidingWindows([
    { key: 'token requests', limit: context.limits.tokenRequestsPerHour, windowMs: HOUR_MS },
  ]);
  if (retryAfterSec !== null) {
    const headers = { 'retry-after': String(retryAfterSec) };
    throw createRestError(429, 'You have exceeded a secondary rate limit.', { headers });
  }

  if (parameters.grant_type === 'refresh_token') {
    const tokens = context.authorization.rotateTokens(parameters.refresh_token ?? '');
    return tokens ? describeTokens(context, tokens) : describeError('bad_refresh_token');
  }
  if (parameters.grant_type !== DEVICE_CODE_GRANT_TYPE) {
    return describeError('unsupported_grant_type');
  }
  const result = context.authorization.pollCode(parameters.device_code ?? '');
  if ('tokens' in result) return describeTokens(context, result.tokens);
  return {
    ...describeError(result.error),
    ...(result.error === 'slow_down' && { interval: result.intervalMs / SECOND_MS }),
  };
}

function describeTokens({ limits }: ServerContext, tokens: Tokens): OAuthFields {
  return {
    access_token: tokens.accessToken,
    token_type: 'bearer',
    scope: 'repo',
    ...(tokens.refreshToken !== null && {
      expires_in: limits.accessTokenLifetimeMs / SECOND_MS,
      refresh_token: tokens.refreshToken,
      refresh_token_expires_in: limits.refreshTokenLifetimeMs / SECOND_MS,
    }),
  };
}

function describeError(error: keyof typeof ERROR_DESCRIPTIONS): OAuthFields {
  return {
    error,
    error_description: ERROR_DESCRIPTIONS[error],
    error_uri: 'https://docs.github.com/developers/apps/authorizing-oauth-apps',
  };
}
