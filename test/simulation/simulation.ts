import type { App } from '../../src/domain/create-app';
import { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';
import type { Interceptor } from '../fakes/code-host/operation-pipeline';
import { EditLog } from './edit-log';
import { EventLoop } from './event-loop';
import type { Environment } from './fault-injector';
import {
  assertBackupIsComplete,
  assertDeviceShowsRepository,
  assertEditsArePreserved,
} from './final-invariants';
import { SMALL_LIMITS } from './media-catalog';
import type { Action, Scenario } from './scenario';
import { SeededRandom } from './seeded-random';
import { SimulatedClock } from './simulated-clock';
import { SimulatedDevice } from './simulated-device';
import { selectElement, SimulatedUser } from './simulated-user';
import { StepInvariants } from './step-invariants';

/** Changes how the code host port behaves, to show that the simulation notices. */
export type Mutation = (environment: Environment) => Interceptor;

const NO_MUTATION: Mutation = () => (_, execute) => execute();
/** Longer than every backoff, and than the wait before failed items are tried again. */
const RECOVERY_ROUND_MS = 25 * 3_600_000;
const RECOVERY_ROUND_COUNT = 2;

/** One run of a scenario: real apps and databases on simulated devices, in virtual time. */
export class Simulation {
  readonly environment: Environment;
  private readonly loop = new EventLoop();
  private readonly editLog = new EditLog();
  private readonly devices: SimulatedDevice[];

  constructor(
    private readonly scenario: Scenario,
    mutation = NO_MUTATION,
  ) {
    const { loop } = this;
    const server = new FakeCodeHostServer(new SimulatedClock(loop));
    this.environment = { loop, server, random: new SeededRandom(scenario.randomSeed) };
    const limits = { ...SMALL_LIMITS, maxTreeMediaByteCount: scenario.maxTreeMediaByteCount };
    const interceptor = mutation(this.environment);
    this.devices = scenario.devices.map(({ skewMs, quality, photos }, index) => {
      const options = { name: `device ${index}`, skewMs, quality, limits, interceptor };
      const device = new SimulatedDevice(this.environment, options);
      for (const photo of photos) device.phoneLibrary.addAsset(photo.catalogIndex, photo.hasMotion);
      return device;
    });
  }

  /** Rejects with `InvariantError` at the first violation. */
  async run(): Promise<void> {
    // WatermelonDB starts each queued writer from the global setTimeout.
    const { setTimeout } = globalThis;
    Object.assign(globalThis, {
      setTimeout: (callback: () => void, delayMs: number) => this.loop.schedule(delayMs, callback),
    });
    try {
      const invariants = await this.setUpDevices();
      await this.runSteps(invariants);
      await this.recoverDevices();
      await this.checkFinalState(invariants);

      // What a process holds only in memory must not differ from what it saved.
      for (const device of this.devices) device.killProcess();
      await this.runRecoveryRound();
      await this.checkFinalState(invariants);
    } finally {
      Object.assign(globalThis, { setTimeout });
    }
  }

  private async setUpDevices(): Promise<StepInvariants> {
    await this.useEveryApp(async () => undefined);
    const repository = this.environment.server.getRepository();
    repository.shouldKeepConflictingBlobs = this.scenario.shouldKeepConflictingBlobs;
    repository.releases.maxAssetCount = SMALL_LIMITS.maxAssetsPerRelease;
    repository.releases.maxAssetByteCount = SMALL_LIMITS.maxAssetByteCount;
    const invariants = new StepInvariants(repository);
    this.loop.onIdle = () => invariants.checkRepository();
    await this.createAlbum('First album');
    await this.loop.runFor(this.scenario.firstBackupDurationMs);
    return invariants;
  }

  private async runSteps(invariants: StepInvariants): Promise<void> {
    for (const [index, step] of this.scenario.steps.entries()) {
      const { deviceIndex, fault, action, durationMs } = step;
      const actingDevices =
        deviceIndex === null ? this.devices : [this.devices[deviceIndex % this.devices.length]];
      if (fault) for (const { faults } of actingDevices) faults.addFault(fault);
      const actions = actingDevices.map((device) =>
        this.performAction(device, action, `Step ${index} on ${device.name}`),
      );
      await this.loop.runUntilSettled(Promise.all(actions));
      await this.loop.runFor(durationMs);
      for (const device of this.devices) {
        await invariants.checkDevice(device);
        if (!(await device.hasUnsentEdits())) this.editLog.markEditsSent(device.name);
      }
    }
  }

  private async performAction(
    device: SimulatedDevice,
    action: Action,
    uniqueName: string,
  ): Promise<unknown> {
    const { phoneLibrary } = device;
    const asset = selectElement(
      phoneLibrary.listAssets(),
      'itemIndex' in action ? action.itemIndex : 0,
    );
    switch (action.type) {
      case 'addPhoto':
        phoneLibrary.addAsset(action.catalogIndex, action.hasMotion);
        return device.useApp(async () => undefined);
      case 'editPhoto':
        return asset && phoneLibrary.editAsset(asset, action.editIndex);
      case 'removePhoto':
        if (asset) this.editLog.markAssetRemoved(asset);
        return asset && phoneLibrary.removeAsset(asset);
      default:
        return device.useApp((app) =>
          new SimulatedUser(device, app, this.editLog).performAction(action, uniqueName),
        );
    }
  }

  /** Ends the faults. The users only open the app once a day, and sign in when it asks. */
  private async recoverDevices(): Promise<void> {
    for (const { faults } of this.devices) faults.clearFaults();
    for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) await this.runRecoveryRound();
    // An asset is kept while an unanswered push can still land, which the next commit rules out.
    await this.createAlbum('Last album');
    for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) await this.runRecoveryRound();
  }

  private async runRecoveryRound(): Promise<void> {
    await this.useEveryApp(async (_, { services }) => {
      services.appLifecycle.setInForeground(false);
      services.appLifecycle.setInForeground(true);
    });
    await this.loop.runFor(RECOVERY_ROUND_MS);
  }

  private async checkFinalState(invariants: StepInvariants): Promise<void> {
    const { oracle, deletedHashes } = invariants;
    let checkedDeviceCount = 0;
    await this.useEveryApp(async (app, device) => {
      await invariants.checkDevice(device, new Set());
      await assertBackupIsComplete(device, app, oracle);
      await assertDeviceShowsRepository(device, app, oracle);
      checkedDeviceCount += 1;
    });
    expect(checkedDeviceCount).toBe(this.devices.length);
    assertEditsArePreserved(this.editLog, oracle, deletedHashes);
    oracle.assertFilesAreStoredOnce();
  }

  private async createAlbum(name: string): Promise<void> {
    await this.loop.runUntilSettled(
      this.performAction(this.devices[0], { type: 'createAlbum' }, name),
    );
  }

  private async useEveryApp(
    task: (app: App, device: SimulatedDevice) => Promise<unknown>,
  ): Promise<void> {
    await this.loop.runUntilSettled(
      Promise.all(this.devices.map((device) => device.useApp((app) => task(app, device)))),
    );
  }
}
