import { fetch } from 'expo/fetch';

import { resetVolume, volume } from '../../../test/fakes/expo/fake-expo-file-system';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { AbortError } from '../../domain/ports/abort-error';
import { StorageFullError } from '../../domain/ports/file-store';
import type { HttpRequest } from '../../domain/ports/http-transport';
import { ExpoHttpTransport } from './expo-http-transport';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const REQUEST: HttpRequest = { method: 'POST', url: 'https://host.test/path', headers: {} };
const fetchMock = fetch as jest.Mock;

let fileStore: MemoryFileStore;
let transport: ExpoHttpTransport;

function setResponse(status: number, chunks: (Uint8Array | Error)[], headers = {}): void {
  const read = async () => {
    const value = chunks.shift();
    if (value instanceof Error) throw value;
    return { done: value === undefined, value };
  };
  fetchMock.mockResolvedValue({
    status,
    ok: status >= 200 && status < 300,
    headers: new Headers(headers),
    body: { getReader: () => ({ read }) },
  });
}

function getFetchOptions() {
  return fetchMock.mock.lastCall[1];
}

beforeEach(() => {
  resetVolume();
  fileStore = new MemoryFileStore();
  transport = new ExpoHttpTransport(fileStore);
  setResponse(200, []);
});

describe('sendRequest', () => {
  test('resolves with the whole response for an error status', async () => {
    setResponse(403, [Uint8Array.of(0xff), Uint8Array.of(0)], { 'Retry-After': '60' });

    expect(await transport.sendRequest(REQUEST)).toEqual({
      status: 403,
      headers: { 'retry-after': '60' },
      body: Uint8Array.of(0xff, 0),
    });
  });

  test.each([
    [{ 'Content-Length': '3' }, 3],
    [{ 'Content-Length': '2', 'Content-Encoding': 'gzip' }, null],
    [{}, null],
  ])('reports progress for headers %j with the total %s', async (headers, totalByteCount) => {
    setResponse(200, [new Uint8Array(1), new Uint8Array(2)], headers);
    const onProgress = jest.fn();

    await transport.sendRequest({ ...REQUEST, onProgress });

    expect(onProgress.mock.calls).toEqual([
      [1, totalByteCount],
      [3, totalByteCount],
    ]);
  });

  test("reports fetch's own abort error as AbortError", async () => {
    const controller = new AbortController();
    fetchMock.mockImplementation(async () => {
      controller.abort();
      throw new Error('fetch failed: Fetch request has been canceled');
    });

    await expect(transport.sendRequest({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
      AbortError,
    );
  });
});

describe.each([
  ['sendRequest', () => transport.sendRequest(REQUEST)],
  ['downloadFile', () => transport.downloadFile(REQUEST, 'file')],
])('the options of %s', (_name, sendRequest) => {
  test('follow no redirect', async () => {
    await sendRequest();

    expect(getFetchOptions().redirect).toBe('manual');
  });

  test('omit cookies', async () => {
    await sendRequest();

    expect(getFetchOptions().credentials).toBe('omit');
  });

  test('bypass the HTTP cache', async () => {
    await sendRequest();

    expect(getFetchOptions().headers.get('cache-control')).toBe('no-cache, no-store');
  });
});

describe('downloadFile', () => {
  test('replaces the destination with the chunks in order', async () => {
    const chunks = [1, 2, 3].map((byte) => new Uint8Array(700_000).fill(byte));
    setResponse(200, [...chunks]);
    await fileStore.writeBytes('file', Uint8Array.of(9));

    await transport.downloadFile(REQUEST, 'file');

    expect(Buffer.compare(await fileStore.readBytes('file'), Buffer.concat(chunks))).toBe(0);
  });

  test('writes to the file before the body ends', async () => {
    setResponse(200, [new Uint8Array(2_000_000), new Error('Connection reset')]);

    await expect(transport.downloadFile(REQUEST, 'file')).rejects.toThrow('Connection reset');

    expect(await fileStore.getByteCount('file')).toBe(2_000_000);
  });

  test('returns the body of a redirect instead of writing it', async () => {
    setResponse(302, [Uint8Array.of(1)]);

    const response = await transport.downloadFile(REQUEST, 'file');

    expect(response.body).toEqual(Uint8Array.of(1));
    expect(fileStore.listPaths()).toEqual([]);
  });

  test('ends the transfer when the volume is full', async () => {
    setResponse(200, [new Uint8Array(2_000_000)]);
    fileStore.capacityByteCount = 10;

    await expect(transport.downloadFile(REQUEST, 'file')).rejects.toThrow(StorageFullError);

    expect(getFetchOptions().signal.aborted).toBe(true);
  });

  test("ends the transfer when the request's signal aborts", async () => {
    const controller = new AbortController();
    const download = transport.downloadFile({ ...REQUEST, signal: controller.signal }, 'file');

    controller.abort();

    expect(getFetchOptions().signal.aborted).toBe(true);
    await download;
  });
});

describe('uploadFile', () => {
  beforeEach(() => {
    volume.upload.mockResolvedValue({ status: 422, headers: { 'X-Id': '1' }, body: 'é' });
  });

  test("converts the uploader's result", async () => {
    expect(await transport.uploadFile(REQUEST, 'file')).toEqual({
      status: 422,
      headers: { 'x-id': '1' },
      body: Uint8Array.of(0xc3, 0xa9),
    });
  });

  test('uses a foreground session', async () => {
    await transport.uploadFile(REQUEST, 'file');

    expect(volume.upload.mock.lastCall[1].sessionType).toBe('foreground');
  });

  test('starts no upload after the signal aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(
      transport.uploadFile({ ...REQUEST, signal: controller.signal }, 'file'),
    ).rejects.toThrow(AbortError);

    expect(volume.upload).not.toHaveBeenCalled();
  });
});
