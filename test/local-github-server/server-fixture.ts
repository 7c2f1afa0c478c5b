import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LocalGitHubServer } from '../../dev/local-github-server/local-github-server';
import { FakeClock } from '../fakes/fake-clock';

export const REPOSITORY_PATH = '/repos/local-user/photo-library';

interface RequestOptions {
  method?: string;
  headers?: Record<string, string>;
  json?: object;
  body?: string | Buffer<ArrayBuffer>;
}

/** Starts a server with a signed-in user before each test, and removes it afterwards. */
export class ServerFixture {
  directory: string;
  clock: FakeClock;
  server: LocalGitHubServer;
  accessToken: string;

  constructor() {
    beforeEach(async () => {
      this.directory = await mkdtemp(path.join(tmpdir(), 'local-github-server-'));
      this.clock = new FakeClock();
      await this.startServer();
      this.accessToken = this.server.authorization.issueTokens().accessToken;
    });

    afterEach(async () => {
      await this.server.close();
      await rm(this.directory, { recursive: true });
    });
  }

  async startServer(): Promise<void> {
    const dataDirectory = path.join(this.directory, 'server');
    this.server = await LocalGitHubServer.start({ dataDirectory, clock: this.clock });
  }

  sendRequest(requestPath: string, options: RequestOptions = {}): Promise<Response> {
    const { json, body = JSON.stringify(json), method = body ? 'POST' : 'GET' } = options;
    return fetch(new URL(requestPath, this.server.hosts.apiOrigin), {
      method,
      body,
      redirect: 'manual',
      headers: {
        accept: 'application/json',
        authorization: `Bearer ${this.accessToken}`,
        'content-type': json ? 'application/json' : 'application/octet-stream',
        ...options.headers,
      },
    });
  }

  async requestJson(requestPath: string, options?: RequestOptions) {
    return (await this.sendRequest(requestPath, options)).json();
  }

  /** Creates the repository with one release, and returns the path of the release's assets. */
  async createRelease(): Promise<string> {
    await this.server.repositories.create();
    const json = { tag_name: 'media-2026-06' };
    const release = await this.requestJson(`${REPOSITORY_PATH}/releases`, { json });
    return `${REPOSITORY_PATH}/releases/${release.id}/assets`;
  }
}
