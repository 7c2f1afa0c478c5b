import assert from 'node:assert/strict';

import ExifReader from 'exifreader';
import sharp from 'sharp';

import { JPEG_PRESETS, type Quality } from '../../src/domain/media/quality';
import { computeSha256 } from '../support/compute-sha256';
import type { CameraFile } from './read-camera-files';
import type { Entry, StoredFile } from './read-stored-files';

const DURATION_TOLERANCE_SEC = 0.01;

function getLongEdge(file: CameraFile): number {
  return Math.max(file.displayed_width, file.displayed_height);
}

function isAlwaysUnchanged({ kinds }: CameraFile): boolean {
  return ['video', 'animated', 'alpha', 'dng'].some((kind) => kinds.includes(kind));
}

function checkCaptureTime(file: CameraFile, { takenAt, utcOffsetMinutes }: Entry): void {
  if (file.capture_date === null) return;
  const takenAtMs = new Date(takenAt).getTime();
  const isUtc = file.capture_date_tag?.includes('UTC');
  const shiftMs = isUtc ? 0 : utcOffsetMinutes * 60_000;
  assert.equal(new Date(takenAtMs + shiftMs).toISOString().slice(0, 19), file.capture_date);
  if (file.capture_offset !== null) {
    assert.equal(takenAtMs, Date.parse(file.capture_date + file.capture_offset), 'takenAt');
  }
}

function checkUnchangedEntry(file: CameraFile, entry: Entry, quality: Quality): void {
  assert.equal(entry.storedHash, file.sha256, 'storedHash');
  assert.deepEqual([entry.width, entry.height], [file.displayed_width, file.displayed_height]);
  if (file.kinds.includes('video')) {
    const errorSec = Math.abs(Number(entry.durationSec) - Number(file.duration_seconds));
    assert.ok(errorSec <= DURATION_TOLERANCE_SEC, `durationSec is ${entry.durationSec}`);
  }
  // The stand-in image processor cannot decode HEIC.
  if (quality === 'original' || isAlwaysUnchanged(file) || file.kinds.includes('heic')) return;
  assert.ok(getLongEdge(file) <= JPEG_PRESETS[quality].maxLongEdge, 'the file was not resized');
}

async function checkReducedSize(
  file: CameraFile,
  entry: Entry,
  bytes: Buffer,
  maxLongEdge: number,
): Promise<void> {
  const { width, height } = (await sharp(bytes).metadata()).autoOrient;
  const scale = Math.min(1, maxLongEdge / getLongEdge(file));
  const errors = [width - file.displayed_width * scale, height - file.displayed_height * scale];
  assert.ok(Math.max(...errors.map(Math.abs)) <= 1, `the copy is ${width}x${height}`);
  assert.deepEqual([entry.width, entry.height], [width, height]);
}

function checkReducedMetadata(file: CameraFile, sourceBytes: Buffer, bytes: Buffer): void {
  const options = { expanded: true, includeTags: { exif: true, gps: true } } as const;
  const source = ExifReader.load(sourceBytes, options);
  const { exif, gps } = ExifReader.load(bytes, options);
  assert.equal(exif?.Model?.description ?? null, file.camera_model, 'Model');
  assert.equal(gps?.Latitude !== undefined, file.has_gps, 'GPS presence');
  assert.deepEqual([gps?.Latitude, gps?.Longitude], [source.gps?.Latitude, source.gps?.Longitude]);
  if (file.capture_date === null) return;
  const expectedTime = file.capture_date.replaceAll('-', ':').replace('T', ' ');
  assert.equal(exif?.DateTimeOriginal?.description, expectedTime);
  assert.equal(exif?.OffsetTimeOriginal?.description ?? null, file.capture_offset);
}

/** Rejects when `storedFile` is not what a backup of `file` under `quality` must hold. */
export async function checkStoredFile(
  file: CameraFile,
  sourceBytes: Buffer,
  storedFile: StoredFile | undefined,
  quality: Quality,
): Promise<void> {
  assert.ok(storedFile, 'the file is not in the manifest');
  const { bytes, entry, fileName, storedHash } = storedFile;
  assert.equal(fileName, file.file);
  assert.equal(computeSha256(bytes), storedHash, 'the stored bytes differ from storedHash');
  if (!entry) return assert.equal(storedHash, file.sha256, 'a resource was changed');
  checkCaptureTime(file, entry);
  if (entry.quality === 'original') return checkUnchangedEntry(file, entry, quality);

  assert.ok(quality !== 'original' && !isAlwaysUnchanged(file), 'the file must stay unchanged');
  assert.equal(entry.quality, quality);
  await checkReducedSize(file, entry, bytes, JPEG_PRESETS[quality].maxLongEdge);
  checkReducedMetadata(file, sourceBytes, bytes);
}
