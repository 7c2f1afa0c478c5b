import { createHash } from 'node:crypto';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { ByteReader } from '../../src/github/git/byte-reader';

/**
 * Incompressible bytes that depend only on `seed`. A shorter result is a prefix of a longer one.
 */
export function createSeededBytes(seed: number, byteCount: number): Buffer {
  return createHash('shake128', { outputLength: byteCount }).update(String(seed)).digest();
}

/** A reader that receives `bytes` in chunks of `chunkByteCount`. */
export function createChunkedReader(bytes: Uint8Array, chunkByteCount: number): ByteReader {
  let offset = 0;
  return new ByteReader(async () =>
    offset < bytes.length ? bytes.subarray(offset, (offset += chunkByteCount)) : null,
  );
}

/** Returns `success` or the kind of a `CodeHostError`, and rethrows an error of any other type. */
export async function getOutcome(operation: Promise<unknown>): Promise<string> {
  try {
    await operation;
    return 'success';
  } catch (error) {
    if (error instanceof CodeHostError) return error.kind;
    throw error;
  }
}
