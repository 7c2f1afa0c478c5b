import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';
import type { Operation } from '../fakes/code-host/operation-pipeline';
import type { TestServices } from '../fakes/create-test-services';
import { isDatabaseCommit, isRequest, type CallPoint } from '../faults/killable-process';
import type { EventLoop } from './event-loop';
import type { ActionOf, Fault } from './scenario';
import type { SeededRandom } from './seeded-random';
import type { SimulatedClock } from './simulated-clock';

export interface Environment {
  loop: EventLoop;
  random: SeededRandom;
  server: FakeCodeHostServer;
}

const WRITE_OPERATIONS = ['createCommit', 'createRelease', 'uploadAsset', 'deleteAsset'];
const MAX_LATENCY_MS = 120;
const MAX_PUSH_DELAY_MS = 90_000;
const RATE_LIMIT_MS = 5 * 60_000;
/** One local call in this many takes time, which interleaves the tasks within a process. */
const DELAYED_CALL_INTERVAL = 12;
const MAX_CALL_DELAY_MS = 30;
const UNLIMITED_BYTE_COUNT = 1e12;

function isKillTarget({ target, stage }: ActionOf<'killProcess'>, point: CallPoint): boolean {
  if (point.stage !== stage) return false;
  if (target === 'databaseCommit') return isDatabaseCommit(point);
  return isRequest(point) && (target === 'request' || WRITE_OPERATIONS.includes(point.method));
}

/** Counts a match against each fault, and removes and returns the first whose turn it is. */
function takeDueFault<Pending extends { skipCount: number }>(
  faults: Pending[],
  isMatch: (fault: Pending) => boolean,
): Pending | undefined {
  const matches = faults.filter(isMatch);
  for (const fault of matches) fault.skipCount -= 1;
  const dueFault = matches.find(({ skipCount }) => skipCount < 0);
  if (dueFault) faults.splice(faults.indexOf(dueFault), 1);
  return dueFault;
}

/** The latencies and the pending faults of one device. */
export class FaultInjector {
  failedCommitCount = 0;
  private kills: ActionOf<'killProcess'>[] = [];
  private requestFaults: ActionOf<'failRequest'>[] = [];
  private commitFaults: ActionOf<'fillDiskForTransactions'>[] = [];
  private remainingCommitFailureCount = 0;

  constructor(
    private readonly environment: Environment,
    private readonly clock: SimulatedClock,
    private readonly services: TestServices,
  ) {}

  addFault(fault: Fault): unknown {
    const { fileStore, networkMonitor } = this.services;
    switch (fault.type) {
      case 'setConnection':
        return networkMonitor.setConnectionType(fault.connectionType);
      case 'killProcess':
        return this.kills.push({ ...fault });
      case 'failRequest':
        return this.requestFaults.push({ ...fault });
      case 'fillDiskForTransactions':
        return this.commitFaults.push({ ...fault });
      case 'fillDiskForFiles':
        fileStore.capacityByteCount = fileStore.usedByteCount + fault.freeByteCount;
        return this.environment.loop.schedule(fault.durationMs, () => this.freeDisk());
      case 'expireTokens':
        return this.environment.server.expireAccessTokens();
      case 'setClock':
        return (this.clock.skewMs = fault.skewMs);
    }
  }

  clearFaults(): void {
    this.kills = [];
    this.requestFaults = [];
    this.commitFaults = [];
    this.remainingCommitFailureCount = 0;
    this.freeDisk();
    this.services.networkMonitor.setConnectionType('wifi');
  }

  takeKill(point: CallPoint): boolean {
    return takeDueFault(this.kills, (kill) => isKillTarget(kill, point)) !== undefined;
  }

  /** Delays nothing inside a transaction, so that the oracle never reads uncommitted rows. */
  disturbLocalCall(point: CallPoint): Promise<void> | undefined {
    const { loop, random } = this.environment;
    if (isDatabaseCommit(point) && point.stage === 'before') this.failCommitIfDue();
    const isOutsideTransaction =
      point.port !== 'sqlConnection' ||
      point.method === 'selectRows' ||
      (isDatabaseCommit(point) && point.stage === 'after');
    if (!isOutsideTransaction || random.getInteger(DELAYED_CALL_INTERVAL) > 0) return undefined;
    return loop.sleep(random.getInteger(MAX_CALL_DELAY_MS));
  }

  async sendRequest(operation: Operation, execute: () => Promise<unknown>): Promise<unknown> {
    const { loop, random } = this.environment;
    await loop.sleep(random.getInteger(MAX_LATENCY_MS));
    try {
      return await this.executeWithFault(operation, execute);
    } finally {
      await loop.sleep(random.getInteger(MAX_LATENCY_MS));
    }
  }

  private freeDisk(): void {
    this.services.fileStore.capacityByteCount = UNLIMITED_BYTE_COUNT;
  }

  private failCommitIfDue(): void {
    const dueFault = takeDueFault(this.commitFaults, () => true);
    this.remainingCommitFailureCount += dueFault?.failureCount ?? 0;
    if (this.remainingCommitFailureCount === 0) return;
    this.remainingCommitFailureCount -= 1;
    this.failedCommitCount += 1;
    throw new Error('database or disk is full');
  }

  private async executeWithFault(
    { name }: Operation,
    execute: () => Promise<unknown>,
  ): Promise<unknown> {
    const dueFault = takeDueFault(this.requestFaults, ({ fault, isWriteOnly }) =>
      fault === 'latePush'
        ? name === 'createCommit'
        : !isWriteOnly || WRITE_OPERATIONS.includes(name),
    );
    switch (dueFault?.fault) {
      case undefined:
        return execute();
      case 'lostResponse':
        await Promise.allSettled([execute()]);
        throw new CodeHostError('network', `The response to ${name} was lost`);
      case 'serverError':
        throw new CodeHostError('server', `${name} failed with status 502`);
      case 'rateLimit':
        throw new CodeHostError('rateLimited', `${name} is rate-limited`, {
          resetAtMs: this.clock.getTimeMs() + RATE_LIMIT_MS,
        });
      case 'latePush':
        this.delayNextPush();
        return execute();
    }
  }

  /** The server receives the whole push, and applies it only after its sender has timed out. */
  private delayNextPush(): void {
    const { loop, random, server } = this.environment;
    const repository = server.getRepository();
    repository.receivePush = (expectedHeadId, message, changes, blobs) => {
      Reflect.deleteProperty(repository, 'receivePush');
      const receivePush = repository.receivePush.bind(repository);
      loop.schedule(random.getInteger(MAX_PUSH_DELAY_MS), () => {
        try {
          receivePush(expectedHeadId, message, changes, blobs);
        } catch (error) {
          // Nobody is left to read the server's refusal.
          if (!(error instanceof CodeHostError)) throw error;
        }
      });
      throw new CodeHostError('timeout', 'createCommit timed out');
    };
  }
}
