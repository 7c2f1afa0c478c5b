import path from 'node:path';

import { LocalGitHubServer } from '../../dev/local-github-server/local-github-server';
import type { CodeHost, Tokens } from '../../src/domain/ports/code-host';
import { SystemClock } from '../../src/domain/system-clock';
import { GitHubCodeHost } from '../../src/github/github-code-host';
import { GITHUB_HOSTS } from '../../src/github/github-hosts';
import { NodeCryptography } from '../../tools/node/node-cryptography';
import type { NodeFileStore } from '../../tools/node/node-file-store';
import { NodeHttpTransport } from '../../tools/node/node-http-transport';
import { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';
import type { FakeClock } from '../fakes/fake-clock';
import { FakeCodeHost } from '../fakes/fake-code-host';

interface TargetContext {
  directory: string;
  fileStore: NodeFileStore;
  clock: FakeClock;
  /** The only repository that a test may create. */
  repositoryName: string;
}

export interface Connection {
  codeHost: CodeHost;
  tokens: Tokens;
  close(): Promise<void>;
}

/** A connection that can also do what the user does on the website. */
interface ControllableConnection extends Connection {
  approveCode(): void;
  denyCode(): void;
  expireAccessTokens(): void;
  archiveRepository(): void;
  exceedQuota(): void;
  renameRepository(name: string): Promise<void>;
}

export interface ContractTarget<TargetConnection extends Connection = Connection> {
  name: string;
  connect(context: TargetContext): Promise<TargetConnection>;
}

const GITHUB_WRITE_INTERVAL_MS = 5000;

const fakeTarget: ContractTarget<ControllableConnection> = {
  name: 'FakeCodeHost',
  async connect({ fileStore, clock, repositoryName }) {
    const server = new FakeCodeHostServer(clock);
    const getRepository = () => server.getRepository(repositoryName);
    return {
      codeHost: new FakeCodeHost(server, { fileStore }),
      tokens: server.issueTokens(),
      close: async () => {},
      approveCode: () => server.approveDeviceCode(),
      denyCode: () => server.denyDeviceCode(),
      expireAccessTokens: () => server.expireAccessTokens(),
      archiveRepository: () => void (getRepository().isArchived = true),
      exceedQuota: () => void (getRepository().isOverQuota = true),
      renameRepository: async (name) => getRepository().renameRepository(name),
    };
  },
};

export const localServerTarget: ContractTarget<
  ControllableConnection & { server: LocalGitHubServer }
> = {
  name: 'GitHubCodeHost with the local server',
  async connect({ directory, fileStore, clock, repositoryName }) {
    const dataDirectory = path.join(directory, 'server');
    const server = await LocalGitHubServer.start({ dataDirectory, clock });
    const { authorization, repositories, clientId, hosts } = server;
    return {
      server,
      codeHost: new GitHubCodeHost({ clientId, hosts, clock, ...createNodePorts(fileStore) }),
      tokens: authorization.issueTokens(),
      close: () => server.close(),
      approveCode: () => authorization.approveCode(),
      denyCode: () => authorization.denyCode(),
      expireAccessTokens: () => authorization.expireAccessTokens(),
      archiveRepository: () => repositories.update({ isArchived: true }, repositoryName),
      exceedQuota: () => repositories.update({ isOverQuota: true }, repositoryName),
      renameRepository: (name) => repositories.rename(name, repositoryName),
    };
  },
};

/** Each test creates a private repository in the token's account, and deletes it afterwards. */
function createGitHubTarget(accessToken: string): ContractTarget {
  return {
    name: 'GitHubCodeHost with github.com',
    async connect({ fileStore, repositoryName }) {
      const clock = new SystemClock();
      const ports = { hosts: GITHUB_HOSTS, clock, ...createNodePorts(fileStore) };
      return {
        codeHost: new GitHubCodeHost({ clientId: undefined, ...ports }),
        tokens: { accessToken, refreshToken: null, expiresAtMs: null },
        async close() {
          await deleteGitHubRepository(accessToken, repositoryName);
          // Keeps the suite within GitHub's limit on content-generating requests.
          await clock.sleep(GITHUB_WRITE_INTERVAL_MS);
        },
      };
    },
  };
}

async function deleteGitHubRepository(accessToken: string, name: string): Promise<void> {
  const { apiOrigin } = GITHUB_HOSTS;
  const headers = { Authorization: `Bearer ${accessToken}` };
  const { login } = await (await fetch(`${apiOrigin}/user`, { headers })).json();
  const url = `${apiOrigin}/repos/${login}/${name}`;
  const { status } = await fetch(url, { method: 'DELETE', headers });
  if (status !== 204 && status !== 404) throw new Error(`DELETE ${url} returned HTTP ${status}`);
}

function createNodePorts(fileStore: NodeFileStore) {
  const httpTransport = new NodeHttpTransport(fileStore);
  return { fileStore, httpTransport, cryptography: new NodeCryptography() };
}

export const CONTROLLABLE_TARGETS = [fakeTarget, localServerTarget];

/**
 * To include github.com, use a token with the scopes `repo` and `delete_repo`:
 * `CONTRACT_GITHUB_TOKEN=... npx jest --runInBand --testPathPatterns test/contract`
 */
const gitHubToken = process.env.CONTRACT_GITHUB_TOKEN;

export const CONTRACT_TARGETS: ContractTarget[] = [
  ...CONTROLLABLE_TARGETS,
  ...(gitHubToken ? [createGitHubTarget(gitHubToken)] : []),
];
