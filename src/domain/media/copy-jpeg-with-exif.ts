import { createDataView } from '../create-data-view';
import { getExistingByteCount } from '../get-existing-byte-count';
import type { FileStore } from '../ports/file-store';
import { BufferedFileReader } from './buffered-file-reader';
import { encodeExifSegment, type ExifFields } from './encode-exif-segment';

const START_OF_IMAGE = [0xff, 0xd8];
const MARKER_BYTE_COUNT = 2;
/** JFIF (APP0) and EXIF (APP1) each claim the first position, and a file has one EXIF segment. */
const REPLACED_MARKERS = [0xffe0, 0xffe1];

async function findRetainedOffset(file: BufferedFileReader): Promise<number> {
  let offset = START_OF_IMAGE.length;
  let header = createDataView(await file.readBytes(offset, 4));
  while (header.byteLength === 4 && REPLACED_MARKERS.includes(header.getUint16(0))) {
    offset += MARKER_BYTE_COUNT + header.getUint16(MARKER_BYTE_COUNT);
    header = createDataView(await file.readBytes(offset, 4));
  }
  return offset;
}

/** Copies an encoder's output with `fields` as its EXIF data. Returns the copy's byte count. */
export async function copyJpegWithExif(
  fileStore: FileStore,
  sourcePath: string,
  destinationPath: string,
  fields: ExifFields,
): Promise<number> {
  const sourceByteCount = await getExistingByteCount(fileStore, sourcePath);
  const source = new BufferedFileReader(fileStore, sourcePath, sourceByteCount);
  const offset = await findRetainedOffset(source);
  const header = new Uint8Array([...START_OF_IMAGE, ...encodeExifSegment(fields)]);
  const byteCount = sourceByteCount - offset;
  await fileStore.writeBytes(destinationPath, header);
  await fileStore.appendFile(destinationPath, sourcePath, { offset, byteCount });
  return header.length + byteCount;
}
