import { fetch } from 'expo/fetch';
import { UploadType } from 'expo-file-system';
import { strToU8 } from 'fflate';

import { concatBytes } from '../../domain/concat-bytes';
import { throwIfAborted } from '../../domain/ports/abort-error';
import type { FileStore } from '../../domain/ports/file-store';
import type { HttpRequest, HttpResponse, HttpTransport } from '../../domain/ports/http-transport';
import { getCacheFile } from '../files/cache-files';

type FetchResponse = Awaited<ReturnType<typeof fetch>>;

/** The network delivers chunks of a few KB, and each write is a native call. */
const WRITE_BYTE_COUNT = 1024 * 1024;

/** Each Expo module reports an abort with an error of its own. */
async function runAbortable<Result>(
  signal: AbortSignal | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  try {
    return await operation();
  } catch (error) {
    throwIfAborted(signal);
    throw error;
  }
}

function startRequest({ url, method, headers, body, signal }: HttpRequest): Promise<FetchResponse> {
  // Both platforms have an HTTP cache on disk, and expo/fetch ignores its `cache` option.
  const uncachedHeaders = new Headers(headers);
  uncachedHeaders.set('Cache-Control', 'no-cache, no-store');
  return fetch(url, {
    method,
    headers: uncachedHeaders,
    body: body?.slice(),
    signal,
    redirect: 'manual',
    credentials: 'omit',
  });
}

/** `Content-Length` counts encoded bytes, and the body arrives decoded. */
function getBodyByteCount({ headers }: FetchResponse): number | null {
  const contentLength = headers.get('content-length');
  return contentLength === null || headers.has('content-encoding') ? null : Number(contentLength);
}

/** Passes the body to `consumeBytes` in parts of about `WRITE_BYTE_COUNT`. */
async function streamBody(
  response: FetchResponse,
  onProgress: HttpRequest['onProgress'],
  consumeBytes: (bytes: Uint8Array) => unknown,
): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  const totalByteCount = getBodyByteCount(response);
  const pendingChunks: Uint8Array[] = [];
  let receivedByteCount = 0;
  let consumedByteCount = 0;

  async function flushChunks(): Promise<void> {
    consumedByteCount = receivedByteCount;
    await consumeBytes(concatBytes(pendingChunks.splice(0)));
  }

  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    pendingChunks.push(result.value);
    receivedByteCount += result.value.length;
    onProgress?.(receivedByteCount, totalByteCount);
    if (receivedByteCount - consumedByteCount >= WRITE_BYTE_COUNT) await flushChunks();
  }
  await flushChunks();
}

function toHttpResponse({ status, headers }: FetchResponse, body: Uint8Array): HttpResponse {
  return { status, headers: Object.fromEntries(headers), body };
}

async function bufferResponse(
  response: FetchResponse,
  onProgress: HttpRequest['onProgress'],
): Promise<HttpResponse> {
  const parts: Uint8Array[] = [];
  await streamBody(response, onProgress, (bytes) => parts.push(bytes));
  return toHttpResponse(response, concatBytes(parts));
}

export class ExpoHttpTransport implements HttpTransport {
  constructor(private readonly fileStore: FileStore) {}

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return runAbortable(request.signal, async () =>
      bufferResponse(await startRequest(request), request.onProgress),
    );
  }

  uploadFile(request: Omit<HttpRequest, 'body'>, sourcePath: string): Promise<HttpResponse> {
    const { url, method, headers, signal, onProgress } = request;
    return runAbortable(signal, async () => {
      if (method !== 'POST' && method !== 'PUT') {
        throw new Error(`uploadFile needs method POST or PUT, not ${method}`);
      }
      const result = await getCacheFile(sourcePath).upload(url, {
        httpMethod: method,
        uploadType: UploadType.BINARY_CONTENT,
        headers,
        // An iOS background session continues over cellular data while the app is suspended.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress?.(bytesSent, totalBytes >= 0 ? totalBytes : null),
      });
      return {
        status: result.status,
        headers: Object.fromEntries(
          Object.entries(result.headers).map(([name, value]) => [name.toLowerCase(), value]),
        ),
        body: strToU8(result.body),
      };
    });
  }

  /** Uses fetch, because Expo's download task cannot POST and always follows redirects. */
  downloadFile(request: HttpRequest, destinationPath: string): Promise<HttpResponse> {
    return runAbortable(request.signal, async () => {
      // Cancelling the body stream leaves the native transfer running; only an abort ends it.
      const controller = new AbortController();
      const abortTransfer = (): void => controller.abort();
      request.signal?.addEventListener('abort', abortTransfer);
      try {
        const response = await startRequest({ ...request, signal: controller.signal });
        if (!response.ok) return await bufferResponse(response, request.onProgress);

        await this.fileStore.writeBytes(destinationPath, new Uint8Array());
        await streamBody(response, request.onProgress, (bytes) =>
          this.fileStore.appendBytes(destinationPath, bytes),
        );
        return toHttpResponse(response, new Uint8Array());
      } catch (error) {
        abortTransfer();
        throw error;
      } finally {
        request.signal?.removeEventListener('abort', abortTransfer);
      }
    });
  }
}
