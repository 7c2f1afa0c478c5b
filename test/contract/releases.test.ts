import { createHash } from 'node:crypto';

import type { Release } from '../../src/domain/ports/repository-client';
import { ContractFixture } from './contract-fixture';
import { CONTRACT_TARGETS } from './contract-targets';

const TAG = 'media-2026-06';
const CONTENT = '0123456789';

describe.each(CONTRACT_TARGETS)('releases on $name', (target) => {
  const fixture = new ContractFixture(target);
  const uploadAsset = () => fixture.uploadAsset(release.id, 'video.mp4', CONTENT);
  let release: Release;

  beforeEach(async () => {
    release = await fixture.client.createRelease(TAG);
  });

  test('finds a release by tag', async () => {
    const expectedRelease = { id: release.id, tag: TAG, isImmutable: false };

    expect(await fixture.client.findRelease(TAG)).toEqual(expectedRelease);
  });

  test('returns null for an unknown tag', async () => {
    expect(await fixture.client.findRelease('absent')).toBeNull();
  });

  test('lists releases', async () => {
    expect(await fixture.client.listReleases()).toEqual([release]);
  });

  test('rejects a tag that has a release', async () => {
    const creation = fixture.client.createRelease(TAG);

    await expect(creation).rejects.toMatchObject({ kind: 'rejected', reason: 'alreadyExists' });
  });

  test('reports the size and digest of an uploaded asset', async () => {
    expect(await uploadAsset()).toEqual({
      id: expect.any(Number),
      name: 'video.mp4',
      byteCount: CONTENT.length,
      sha256: createHash('sha256').update(CONTENT).digest('hex'),
      isComplete: true,
    });
  });

  test('lists the assets of a release', async () => {
    const asset = await uploadAsset();

    expect(await fixture.client.listAssets(release.id)).toEqual([asset]);
  });

  test('rejects an asset name that is taken', async () => {
    await uploadAsset();

    await expect(uploadAsset()).rejects.toMatchObject({ reason: 'alreadyExists' });
  });

  test('deletes an asset', async () => {
    const asset = await uploadAsset();

    await fixture.client.deleteAsset(asset.id);

    expect(await fixture.client.listAssets(release.id)).toEqual([]);
  });

  test('succeeds in deleting an asset that is gone', async () => {
    const asset = await uploadAsset();
    await fixture.client.deleteAsset(asset.id);

    await expect(fixture.client.deleteAsset(asset.id)).resolves.toBeUndefined();
  });

  test.each([
    [undefined, CONTENT],
    [{ offset: 2, byteCount: 3 }, '234'],
    [{ offset: 9, byteCount: 1 }, '9'],
    [{ offset: 4, byteCount: 0 }, ''],
  ])('downloads the range %j of an asset', async (range, expectedText) => {
    const asset = await uploadAsset();

    await fixture.client.downloadAsset({ assetId: asset.id, destinationPath: 'out', range });

    expect(await fixture.readLocalText('out')).toBe(expectedText);
  });

  test('rejects with notFound for the download of a missing asset', async () => {
    const asset = await uploadAsset();
    await fixture.client.deleteAsset(asset.id);

    const download = fixture.client.downloadAsset({ assetId: asset.id, destinationPath: 'out' });

    await expect(download).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('returns a URL without the token for an asset', async () => {
    const asset = await uploadAsset();

    const url = await fixture.client.getAssetUrl(asset.id);

    expect(url).toMatch(/^https?:/);
    expect(url).not.toContain(fixture.tokens.accessToken);
  });
});
