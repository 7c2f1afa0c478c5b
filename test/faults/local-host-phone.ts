import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { LocalGitHubServer } from '../../dev/local-github-server/local-github-server';
import { LocalHttpTransport } from '../../dev/phone/local-http-transport';
import type { Services } from '../../src/domain/ports/services';
import { GitHubCodeHost } from '../../src/github/github-code-host';
import { NodeFileStore } from '../../tools/node/node-file-store';
import { NodeHttpTransport } from '../../tools/node/node-http-transport';
import { createTestServices, type TestServices } from '../fakes/create-test-services';
import { FakeClock } from '../fakes/fake-clock';
import { RepositoryOracle } from '../simulation/repository-oracle';
import { KillableProcess } from './killable-process';

/** A fake phone whose app uses the real GitHub client and a local GitHub server of its own. */
export class LocalHostPhone {
  readonly services: TestServices;
  private readonly fileStore: NodeFileStore;

  static async start(): Promise<LocalHostPhone> {
    const directory = await mkdtemp(join(tmpdir(), 'photo-backup-test-'));
    const clock = new FakeClock();
    const server = await LocalGitHubServer.start({
      dataDirectory: join(directory, 'server'),
      clock,
    });
    await mkdir(join(directory, 'cache'));
    return new LocalHostPhone(directory, server, clock);
  }

  private constructor(
    private readonly directory: string,
    readonly server: LocalGitHubServer,
    clock: FakeClock,
  ) {
    this.fileStore = new NodeFileStore(join(directory, 'cache'));
    this.services = createTestServices({ clock, fileStore: this.fileStore as never });
  }

  listOrigins(): string[] {
    const { webOrigin, apiOrigin, uploadOrigin, downloadOrigins } = this.server.hosts;
    return [...new Set([webOrigin, apiOrigin, uploadOrigin, ...downloadOrigins])];
  }

  /** The services of one launch. No request leaves the local server's origins. */
  createLaunchServices(process = new KillableProcess()): Services {
    const { hosts, clientId } = this.server;
    const services = process.guardServices(this.services);
    const httpTransport = process.guardPort(
      'httpTransport',
      new LocalHttpTransport(
        new NodeHttpTransport(this.fileStore),
        this.services.networkMonitor,
        this.listOrigins(),
      ),
    );
    const codeHost = new GitHubCodeHost({ ...services, hosts, clientId, httpTransport });
    return { ...services, codeHost };
  }

  async listCachePaths(): Promise<string[]> {
    const options = { recursive: true, withFileTypes: true } as const;
    const entries = await readdir(this.fileStore.rootDirectory, options);
    return entries
      .filter((entry) => entry.isFile())
      .map((file) => join(file.parentPath, file.name));
  }

  /** Runs git in the server's repository. Throws when git fails. */
  runGit(...commandArguments: string[]): Buffer {
    const { directory } = this.server.repositories.open();
    return execFileSync('git', ['--git-dir', directory, ...commandArguments], { stdio: 'pipe' });
  }

  async readRepository(): Promise<RepositoryOracle> {
    const { releases } = this.server;
    const entries = Object.entries(unzipSync(this.runGit('archive', '--format=zip', 'HEAD')));
    const assets = new Map<number, Uint8Array | null>();
    for (const { id, state } of releases.listAssets()) {
      assets.set(id, state === 'uploaded' ? await readFile(releases.getAssetPath(id)) : null);
    }
    return new RepositoryOracle(new Map(entries.filter(([path]) => !path.endsWith('/'))), assets);
  }

  async close(): Promise<void> {
    await this.server.close();
    await rm(this.directory, { recursive: true, force: true });
  }
}
