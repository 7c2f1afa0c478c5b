import { createTestServices } from '../../../test/fakes/create-test-services';
import { CodeHostError } from '../ports/code-host-error';
import { SignInFlow } from './sign-in-flow';

const INTERVAL_MS = 5000;

async function startFlow(services = createTestServices()) {
  const savedTokens = [];
  const flow = new SignInFlow(services, async (tokens) => void savedTokens.push(tokens));
  await flow.start();
  const advanceTime = async (durationMs) => {
    services.clock.advanceTime(durationMs);
    await services.clock.yieldToEventLoop();
  };
  const returnToForeground = async (elapsedMs) => {
    services.appLifecycle.setInForeground(false);
    services.clock.setTime(services.clock.getTimeMs() + elapsedMs);
    services.appLifecycle.setInForeground(true);
    await services.clock.yieldToEventLoop();
  };
  return { ...services, flow, savedTokens, advanceTime, returnToForeground };
}

test.each([
  ['approveDeviceCode', 'approved'],
  ['denyDeviceCode', 'denied'],
  ['expireDeviceCode', 'expired'],
])('%s ends the flow as %s', async (action, expectedStatus) => {
  const { flow, codeHostServer, advanceTime } = await startFlow();

  codeHostServer[action]();
  await advanceTime(INTERVAL_MS);

  expect(flow.state.getState()).toEqual({ status: expectedStatus });
});

test('saves the tokens of an approved code', async () => {
  const { codeHostServer, savedTokens, advanceTime } = await startFlow();

  codeHostServer.approveDeviceCode();
  await advanceTime(INTERVAL_MS);

  expect(codeHostServer.authenticateUser(savedTokens[0].accessToken)).not.toBeNull();
});

test('polls at once on return to the foreground after the interval', async () => {
  const { flow, codeHostServer, returnToForeground } = await startFlow();
  codeHostServer.approveDeviceCode();

  await returnToForeground(20_000);

  expect(flow.state.getState().status).toBe('approved');
});

test('does not provoke slow_down on an early return to the foreground', async () => {
  const { codeHostServer, advanceTime, returnToForeground } = await startFlow();
  await advanceTime(INTERVAL_MS);

  await returnToForeground(1000);
  await advanceTime(INTERVAL_MS);

  expect(codeHostServer.slowDownCount).toBe(0);
});

test('uses the longer interval after slow_down', async () => {
  const { codeHost, advanceTime } = await startFlow();
  codeHost.addInterceptor(async () => ({ status: 'slowDown', intervalMs: null }));
  await advanceTime(INTERVAL_MS);

  await advanceTime(2 * INTERVAL_MS - 1);

  expect(codeHost.countOperations('pollDeviceCode')).toBe(1);
});

test('keeps the code while a poll cannot reach the host', async () => {
  const { flow, networkMonitor, advanceTime } = await startFlow();

  networkMonitor.setConnectionType('offline');
  await advanceTime(INTERVAL_MS);

  expect(flow.state.getState()).toMatchObject({ status: 'waiting', isReconnecting: true });
});

test('expires the code by the clock while offline', async () => {
  const { flow, networkMonitor, returnToForeground } = await startFlow();

  networkMonitor.setConnectionType('offline');
  await returnToForeground(16 * 60_000);

  expect(flow.state.getState().status).toBe('expired');
});

test('stops polling when it is stopped', async () => {
  const { flow, codeHost, advanceTime } = await startFlow();

  flow.stop();
  await advanceTime(INTERVAL_MS);

  expect(codeHost.countOperations('pollDeviceCode')).toBe(0);
});

test.each([
  [new CodeHostError('network', 'reset'), 'unreachable'],
  [new CodeHostError('rejected', 'disabled', { reason: 'clientMisconfigured' }), 'notConfigured'],
])('maps a code request that fails with %s to %s', async (error, expectedStatus) => {
  const services = createTestServices();
  services.codeHost.failNextOperation('requestDeviceCode', error);

  const { flow } = await startFlow(services);

  expect(flow.state.getState().status).toBe(expectedStatus);
});
