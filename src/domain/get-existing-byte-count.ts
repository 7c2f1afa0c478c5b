import type { FileStore } from './ports/file-store';

/** Rejects when the file is missing, as after a purge of the cache directory. */
export async function getExistingByteCount(fileStore: FileStore, path: string): Promise<number> {
  const byteCount = await fileStore.getByteCount(path);
  if (byteCount === null) throw new Error(`No file exists at ${path}`);
  return byteCount;
}
