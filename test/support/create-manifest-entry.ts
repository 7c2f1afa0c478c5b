import type { ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import { computeSha256 } from './compute-sha256';

/** A valid record whose hash derives from its `fileName`. Its file is in no repository. */
export function createManifestEntry(
  fields: Partial<ManifestEntry> & Pick<ManifestEntry, 'fileName'>,
): ManifestEntry {
  const hash = computeSha256(fields.fileName);
  return {
    hash,
    storedHash: hash,
    kind: 'photo',
    takenAt: '2024-05-03T10:12:00.000Z',
    utcOffsetMinutes: 0,
    width: 4000,
    height: 3000,
    durationSec: null,
    quality: 'original',
    bytes: 1000,
    path: `media/2024/05/${hash}.jpg`,
    blobId: hash.slice(0, 40),
    releaseAssetId: null,
    thumb: null,
    thumbBlobId: null,
    thumbhash: null,
    favourite: false,
    favouriteUpdatedAt: null,
    ...fields,
  };
}
