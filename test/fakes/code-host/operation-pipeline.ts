import { AbortError, throwIfAborted } from '../../../src/domain/ports/abort-error';
import type { CodeHost, CodeHostSession } from '../../../src/domain/ports/code-host';
import type { RepositoryClient } from '../../../src/domain/ports/repository-client';

type OperationName = Exclude<
  keyof CodeHost | keyof CodeHostSession | keyof RepositoryClient,
  'isConfigured' | 'openSession' | 'openRepository' | 'stageFiles'
>;

export interface Operation {
  name: OperationName;
  /** The arguments of the port's method. */
  parameters: unknown[];
  signal?: AbortSignal;
}

/** `execute` applies the operation. Throw before it for a refusal, after it for a lost response. */
export type Interceptor = (
  operation: Operation,
  execute: () => Promise<unknown>,
) => Promise<unknown>;

/** Relative to the moment at which the operation takes effect on the server. */
export type OperationStage = 'before' | 'after';

interface HeldOperation {
  /** Resolves when an operation is being held. */
  reached: Promise<Operation>;
  release(): void;
}

/** Logs the operations of one device, and lets a test fail or delay them. */
export class OperationPipeline {
  /** Every attempted operation, oldest first. */
  readonly operations: Operation[] = [];
  private readonly interceptors = new Set<Interceptor>();

  countOperations(name: OperationName): number {
    return this.operations.filter((operation) => operation.name === name).length;
  }

  /** Returns a function that removes `interceptor`. */
  addInterceptor(interceptor: Interceptor): () => void {
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  /** Fails every operation named `name`, or all for `*`, until the returned function is called. */
  failOperations(name: OperationName | '*', error: Error): () => void {
    return this.addInterceptor(async (operation, execute) => {
      if (name === '*' || name === operation.name) throw error;
      return execute();
    });
  }

  failNextOperation(name: OperationName, error: Error, stage: OperationStage = 'before'): void {
    this.onNextOperation(name, stage, () => Promise.reject(error));
  }

  /** A held operation rejects with `AbortError` when its signal aborts. */
  holdNextOperation(name: OperationName, stage: OperationStage = 'before'): HeldOperation {
    const reached = Promise.withResolvers<Operation>();
    const released = Promise.withResolvers<void>();
    this.onNextOperation(name, stage, (operation) => {
      reached.resolve(operation);
      return released.promise;
    });
    return { reached: reached.promise, release: released.resolve };
  }

  /** Awaits `callback` once, for example to push from another device before a commit. */
  onNextOperation(
    name: OperationName,
    stage: OperationStage,
    callback: (operation: Operation) => unknown,
  ): void {
    let hasMatched = false;
    const removeInterceptor = this.addInterceptor(async (operation, execute) => {
      if (hasMatched || operation.name !== name) return execute();
      hasMatched = true;
      removeInterceptor();
      if (stage === 'before') await callback(operation);
      const result = await execute();
      if (stage === 'after') await callback(operation);
      return result;
    });
  }

  async runOperation<T>(operation: Operation, apply: () => T | Promise<T>): Promise<T> {
    const { signal } = operation;
    throwIfAborted(signal);
    this.operations.push(operation);
    const execute = [...this.interceptors].reduceRight<() => Promise<unknown>>(
      (next, interceptor) => () => interceptor(operation, next),
      async () => {
        throwIfAborted(signal);
        return apply();
      },
    );
    const aborted = Promise.withResolvers<never>();
    const rejectOperation = (): void => aborted.reject(new AbortError());
    signal?.addEventListener('abort', rejectOperation);
    try {
      return (await Promise.race([execute(), aborted.promise])) as T;
    } finally {
      signal?.removeEventListener('abort', rejectOperation);
    }
  }
}
