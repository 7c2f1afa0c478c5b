import { isCodeHostError } from '../domain/ports/code-host-error';

/** Resolves with null where `operation` rejects with `notFound`. */
export async function catchNotFound<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isCodeHostError(error, 'notFound')) return null;
    throw error;
  }
}
