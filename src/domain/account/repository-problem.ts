import { RepositoryUnavailableError, type RepositoryProblem } from '../failure';
import type { Repository } from '../ports/code-host';
import { isCodeHostError, type RejectionReason } from '../ports/code-host-error';

const PROBLEM_BY_REASON: Partial<Record<RejectionReason, RepositoryProblem>> = {
  archived: 'archived',
  blocked: 'blocked',
  overQuota: 'full',
};

/** Why nothing may be written to `repository`, or null. */
export function getWriteProblem(repository: Repository): RepositoryProblem | null {
  if (!repository.isPrivate) return 'public';
  return repository.isArchived ? 'archived' : null;
}

/** Turns a rejection that concerns the whole repository into `RepositoryUnavailableError`. */
export function toRepositoryError(error: unknown): unknown {
  const problem = isCodeHostError(error) && error.reason && PROBLEM_BY_REASON[error.reason];
  return problem ? new RepositoryUnavailableError(problem, { cause: error }) : error;
}
