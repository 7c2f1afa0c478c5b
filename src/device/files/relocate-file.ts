import type { File } from 'expo-file-system';

import { createParentDirectory, getCacheFile } from './cache-files';
import { detectStorageFull } from './detect-storage-full';

/** Creates or replaces the `FileStore` file at `destinationPath`. */
export async function copyToCache(source: File, destinationPath: string): Promise<void> {
  const destination = getCacheFile(destinationPath);
  await detectStorageFull(source.size, async () => {
    createParentDirectory(destination);
    await source.copy(destination, { overwrite: true });
  });
}

/** Creates or replaces the `FileStore` file at `destinationPath`, by a rename within the volume. */
export async function moveToCache(source: File, destinationPath: string): Promise<void> {
  const destination = getCacheFile(destinationPath);
  await detectStorageFull(0, async () => {
    createParentDirectory(destination);
    await source.move(destination, { overwrite: true });
  });
}
