import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WebSocket } from 'ws';

import { AbortError } from '../../src/domain/ports/abort-error';
import { AssetNotFoundError } from '../../src/domain/ports/media-library';
import { findFreePort } from '../loopback-server';
import { PHONE_PATHS } from './bridge/protocol';
import { PhoneConnection } from './browser/phone-connection';
import { PreviewBackend } from './preview-backend';

const BYTES = new Uint8Array([0, 255, 128, 10]);

let dataDirectory: string;
let backend: PreviewBackend;
let connection: PhoneConnection;

async function connectPage(origin = backend.url): Promise<PhoneConnection> {
  const socket = new WebSocket(backend.url + PHONE_PATHS.rpc, { origin });
  await once(socket, 'open');
  return new PhoneConnection(socket as unknown as globalThis.WebSocket, backend.url);
}

function createRequest() {
  return { method: 'GET' as const, url: `${backend.server.hosts.apiOrigin}/user`, headers: {} };
}

beforeEach(async () => {
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'preview-backend-'));
  const sourceDirectory = path.join(dataDirectory, 'library');
  await mkdir(sourceDirectory);
  // No test requests the page itself, so nothing needs to listen there.
  const bundle = { metroOrigin: `http://127.0.0.1:${await findFreePort()}` };
  backend = await PreviewBackend.start({ bundle, dataDirectory, sourceDirectory });
  connection = await connectPage();
});

afterEach(async () => {
  await backend.close();
  await rm(dataDirectory, { recursive: true });
});

test('bytes cross the socket unchanged', async () => {
  const fileStore = connection.createFileStore();

  await fileStore.writeBytes('a.bin', BYTES);

  expect([...(await fileStore.readBytes('a.bin', undefined))]).toEqual([...BYTES]);
});

test('the URI of a file with reserved characters serves its bytes', async () => {
  const fileStore = connection.createFileStore();
  await fileStore.writeBytes('dir/50% #1?.bin', BYTES);

  const response = await fetch(fileStore.getUri('dir/50% #1?.bin'));

  expect([...(await response.bytes())]).toEqual([...BYTES]);
});

test('a URI cannot name a file outside the file store', async () => {
  await writeFile(path.join(dataDirectory, 'outside.txt'), 'private');

  const response = await fetch(`${backend.url}${PHONE_PATHS.files}/..%2F..%2Foutside.txt`);

  expect(response.status).toBe(404);
});

test('a rejection keeps its error class', async () => {
  const copy = connection.createMediaLibrary().copyOriginal('missing.jpg', 'copy');

  await expect(copy).rejects.toBeInstanceOf(AssetNotFoundError);
});

test('a transfer reports its progress', async () => {
  await connection.createFileStore().writeBytes('a.bin', BYTES);
  const reports: unknown[] = [];
  const onProgress = (...report: unknown[]) => reports.push(report);

  await connection
    .createHttpTransport()
    .uploadFile({ ...createRequest(), method: 'POST', onProgress }, 'a.bin');

  expect(reports.at(-1)).toEqual([BYTES.length, BYTES.length]);
});

test('an aborted transfer rejects with AbortError', async () => {
  backend.server.traffic.addFault({ effect: { type: 'stall' } });
  const abortController = new AbortController();

  const transfer = connection
    .createHttpTransport()
    .sendRequest({ ...createRequest(), signal: abortController.signal });
  abortController.abort();

  await expect(transfer).rejects.toBeInstanceOf(AbortError);
});

test('a transfer fails while the phone is offline', async () => {
  backend.phone.networkMonitor.setConnectionType('offline');

  const transfer = connection.createHttpTransport().sendRequest(createRequest());

  await expect(transfer).rejects.toThrow('The phone is offline');
});

test('a transfer to any origin but the local GitHub server is refused', async () => {
  const request = { ...createRequest(), url: backend.url };

  await expect(connection.createHttpTransport().sendRequest(request)).rejects.toThrow(RangeError);
});

test('a change of connection type reaches the page', async () => {
  const change = new Promise((resolve) => connection.networkMonitor.subscribe(resolve));

  backend.phone.networkMonitor.setConnectionType('cellular');

  expect(await change).toBe('cellular');
});

test('a new page rolls back the open transaction of the previous one', async () => {
  const firstDatabase = await connection.openSqlConnection('persistent');
  await firstDatabase.executeScript('CREATE TABLE items (id); BEGIN; INSERT INTO items VALUES (1)');

  const secondDatabase = await (await connectPage()).openSqlConnection('persistent');
  await secondDatabase.executeScript('INSERT INTO items VALUES (2)');

  expect(await secondDatabase.selectRows('SELECT id FROM items', [])).toEqual([{ id: 2 }]);
});

test('a page of another origin cannot connect', async () => {
  await expect(connectPage(backend.server.hosts.webOrigin)).rejects.toThrow('socket hang up');
});
