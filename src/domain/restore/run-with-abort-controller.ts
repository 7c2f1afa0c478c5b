/** Runs `operation` with a controller of its own, which also aborts when any of `signals` does. */
export async function runWithAbortController<Result>(
  signals: (AbortSignal | undefined)[],
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  for (const signal of signals) signal?.addEventListener('abort', abortOperation);
  if (signals.some((signal) => signal?.aborted)) abortOperation();
  try {
    return await operation(controller);
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', abortOperation);
  }
}
