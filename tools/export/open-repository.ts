import { classifyFailure } from '../../src/domain/failure';
import type { Clock } from '../../src/domain/ports/clock';
import type { CodeHost } from '../../src/domain/ports/code-host';
import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type { DownloadContext } from '../../src/domain/restore/download/download-in-batches';
import { ExportError } from './export-error';
import type { ExportArguments } from './parse-arguments';

const RETRY_DELAYS_MS = [2000, 10_000, 30_000];
const DEFAULT_RATE_LIMIT_DELAY_MS = 60_000;

export type RepositoryReader = DownloadContext['access'];

interface RetryServices {
  clock: Clock;
  printMessage(message: string): void;
}

/** Returns null when `error` is not transient, or the retries are used up. */
function getRetryDelayMs(error: unknown, retryCount: number, clock: Clock): number | null {
  const failure = classifyFailure(error);
  const delayMs = RETRY_DELAYS_MS[retryCount];
  if (delayMs === undefined) return null;
  if (failure.kind === 'unreachable') return delayMs;
  if (failure.kind !== 'rateLimited') return null;
  if (failure.resetAtMs === null) return DEFAULT_RATE_LIMIT_DELAY_MS;
  return Math.max(failure.resetAtMs - clock.getTimeMs(), delayMs);
}

async function runWithRetries<Result>(
  services: RetryServices,
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await operation();
    } catch (error) {
      const delayMs = getRetryDelayMs(error, retryCount, services.clock);
      if (delayMs === null) throw error;
      services.printMessage(
        `${(error as Error).message}. Retrying in ${Math.ceil(delayMs / 1000)} s.`,
      );
      await services.clock.sleep(delayMs);
    }
  }
}

/** The result retries a transient failure, and waits for the end of a rate limit. */
export async function openRepository(
  services: RetryServices & { codeHost: CodeHost },
  { ownerLogin, repositoryName, accessToken }: ExportArguments,
): Promise<RepositoryReader> {
  const session = services.codeHost.openSession({
    getAccessToken: async () => accessToken,
    replaceAccessToken: async () => {
      throw new CodeHostError('unauthorized', 'GitHub refused the token in GITHUB_TOKEN');
    },
  });
  const repository = await runWithRetries(services, () =>
    session.findRepository(ownerLogin, repositoryName),
  );
  if (!repository) {
    throw new ExportError(
      `Repository ${ownerLogin}/${repositoryName} does not exist, or GITHUB_TOKEN cannot read it`,
    );
  }
  const client = session.openRepository(repository);
  return { read: (operation) => runWithRetries(services, () => operation(client)) };
}
