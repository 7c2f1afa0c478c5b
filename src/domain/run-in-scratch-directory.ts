import { TEMPORARY_DIRECTORY } from './app-context';
import { createId } from './create-id';
import type { Services } from './ports/services';

/** Runs `operation` with a new temporary directory, and deletes the directory afterwards. */
export async function runInScratchDirectory<Result>(
  { cryptography, fileStore }: Pick<Services, 'cryptography' | 'fileStore'>,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${TEMPORARY_DIRECTORY}/scratch-${createId(cryptography)}`;
  try {
    return await operation(directory);
  } finally {
    await fileStore.deletePath(directory);
  }
}
