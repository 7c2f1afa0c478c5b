import path from 'node:path';

import type { SqlConnection } from '../../src/database/sql-connection';
import type { Clock } from '../../src/domain/ports/clock';
import type { HttpTransport } from '../../src/domain/ports/http-transport';
import type { Services } from '../../src/domain/ports/services';
import type { SystemUi } from '../../src/domain/ports/system-ui';
import { SystemClock } from '../../src/domain/system-clock';
import { GitHubCodeHost } from '../../src/github/github-code-host';
import { NodeCryptography } from '../../tools/node/node-cryptography';
import { NodeHttpTransport } from '../../tools/node/node-http-transport';
import type { LocalGitHubServer } from '../local-github-server/local-github-server';
import { ControllableAppLifecycle } from '../stand-ins/controllable-app-lifecycle';
import { ControllableBackgroundScheduler } from '../stand-ins/controllable-background-scheduler';
import { ControllableNetworkMonitor } from '../stand-ins/controllable-network-monitor';
import { DirectoryMediaLibrary } from '../stand-ins/directory-media-library';
import { FileSecureStore } from '../stand-ins/file-secure-store';
import { openNodeSqlConnection } from '../stand-ins/node-sql-connection';
import { SharpImageProcessor } from '../stand-ins/sharp-image-processor';
import { LimitedFileStore } from './limited-file-store';
import { LocalHttpTransport } from './local-http-transport';

const HEADLESS_SYSTEM_UI: SystemUi = {
  async openBrowser() {},
  async closeBrowser() {},
  async openAppSettings() {},
  async copyText() {},
  async shareFiles() {},
  playHaptic() {},
};

interface SimulatedPhoneOptions {
  server: LocalGitHubServer;
  /** Holds the phone's database, secure store and cache. */
  deviceDirectory: string;
  /** The phone's photo library. */
  sourceDirectory: string;
  /** Give `server` the same one. */
  clock?: Clock;
}

/** The Node stand-in of every port, with the real GitHub client talking to a local server. */
export class SimulatedPhone implements Services {
  readonly appLifecycle = new ControllableAppLifecycle();
  readonly backgroundScheduler = new ControllableBackgroundScheduler();
  readonly cryptography = new NodeCryptography();
  readonly networkMonitor = new ControllableNetworkMonitor();
  readonly systemUi = HEADLESS_SYSTEM_UI;
  readonly clock: Clock;
  readonly codeHost: GitHubCodeHost;
  readonly fileStore: LimitedFileStore;
  readonly httpTransport: HttpTransport;
  readonly imageProcessor: SharpImageProcessor;
  readonly mediaLibrary: DirectoryMediaLibrary;
  readonly secureStore: FileSecureStore;
  readonly server: LocalGitHubServer;
  /** A property, so that a spread of the phone is still a complete `Services`. */
  readonly openSqlConnection: (storage: 'persistent' | 'memory') => Promise<SqlConnection>;

  constructor({ server, deviceDirectory, sourceDirectory, clock }: SimulatedPhoneOptions) {
    const { hosts, clientId } = server;
    const databasePath = path.join(deviceDirectory, 'database.sqlite');
    this.server = server;
    this.clock = clock ?? new SystemClock();
    this.fileStore = new LimitedFileStore(path.join(deviceDirectory, 'cache'));
    this.secureStore = new FileSecureStore(path.join(deviceDirectory, 'secure-store.json'));
    this.mediaLibrary = new DirectoryMediaLibrary(sourceDirectory, this.fileStore);
    this.imageProcessor = new SharpImageProcessor(this.fileStore, this.mediaLibrary);
    this.httpTransport = new LocalHttpTransport(
      new NodeHttpTransport(this.fileStore),
      this.networkMonitor,
      [hosts.webOrigin, hosts.apiOrigin, hosts.uploadOrigin, ...hosts.downloadOrigins],
    );
    this.codeHost = new GitHubCodeHost({
      hosts,
      clientId,
      httpTransport: this.httpTransport,
      fileStore: this.fileStore,
      cryptography: this.cryptography,
      clock: this.clock,
    });
    this.openSqlConnection = (storage) =>
      openNodeSqlConnection(storage === 'memory' ? ':memory:' : databasePath);
  }
}
