import { Paths } from 'expo-file-system';

import { StorageFullError } from '../../domain/ports/file-store';

/** File systems refuse writes before the reported free space reaches zero. */
const RESERVED_BYTE_COUNT = 20_000_000;

/** The C library's name and untranslated text for the error. */
const NO_SPACE_PATTERN = /ENOSPC|No space left on device/;

/**
 * Runs `write` and rejects with `StorageFullError` if it fails for lack of space. Expo has no error
 * code for that. Android's message holds the C library's text; iOS translates its message, so the
 * free space is also compared with `byteCount`, the size of the write (0 when unknown).
 */
export async function detectStorageFull<Result>(
  byteCount: number,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const freeByteCount = Paths.availableDiskSpace;
    if (NO_SPACE_PATTERN.test(String(error)) || freeByteCount < byteCount + RESERVED_BYTE_COUNT) {
      throw new StorageFullError(`A write failed with ${freeByteCount} bytes free`, {
        cause: error,
      });
    }
    throw error;
  }
}
