import { hex } from '@scure/base';
import { strFromU8, strToU8 } from 'fflate';

import { concatBytes } from '../../domain/concat-bytes';
import { createInvalidResponseError } from '../create-invalid-response-error';
import { OBJECT_ID_BYTE_COUNT } from './git-object';
import type { TimeSlicer } from './time-slicer';

export const FILE_MODE = '100644';
export const DIRECTORY_MODE = '40000';
const SUBMODULE_MODE = '160000';
const ENTRY_HEADER_PATTERN = /^0?([0-7]{5,6}) ([^/]+)$/;
const ENTRIES_PER_YIELD_CHECK = 100;

export interface TreeEntry {
  name: string;
  /** Octal, without a leading zero. */
  mode: string;
  objectId: string;
}

interface EncodedTree {
  content: Uint8Array;
  sortedEntries: TreeEntry[];
}

export function isDirectory(entry: TreeEntry): boolean {
  return entry.mode === DIRECTORY_MODE;
}

export function isFile(entry: TreeEntry): boolean {
  return entry.mode !== DIRECTORY_MODE && entry.mode !== SUBMODULE_MODE;
}

/** Each entry is `<mode> <name>\0<binary object id>`. Names must be unique. */
export async function encodeTree(
  entries: TreeEntry[],
  timeSlicer: TimeSlicer,
): Promise<EncodedTree> {
  const records: { entry: TreeEntry; sortKey: string; parts: Uint8Array[] }[] = [];
  for (const entry of entries) {
    const parts = [strToU8(`${entry.mode} ${entry.name}\0`), hex.decode(entry.objectId)];
    records.push({ entry, sortKey: computeSortKey(entry), parts });
    if (records.length % ENTRIES_PER_YIELD_CHECK === 0) await timeSlicer.yieldIfDue();
  }
  records.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  await timeSlicer.yieldIfDue();
  return {
    content: concatBytes(records.flatMap((record) => record.parts)),
    sortedEntries: records.map((record) => record.entry),
  };
}

export async function decodeTree(
  content: Uint8Array,
  timeSlicer: TimeSlicer,
): Promise<TreeEntry[]> {
  const entries: TreeEntry[] = [];
  let offset = 0;
  while (offset < content.length) {
    const nulOffset = content.indexOf(0, offset);
    const endOffset = nulOffset + 1 + OBJECT_ID_BYTE_COUNT;
    if (nulOffset === -1 || endOffset > content.length) {
      throw createInvalidResponseError(`The tree entry at offset ${offset} is truncated`);
    }
    const header = strFromU8(content.subarray(offset, nulOffset));
    const [, mode, name] = ENTRY_HEADER_PATTERN.exec(header) ?? [];
    if (mode === undefined || name === undefined) {
      throw createInvalidResponseError(`The tree entry at offset ${offset} is malformed`);
    }
    entries.push({ name, mode, objectId: hex.encode(content.subarray(nulOffset + 1, endOffset)) });
    offset = endOffset;
    if (entries.length % ENTRIES_PER_YIELD_CHECK === 0) await timeSlicer.yieldIfDue();
  }
  return entries;
}

/** Git orders entries by their UTF-8 bytes, as if the name of a directory ended in a slash. */
function computeSortKey(entry: TreeEntry): string {
  const isLatin1 = true;
  return strFromU8(strToU8(isDirectory(entry) ? `${entry.name}/` : entry.name), isLatin1);
}
