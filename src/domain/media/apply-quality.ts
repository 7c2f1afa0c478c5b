import type { Clock } from '../ports/clock';
import type { ImageSize } from '../ports/image-processor';
import type { CaptureTime } from './capture-time';
import { copyJpegWithExif } from './copy-jpeg-with-exif';
import type { ExifFields } from './encode-exif-segment';
import type { InspectedFile } from './inspect-media-file';
import { getFileType } from './media-format';
import type { MediaMetadata } from './media-metadata';
import type { MediaServices } from './media-services';
import { JPEG_PRESETS, type Quality } from './quality';
import { readMediaMetadata } from './read-media-metadata';
import { resolveRecordedTime } from './resolve-capture-time';

/** The bytes that go to the repository. `path` is the source's when they are unchanged. */
export interface StorableFile extends InspectedFile {
  quality: Quality;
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
