import type { StorageLimits } from '../../src/domain/storage-limits';
import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import { createBox, createFakeVideo } from '../fakes/create-fake-video';
import type { FakeAssetInput } from '../fakes/fake-media-library';

/** With these, the catalog reaches segments, overflow directories, archives, assets and parts. */
export const SMALL_LIMITS: StorageLimits = {
  maxTreeFileByteCount: 4000,
  maxTreeMediaByteCount: 6000,
  maxArchivedVideoByteCount: 2500,
  maxAssetByteCount: 7000,
  maxAssetsPerRelease: 3,
  maxFilesPerDirectory: 2,
  maxRecordsPerSegment: 3,
  maxBatchByteCount: 20_000,
  maxBatchItemCount: 4,
};

export const CATALOG_SIZE = 16;

const BOX_HEADER_BYTE_COUNT = 8;
const PHOTO_BYTE_COUNT = 2000;
/** By catalog index: an archived file, a tree file or asset, an asset, and a split file. */
const VIDEO_BYTE_COUNTS = new Map([
  [3, 1500],
  [7, 3000],
  [11, 5000],
  [15, 9000],
]);

function createVideoBytes(text: string, byteCount: number): Uint8Array {
  const video = createFakeVideo();
  const padding = createBox(
    'free',
    Buffer.alloc(byteCount - video.length - BOX_HEADER_BYTE_COUNT, text),
  );
  return new Uint8Array(Buffer.concat([video, padding]));
}

export function isCatalogVideo(catalogIndex: number): boolean {
  return VIDEO_BYTE_COUNTS.has(catalogIndex);
}

/** One index gives the same file on every device. `hasMotion` makes a photo a Live Photo. */
export function createCatalogAsset(catalogIndex: number, hasMotion = false): FakeAssetInput {
  const createdAtMs = Date.UTC(2025, catalogIndex % 2, 1 + catalogIndex, 12);
  const videoByteCount = VIDEO_BYTE_COUNTS.get(catalogIndex);
  if (videoByteCount !== undefined) {
    const bytes = createVideoBytes(`video ${catalogIndex} `, videoByteCount);
    return { fileName: `VID_${catalogIndex}.MOV`, createdAtMs, bytes };
  }
  const motionByteCount = catalogIndex % 4 === 0 ? 4500 : 1000;
  return {
    fileName: `IMG_${catalogIndex}.JPG`,
    createdAtMs,
    bytes: createFakeJpeg({ seed: `photo ${catalogIndex}`, byteCount: PHOTO_BYTE_COUNT }),
    ...(hasMotion && { pairedVideo: createVideoBytes(`motion ${catalogIndex} `, motionByteCount) }),
  };
}

export function createCatalogEdit(catalogIndex: number, editIndex: number): Uint8Array {
  return createFakeJpeg({ seed: `edit ${catalogIndex} ${editIndex}`, byteCount: PHOTO_BYTE_COUNT });
}
