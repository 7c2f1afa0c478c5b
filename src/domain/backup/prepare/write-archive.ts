import { strToU8 } from 'fflate';

import { throwIfAborted } from '../../ports/abort-error';
import type { Services } from '../../ports/services';
import { updateCrc32 } from './update-crc32';

const CRC_BYTES_PER_TASK = 512 * 1024;
const LOCAL_HEADER_BYTE_COUNT = 30;
const CENTRAL_HEADER_BYTE_COUNT = 46;
export const ARCHIVE_TRAILER_BYTE_COUNT = 22;
const ZIP_VERSION = 10;
const MIN_DOS_TIME_MS = Date.UTC(1980, 0, 1);
const MAX_DOS_TIME_MS = Date.UTC(2107, 11, 31);

export interface ArchiveEntry {
  /** ASCII. */
  name: string;
  sourcePath: string;
  byteCount: number;
  /** The time on the photographer's clock, as if it were UTC: ZIP times have no zone. */
  localTimeMs: number;
}

type Field = [byteCount: 2 | 4, value: number];

function encodeRecord(fields: Field[], name = ''): Uint8Array {
  const nameOffset = fields.reduce((total, [byteCount]) => total + byteCount, 0);
  const bytes = new Uint8Array(nameOffset + name.length);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const [byteCount, value] of fields) {
    if (byteCount === 2) view.setUint16(offset, value, true);
    else view.setUint32(offset, value, true);
    offset += byteCount;
  }
  bytes.set(strToU8(name, true), nameOffset);
  return bytes;
}

/** The fields that the local header and the central directory share (APPNOTE.TXT 4.3.7). */
function listEntryFields(entry: ArchiveEntry, crc: number): Field[] {
  const date = new Date(Math.min(Math.max(entry.localTimeMs, MIN_DOS_TIME_MS), MAX_DOS_TIME_MS));
  return [
    [2, ZIP_VERSION],
    [2, 0], // Flags.
    [2, 0], // Method: stored.
    [2, (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5) | (date.getUTCSeconds() >> 1)],
    [
      2,
      ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate(),
    ],
    [4, crc],
    [4, entry.byteCount], // Compressed size.
    [4, entry.byteCount],
    [2, entry.name.length],
    [2, 0], // Extra field length.
  ];
}

function encodeCentralHeader(name: string, fields: Field[], headerOffset: number): Uint8Array {
  return encodeRecord(
    [
      [4, 0x02014b50],
      [2, ZIP_VERSION],
      ...fields,
      [2, 0], // Comment length.
      [2, 0], // Disk number.
      [2, 0], // Internal attributes.
      [4, 0], // External attributes.
      [4, headerOffset],
    ],
    name,
  );
}

function encodeTrailer(entryCount: number, byteCount: number, offset: number): Uint8Array {
  return encodeRecord([
    [4, 0x06054b50],
    [4, 0], // Disk numbers.
    [2, entryCount], // On this disk.
    [2, entryCount],
    [4, byteCount],
    [4, offset],
    [2, 0], // Comment length.
  ]);
}

async function computeFileCrc32(
  { clock, fileStore }: Pick<Services, 'clock' | 'fileStore'>,
  { sourcePath, byteCount }: ArchiveEntry,
  signal?: AbortSignal,
): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < byteCount; offset += CRC_BYTES_PER_TASK) {
    await clock.yieldToEventLoop();
    throwIfAborted(signal);
    const range = { offset, byteCount: CRC_BYTES_PER_TASK };
    crc = updateCrc32(crc, await fileStore.readBytes(sourcePath, range));
  }
  return crc;
}

/** What `entry` adds to the size of an archive. */
export function getArchivedByteCount({ name, byteCount }: ArchiveEntry): number {
  return LOCAL_HEADER_BYTE_COUNT + CENTRAL_HEADER_BYTE_COUNT + 2 * name.length + byteCount;
}

/**
 * Moves the entries' files into a new uncompressed ZIP file of under 4 GiB. Equal entries give
 * equal bytes. Returns the archive's size and, by entry name, the offset of each file's bytes.
 */
export async function writeArchive(
  services: Pick<Services, 'clock' | 'fileStore'>,
  entries: ArchiveEntry[],
  path: string,
  signal?: AbortSignal,
): Promise<{ byteCount: number; offsets: Map<string, number> }> {
  const { fileStore } = services;
  const offsets = new Map<string, number>();
  const directory = new Uint8Array(
    entries.reduce((total, { name }) => total + CENTRAL_HEADER_BYTE_COUNT + name.length, 0),
  );
  let directoryOffset = 0;
  let offset = 0;
  for (const entry of entries) {
    const fields = listEntryFields(entry, await computeFileCrc32(services, entry, signal));
    const header = encodeRecord([[4, 0x04034b50], ...fields], entry.name);
    await fileStore.appendBytes(path, header);
    await fileStore.appendFile(path, entry.sourcePath);
    await fileStore.deletePath(entry.sourcePath);

    const centralHeader = encodeCentralHeader(entry.name, fields, offset);
    directory.set(centralHeader, directoryOffset);
    directoryOffset += centralHeader.length;
    offsets.set(entry.name, offset + header.length);
    offset += header.length + entry.byteCount;
  }
  await fileStore.appendBytes(path, directory);
  await fileStore.appendBytes(path, encodeTrailer(entries.length, directory.length, offset));

  // An append recreates a file that the system has purged, without its earlier bytes.
  const byteCount = offset + directory.length + ARCHIVE_TRAILER_BYTE_COUNT;
  if ((await fileStore.getByteCount(path)) !== byteCount) {
    throw new Error(`The archive at ${path} does not have the expected ${byteCount} bytes`);
  }
  return { byteCount, offsets };
}
