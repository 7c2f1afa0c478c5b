import * as v from 'valibot';

import { createDataView } from '../create-data-view';
import type { ImageSize } from '../ports/image-processor';
import type { BufferedFileReader } from './buffered-file-reader';
import { isOpaqueStillImage } from './is-opaque-still-image';
import type { MediaFormat } from './media-format';
import {
  createDisplayedSize,
  EMPTY_METADATA,
  type GpsPosition,
  type MediaMetadata,
} from './media-metadata';
import { readAscii } from './read-ascii';
import { readImageTags, type ImageTags, type TagGroup } from './read-image-tags';
import { parseRecordedTime, type RecordedTime } from './recorded-time';

const TRANSPOSED_ORIENTATIONS: unknown[] = [5, 6, 7, 8];
const TRANSPOSED_ROTATIONS: unknown[] = [90, 270];
const PREVIEW_SUBFILE_TYPE = 1;
const WEBP_HEADER_BYTE_COUNT = 30;
const WEBP_DIMENSION_MASK = 0x3fff;

const unsignedSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const rationalSchema = v.strictTuple([unsignedSchema, unsignedSchema]);
const angleSchema = v.pipe(
  v.array(rationalSchema),
  v.length(3),
  // Android without location access, and a camera without a fix, write 0/0 degrees.
  v.check(([degrees]) => degrees?.[1] !== 0),
);

function getText(exif: TagGroup, name: string): string | null {
  const value = exif[name]?.value;
  const text: unknown = Array.isArray(value) ? value[0] : value;
  return (typeof text === 'string' && text.trim()) || null;
}

function getRecordedTime(exif: TagGroup): RecordedTime | null {
  const parseTags = (timeName: string, offsetName: string): RecordedTime | null =>
    parseRecordedTime(getText(exif, timeName) ?? '', getText(exif, offsetName) ?? '');
  return (
    parseTags('DateTimeOriginal', 'OffsetTimeOriginal') ??
    parseTags('DateTimeDigitized', 'OffsetTimeDigitized')
  );
}

function getGpsPosition(exif: TagGroup): GpsPosition | null {
  const latitude = exif.GPSLatitude?.value;
  const longitude = exif.GPSLongitude?.value;
  const altitude = exif.GPSAltitude?.value;
  if (!v.is(angleSchema, latitude) || !v.is(angleSchema, longitude)) return null;
  return {
    latitude,
    isSouth: getText(exif, 'GPSLatitudeRef') === 'S',
    longitude,
    isWest: getText(exif, 'GPSLongitudeRef') === 'W',
    altitude: v.is(rationalSchema, altitude) ? altitude : null,
    isBelowSeaLevel: exif.GPSAltitudeRef?.value === 1,
  };
}

function getSize({ container, exif }: ImageTags, format: MediaFormat): ImageSize | null {
  // HEIF decoders apply the container's rotation and ignore the EXIF orientation.
  const isTransposed =
    format === 'heic' || format === 'avif'
      ? TRANSPOSED_ROTATIONS.includes(container.Rotation?.value)
      : TRANSPOSED_ORIENTATIONS.includes(exif.Orientation?.value);
  if (container.SubfileType?.value === PREVIEW_SUBFILE_TYPE) return null;
  const width = container['Image Width'] ?? container.ImageWidth;
  const height = container['Image Height'] ?? container.ImageHeight ?? container.ImageLength;
  return createDisplayedSize(width?.value, height?.value, isTransposed);
}

/** exifreader reports the size only of a WebP in the extended format. */
async function readSimpleWebpSize(file: BufferedFileReader): Promise<ImageSize | null> {
  const header = await file.readBytes(0, WEBP_HEADER_BYTE_COUNT);
  if (header.length < WEBP_HEADER_BYTE_COUNT) return null;
  const view = createDataView(header);
  const chunkType = readAscii(header, 12, 4);
  if (chunkType === 'VP8L') {
    const bits = view.getUint32(21, true);
    const width = (bits & WEBP_DIMENSION_MASK) + 1;
    return { width, height: ((bits >>> 14) & WEBP_DIMENSION_MASK) + 1 };
  }
  const [width, height] = [26, 28].map(
    (offset) => view.getUint16(offset, true) & WEBP_DIMENSION_MASK,
  );
  return chunkType === 'VP8 ' ? createDisplayedSize(width, height, false) : null;
}

export async function readImageMetadata(
  file: BufferedFileReader,
  format: MediaFormat,
): Promise<MediaMetadata> {
  const tags = await readImageTags(file, format);
  if (!tags) return { ...EMPTY_METADATA, format };
  const { exif, isComplete } = tags;
  return {
    format: format === 'tif' && exif.DNGVersion ? 'dng' : format,
    size: getSize(tags, format) ?? (format === 'webp' ? await readSimpleWebpSize(file) : null),
    durationSec: null,
    recordedTime: getRecordedTime(exif),
    gps: getGpsPosition(exif),
    make: getText(exif, 'Make'),
    model: getText(exif, 'Model'),
    isReducible: isComplete && (await isOpaqueStillImage(file, format)),
  };
}
