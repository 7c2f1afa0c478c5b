import { inspect } from 'node:util';

import { getOutcome } from '../../test/github/byte-inputs';
import { createResponse, createScriptedClient } from '../../test/github/scripted-transport';
import { GitHubCodeHost } from './github-code-host';

test.each([undefined, ''])('is not configured with the client id %j', (clientId) => {
  const { services } = createScriptedClient();

  expect(new GitHubCodeHost({ ...services, clientId }).isConfigured).toBe(false);
});

test.each([
  [200, 'incorrect_client_credentials'],
  [400, 'device_flow_disabled'],
  [404, 'Not Found'],
])('reports HTTP %d with %s as a misconfigured client', async (status, error) => {
  const { codeHost } = createScriptedClient(createResponse(status, { error }));

  const request = codeHost.requestDeviceCode();

  await expect(request).rejects.toMatchObject({ reason: 'clientMisconfigured' });
});

test('refuses a verification page on another origin', async () => {
  const { codeHost } = createScriptedClient(
    createResponse(200, {
      device_code: 'device-code',
      user_code: 'ABCD-1234',
      verification_uri: 'https://example.test/login/device',
      expires_in: 900,
      interval: 5,
    }),
  );

  expect(await getOutcome(codeHost.requestDeviceCode())).toBe('invalidResponse');
});

test.each([
  [{ error: 'token_expired' }, { status: 'expired' }],
  [{ error: 'incorrect_device_code' }, { status: 'expired' }],
  [{ error: 'slow_down' }, { status: 'slowDown', intervalMs: null }],
  [
    { access_token: 'token' },
    { status: 'approved', tokens: { accessToken: 'token', refreshToken: null, expiresAtMs: null } },
  ],
])('converts the poll response %j', async (body, expectedResult) => {
  const { codeHost } = createScriptedClient(createResponse(200, body));

  expect(await codeHost.pollDeviceCode('device-code')).toEqual(expectedResult);
});

test.each([
  [429, 'rateLimited'],
  [503, 'server'],
])('does not take HTTP %d for a refused refresh token', async (status, expectedKind) => {
  const { codeHost } = createScriptedClient(createResponse(status, { error: 'unavailable' }));

  expect(await getOutcome(codeHost.refreshTokens('ghr_secret'))).toBe(expectedKind);
});

test.each(['access_token=gho_secret', { access_token: 'gho_secret', expires_in: 'soon' }])(
  'keeps the token of the invalid response %j out of the error',
  async (body) => {
    const { codeHost } = createScriptedClient(createResponse(200, body));

    const error = await codeHost.pollDeviceCode('device-code').catch((rejection) => rejection);

    expect(error.kind).toBe('invalidResponse');
    expect(inspect(error, { depth: null })).not.toContain('gho_secret');
  },
);
