import { createReader, errors } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import * as exifTags from 'exifreader/tags/exif';

import { createDataView } from '../create-data-view';
import type { BufferedFileReader } from './buffered-file-reader';
import type { MediaFormat } from './media-format';
import { readAscii } from './read-ascii';
import { trimToSegmentLimit } from './trim-to-segment-limit';

/** Holds the metadata of almost every photo. */
const INITIAL_PREFIX_BYTE_COUNT = 256 * 1024;
const MAX_PREFIX_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_EXIF_BYTE_COUNT = 256 * 1024;
const MAX_TIFF_HEADER_OFFSET = 32;
const TIFF_ROOT_POINTER_OFFSET = 4;

const reader = createReader({
  formats: [jpeg, png, gif, webp, heic, avif, tiff],
  tags: [
    // exifreader's name for the SubIFDs tag.
    exifTags.A100DataOffset,
    exifTags.DateTimeDigitized,
    exifTags.DateTimeOriginal,
    exifTags.DNGVersion,
    exifTags.GPSAltitude,
    exifTags.GPSAltitudeRef,
    exifTags.GPSLatitude,
    exifTags.GPSLatitudeRef,
    exifTags.GPSLongitude,
    exifTags.GPSLongitudeRef,
    exifTags.ImageLength,
    exifTags.ImageWidth,
    exifTags.Make,
    exifTags.Model,
    exifTags.OffsetTimeDigitized,
    exifTags.OffsetTimeOriginal,
    exifTags.Orientation,
    exifTags.SubfileType,
  ],
  // Compressed PNG text is unused, and Hermes has no DecompressionStream.
  decompress: { deflate: async () => new Uint8Array() },
});

/** A file can store any type in any tag, whatever exifreader declares. */
export type TagGroup = Partial<Record<string, { value?: unknown }>>;

export interface ImageTags {
  /** The tags of the container, such as its dimensions. */
  container: TagGroup;
  exif: TagGroup;
  /** False when metadata may lie beyond the bytes that were read. */
  isComplete: boolean;
}

async function parsePrefix(
  file: BufferedFileReader,
  format: MediaFormat,
  byteCount: number,
): Promise<ImageTags> {
  const prefix = trimToSegmentLimit(await file.readBytes(0, byteCount), format);
  const tags = await reader.load(prefix, { includeOffsets: true });
  const container = { ...tags.file, ...tags.png, ...tags.gif, ...tags.riff } as TagGroup;
  const exifBlock = tags.metadataRange?.blocks.find(({ type }) => type === 'exif');
  const isExifTruncated = exifBlock !== undefined && exifBlock.end > prefix.length;
  const exif = isExifTruncated ? await parseExifBlock(file, exifBlock.start) : (tags.exif ?? {});
  const isComplete = prefix.length === file.byteCount || tags.metadataRange?.complete !== false;
  return { container, exif, isComplete };
}

/** Reads the EXIF block that a HEIF file locates after its image data. */
async function parseExifBlock(file: BufferedFileReader, offset: number): Promise<TagGroup> {
  const block = await file.readBytes(offset, MAX_EXIF_BYTE_COUNT);
  const tiffOffset = readAscii(block, 0, MAX_TIFF_HEADER_OFFSET).search(/II\*\0|MM\0\*/);
  return tiffOffset < 0 ? {} : ((await reader.load(block.subarray(tiffOffset))).exif ?? {});
}

function isSufficient({ container, exif, isComplete }: ImageTags, format: MediaFormat): boolean {
  // A JPEG's dimensions follow its EXIF data. Those of the other formats precede it.
  if (format === 'jpg') return container['Image Width'] !== undefined;
  return isComplete || Object.keys(exif).length > 0;
}

/** A RAW file's first directory describes a preview, and points to that of the main image. */
async function parseMainTiffDirectory(file: BufferedFileReader): Promise<TagGroup> {
  const prefix = (await file.readBytes(0, INITIAL_PREFIX_BYTE_COUNT)).slice();
  const rootTags: TagGroup = (await reader.load(prefix)).exif ?? {};
  const [directoryOffset]: unknown[] = [rootTags.A100DataOffset?.value].flat();
  if (typeof directoryOffset !== 'number') return rootTags;
  // exifreader reads only the directory that the header points to.
  const isLittleEndian = readAscii(prefix, 0, 2) === 'II';
  createDataView(prefix).setUint32(TIFF_ROOT_POINTER_OFFSET, directoryOffset, isLittleEndian);
  return (await reader.load(prefix)).exif ?? {};
}

/** Reads at most the first 4 MB, and one EXIF block. Returns null for a malformed header. */
export async function readImageTags(
  file: BufferedFileReader,
  format: MediaFormat,
): Promise<ImageTags | null> {
  try {
    let tags = await parsePrefix(file, format, INITIAL_PREFIX_BYTE_COUNT);
    if (!isSufficient(tags, format)) tags = await parsePrefix(file, format, MAX_PREFIX_BYTE_COUNT);
    const container = format === 'tif' ? await parseMainTiffDirectory(file) : tags.container;
    // A PNG is complete only at its last chunk, but its EXIF data is rarely that late.
    return {
      container,
      exif: tags.exif,
      isComplete: format === 'png' || isSufficient(tags, format),
    };
  } catch (error) {
    if (error instanceof errors.UnsupportedFormatError || error instanceof RangeError) return null;
    throw error;
  }
}
