import { createResponse, createScriptedClient } from '../../../test/github/scripted-transport';
import { StorageFullError } from '../../domain/ports/file-store';
import { type GitHubRequest, MAX_BUFFERED_RESPONSE_BYTE_COUNT, sendRequest } from './send-request';
import { STALL_TIMEOUT_MS } from './start-stall-timer';

const REQUEST: GitHubRequest = { operation: 'GET /', method: 'GET', url: '/', headers: {} };

function startStalledRequest(options: Partial<GitHubRequest> = {}) {
  const { services, requests } = createScriptedClient();
  const response = sendRequest(services, { ...REQUEST, ...options });
  return { response, clock: services.clock, transportRequest: requests[0] };
}

test('times out after 60 s without progress', async () => {
  const { response, clock } = startStalledRequest();

  clock.advanceTime(STALL_TIMEOUT_MS);

  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
});

test('restarts the timeout on progress', () => {
  const { clock, transportRequest } = startStalledRequest();
  clock.advanceTime(STALL_TIMEOUT_MS - 1);

  transportRequest.onProgress(1, null);
  clock.advanceTime(STALL_TIMEOUT_MS - 1);

  expect(transportRequest.signal.aborted).toBe(false);
});

test('does not count a suspension as a stall', () => {
  const { services, requests } = createScriptedClient();
  const setTimer = jest.spyOn(services.clock, 'setTimer');
  void sendRequest(services, REQUEST);

  // On resuming, the wall clock has advanced and every pending timer fires at once.
  services.clock.setTime(services.clock.getTimeMs() + 3_600_000);
  for (const [, callback] of [...setTimer.mock.calls]) callback();

  expect(requests[0].signal.aborted).toBe(false);
});

test('leaves no timer after a progress event that follows the response', async () => {
  const { services, requests } = createScriptedClient(createResponse(200));
  await sendRequest(services, REQUEST);

  requests[0].onProgress(1, 1);

  expect(services.clock.timerCount).toBe(0);
});

test('rejects with AbortError when the caller aborts', async () => {
  const controller = new AbortController();
  const { response } = startStalledRequest({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});

test('stops a buffered response that exceeds the limit', async () => {
  const { response, transportRequest } = startStalledRequest();

  transportRequest.onProgress(MAX_BUFFERED_RESPONSE_BYTE_COUNT + 1, null);

  await expect(response).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('does not limit a download to a file', () => {
  const { transportRequest } = startStalledRequest({ destinationPath: 'video' });

  transportRequest.onProgress(MAX_BUFFERED_RESPONSE_BYTE_COUNT + 1, null);

  expect(transportRequest.signal.aborted).toBe(false);
});

test.each([
  [new Error('ECONNRESET'), { kind: 'network' }],
  [new StorageFullError(), { name: 'StorageFullError' }],
])('converts the transport failure %s to %j', async (failure, expectedError) => {
  const { services } = createScriptedClient(failure);

  await expect(sendRequest(services, REQUEST)).rejects.toMatchObject(expectedError);
});
