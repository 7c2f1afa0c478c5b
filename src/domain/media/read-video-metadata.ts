import { createDataView } from '../create-data-view';
import type { ImageSize } from '../ports/image-processor';
import { BoxReader, findBox, readUint64, type Box } from './box-reader';
import type { BufferedFileReader } from './buffered-file-reader';
import { createDisplayedSize, type MediaMetadata } from './media-metadata';
import { readAscii } from './read-ascii';
import { parseRecordedTime, type RecordedTime } from './recorded-time';

type VideoMetadata = Pick<MediaMetadata, 'size' | 'durationSec' | 'recordedTime'>;

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const UNKNOWN_DURATION = 0xffffffff;
const MAX_TRACK_COUNT = 16;
const CREATION_DATE_KEY = 'com.apple.quicktime.creationdate\0';
/** Two 32-bit fields precede the entries of `keys` and the value of `data`. */
const FIELDS_BYTE_COUNT = 8;
const MAX_TIMESTAMP_BYTE_COUNT = 40;

function parseMovieHeader(payload: Uint8Array): Omit<VideoMetadata, 'size'> {
  const view = createDataView(payload);
  const has64BitFields = payload[0] === 1;
  const createdAtSec = has64BitFields ? readUint64(view, 4) : view.getUint32(4);
  const timescale = view.getUint32(has64BitFields ? 20 : 12);
  const duration = has64BitFields ? readUint64(view, 24) : view.getUint32(16);
  const hasDuration = timescale > 0 && duration > 0 && duration !== UNKNOWN_DURATION;
  // Some encoders count from 1970 instead of 1904. No digital video predates 1970.
  const epochSec = createdAtSec < SECONDS_FROM_1904_TO_1970 ? 0 : SECONDS_FROM_1904_TO_1970;
  return {
    durationSec: hasDuration ? Math.round((duration / timescale) * 1000) / 1000 : null,
    recordedTime:
      createdAtSec > 0 ? { type: 'utc', timeMs: (createdAtSec - epochSec) * 1000 } : null,
  };
}

function parseTrackSize(payload: Uint8Array): ImageSize | null {
  const view = createDataView(payload);
  const matrixOffset = payload[0] === 1 ? 52 : 40;
  // The matrix starts with the cosine and the sine of the rotation.
  const isTransposed =
    Math.abs(view.getInt32(matrixOffset + 4)) > Math.abs(view.getInt32(matrixOffset));
  // The integer parts of two 16.16 fixed-point numbers.
  const width = view.getUint16(matrixOffset + 36);
  const height = view.getUint16(matrixOffset + 40);
  return createDisplayedSize(width, height, isTransposed);
}

async function readVideoSize(reader: BoxReader, movieBoxes: Box[]): Promise<ImageSize | null> {
  const tracks = movieBoxes.filter(({ type }) => type === 'trak').slice(0, MAX_TRACK_COUNT);
  for (const track of tracks) {
    const handler = await reader.readPayload(await reader.findDescendant(track, 'mdia', 'hdlr'));
    if (readAscii(handler, 8, 4) === 'vide') {
      return parseTrackSize(await reader.readPayload(await reader.findDescendant(track, 'tkhd')));
    }
  }
  return null;
}

/** Apple's creation date, which has the local time and its offset. */
async function readCreationDate(reader: BoxReader, meta?: Box): Promise<RecordedTime | null> {
  const metaBoxes = await reader.listChildren(meta);
  const keys = await reader.listChildren(findBox(metaBoxes, 'keys'), FIELDS_BYTE_COUNT);
  for (const [index, key] of keys.entries()) {
    const name = readAscii(await reader.readPayload(key), 0, CREATION_DATE_KEY.length);
    if (name !== CREATION_DATE_KEY) continue;
    // The type of an item is the position of its key, from 1, as a 32-bit integer.
    const itemType = String.fromCharCode(0, 0, 0, index + 1);
    const data = await reader.findDescendant(findBox(metaBoxes, 'ilst'), itemType, 'data');
    const payload = await reader.readPayload(data);
    return parseRecordedTime(readAscii(payload, FIELDS_BYTE_COUNT, MAX_TIMESTAMP_BYTE_COUNT));
  }
  return null;
}

/** Reads an MP4 or QuickTime file's `moov` box, wherever it is, without reading its samples. */
export async function readVideoMetadata(file: BufferedFileReader): Promise<VideoMetadata> {
  const reader = new BoxReader(file);
  const movieBoxes = await reader.listChildren(await reader.findDescendant(reader.root, 'moov'));
  const header = parseMovieHeader(await reader.readPayload(findBox(movieBoxes, 'mvhd')));
  const size = await readVideoSize(reader, movieBoxes);
  const creationDate = await readCreationDate(reader, findBox(movieBoxes, 'meta'));
  return { ...header, size, recordedTime: creationDate ?? header.recordedTime };
}
