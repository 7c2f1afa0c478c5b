import { HOUR_MS, MINUTE_MS } from '../../dev/local-github-server/limits';
import { ServerFixture } from './server-fixture';

const fixture = new ServerFixture();

function requestCode(clientId = fixture.server.clientId) {
  return fixture.requestJson('/login/device/code', { json: { client_id: clientId } });
}

function requestTokens(parameters: Record<string, string>) {
  const json = { client_id: fixture.server.clientId, ...parameters };
  return fixture.requestJson('/login/oauth/access_token', { json });
}

function pollCode(code: { device_code: string }) {
  const grantType = 'urn:ietf:params:oauth:grant-type:device_code';
  return requestTokens({ grant_type: grantType, device_code: code.device_code });
}

function refreshTokens(refreshToken: string) {
  return requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
}

function submitApprovalForm(userCode: string, decision: string) {
  const body = new URLSearchParams({ user_code: userCode, decision }).toString();
  return fixture.sendRequest('/login/device', { body });
}

async function getUserStatus(accessToken: string) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await fixture.sendRequest('/user', { headers })).status;
}

describe('device flow', () => {
  test('an undecided code is pending', async () => {
    expect(await pollCode(await requestCode())).toMatchObject({ error: 'authorization_pending' });
  });

  test('approval on the page yields a valid token', async () => {
    const code = await requestCode();

    await submitApprovalForm(code.user_code.toLowerCase(), 'approve');

    expect(await getUserStatus((await pollCode(code)).access_token)).toBe(200);
  });

  test('denial on the page yields access_denied', async () => {
    const code = await requestCode();

    await submitApprovalForm(code.user_code, 'deny');

    expect(await pollCode(code)).toMatchObject({ error: 'access_denied' });
  });

  test('the page rejects an unknown code', async () => {
    const response = await submitApprovalForm('WXYZ-WXYZ', 'approve');

    expect(await response.text()).toContain('That code is wrong or has expired');
  });

  test('an early poll adds 5 s to the interval', async () => {
    const code = await requestCode();
    await pollCode(code);

    expect(await pollCode(code)).toMatchObject({ error: 'slow_down', interval: 10 });
  });

  test('a code expires after 15 minutes', async () => {
    const code = await requestCode();

    fixture.clock.advanceTime(15 * MINUTE_MS);

    expect(await pollCode(code)).toMatchObject({ error: 'expired_token' });
  });

  test('an unknown client id is refused', async () => {
    expect(await requestCode('other')).toMatchObject({ error: 'incorrect_client_credentials' });
  });

  test('the response is form-encoded unless the client accepts JSON', async () => {
    const response = await fixture.sendRequest('/login/device/code', {
      json: { client_id: fixture.server.clientId },
      headers: { accept: '*/*' },
    });

    expect(new URLSearchParams(await response.text()).get('interval')).toBe('5');
  });
});

describe('tokens', () => {
  test('an access token expires after 8 hours', async () => {
    fixture.clock.advanceTime(8 * HOUR_MS);

    expect(await getUserStatus(fixture.accessToken)).toBe(401);
  });

  test('a refresh replaces the access token', async () => {
    const oldTokens = fixture.server.authorization.issueTokens();

    const newTokens = await refreshTokens(oldTokens.refreshToken);

    expect(await getUserStatus(oldTokens.accessToken)).toBe(401);
    expect(await getUserStatus(newTokens.access_token)).toBe(200);
  });

  test('a refresh token works once', async () => {
    const { refreshToken } = fixture.server.authorization.issueTokens();
    await refreshTokens(refreshToken);

    expect(await refreshTokens(refreshToken)).toMatchObject({ error: 'bad_refresh_token' });
  });

  test('a revoked token is refused', async () => {
    fixture.server.authorization.revokeTokens();

    expect(await getUserStatus(fixture.accessToken)).toBe(401);
  });

  test('a token survives a restart', async () => {
    await fixture.server.close();
    await fixture.startServer();

    expect(await getUserStatus(fixture.accessToken)).toBe(200);
  });
});
