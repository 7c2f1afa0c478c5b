import { createTestServices } from '../../../test/fakes/create-test-services';
import { TokenManager } from './token-manager';

async function createSignedInManager() {
  const services = createTestServices();
  const manager = new TokenManager(services);
  const tokens = services.codeHostServer.issueTokens();
  await manager.setTokens(tokens);
  return { ...services, services, manager, tokens };
}

test('refreshes once when several running requests find the token expired', async () => {
  const { codeHost, codeHostServer, manager } = await createSignedInManager();
  const session = codeHost.openSession(manager);
  codeHostServer.expireAccessTokens();

  await Promise.all([session.getUser(), session.getUser(), session.getUser()]);

  expect(codeHost.countOperations('refreshTokens')).toBe(1);
});

test('refreshes a token that is about to expire', async () => {
  const { clock, manager, tokens } = await createSignedInManager();

  clock.setTime(tokens.expiresAtMs - 60_000);

  expect(await manager.getAccessToken()).not.toBe(tokens.accessToken);
});

test('does not hand out a rotated token that it could not save', async () => {
  const { secureStore, manager, tokens } = await createSignedInManager();

  secureStore.error = new Error('The keychain is locked');

  await expect(manager.replaceAccessToken(tokens.accessToken)).rejects.toThrow('locked');
});

test('saves a rotated token once secure storage works again', async () => {
  const { services, secureStore, codeHostServer, manager, tokens } = await createSignedInManager();
  secureStore.error = new Error('The keychain is locked');
  await manager.replaceAccessToken(tokens.accessToken).catch(() => undefined);

  secureStore.error = null;
  await manager.getAccessToken();

  const storedToken = await new TokenManager(services).getAccessToken();
  expect(codeHostServer.authenticateUser(storedToken)).not.toBeNull();
});

test('rejects with unauthorized when the refresh is refused', async () => {
  const { codeHostServer, manager, tokens } = await createSignedInManager();

  codeHostServer.revokeTokens();

  await expect(manager.replaceAccessToken(tokens.accessToken)).rejects.toMatchObject({
    kind: 'unauthorized',
  });
});

test('keeps the tokens when the refresh cannot reach the host', async () => {
  const { networkMonitor, manager, tokens } = await createSignedInManager();
  networkMonitor.setConnectionType('offline');

  await manager.replaceAccessToken(tokens.accessToken).catch(() => undefined);

  expect(await manager.getAccessToken()).toBe(tokens.accessToken);
});
