import { createNotFoundError, createRestError, type Reply } from '../http/reply';
import type { Method } from '../http/route';
import type { BareRepository } from '../state/bare-repository';
import type { RepositoryRecord } from '../state/state-file';
import type { RestCall, RestEndpoint } from './rest-gateway';

export interface RepositoryCall extends RestCall {
  repository: RepositoryRecord;
  git: BareRepository;
}

/** An endpoint at `subpath` of a repository, which a request names by name or by id. */
export function createRepositoryEndpoint(
  method: Method,
  subpath: string,
  handleCall: (call: RepositoryCall) => Reply | Promise<Reply>,
): RestEndpoint {
  return {
    method,
    paths: [`/repos/:owner/:name${subpath}`, `/repositories/:repositoryId${subpath}`],
    handleCall(call) {
      const repository = findRepository(call);
      if (!repository) throw createMissingRepositoryError(call, method);
      if (repository.owner.id !== call.user.id) throw createNotFoundError();
      if (repository.isBlocked) {
        const fields = { block: { reason: 'tos' } };
        throw createRestError(403, 'Repository access blocked', { fields });
      }
      if (repository.isArchived && method !== 'GET') {
        throw createRestError(403, 'Repository was archived so is read-only.');
      }
      const git = call.context.repositories.openRecord(repository);
      return handleCall({ ...call, repository, git });
    },
  };
}

function findRepository({ context, request }: RestCall): RepositoryRecord | undefined {
  const repositoryId = request.getParameter('repositoryId');
  return repositoryId
    ? context.repositories.findById(Number(repositoryId))
    : context.repositories.findByName(request.getParameter('owner'), request.getParameter('name'));
}

/** A redirect when the request uses the previous name of a repository, else 404. */
function createMissingRepositoryError({ context, request, user }: RestCall, method: Method): Error {
  const renamedRepository = context.repositories.findByPreviousName(
    request.getParameter('owner'),
    request.getParameter('name'),
  );
  if (renamedRepository?.owner.id !== user.id) return createNotFoundError();

  const url = new URL(request.url);
  const repositoryPath = `/repositories/${renamedRepository.id}`;
  url.pathname = url.pathname.replace(/^\/repos\/[^/]+\/[^/]+/, repositoryPath);
  return createRestError(method === 'GET' ? 301 : 307, 'Moved Permanently', {
    headers: { location: url.href },
    fields: { url: url.href },
  });
}
