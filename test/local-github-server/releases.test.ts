import { hash } from 'node:crypto';

import { MINUTE_MS } from '../../dev/local-github-server/limits';
import { REPOSITORY_PATH, ServerFixture } from './server-fixture';

const CONTENT = '0123456789';

const fixture = new ServerFixture();
let assetsPath: string;

beforeEach(async () => {
  assetsPath = await fixture.createRelease();
});

function uploadAsset(name = 'video.mp4') {
  return fixture.requestJson(`${assetsPath}?name=${name}`, { body: CONTENT });
}

async function getSignedUrl(asset: { id: number }) {
  const response = await fixture.sendRequest(`${REPOSITORY_PATH}/releases/assets/${asset.id}`, {
    headers: { accept: 'application/octet-stream' },
  });
  return response.headers.get('location');
}

test('an uploaded asset reports its digest', async () => {
  expect(await uploadAsset()).toMatchObject({
    state: 'uploaded',
    size: CONTENT.length,
    digest: `sha256:${hash('sha256', CONTENT)}`,
  });
});

test('an interrupted upload leaves an asset in state starter', async () => {
  fixture.server.traffic.addFault({ effect: { type: 'truncateRequest', byteCount: 4 } });

  await expect(uploadAsset()).rejects.toThrow();

  expect(await fixture.requestJson(assetsPath)).toMatchObject([{ state: 'starter', digest: null }]);
});

test('a taken asset name is refused', async () => {
  await uploadAsset();

  expect(await uploadAsset()).toMatchObject({ errors: [{ code: 'already_exists' }] });
});

test.each([
  [{ maxAssetsPerRelease: 0 }, 'file_count'],
  [{ maxAssetByteCount: 9 }, 'size'],
])('an upload over %j is refused', async (limits, field) => {
  Object.assign(fixture.server.limits, limits);

  expect(await uploadAsset()).toMatchObject({ status: '422', errors: [{ field }] });
});

test('a page of assets links to the next one', async () => {
  await uploadAsset('first.mp4');
  await uploadAsset('second.mp4');

  const response = await fixture.sendRequest(`${assetsPath}?per_page=1`);

  const [, nextUrl] = /<([^>]+)>; rel="next"/.exec(response.headers.get('link'));
  expect(await fixture.requestJson(nextUrl)).toMatchObject([{ name: 'second.mp4' }]);
});

test('an asset survives a restart', async () => {
  const asset = await uploadAsset();

  await fixture.server.close();
  await fixture.startServer();

  expect(await (await fetch(await getSignedUrl(asset))).text()).toBe(CONTENT);
});

test.each([
  ['bytes=2-4', '234'],
  ['bytes=7-', '789'],
])('a signed URL serves the range %s', async (range, expectedText) => {
  const response = await fetch(await getSignedUrl(await uploadAsset()), { headers: { range } });

  expect(response.status).toEqual(206);
  expect(await response.text()).toEqual(expectedText);
});

test.each([
  [{ range: 'bytes=-3' }, 501],
  [{ range: 'bytes=10-' }, 416],
  [{ authorization: 'Bearer token' }, 400],
])('a signed URL refuses %j with %d', async (headers, expectedStatus) => {
  const response = await fetch(await getSignedUrl(await uploadAsset()), { headers });

  expect(response.status).toBe(expectedStatus);
});

test('a signed URL expires after 5 minutes', async () => {
  const url = await getSignedUrl(await uploadAsset());

  fixture.clock.advanceTime(5 * MINUTE_MS);

  expect((await fetch(url)).status).toBe(618);
});
