import { throwIfAborted } from '../../domain/ports/abort-error';
import { CodeHostError } from '../../domain/ports/code-host-error';
import { StorageFullError } from '../../domain/ports/file-store';
import type { HttpRequest, HttpResponse, HttpTransport } from '../../domain/ports/http-transport';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { GitHubServices } from '../github-services';
import { STALL_TIMEOUT_MS, startStallTimer } from './start-stall-timer';

/** The limit for a response that is held in memory. `albums.json` can reach 10 MB. */
export const MAX_BUFFERED_RESPONSE_BYTE_COUNT = 64 * 1024 * 1024;
const USER_AGENT = 'private-photo-backup';

export interface GitHubRequest extends HttpRequest {
  /** Names the request in error messages, which must not hold its URL. */
  operation: string;
  /** Streams the request body from this file. */
  sourcePath?: string;
  /** Streams a 2xx response body to this file. */
  destinationPath?: string;
}

/** One HTTP exchange, with the stall timeout. Resolves for any status and follows no redirect. */
export async function sendRequest(
  { httpTransport, clock }: Pick<GitHubServices, 'httpTransport' | 'clock'>,
  request: GitHubRequest,
): Promise<HttpResponse> {
  const { operation, signal } = request;
  throwIfAborted(signal);

  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let failure: CodeHostError | undefined;
  const failTransfer = (error: CodeHostError): void => {
    failure = error;
    abortTransfer();
  };
  const stallTimer = startStallTimer(clock, () => {
    const message = `${operation} made no progress for ${STALL_TIMEOUT_MS} ms`;
    failTransfer(new CodeHostError('timeout', message));
  });
  const isBuffered = request.sourcePath === undefined && request.destinationPath === undefined;
  let isSettled = false;
  signal?.addEventListener('abort', abortTransfer);

  try {
    return await callTransport(httpTransport, {
      ...request,
      headers: { 'User-Agent': USER_AGENT, ...request.headers },
      signal: controller.signal,
      onProgress: (transferredByteCount, totalByteCount) => {
        // A native progress event can arrive after the response.
        if (isSettled) return;
        stallTimer.restart();
        if (isBuffered && transferredByteCount > MAX_BUFFERED_RESPONSE_BYTE_COUNT) {
          const message = `${operation} returned over ${MAX_BUFFERED_RESPONSE_BYTE_COUNT} bytes`;
          failTransfer(createInvalidResponseError(message));
        }
        request.onProgress?.(transferredByteCount, totalByteCount);
      },
    });
  } catch (error) {
    throwIfAborted(signal);
    if (error instanceof StorageFullError) throw error;
    throw failure ?? new CodeHostError('network', `${operation} got no response`, { cause: error });
  } finally {
    isSettled = true;
    stallTimer.cancel();
    signal?.removeEventListener('abort', abortTransfer);
  }
}

function callTransport(
  httpTransport: HttpTransport,
  { operation, sourcePath, destinationPath, ...request }: GitHubRequest,
): Promise<HttpResponse> {
  if (sourcePath !== undefined) return httpTransport.uploadFile(request, sourcePath);
  if (destinationPath !== undefined) return httpTransport.downloadFile(request, destinationPath);
  return httpTransport.sendRequest(request);
}
