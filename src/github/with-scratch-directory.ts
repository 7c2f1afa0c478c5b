import { createId } from '../domain/create-id';
import type { LocalServices } from './github-services';

const SCRATCH_ROOT_PATH = 'tmp/github';

/** Runs `operation` with a unique directory, which is deleted whatever the outcome. */
export async function withScratchDirectory<Result>(
  { fileStore, cryptography }: LocalServices,
  operation: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = `${SCRATCH_ROOT_PATH}/${createId(cryptography)}`;
  try {
    return await operation(directoryPath);
  } finally {
    await fileStore.deletePath(directoryPath);
  }
}
