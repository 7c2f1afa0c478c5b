import type { Clock } from '../../src/domain/ports/clock';
import type { Limits } from './limits';
import type { RateLimiter } from './rate-limiter';
import type { AuthorizationStore } from './state/authorization-store';
import type { ReleaseStore } from './state/release-store';
import type { RepositoryStore } from './state/repository-store';
import type { UrlSigner } from './url-signer';

export type ServerClock = Pick<Clock, 'getTimeMs'>;

/** What the routes share. */
export interface ServerContext {
  origin: string;
  clientId: string;
  clock: ServerClock;
  limits: Limits;
  authorization: AuthorizationStore;
  repositories: RepositoryStore;
  releases: ReleaseStore;
  rateLimiter: RateLimiter;
  urlSigner: UrlSigner;
}
