import type { Clock } from '../../src/domain/ports/clock';
import type {
  AccessTokenProvider,
  CodeHost,
  CodeHostSession,
  CodeHostUser,
  DeviceCode,
  DeviceCodePollResult,
  Repository,
  Tokens,
} from '../../src/domain/ports/code-host';
import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type { FileStore } from '../../src/domain/ports/file-store';
import type { NetworkMonitor } from '../../src/domain/ports/network-monitor';
import type { RepositoryClient } from '../../src/domain/ports/repository-client';
import type { FakeCodeHostServer } from './code-host/fake-code-host-server';
import { createRejection } from './code-host/fake-releases';
import type { FakeRepository } from './code-host/fake-repository';
import { FakeRepositoryClient, type RepositoryRequester } from './code-host/fake-repository-client';
import { OperationPipeline, type Operation } from './code-host/operation-pipeline';

interface Device {
  fileStore: FileStore;
  /** Token expiry is reported on this clock. Defaults to the server's. */
  clock?: Clock;
  /** While it reports `offline`, every operation rejects with `network`. */
  networkMonitor?: NetworkMonitor;
}

function checkAccess(
  repository: FakeRepository | null | undefined,
  user: CodeHostUser,
): FakeRepository | null {
  if (!repository || (repository.isPrivate && repository.owner.id !== user.id)) return null;
  if (repository.isBlocked) throw createRejection('blocked');
  return repository;
}

/** One device's connection to an in-memory code host. */
export class FakeCodeHost extends OperationPipeline implements CodeHost {
  isConfigured = true;

  constructor(
    readonly server: FakeCodeHostServer,
    private readonly device: Device,
  ) {
    super();
  }

  requestDeviceCode(): Promise<DeviceCode> {
    return this.sendRequest({ name: 'requestDeviceCode', parameters: [] }, () =>
      this.server.createDeviceCode(),
    );
  }

  pollDeviceCode(deviceCode: string): Promise<DeviceCodePollResult> {
    return this.sendRequest({ name: 'pollDeviceCode', parameters: [deviceCode] }, () => {
      const result = this.server.pollDeviceCode(deviceCode);
      if (result.status !== 'approved') return result;
      return { ...result, tokens: this.convertToDeviceTime(result.tokens) };
    });
  }

  refreshTokens(refreshToken: string): Promise<Tokens | null> {
    return this.sendRequest({ name: 'refreshTokens', parameters: [refreshToken] }, () => {
      const tokens = this.server.rotateTokens(refreshToken);
      return tokens && this.convertToDeviceTime(tokens);
    });
  }

  openSession(tokenProvider: AccessTokenProvider): CodeHostSession {
    const { server } = this;
    const request = <T>(
      operation: Operation,
      apply: (user: CodeHostUser) => T | Promise<T>,
    ): Promise<T> =>
      this.sendRequest(operation, async () => apply(await this.authenticateUser(tokenProvider)));

    const openRepository = ({ owner, name }: Repository): RepositoryClient => {
      const requestRepository: RepositoryRequester = (operation, apply) =>
        request(operation, (user) => {
          const repository = checkAccess(server.findRepository(owner.login, name), user);
          if (!repository) throw new CodeHostError('notFound', `Repository ${name} does not exist`);
          return apply(repository);
        });
      const allocateId = (): number => server.allocateId();
      return new FakeRepositoryClient(requestRepository, this.device.fileStore, allocateId);
    };

    return {
      getUser: () => request({ name: 'getUser', parameters: [] }, (user) => user),
      findRepository: (ownerLogin, name) =>
        request({ name: 'findRepository', parameters: [ownerLogin, name] }, (user) => {
          const repository = server.findRepository(ownerLogin, name);
          return checkAccess(repository, user)?.describeRepository() ?? null;
        }),
      findRepositoryById: (id) =>
        request({ name: 'findRepositoryById', parameters: [id] }, (user) => {
          const repository = server.listRepositories().find((candidate) => candidate.id === id);
          return checkAccess(repository, user)?.describeRepository() ?? null;
        }),
      createRepository: (name) =>
        request({ name: 'createRepository', parameters: [name] }, (user) =>
          server.createRepository(name, { 'README.md': `# ${name}\n` }, user).describeRepository(),
        ),
      openRepository,
    };
  }

  private sendRequest<T>(operation: Operation, apply: () => T | Promise<T>): Promise<T> {
    return this.runOperation(operation, async () => {
      if ((await this.device.networkMonitor?.getConnectionType()) === 'offline') {
        throw new CodeHostError('network', `${operation.name} failed: the device is offline`);
      }
      return apply();
    });
  }

  private async authenticateUser(tokenProvider: AccessTokenProvider): Promise<CodeHostUser> {
    const accessToken = await tokenProvider.getAccessToken();
    const user =
      this.server.authenticateUser(accessToken) ??
      this.server.authenticateUser(await tokenProvider.replaceAccessToken(accessToken));
    if (!user) throw new CodeHostError('unauthorized', 'The access token is invalid');
    return user;
  }

  private convertToDeviceTime(tokens: Tokens): Tokens {
    if (tokens.expiresAtMs === null || !this.device.clock) return tokens;
    const skewMs = this.device.clock.getTimeMs() - this.server.clock.getTimeMs();
    return { ...tokens, expiresAtMs: tokens.expiresAtMs + skewMs };
  }
}
