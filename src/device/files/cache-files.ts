import { Directory, File, Paths } from 'expo-file-system';

/** Expo modules keep their own files elsewhere in the cache directory. */
const ROOT_DIRECTORY_NAME = 'file-store';

/** `path` is a `FileStore` path. */
export function getCacheFile(path: string): File {
  return new File(Paths.cache, ROOT_DIRECTORY_NAME, path);
}

/** `path` is a `FileStore` path. */
export function getCacheDirectory(path: string): Directory {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, path);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** `delete()` throws for a missing entry. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
