import { strToU8 } from 'fflate';

import { concatBytes } from '../../domain/concat-bytes';
import { CodeHostError, type CodeHostErrorKind } from '../../domain/ports/code-host-error';
import type { Cryptography } from '../../domain/ports/cryptography';

export type ObjectType = 'commit' | 'tree' | 'blob' | 'tag';

export const OBJECT_ID_PATTERN = /^[0-9a-f]{40}$/;
export const OBJECT_ID_BYTE_COUNT = 20;
/** The id of a larger file is computed on disk. */
export const MAX_IN_MEMORY_DIGEST_BYTE_COUNT = 4 * 1024 * 1024;

/** Ids come from the manifest, and go into URLs, protocol lines and trees. */
export function assertObjectId(objectId: string, errorKind: CodeHostErrorKind): void {
  if (!OBJECT_ID_PATTERN.test(objectId)) {
    throw new CodeHostError(errorKind, `${JSON.stringify(objectId)} is not a SHA-1 object id`);
  }
}

/** An object's id is the SHA-1 of this header followed by the content. */
export function encodeObjectHeader(type: ObjectType, byteCount: number): Uint8Array {
  return strToU8(`${type} ${byteCount}\0`);
}

export function computeObjectId(
  cryptography: Cryptography,
  type: ObjectType,
  content: Uint8Array,
): Promise<string> {
  const header = encodeObjectHeader(type, content.length);
  return cryptography.computeDigest('SHA-1', concatBytes([header, content]));
}
