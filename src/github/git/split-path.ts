import { CodeHostError } from '../../domain/ports/code-host-error';

const FORBIDDEN_NAME_PATTERN = /^(\.{0,2}|\.git)$|\0/i;

/** The names in a repository path. Rejects a path that git forbids or that leaves the root. */
export function splitPath(path: string): string[] {
  const names = path.split('/');
  if (names.some((name) => FORBIDDEN_NAME_PATTERN.test(name))) {
    throw new CodeHostError('rejected', `${JSON.stringify(path)} is not a valid repository path`);
  }
  return names;
}
