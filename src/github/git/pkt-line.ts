import { strFromU8, strToU8 } from 'fflate';

import { concatBytes } from '../../domain/concat-bytes';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { ByteReader } from './byte-reader';

const LENGTH_BYTE_COUNT = 4;
const LENGTH_PATTERN = /^[0-9a-f]{4}$/i;
/** Git's limit, which includes the length prefix. */
export const MAX_PKT_LINE_BYTE_COUNT = 65520;

export const FLUSH_PACKET = '0000';
export const DELIMITER_PACKET = '0001';

/** The first byte of each payload in a side-band stream. */
export const SIDE_BAND = { data: 1, progress: 2, error: 3 };

/** Prefixes `text` with its length in bytes. */
export function encodePktLine(text: string): Uint8Array {
  const payload = strToU8(text);
  const byteCount = LENGTH_BYTE_COUNT + payload.length;
  if (byteCount > MAX_PKT_LINE_BYTE_COUNT) {
    throw new RangeError(`A pkt-line of ${byteCount} bytes exceeds ${MAX_PKT_LINE_BYTE_COUNT}`);
  }
  return concatBytes([strToU8(byteCount.toString(16).padStart(LENGTH_BYTE_COUNT, '0')), payload]);
}

/** Returns the payload, or null for a flush or delimiter packet, which ends a section. */
export async function readPktLine(reader: ByteReader): Promise<Uint8Array | null> {
  const { offset } = reader;
  const prefix = strFromU8(await reader.readBytes(LENGTH_BYTE_COUNT));
  if (prefix === FLUSH_PACKET || prefix === DELIMITER_PACKET) return null;

  const byteCount = LENGTH_PATTERN.test(prefix) ? parseInt(prefix, 16) : 0;
  if (byteCount < LENGTH_BYTE_COUNT || byteCount > MAX_PKT_LINE_BYTE_COUNT) {
    throw createInvalidResponseError(`The pkt-line at offset ${offset} has an invalid length`);
  }
  return reader.readBytes(byteCount - LENGTH_BYTE_COUNT);
}

/** The text of a payload, without its optional line feed. */
export function decodePktText(payload: Uint8Array): string {
  return strFromU8(payload).replace(/\n$/, '');
}

/** Reads the payloads up to the end of the current section. */
export async function readPktSection(reader: ByteReader): Promise<Uint8Array[]> {
  const payloads: Uint8Array[] = [];
  for (let payload = await readPktLine(reader); payload; payload = await readPktLine(reader)) {
    payloads.push(payload);
  }
  return payloads;
}
