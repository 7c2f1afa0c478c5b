import { getExistingByteCount } from '../get-existing-byte-count';
import type { Clock } from '../ports/clock';
import type { ImageSize } from '../ports/image-processor';
import type { PhoneAsset } from '../ports/media-library';
import type { Services } from '../ports/services';
import type { CaptureTime } from './capture-time';
import { copyJpegWithExif } from './copy-jpeg-with-exif';
import type { ExifFields } from './encode-exif-segment';
import { getFileType } from './media-format';
import { createDisplayedSize, type MediaMetadata } from './media-metadata';
import { JPEG_PRESETS, THUMBNAIL_PRESET, type Quality } from './quality';
import { readMediaMetadata } from './read-media-metadata';
import { resolveCaptureTime, resolveRecordedTime } from './resolve-capture-time';

export type MediaServices = Pick<Services, 'clock' | 'fileStore' | 'imageProcessor'>;

/** What the bytes of a copied file say about it. */
export interface InspectedFile {
  path: string;
  byteCount: number;
  /** Lowercase, without the dot, chosen by content. */
  extension: string;
  contentType: string;
  /** As displayed, after orientation. */
  width: number | null;
  height: number | null;
  durationSec: number | null;
  captureTime: CaptureTime;
}

/** The bytes that go to the repository. `path` is the source's when they are unchanged. */
export interface StorableFile extends InspectedFile {
  quality: Quality;
}

export interface Thumbnail {
  path: string;
  thumbhash: string;
}

/** Reads only metadata, in bounded memory. Never rejects because of the file's content. */
export async function inspectMediaFile(
  { clock, fileStore }: MediaServices,
  path: string,
  asset: PhoneAsset,
): Promise<InspectedFile> {
  const byteCount = await getExistingByteCount(fileStore, path);
  const metadata = await readMediaMetadata(fileStore, path, byteCount);
  const size = metadata.size ?? createDisplayedSize(asset.width, asset.height, false);
  return {
    path,
    byteCount,
    ...getFileType(metadata.format, asset.fileName),
    width: size?.width ?? null,
    height: size?.height ?? null,
    durationSec: metadata.durationSec ?? asset.durationSec,
    captureTime: resolveCaptureTime(asset, clock, metadata.recordedTime),
  };
}

/** A restored file is dated by its EXIF data, so a source without a time gets `captureTime`. */
function createExifFields(
  { recordedTime, gps, make, model }: MediaMetadata,
  { takenAtMs, utcOffsetMinutes }: CaptureTime,
  clock: Clock,
): ExifFields {
  const time =
    recordedTime?.type === 'local' && resolveRecordedTime(recordedTime, clock)
      ? recordedTime
      : { localTimeMs: takenAtMs + utcOffsetMinutes * 60_000, utcOffsetMinutes };
  return { ...time, gps, make, model };
}

function getLongEdge({ width, height }: ImageSize): number {
  return Math.max(width, height);
}

/** Writes a reduced copy to `destinationPath`, unless `file` must stay unchanged. */
export async function applyQuality(
  { clock, fileStore, imageProcessor }: MediaServices,
  file: InspectedFile,
  quality: Quality,
  destinationPath: string,
): Promise<StorableFile> {
  const unchangedFile: StorableFile = { ...file, quality: 'original' };
  if (quality === 'original') return unchangedFile;
  const metadata = await readMediaMetadata(fileStore, file.path, file.byteCount);
  if (!metadata.isReducible) return unchangedFile;

  const preset = JPEG_PRESETS[quality];
  const encodedPath = `${destinationPath}.encoded`;
  try {
    const options = { ...preset, destinationPath: encodedPath };
    const size = await imageProcessor.encodeJpeg(file.path, options);
    if (!size) return unchangedFile;
    const fields = createExifFields(metadata, file.captureTime, clock);
    const byteCount = await copyJpegWithExif(fileStore, encodedPath, destinationPath, fields);
    const isResized = getLongEdge(metadata.size ?? size) > preset.maxLongEdge;
    if (!isResized && byteCount >= file.byteCount) {
      await fileStore.deletePath(destinationPath);
      return unchangedFile;
    }
    const fileType = getFileType('jpg', destinationPath);
    return { ...file, ...fileType, ...size, path: destinationPath, byteCount, quality };
  } finally {
    await fileStore.deletePath(encodedPath);
  }
}

/** Returns null when the file cannot be decoded. */
export async function createThumbnail(
  { imageProcessor }: MediaServices,
  file: InspectedFile,
  asset: PhoneAsset,
  destinationPath: string,
): Promise<Thumbnail | null> {
  const options = { ...THUMBNAIL_PRESET, destinationPath };
  const size =
    asset.kind === 'video'
      ? await imageProcessor.encodeVideoFrame(asset.id, options)
      : await imageProcessor.encodeJpeg(file.path, options);
  if (!size) return null;
  return {
    path: destinationPath,
    thumbhash: await imageProcessor.computeThumbhash(destinationPath),
  };
}
