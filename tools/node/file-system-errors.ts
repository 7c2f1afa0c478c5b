import { StorageFullError } from '../../src/domain/ports/file-store';

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  const code = (error as NodeJS.ErrnoException | undefined)?.code;
  return code !== undefined && codes.includes(code);
}

/** Resolves to null when `operation` rejects because its path does not exist. */
export async function catchMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT', 'ENOTDIR')) return null;
    throw error;
  }
}

/** Maps ENOSPC and EDQUOT to `StorageFullError`, and returns any other error unchanged. */
export function convertWriteError(error: unknown, path: string): unknown {
  return hasErrorCode(error, 'ENOSPC', 'EDQUOT')
    ? new StorageFullError(`No space left to write ${path}`, { cause: error })
    : error;
}
