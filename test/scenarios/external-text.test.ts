import { createApp, type App } from '../../src/domain/create-app';
import { LocalHostPhone } from '../faults/local-host-phone';
import { SMALL_LIMITS } from '../simulation/media-catalog';
import type { RepositoryOracle } from '../simulation/repository-oracle';
import { listFileNames } from '../support/read-library';

const NAMES = [
  '../../manifest.json',
  `"quoted" 'name'); drop table phone_items; --.jpg`,
  'line\r\nAuthorization: x.jpg',
  'CON.jpg',
  '100% 日本語 🌅\\.j?g#&name=x',
];
/** A file in the tree and a release asset, neither of which reveals its type by its content. */
const BYTE_COUNTS = [100, 5000];

let phone: LocalHostPhone;
let app: App;
let oracle: RepositoryOracle;

beforeAll(async () => {
  phone = await LocalHostPhone.start();
  for (const fileName of NAMES) {
    for (const byteCount of BYTE_COUNTS) {
      const bytes = new Uint8Array(Buffer.alloc(byteCount, fileName));
      phone.services.mediaLibrary.addAsset({ fileName, bytes });
    }
  }
  app = await createApp(phone.createLaunchServices(), SMALL_LIMITS);
  await app.account.signIn(phone.server.authorization.issueTokens());
  await app.repositorySetup.run();
  await app.account.completeFirstRun();
  for (const name of NAMES) await app.editor.createAlbum(name);
  await app.start();
  await app.waitUntilIdle();
  oracle = await phone.readRepository();
});

afterAll(async () => {
  await app.close();
  await phone.close();
});

test('keeps each file name unchanged in its record', () => {
  const fileNames = oracle.listLiveRecords().map(({ fileName }) => fileName);

  expect(fileNames).toEqual(NAMES.flatMap((name) => [name, name]));
});

test('keeps each album name unchanged', () => {
  expect(oracle.albums.map(({ name }) => name)).toEqual(NAMES);
});

test('names every tree file by a hash', () => {
  const paths = oracle.listLiveRecords().flatMap(({ path }) => path ?? []);

  const pattern = /^media\/\d{4}\/[\d-]+\/[0-9a-f]{64}\.[a-z0-9]+$/;
  expect(paths).toEqual(NAMES.map(() => expect.stringMatching(pattern)));
});

test('names every release asset by a hash', () => {
  const names = phone.server.releases.listAssets().map(({ name }) => name);

  const pattern = /^[0-9a-f]{64}-[a-z0-9]+\.[a-z0-9]+$/;
  expect(names).toEqual(NAMES.map(() => expect.stringMatching(pattern)));
});

test('puts no name into a commit message', () => {
  const messages = phone.runGit('log', '--format=%B').toString();

  expect(messages).toMatch(/^[\w\s]+$/);
});

test.each(NAMES)('finds the name %j by search', async (text) => {
  expect(await listFileNames(app, { type: 'search', text, filters: [] })).toEqual([text, text]);
});
