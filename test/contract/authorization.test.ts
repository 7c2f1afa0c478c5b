import { ContractFixture } from './contract-fixture';
import { CONTROLLABLE_TARGETS } from './contract-targets';

describe.each(CONTROLLABLE_TARGETS)('authorization on $name', (target) => {
  const fixture = new ContractFixture(target);
  const requestCode = () => fixture.connection.codeHost.requestDeviceCode();

  function pollAfter(delayMs: number, deviceCode: string) {
    fixture.clock.advanceTime(delayMs);
    return fixture.connection.codeHost.pollDeviceCode(deviceCode);
  }

  test('reports a code as pending until the user answers', async () => {
    const { deviceCode, intervalMs } = await requestCode();

    expect(await pollAfter(intervalMs, deviceCode)).toEqual({ status: 'pending' });
  });

  test('returns tokens that expire in 8 hours for an approved code', async () => {
    const { deviceCode, intervalMs } = await requestCode();
    fixture.connection.approveCode();

    const result = await pollAfter(intervalMs, deviceCode);

    expect(result).toEqual({
      status: 'approved',
      tokens: {
        accessToken: expect.any(String),
        refreshToken: expect.any(String),
        expiresAtMs: fixture.clock.getTimeMs() + 8 * 3_600_000,
      },
    });
  });

  test('reports a denied code', async () => {
    const { deviceCode, intervalMs } = await requestCode();
    fixture.connection.denyCode();

    expect(await pollAfter(intervalMs, deviceCode)).toEqual({ status: 'denied' });
  });

  test('reports an expired code', async () => {
    const { deviceCode, expiresInMs } = await requestCode();

    expect(await pollAfter(expiresInMs + 1, deviceCode)).toEqual({ status: 'expired' });
  });

  test('answers an early poll with a longer interval', async () => {
    const { deviceCode, intervalMs } = await requestCode();
    await pollAfter(intervalMs, deviceCode);

    const result = await pollAfter(0, deviceCode);

    expect(result).toEqual({ status: 'slowDown', intervalMs: intervalMs + 5000 });
  });

  test('refuses a refresh token that was already used', async () => {
    const { codeHost, tokens } = fixture.connection;
    await codeHost.refreshTokens(tokens.refreshToken);

    expect(await codeHost.refreshTokens(tokens.refreshToken)).toBeNull();
  });

  test('repeats a read with a replaced token', async () => {
    fixture.connection.expireAccessTokens();

    expect(await fixture.session.getUser()).toEqual(fixture.repository.owner);
  });

  test('repeats a commit with a replaced token', async () => {
    const expectedHeadId = await fixture.commitFiles({ 'a.txt': 'a' });
    fixture.connection.expireAccessTokens();

    const commitId = await fixture.client.createCommit({
      expectedHeadId,
      message: 'Delete a file',
      changes: [{ type: 'delete', path: 'a.txt' }],
    });

    expect(await fixture.client.getHeadId()).toBe(commitId);
  });

  test('rejects with unauthorized when the replacement token is refused too', async () => {
    const session = fixture.connection.codeHost.openSession({
      getAccessToken: async () => 'unknown-token',
      replaceAccessToken: async () => 'other-unknown-token',
    });

    await expect(session.getUser()).rejects.toMatchObject({ kind: 'unauthorized' });
  });
});
