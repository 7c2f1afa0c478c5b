import { CodeHostError } from '../domain/ports/code-host-error';

export function createInvalidResponseError(message: string): CodeHostError {
  return new CodeHostError('invalidResponse', message);
}
