import { createReader, errors } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import * as exifTags from 'exifreader/tags/exif';

import type { BufferedFileReader } from './buffered-file-reader';
import type { MediaFormat } from './media-format';
import { readAscii } from './read-ascii';

/** Holds the metadata of almost every photo. */
const INITIAL_PREFIX_BYTE_COUNT = 256 * 1024;
const MAX_PREFIX_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_EXIF_BYTE_COUNT = 256 * 1024;
const MAX_TIFF_HEADER_OFFSET = 32;

const reader = createReader({
  formats: [jpeg, png, gif, webp, heic, avif, tiff],
  tags: [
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

async function parsePrefix(file: BufferedFileReader, byteCount: number): Promise<ImageTags> {
  const prefix = await file.readBytes(0, byteCount);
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

function isSufficient({ exif, isComplete }: ImageTags, format: MediaFormat): boolean {
  switch (format) {
    case 'tif':
      return exif.DateTimeOriginal !== undefined;
    case 'heic':
    case 'avif':
      return isComplete || Object.keys(exif).length > 0;
    case 'png':
      // EXIF precedes the pixels, and later chunks hold nothing that is used.
      return true;
    default:
      return isComplete;
  }
}

/** Reads at most the first 4 MB, and one EXIF block. Returns null for a malformed header. */
export async function readImageTags(
  file: BufferedFileReader,
  format: MediaFormat,
): Promise<ImageTags | null> {
  try {
    let tags = await parsePrefix(file, INITIAL_PREFIX_BYTE_COUNT);
    if (!isSufficient(tags, format)) tags = await parsePrefix(file, MAX_PREFIX_BYTE_COUNT);
    return { ...tags, isComplete: isSufficient(tags, format) };
  } catch (error) {
    if (error instanceof errors.UnsupportedFormatError || error instanceof RangeError) return null;
    throw error;
  }
}
