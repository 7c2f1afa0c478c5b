import type { FileStore } from '../ports/file-store';
import { BufferedFileReader } from './buffered-file-reader';
import { detectMediaFormat, SIGNATURE_BYTE_COUNT } from './media-format';
import { EMPTY_METADATA, type MediaMetadata } from './media-metadata';
import { readImageMetadata } from './read-image-metadata';
import { readVideoMetadata } from './read-video-metadata';

/** `byteCount` is the file's size. Whatever is absent, truncated or malformed is null. */
export async function readMediaMetadata(
  fileStore: Pick<FileStore, 'readBytes'>,
  path: string,
  byteCount: number,
): Promise<MediaMetadata> {
  const file = new BufferedFileReader(fileStore, path, byteCount);
  const format = detectMediaFormat(await file.readBytes(0, SIGNATURE_BYTE_COUNT));
  switch (format) {
    case 'jpg':
    case 'png':
    case 'gif':
    case 'webp':
    case 'heic':
    case 'avif':
    case 'tif':
      return readImageMetadata(file, format);
    case 'mov':
    case 'mp4':
    case '3gp':
      return { ...EMPTY_METADATA, format, ...(await readVideoMetadata(file)) };
    default:
      return { ...EMPTY_METADATA, format };
  }
}
