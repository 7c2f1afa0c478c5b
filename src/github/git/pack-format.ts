import { strFromU8, strToU8 } from 'fflate';

import { createDataView } from '../../domain/create-data-view';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { ByteReader } from './byte-reader';
import type { ObjectType } from './git-object';

// The headers of a pack file: https://git-scm.com/docs/pack-format

/** GitHub stores no object over 100 MiB. */
export const MAX_OBJECT_BYTE_COUNT = 128 * 1024 * 1024;
/** A fetch holds a page of blobs, or one tree for each directory. */
export const MAX_PACK_OBJECT_COUNT = 100_000;

const PACK_SIGNATURE = 'PACK';
const PACK_VERSION = 2;
const PACK_HEADER_BYTE_COUNT = 12;
const CONTINUATION_BIT = 0x80;
/** Seven groups of 7 bits stay within a safe integer. */
const MAX_VARINT_BYTE_COUNT = 7;

export type PackEntryType = ObjectType | 'offsetDelta' | 'referenceDelta';

/** The index is the type's code in an entry header. */
const ENTRY_TYPES: (PackEntryType | undefined)[] = [
  undefined,
  'commit',
  'tree',
  'blob',
  'tag',
  undefined,
  'offsetDelta',
  'referenceDelta',
];

interface PackEntryHeader {
  type: PackEntryType;
  /** The size after inflation. */
  byteCount: number;
}

export function encodePackHeader(objectCount: number): Uint8Array {
  const header = new Uint8Array(PACK_HEADER_BYTE_COUNT);
  header.set(strToU8(PACK_SIGNATURE));
  const view = new DataView(header.buffer);
  view.setUint32(4, PACK_VERSION);
  view.setUint32(8, objectCount);
  return header;
}

/** Returns the number of objects. */
export async function readPackHeader(reader: ByteReader): Promise<number> {
  const header = await reader.readBytes(PACK_HEADER_BYTE_COUNT);
  const view = createDataView(header);
  if (strFromU8(header.subarray(0, 4)) !== PACK_SIGNATURE || view.getUint32(4) !== PACK_VERSION) {
    throw createInvalidResponseError(`The input is not a version ${PACK_VERSION} pack`);
  }
  const objectCount = view.getUint32(8);
  if (objectCount > MAX_PACK_OBJECT_COUNT) {
    throw createInvalidResponseError(
      `The pack has ${objectCount} objects; the limit is ${MAX_PACK_OBJECT_COUNT}`,
    );
  }
  return objectCount;
}

/** The first byte holds the type and 4 bits of the size; each further byte holds 7 more bits. */
export function encodeEntryHeader({ type, byteCount }: PackEntryHeader): Uint8Array {
  const bytes: number[] = [];
  let byte = (ENTRY_TYPES.indexOf(type) << 4) | (byteCount % 16);
  for (let rest = Math.floor(byteCount / 16); rest > 0; rest = Math.floor(rest / 128)) {
    bytes.push(byte | CONTINUATION_BIT);
    byte = rest % 128;
  }
  return Uint8Array.of(...bytes, byte);
}

export async function readEntryHeader(reader: ByteReader): Promise<PackEntryHeader> {
  const { offset } = reader;
  const [firstGroup = 0, ...otherGroups] = await readVarintGroups(reader);
  const type = ENTRY_TYPES[firstGroup >> 4];
  if (!type) throw createInvalidResponseError(`The pack entry at ${offset} has an unknown type`);
  const byteCount = joinLittleEndianGroups(otherGroups) * 16 + (firstGroup % 16);
  assertObjectByteCount(byteCount);
  return { type, byteCount };
}

/** The distance from an offset delta back to its base. */
export async function readBaseDistance(reader: ByteReader): Promise<number> {
  const groups = await readVarintGroups(reader);
  return groups.reduce((distance, group) => (distance + 1) * 128 + group);
}

/** A size in the header of a delta. */
export async function readDeltaByteCount(reader: ByteReader): Promise<number> {
  const byteCount = joinLittleEndianGroups(await readVarintGroups(reader));
  assertObjectByteCount(byteCount);
  return byteCount;
}

async function readVarintGroups(reader: ByteReader): Promise<number[]> {
  const groups: number[] = [];
  while (groups.length < MAX_VARINT_BYTE_COUNT) {
    const byte = await reader.readByte();
    groups.push(byte & ~CONTINUATION_BIT);
    if ((byte & CONTINUATION_BIT) === 0) return groups;
  }
  throw createInvalidResponseError(`A varint exceeds ${MAX_VARINT_BYTE_COUNT} bytes`);
}

function joinLittleEndianGroups(groups: number[]): number {
  return groups.reduceRight((value, group) => value * 128 + group, 0);
}

function assertObjectByteCount(byteCount: number): void {
  if (byteCount > MAX_OBJECT_BYTE_COUNT) {
    throw createInvalidResponseError(
      `An object has ${byteCount} bytes; the limit is ${MAX_OBJECT_BYTE_COUNT}`,
    );
  }
}
