import { concatBytes } from '../../domain/concat-bytes';
import type { FileStore } from '../../domain/ports/file-store';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { LocalServices } from '../github-services';
import { BufferedFileWriter } from './buffered-file-writer';
import {
  computeObjectId,
  encodeObjectHeader,
  MAX_IN_MEMORY_DIGEST_BYTE_COUNT,
  type ObjectType,
} from './git-object';

/** The limit for reading an object whole. `albums.json` can reach 10 MB. */
const MAX_READABLE_OBJECT_BYTE_COUNT = 64 * 1024 * 1024;

/** The content of a git object in a local file. `objectId` was computed from that content. */
export interface ObjectFile {
  objectId: string;
  type: ObjectType;
  byteCount: number;
  path: string;
}

export type ObjectFiles = ReadonlyMap<string, ObjectFile>;

/** Receives content in order, and may keep a reference to each chunk. */
export type ContentSink = (chunk: Uint8Array) => Promise<void>;

/** `produceContent` must pass exactly `byteCount` bytes to its sink, or reject. */
export async function writeObjectFile(
  { fileStore, cryptography }: LocalServices,
  object: Omit<ObjectFile, 'objectId'>,
  produceContent: (sink: ContentSink) => Promise<void>,
): Promise<ObjectFile> {
  const { type, byteCount, path } = object;
  if (byteCount <= MAX_IN_MEMORY_DIGEST_BYTE_COUNT) {
    const chunks: Uint8Array[] = [];
    await produceContent(async (chunk) => {
      chunks.push(chunk);
    });
    const content = concatBytes(chunks);
    await fileStore.writeBytes(path, content);
    return { ...object, objectId: await computeObjectId(cryptography, type, content) };
  }

  // The native digest takes only a whole file, so the content goes behind its header first.
  const header = encodeObjectHeader(type, byteCount);
  const prefixedPath = `${path}.object`;
  const writer = new BufferedFileWriter(fileStore, prefixedPath);
  await writer.append(header);
  await produceContent((chunk) => writer.append(chunk));
  await writer.flush();
  const objectId = await fileStore.computeDigest('SHA-1', prefixedPath);
  await fileStore.appendFile(path, prefixedPath, { offset: header.length, byteCount });
  await fileStore.deletePath(prefixedPath);
  return { ...object, objectId };
}

/** A corrupted object has another id, so it is missing too. */
export function getObjectFile(objects: ObjectFiles, objectId: string): ObjectFile {
  const object = objects.get(objectId);
  if (!object) throw createInvalidResponseError(`The fetched pack lacks object ${objectId}`);
  return object;
}

export async function readObjectFile(
  fileStore: FileStore,
  { objectId, byteCount, path }: ObjectFile,
): Promise<Uint8Array> {
  if (byteCount > MAX_READABLE_OBJECT_BYTE_COUNT) {
    throw createInvalidResponseError(
      `Object ${objectId} has ${byteCount} bytes; the limit is ${MAX_READABLE_OBJECT_BYTE_COUNT}`,
    );
  }
  return fileStore.readBytes(path);
}
