import { getOutcome } from '../../../test/github/byte-inputs';
import {
  ACCESS_TOKEN,
  createRedirect,
  createResponse,
  createScriptedClient,
} from '../../../test/github/scripted-transport';

const SIGNED_URL = 'https://release-assets.githubusercontent.com/1?sig=signature';
const REDIRECT = createRedirect(SIGNED_URL);
const CONTENT = createResponse(200, 'video');
const DOWNLOAD = { assetId: 1, destinationPath: 'out' };

test('sends no token to the download origin', async () => {
  const { client, requests } = createScriptedClient(REDIRECT, CONTENT);

  await client.downloadAsset(DOWNLOAD);

  expect(requests[1].url).toBe(SIGNED_URL);
  expect(JSON.stringify(requests[1].headers)).not.toContain(ACCESS_TOKEN);
});

test.each([
  ['the API serves it without a redirect', [CONTENT]],
  ['the first URL has expired with 618', [REDIRECT, createResponse(618), REDIRECT, CONTENT]],
  ['the first URL has expired with 403', [REDIRECT, createResponse(403), REDIRECT, CONTENT]],
])('downloads an asset when %s', async (_, script) => {
  const { client, services } = createScriptedClient(...script);

  await client.downloadAsset(DOWNLOAD);

  expect(await services.fileStore.getByteCount('out')).toBe(5);
});

test('reports a server error when the second URL is refused too', async () => {
  const refusal = createResponse(401);
  const { client } = createScriptedClient(REDIRECT, refusal, REDIRECT, refusal);

  expect(await getOutcome(client.downloadAsset(DOWNLOAD))).toBe('server');
});

test('keeps the signed URL out of the error message', async () => {
  const { client } = createScriptedClient(REDIRECT, createResponse(400, SIGNED_URL));

  const error = await client.downloadAsset(DOWNLOAD).catch((rejection) => rejection);

  expect(error.message).not.toContain('signature');
});

test('does not follow a redirect from the download origin', async () => {
  const { client } = createScriptedClient(REDIRECT, createRedirect('https://example.test/'));

  expect(await getOutcome(client.downloadAsset(DOWNLOAD))).toBe('invalidResponse');
});

test('rejects a download that is shorter than its Content-Length', async () => {
  const response = createResponse(200, 'video', { 'content-length': '6' });
  const { client } = createScriptedClient(REDIRECT, response);

  expect(await getOutcome(client.downloadAsset(DOWNLOAD))).toBe('invalidResponse');
});

test.each([
  ['ignores the range', createResponse(200, 'abc')],
  ['has another offset', createResponse(206, 'abc', { 'content-range': 'bytes 20-22/30' })],
  ['is too short', createResponse(206, 'ab', { 'content-range': 'bytes 2-3/4' })],
])('rejects a range response that %s', async (_, response) => {
  const { client } = createScriptedClient(REDIRECT, response);

  const download = client.downloadAsset({ ...DOWNLOAD, range: { offset: 2, byteCount: 3 } });

  expect(await getOutcome(download)).toBe('invalidResponse');
});

test('lists the remains of an interrupted upload as incomplete', async () => {
  const asset = { id: 1, name: 'a.mp4', size: 0, digest: null, state: 'starter' };
  const { client } = createScriptedClient(createResponse(200, [asset]));

  expect(await client.listAssets(1)).toMatchObject([{ isComplete: false, sha256: null }]);
});

test('rejects a file of 2 GiB without uploading it', async () => {
  const { client, services } = createScriptedClient();
  jest.spyOn(services.fileStore, 'getByteCount').mockResolvedValue(2 * 1024 ** 3);

  const upload = { releaseId: 1, name: 'a.mp4', contentType: 'video/mp4', sourcePath: 'a.mp4' };

  await expect(client.uploadAsset(upload)).rejects.toMatchObject({ reason: 'tooLarge' });
});
