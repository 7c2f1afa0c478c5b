import { LocalDatabase } from '../../src/database/local-database';
import { createApp, type App } from '../../src/domain/create-app';
import type { Collection } from '../../src/domain/library/collection';
import { LibraryBrowser } from '../../src/domain/library/library-browser';
import type { LibraryItem } from '../../src/domain/library/library-item';
import type { Quality } from '../../src/domain/media/quality';
import type { StorageLimits } from '../../src/domain/storage-limits';
import type { Interceptor } from '../fakes/code-host/operation-pipeline';
import { createTestServices, type TestServices } from '../fakes/create-test-services';
import { createFakeProcessServices } from '../faults/create-fake-process-services';
import { isRequest, KillableProcess } from '../faults/killable-process';
import { FaultInjector, type Environment } from './fault-injector';
import { PhoneLibrary } from './phone-library';
import { SimulatedClock } from './simulated-clock';

export interface DeviceOptions {
  name: string;
  skewMs: number;
  quality: Quality;
  limits: StorageLimits;
  /** Runs between the simulated network and the server. */
  interceptor: Interceptor;
}

/** A phone whose files, database and secure store outlive each launch of the app. */
export class SimulatedDevice {
  readonly name: string;
  readonly clock: SimulatedClock;
  readonly services: TestServices;
  readonly faults: FaultInjector;
  readonly phoneLibrary: PhoneLibrary;
  private launch: { process: KillableProcess; app: App | null } | null = null;
  /** A second connection, which shows what the screens would, whether or not the app runs. */
  private readonly database: Promise<LocalDatabase>;

  constructor(
    private readonly environment: Environment,
    private readonly options: DeviceOptions,
  ) {
    const { loop, random, server } = environment;
    this.name = options.name;
    this.clock = new SimulatedClock(loop, options.skewMs);
    this.services = createTestServices({
      clock: this.clock as unknown as TestServices['clock'],
      codeHostServer: server,
      cryptography: random,
    });
    this.faults = new FaultInjector(environment, this.clock, this.services);
    this.phoneLibrary = new PhoneLibrary(this.services.mediaLibrary);
    this.database = this.services.openSqlConnection('persistent').then(LocalDatabase.open);
  }

  /**
   * Launches the app if it is not running, and runs `task` as the user. Resolves with null when the
   * process is killed, the disk is full or setup cannot finish.
   */
  async useApp<Result>(task: (app: App) => Promise<Result>): Promise<Result | null> {
    this.launch ??= { process: this.createProcess(), app: null };
    const { launch } = this;
    const { failedCommitCount } = this.faults;
    const runTask = async (): Promise<Result | null> => {
      launch.app ??= await this.startApp(launch.process);
      return (await this.completeSetup(launch.app)) ? task(launch.app) : null;
    };
    try {
      return await launch.process.runUntilKilled(runTask());
    } catch (error) {
      if (this.faults.failedCommitCount === failedCommitCount) throw error;
      if (!launch.app) this.killProcess();
      return null;
    }
  }

  async listItems(collection: Collection): Promise<LibraryItem[]> {
    const browser = new LibraryBrowser(await this.database);
    return browser.listItems(await browser.listItemIds(collection));
  }

  async hasUnsentEdits(): Promise<boolean> {
    const sql = 'select exists (select 1 from pending_edits union all select 1 from waiting_edits)';
    return (await (await this.database).selectNumber(sql)) === 1;
  }

  killProcess(): void {
    this.launch?.process.kill();
    this.launch = null;
    // A new connection rolls back the transaction that the process left open.
    void this.services.openSqlConnection('persistent');
  }

  private createProcess(): KillableProcess {
    return new KillableProcess((point) => {
      if (this.faults.takeKill(point)) return this.killProcess();
      return isRequest(point) ? undefined : this.faults.disturbLocalCall(point);
    });
  }

  private async startApp(process: KillableProcess): Promise<App> {
    const services = createFakeProcessServices(process, this.services, this.environment.server);
    services.codeHost.addInterceptor((...request) => this.faults.sendRequest(...request));
    services.codeHost.addInterceptor(this.options.interceptor);
    const app = await createApp(services, this.options.limits);
    await app.start();
    return app;
  }

  /** Also signs in again, which a lost response to a token refresh makes necessary. */
  private async completeSetup({
    account,
    access,
    repositorySetup,
    settings,
  }: App): Promise<boolean> {
    const getStage = (): string => account.state.getState().stage;
    const isUnauthorized =
      access.state.getState().isUnauthorized ||
      repositorySetup.state.getState().failure?.kind === 'unauthorized';
    if (getStage() === 'signedOut' || isUnauthorized) {
      await account.signIn({ ...this.environment.server.issueTokens(), expiresAtMs: null });
      await access.resetState();
    }
    if (getStage() === 'repositorySetup') await repositorySetup.run();
    if (getStage() === 'backupSettings') {
      await settings.updateSettings({ quality: this.options.quality });
      await account.completeFirstRun();
    }
    return getStage() === 'ready';
  }
}
