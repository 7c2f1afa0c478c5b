import { strToU8 } from 'fflate';

import type { GpsPosition, Rational } from './media-metadata';

export interface ExifFields {
  /** The photographer's clock reading, encoded as if it were UTC. */
  localTimeMs: number;
  utcOffsetMinutes: number | null;
  gps: GpsPosition | null;
  make: string | null;
  model: string | null;
}

interface Entry {
  tag: number;
  type: number;
  valueCount: number;
  bytes: number[];
}

const TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };
const TAGS = {
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  gpsVersion: 0,
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
};

const APP1_MARKER = [0xff, 0xe1];
const EXIF_IDENTIFIER = 'Exif\0\0';
const BIG_ENDIAN_SIGNATURE = 'MM\0*';
const TIFF_HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const INLINE_VALUE_BYTE_COUNT = 4;
const UPRIGHT_ORIENTATION = 1;
/** Keeps the segment far below JPEG's limit of 64 KB. */
const MAX_TEXT_LENGTH = 255;

function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}

function createByteEntry(tag: number, type: number, bytes: Iterable<number>): Entry {
  const values = [...bytes];
  return { tag, type, valueCount: values.length, bytes: values };
}

function createTextEntry(tag: number, text: string): Entry {
  return createByteEntry(tag, TYPES.ascii, strToU8(`${text.slice(0, MAX_TEXT_LENGTH)}\0`));
}

function createRationalEntry(tag: number, values: Rational[]): Entry {
  const bytes = values.flat().flatMap(encodeUint32);
  return { tag, type: TYPES.rational, valueCount: values.length, bytes };
}

function createPointerEntry(tag: number, offset: number): Entry {
  return { tag, type: TYPES.long, valueCount: 1, bytes: encodeUint32(offset) };
}

function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  return (offsetMinutes < 0 ? '-' : '+') + hoursAndMinutes;
}

function createTimeEntries({ localTimeMs, utcOffsetMinutes }: ExifFields): Entry[] {
  const isoTime = new Date(localTimeMs).toISOString().slice(0, 19);
  const entries = [
    createByteEntry(TAGS.exifVersion, TYPES.undefined, strToU8('0232')),
    createTextEntry(TAGS.dateTimeOriginal, isoTime.replace(/-/g, ':').replace('T', ' ')),
  ];
  if (utcOffsetMinutes !== null) {
    entries.push(createTextEntry(TAGS.offsetTimeOriginal, formatUtcOffset(utcOffsetMinutes)));
  }
  return entries;
}

function createGpsEntries(gps: GpsPosition): Entry[] {
  const entries = [
    createByteEntry(TAGS.gpsVersion, TYPES.byte, [2, 3, 0, 0]),
    createTextEntry(TAGS.latitudeRef, gps.isSouth ? 'S' : 'N'),
    createRationalEntry(TAGS.latitude, gps.latitude),
    createTextEntry(TAGS.longitudeRef, gps.isWest ? 'W' : 'E'),
    createRationalEntry(TAGS.longitude, gps.longitude),
  ];
  if (gps.altitude) {
    entries.push(
      createByteEntry(TAGS.altitudeRef, TYPES.byte, [gps.isBelowSeaLevel ? 1 : 0]),
      createRationalEntry(TAGS.altitude, [gps.altitude]),
    );
  }
  return entries;
}

function createRootEntries(fields: ExifFields, exifOffset: number, gpsOffset: number): Entry[] {
  const orientation = encodeUint16(UPRIGHT_ORIENTATION);
  return [
    ...(fields.make ? [createTextEntry(TAGS.make, fields.make)] : []),
    ...(fields.model ? [createTextEntry(TAGS.model, fields.model)] : []),
    { tag: TAGS.orientation, type: TYPES.short, valueCount: 1, bytes: orientation },
    createPointerEntry(TAGS.exifDirectory, exifOffset),
    ...(fields.gps ? [createPointerEntry(TAGS.gpsDirectory, gpsOffset)] : []),
  ];
}

/**
 * `entries` must be in tag order. `offset` is the directory's position after the TIFF signature.
 */
function encodeDirectory(entries: Entry[], offset: number): number[] {
  const table = encodeUint16(entries.length);
  const nextDirectoryPointer = encodeUint32(0);
  const valuesOffset =
    offset + table.length + entries.length * ENTRY_BYTE_COUNT + nextDirectoryPointer.length;
  const values: number[] = [];
  for (const { tag, type, valueCount, bytes } of entries) {
    table.push(...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(valueCount));
    if (bytes.length <= INLINE_VALUE_BYTE_COUNT) {
      table.push(...[...bytes, 0, 0, 0].slice(0, INLINE_VALUE_BYTE_COUNT));
    } else {
      table.push(...encodeUint32(valuesOffset + values.length));
      // TIFF requires even offsets.
      values.push(...bytes, ...(bytes.length % 2 === 1 ? [0] : []));
    }
  }
  return [...table, ...nextDirectoryPointer, ...values];
}

/** A JPEG APP1 segment for upright pixels: its orientation is always 1. */
export function encodeExifSegment(fields: ExifFields): Uint8Array {
  const rootOffset = TIFF_HEADER_BYTE_COUNT;
  // The size of the root directory does not depend on the values of its pointers.
  const exifOffset = rootOffset + encodeDirectory(createRootEntries(fields, 0, 0), 0).length;
  const exifDirectory = encodeDirectory(createTimeEntries(fields), exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  const payload = [
    ...strToU8(EXIF_IDENTIFIER + BIG_ENDIAN_SIGNATURE),
    ...encodeUint32(rootOffset),
    ...encodeDirectory(createRootEntries(fields, exifOffset, gpsOffset), rootOffset),
    ...exifDirectory,
    ...(fields.gps ? encodeDirectory(createGpsEntries(fields.gps), gpsOffset) : []),
  ];
  // The segment length includes its own two bytes.
  return new Uint8Array([...APP1_MARKER, ...encodeUint16(payload.length + 2), ...payload]);
}
