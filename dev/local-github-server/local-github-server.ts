import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { SystemClock } from '../../src/domain/system-clock';
import type { GitHubHosts } from '../../src/github/github-hosts';
import { RouteServer } from './http/route-server';
import { TrafficController } from './http/traffic-controller';
import { GITHUB_LIMITS, type Limits } from './limits';
import { RateLimiter } from './rate-limiter';
import { ACCOUNT_ENDPOINTS } from './rest/account-endpoints';
import { CONTENT_ENDPOINTS } from './rest/content-endpoints';
import { GIT_DATA_ENDPOINTS } from './rest/git-data-endpoints';
import { RELEASE_ENDPOINTS } from './rest/release-endpoints';
import { RestGateway } from './rest/rest-gateway';
import { createApprovalRoutes } from './routes/approval-routes';
import { createDownloadRoutes } from './routes/download-routes';
import { createGitRoutes } from './routes/git-routes';
import { createOAuthRoutes } from './routes/oauth-routes';
import type { ServerClock, ServerContext } from './server-context';
import { AuthorizationStore } from './state/authorization-store';
import { ReleaseStore } from './state/release-store';
import { RepositoryStore } from './state/repository-store';
import { StateFile } from './state/state-file';
import { UrlSigner } from './url-signer';

const REST_ENDPOINTS = [
  ...ACCOUNT_ENDPOINTS,
  ...CONTENT_ENDPOINTS,
  ...GIT_DATA_ENDPOINTS,
  ...RELEASE_ENDPOINTS,
];

interface LocalGitHubServerOptions {
  /** Created when missing. Rate-limit counters and device codes are not kept there. */
  dataDirectory: string;
  /** Decides expiries and rate-limit windows. */
  clock?: ServerClock;
  limits?: Partial<Limits>;
}

/**
 * A stand-in for github.com on two loopback origins: one for the website, git, REST and uploads,
 * and one for signed downloads. Tests change its state through the public members.
 */
export class LocalGitHubServer {
  readonly clientId = 'local-client-id';
  readonly hosts: GitHubHosts;
  /** A change applies to the next request. */
  readonly limits: Limits;
  readonly authorization: AuthorizationStore;
  readonly repositories: RepositoryStore;
  readonly releases: ReleaseStore;
  readonly traffic = new TrafficController();

  private constructor(
    stateFile: StateFile,
    { clock = new SystemClock(), limits }: LocalGitHubServerOptions,
    private readonly mainServer: RouteServer,
    private readonly downloadServer: RouteServer,
  ) {
    const { origin } = mainServer;
    this.hosts = {
      webOrigin: origin,
      apiOrigin: origin,
      uploadOrigin: origin,
      downloadOrigins: [downloadServer.origin],
    };
    this.limits = { ...GITHUB_LIMITS, ...limits };
    this.authorization = new AuthorizationStore(stateFile, clock, this.limits);
    this.releases = new ReleaseStore(stateFile, clock);
    this.repositories = new RepositoryStore(stateFile, this.releases, clock);

    this.serveRoutes({
      origin,
      clock,
      clientId: this.clientId,
      limits: this.limits,
      authorization: this.authorization,
      repositories: this.repositories,
      releases: this.releases,
      rateLimiter: new RateLimiter(clock),
      urlSigner: new UrlSigner(downloadServer.origin, clock, this.limits),
    });
  }

  static async start(options: LocalGitHubServerOptions): Promise<LocalGitHubServer> {
    await mkdir(options.dataDirectory, { recursive: true });
    const stateFile = new StateFile(path.resolve(options.dataDirectory));
    const mainServer = await RouteServer.start();
    return new LocalGitHubServer(stateFile, options, mainServer, await RouteServer.start());
  }

  async close(): Promise<void> {
    await Promise.all([this.mainServer.close(), this.downloadServer.close()]);
  }

  private serveRoutes(context: ServerContext): void {
    const restGateway = new RestGateway(context);
    const mainRoutes = [
      ...createOAuthRoutes(context),
      ...createApprovalRoutes(context),
      ...REST_ENDPOINTS.map((endpoint) => restGateway.createRoute(endpoint)),
      ...createGitRoutes(context),
    ];
    this.mainServer.serveRoutes(mainRoutes, this.traffic, context.clock);
    this.downloadServer.serveRoutes(createDownloadRoutes(context), this.traffic, context.clock);
  }
}
