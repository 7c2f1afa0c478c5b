/** Runs `operation` with a controller of its own, which also aborts when `parentSignal` does. */
export async function runWithAbortController<Result>(
  parentSignal: AbortSignal | undefined,
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  parentSignal?.addEventListener('abort', abortOperation);
  if (parentSignal?.aborted) abortOperation();
  try {
    return await operation(controller);
  } finally {
    parentSignal?.removeEventListener('abort', abortOperation);
  }
}
