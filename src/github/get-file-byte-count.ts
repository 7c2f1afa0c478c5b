import type { FileStore } from '../domain/ports/file-store';

/** Rejects when the file is missing, as it is after the system purges the cache. */
export async function getFileByteCount(fileStore: FileStore, path: string): Promise<number> {
  const byteCount = await fileStore.getByteCount(path);
  if (byteCount === null) throw new Error(`No file exists at ${path}`);
  return byteCount;
}
