import { CodeHostError } from './ports/code-host-error';
import { StorageFullError } from './ports/file-store';
import { AssetNotFoundError } from './ports/media-library';

export type RepositoryProblem =
  | 'public'
  | 'deleted'
  | 'archived'
  | 'blocked'
  | 'full'
  | 'needsNewerApp'
  | 'unreadableIndex'
  | 'unrelatedContent';

/** The repository cannot be used until the user fixes `problem`. */
export class RepositoryUnavailableError extends Error {
  override readonly name = 'RepositoryUnavailableError';

  constructor(
    readonly problem: RepositoryProblem,
    options?: ErrorOptions,
  ) {
    super(`The repository is unavailable: ${problem}`, options);
  }
}

/** A stored file is absent from the repository, or its bytes do not match `storedHash`. */
export class DamagedFileError extends Error {
  override readonly name = 'DamagedFileError';

  constructor(
    readonly fileName: string,
    readonly problem: 'missing' | 'altered',
  ) {
    super(`The stored copy of ${JSON.stringify(fileName)} is ${problem}`);
  }
}

/** Why an operation failed, in the terms that the screens explain. */
export type Failure =
  | { kind: 'unreachable' | 'unauthorized' | 'storageFull' | 'notOnPhone' | 'unknown' }
  | { kind: 'rateLimited'; resetAtMs: number | null }
  | { kind: 'repositoryUnavailable'; problem: RepositoryProblem }
  | { kind: 'damagedFile'; fileName: string; problem: 'missing' | 'altered' };

export function classifyFailure(error: unknown): Failure {
  if (error instanceof RepositoryUnavailableError) {
    return { kind: 'repositoryUnavailable', problem: error.problem };
  }
  if (error instanceof DamagedFileError) {
    return { kind: 'damagedFile', fileName: error.fileName, problem: error.problem };
  }
  if (error instanceof StorageFullError) return { kind: 'storageFull' };
  if (error instanceof AssetNotFoundError) return { kind: 'notOnPhone' };
  if (!(error instanceof CodeHostError)) return { kind: 'unknown' };
  switch (error.kind) {
    case 'unauthorized':
      return { kind: 'unauthorized' };
    case 'rateLimited':
      return { kind: 'rateLimited', resetAtMs: error.resetAtMs };
    case 'network':
    case 'timeout':
    case 'server':
    case 'invalidResponse':
      return { kind: 'unreachable' };
    case 'conflict':
    case 'notFound':
    case 'rejected':
      return { kind: 'unknown' };
  }
}
