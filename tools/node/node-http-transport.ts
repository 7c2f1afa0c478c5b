import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import * as http from 'node:http';
import * as https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { throwIfAborted } from '../../src/domain/ports/abort-error';
import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
  TransferOptions,
} from '../../src/domain/ports/http-transport';
import type { NodeFileStore } from './node-file-store';

type ProgressListener = TransferOptions['onProgress'];

const UPLOAD_CHUNK_BYTE_COUNT = 256 * 1024;

async function* reportProgress(
  chunks: AsyncIterable<Uint8Array>,
  totalByteCount: number | null,
  onProgress: ProgressListener,
): AsyncGenerator<Uint8Array> {
  let transferredByteCount = 0;
  for await (const chunk of chunks) {
    yield chunk;
    transferredByteCount += chunk.length;
    onProgress?.(transferredByteCount, totalByteCount);
  }
}

function streamBody(
  response: http.IncomingMessage,
  onProgress: ProgressListener,
): AsyncIterable<Uint8Array> {
  const contentLength = response.headers['content-length'];
  return reportProgress(response, contentLength ? Number(contentLength) : null, onProgress);
}

function convertResponse(response: http.IncomingMessage, body: Uint8Array): HttpResponse {
  const headers = Object.entries(response.headersDistinct).map(
    ([name, values = []]) => [name, values.join(', ')] as const,
  );
  return { status: response.statusCode ?? 0, headers: Object.fromEntries(headers), body };
}

async function readResponse(
  response: http.IncomingMessage,
  onProgress?: ProgressListener,
): Promise<HttpResponse> {
  return convertResponse(response, new Uint8Array(await buffer(streamBody(response, onProgress))));
}

/**
 * Uses `node:http` with its default keep-alive agents. The global `fetch` needs WebAssembly, which
 * `node --jitless` disables.
 */
export class NodeHttpTransport implements HttpTransport {
  constructor(private readonly fileStore: NodeFileStore) {}

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.exchange(
      request,
      (outgoing) => outgoing.end(request.body),
      (response) => readResponse(response, request.onProgress),
    );
  }

  async uploadFile(request: Omit<HttpRequest, 'body'>, sourcePath: string): Promise<HttpResponse> {
    const absolutePath = this.fileStore.resolvePath(sourcePath);
    const { size } = await stat(absolutePath);
    const writeBody = (outgoing: http.ClientRequest): void => {
      outgoing.setHeader('content-length', size);
      const source = createReadStream(absolutePath, { highWaterMark: UPLOAD_CHUNK_BYTE_COUNT });
      pipeline(reportProgress(source, size, request.onProgress), outgoing).catch((error: Error) =>
        outgoing.destroy(error),
      );
    };
    return this.exchange(request, writeBody, readResponse);
  }

  downloadFile(request: HttpRequest, destinationPath: string): Promise<HttpResponse> {
    return this.exchange(
      request,
      (outgoing) => outgoing.end(request.body),
      async (response) => {
        const status = response.statusCode ?? 0;
        if (status < 200 || status > 299) return readResponse(response);
        await this.fileStore.writePath(destinationPath, (absolutePath) =>
          pipeline(streamBody(response, request.onProgress), createWriteStream(absolutePath)),
        );
        return convertResponse(response, new Uint8Array());
      },
    );
  }

  private async exchange(
    { method, url, headers, signal }: HttpRequest,
    writeBody: (outgoing: http.ClientRequest) => void,
    handleResponse: (response: http.IncomingMessage) => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    throwIfAborted(signal);
    const client = url.startsWith('https:') ? https : http;
    const outgoing = client.request(url, { method, headers, signal });
    try {
      const incoming = await new Promise<http.IncomingMessage>((resolve, reject) => {
        outgoing.on('response', resolve).on('error', reject);
        writeBody(outgoing);
      });
      const response = await handleResponse(incoming);
      // A server can respond before it has read the whole request body.
      if (!outgoing.writableEnded) outgoing.destroy();
      return response;
    } catch (error) {
      outgoing.destroy();
      throwIfAborted(signal);
      throw error;
    }
  }
}
