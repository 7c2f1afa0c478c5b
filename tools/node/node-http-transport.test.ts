import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { AbortError } from '../../src/domain/ports/abort-error';
import type { HttpRequest } from '../../src/domain/ports/http-transport';
import { setUpTemporaryDirectory } from '../../test/fakes/set-up-temporary-directory';
import { NodeFileStore } from './node-file-store';
import { NodeHttpTransport } from './node-http-transport';

const resolvePath = setUpTemporaryDirectory();
let server: Server;
let fileStore: NodeFileStore;
let transport: NodeHttpTransport;

async function startServer(listener: RequestListener): Promise<HttpRequest> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { method: 'POST', url: `http://127.0.0.1:${port}/`, headers: {} };
}

const respondWithByteCount: RequestListener = async (request, response) => {
  response.end(`${(await buffer(request)).length} of ${request.headers['content-length']}`);
};

beforeEach(() => {
  fileStore = new NodeFileStore(resolvePath());
  transport = new NodeHttpTransport(fileStore);
});

afterEach(() => {
  server.close().closeAllConnections();
});

test('returns a redirect without following it', async () => {
  const request = await startServer((_, response) =>
    response.writeHead(302, { Location: '/other' }).end(),
  );

  const response = await transport.sendRequest(request);

  expect(response).toMatchObject({ status: 302, headers: { location: '/other' } });
});

test('reuses the connection', async () => {
  const request = await startServer(({ socket }, response) => response.end(`${socket.remotePort}`));

  const firstResponse = await transport.sendRequest(request);
  const secondResponse = await transport.sendRequest(request);

  expect(secondResponse.body).toEqual(firstResponse.body);
});

test('uploads a file with its length', async () => {
  await fileStore.writeBytes('body', new Uint8Array(1_000_000));

  const response = await transport.uploadFile(await startServer(respondWithByteCount), 'body');

  expect(Buffer.from(response.body).toString()).toBe('1000000 of 1000000');
});

test('reports upload progress up to the total', async () => {
  await fileStore.writeBytes('body', new Uint8Array(1_000_000));
  const onProgress = jest.fn();

  await transport.uploadFile({ ...(await startServer(respondWithByteCount)), onProgress }, 'body');

  expect(onProgress).toHaveBeenLastCalledWith(1_000_000, 1_000_000);
});

test('returns a response that arrives before the upload ends', async () => {
  await fileStore.writeBytes('body', new Uint8Array(20_000_000));
  const request = await startServer((_, response) => response.writeHead(401).end());

  expect((await transport.uploadFile(request, 'body')).status).toBe(401);
});

test('streams a successful download to the file', async () => {
  const request = await startServer((_, response) => response.end('content'));

  await transport.downloadFile(request, 'downloads/file');

  expect(await fileStore.getByteCount('downloads/file')).toBe(7);
});

test('writes no file for a failed download', async () => {
  const request = await startServer((_, response) => response.writeHead(404).end('Not Found'));

  await transport.downloadFile(request, 'file');

  expect(await fileStore.getByteCount('file')).toBeNull();
});

test('rejects a truncated download', async () => {
  const request = await startServer((_, response) => {
    response.writeHead(200, { 'content-length': 100 }).write('part', () => response.destroy());
  });

  await expect(transport.downloadFile(request, 'file')).rejects.toThrow();
});

test('rejects with AbortError when the signal aborts during a download', async () => {
  const controller = new AbortController();
  const request = await startServer((_, response) => response.write('part'));
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const download = transport.downloadFile({ ...request, ...options }, 'file');

  await expect(download).rejects.toThrow(AbortError);
});
