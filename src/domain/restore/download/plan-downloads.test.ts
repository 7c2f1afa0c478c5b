import { createManifestEntry } from '../../../../test/support/create-manifest-entry';
import { planDownloads } from './plan-downloads';

function createArchivedFile(releaseAssetId: number, assetOffsetBytes: number) {
  const location = { path: null, blobId: null, releaseAssetId, assetOffsetBytes };
  return createManifestEntry({ fileName: `${assetOffsetBytes}.jpg`, bytes: 5000, ...location });
}

describe('planDownloads', () => {
  test('merges neighbouring files of an archive, in any order', () => {
    const plan = planDownloads([createArchivedFile(1, 5200), createArchivedFile(1, 100)]);

    expect(plan.archiveRanges).toMatchObject([{ assetId: 1, offset: 100, byteCount: 10_100 }]);
  });

  test('gives distant files of an archive their own ranges', () => {
    const plan = planDownloads([createArchivedFile(1, 100), createArchivedFile(1, 90_000)]);

    expect(plan.archiveRanges).toMatchObject([{ offset: 100 }, { offset: 90_000 }]);
  });

  test('never merges files of different archives', () => {
    const plan = planDownloads([createArchivedFile(1, 100), createArchivedFile(2, 5200)]);

    expect(plan.archiveRanges).toMatchObject([{ assetId: 1 }, { assetId: 2 }]);
  });
});
