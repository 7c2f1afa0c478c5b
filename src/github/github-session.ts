import type {
  AccessTokenProvider,
  CodeHostSession,
  CodeHostUser,
  Repository,
} from '../domain/ports/code-host';
import type { RepositoryClient } from '../domain/ports/repository-client';
import { catchNotFound } from './catch-not-found';
import { GitHubRepositoryClient } from './github-repository-client';
import type { GitHubServices } from './github-services';
import { GitRemote } from './git/git-remote';
import { AuthorizedHttpClient } from './http/authorized-http-client';
import { formatRepositoryPath } from './rest/format-repository-path';
import { repositorySchema, userSchema } from './rest/response-schemas';
import { RestClient } from './rest/rest-client';

export class GitHubSession implements CodeHostSession {
  private readonly httpClient: AuthorizedHttpClient;
  private readonly restClient: RestClient;

  constructor(
    private readonly services: GitHubServices,
    tokenProvider: AccessTokenProvider,
  ) {
    this.httpClient = new AuthorizedHttpClient(services, tokenProvider);
    this.restClient = new RestClient(services, this.httpClient);
  }

  getUser(): Promise<CodeHostUser> {
    return this.restClient.requestJson({ path: '/user' }, userSchema);
  }

  findRepository(ownerLogin: string, name: string): Promise<Repository | null> {
    const path = formatRepositoryPath(ownerLogin, name);
    return catchNotFound(this.restClient.requestJson({ path }, repositorySchema));
  }

  findRepositoryById(id: number): Promise<Repository | null> {
    // The OpenAPI description omits this path, but it is where a renamed repository redirects.
    const path = `/repositories/${id}`;
    return catchNotFound(this.restClient.requestJson({ path }, repositorySchema));
  }

  createRepository(name: string): Promise<Repository> {
    const parameters = { name, private: true, auto_init: true };
    return this.restClient.postJson('/user/repos', parameters, repositorySchema);
  }

  openRepository(repository: Repository): RepositoryClient {
    const remote = new GitRemote(this.services, this.httpClient, repository);
    return new GitHubRepositoryClient(this.services, this.restClient, remote, repository);
  }
}
