import logger from '@nozbe/watermelondb/utils/common/logger';

import type { Services } from '../../src/domain/ports/services';
import type { OperationStage } from '../fakes/code-host/operation-pipeline';

// WatermelonDB warns about every writer that stays queued, as those of a killed process do.
logger.silence();

/** One asynchronous call from the app to a port, just before or after it takes effect. */
export interface CallPoint {
  port: string;
  method: string;
  parameters: unknown[];
  stage: OperationStage;
}

/** Can kill the process, delay the call by returning a promise, or fail it by throwing. */
export type CallObserver = (point: CallPoint) => Promise<void> | void;

type Method = (...parameters: unknown[]) => unknown;

const SYNCHRONOUS_METHODS = new Set([
  'getImageUri',
  'getRandomBytes',
  'getTimeMs',
  'getUri',
  'getUtcOffsetMinutes',
  'isInForeground',
  'setKeepAwake',
  'setTimer',
  'subscribe',
]);

export function isDatabaseCommit({ port, parameters }: CallPoint): boolean {
  return port === 'sqlConnection' && parameters[0] === 'commit';
}

export function isRequest({ port }: CallPoint): boolean {
  return port === 'codeHost' || port === 'httpTransport';
}

/**
 * Stands between one launch of the app and its ports. After `kill`, no call reaches a port, no call
 * settles and no callback runs, so none of the app's `catch` or `finally` blocks takes effect.
 */
export class KillableProcess {
  isKilled = false;
  private readonly termination = Promise.withResolvers<null>();
  private readonly startedCalls = new Set<Promise<unknown>>();

  constructor(private readonly observeCall: CallObserver = () => undefined) {}

  kill(): void {
    this.isKilled = true;
    this.termination.resolve(null);
  }

  /** Resolves with null when the process is killed before `task` settles. */
  runUntilKilled<Result>(task: Promise<Result>): Promise<Result | null> {
    return Promise.race([task, this.termination.promise]);
  }

  /** Resolves when the ports have finished the calls that they had received before the kill. */
  async waitForStartedCalls(): Promise<void> {
    await Promise.allSettled(this.startedCalls);
  }

  /** The code host's client runs inside the process, so the caller builds it on these ports. */
  guardServices(services: Omit<Services, 'codeHost'>): Omit<Services, 'codeHost'> {
    return {
      appLifecycle: this.guardPort('appLifecycle', services.appLifecycle),
      backgroundScheduler: this.guardPort('backgroundScheduler', services.backgroundScheduler),
      clock: this.guardPort('clock', services.clock),
      cryptography: this.guardPort('cryptography', services.cryptography),
      fileStore: this.guardPort('fileStore', services.fileStore),
      imageProcessor: this.guardPort('imageProcessor', services.imageProcessor),
      mediaLibrary: this.guardPort('mediaLibrary', services.mediaLibrary),
      networkMonitor: this.guardPort('networkMonitor', services.networkMonitor),
      secureStore: this.guardPort('secureStore', services.secureStore),
      systemUi: this.guardPort('systemUi', services.systemUi),
      openSqlConnection: async (storage) =>
        this.guardPort('sqlConnection', await services.openSqlConnection(storage)),
    };
  }

  guardPort<Port extends object>(port: string, target: Port): Port {
    return new Proxy(target, {
      get: (_, method: string) => {
        const value: unknown = Reflect.get(target, method);
        return typeof value === 'function'
          ? this.guardMethod(port, method, value.bind(target))
          : value;
      },
    });
  }

  async runCall(call: Omit<CallPoint, 'stage'>, execute: () => unknown): Promise<unknown> {
    await this.passPoint({ ...call, stage: 'before' });
    const result = Promise.resolve(execute());
    this.startedCalls.add(result);
    await Promise.allSettled([result]);
    this.startedCalls.delete(result);
    await this.passPoint({ ...call, stage: 'after' });
    return result;
  }

  private guardMethod(port: string, method: string, invoke: Method): Method {
    if (SYNCHRONOUS_METHODS.has(method)) {
      return (...parameters) => invoke(...parameters.map((value) => this.guardCallback(value)));
    }
    return (...parameters) =>
      this.runCall({ port, method, parameters }, () =>
        this.isKilled ? undefined : invoke(...parameters),
      );
  }

  private guardCallback(value: unknown): unknown {
    if (typeof value !== 'function') return value;
    return (...parameters: unknown[]) => (this.isKilled ? undefined : value(...parameters));
  }

  /** Never settles in a killed process. */
  private async passPoint(point: CallPoint): Promise<void> {
    if (!this.isKilled) await this.observeCall(point);
    if (this.isKilled) await new Promise(() => undefined);
  }
}
