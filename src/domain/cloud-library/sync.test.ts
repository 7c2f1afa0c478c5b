import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import { launchSignedInApp, relaunchApp } from '../../../test/support/launch-app';
import { listFileNames, readManifest } from '../../../test/support/read-library';
import {
  createIndexFiles,
  createServicesWithLibrary,
  toCloudItemId,
} from '../../../test/support/seed-library';
import { CodeHostError } from '../ports/code-host-error';

const CLOUD = { type: 'cloud' };
const entryA = createManifestEntry({ fileName: 'a.jpg', takenAt: '2024-05-03T00:00:00Z' });
const entryB = createManifestEntry({ fileName: 'b.jpg', takenAt: '2024-05-02T00:00:00Z' });

async function launchWithLibrary(entries, segments, limits) {
  const services = createServicesWithLibrary(entries, segments);
  const app = await launchSignedInApp({ services, limits });
  const server = services.codeHostServer;
  return { app, server, repository: server.getRepository() };
}

async function markFavourite(app, ...entries) {
  await app.editor.setFavourite(entries.map(toCloudItemId), true);
  await app.waitUntilIdle();
}

test('takes the last record for a hash, although segments are read newest first', async () => {
  const { app } = await launchWithLibrary([], [[entryA], [{ ...entryA, favourite: true }]]);

  expect(await listFileNames(app, { type: 'favourites' })).toEqual(['a.jpg']);
});

test('makes two requests at launch when nothing changed', async () => {
  const { app } = await launchWithLibrary([entryA], [[entryB]]);
  const { operations } = app.services.codeHost;
  const earlierCount = operations.length;

  await relaunchApp(app);

  expect(operations.slice(earlierCount).map(({ name }) => name)).toEqual([
    'findRepositoryById',
    'getHeadId',
  ]);
});

test('reads the remaining segments after an interrupted sync', async () => {
  const { app, repository } = await launchWithLibrary([]);
  const { codeHost } = app.services;
  repository.writeFiles(createIndexFiles([entryA], [[entryB]]));
  codeHost.onNextOperation('readFiles', 'after', () =>
    codeHost.failNextOperation('readFiles', new CodeHostError('network', 'reset')),
  );
  await app.cloudLibrary.refresh();

  const relaunchedApp = await relaunchApp(app);

  expect(await listFileNames(relaunchedApp, CLOUD)).toEqual(['a.jpg', 'b.jpg']);
});

test.each([
  ['record', [entryA, entryB], []],
  ['segment', [entryA], [[entryB]]],
])('rebuilds the index when a known %s disappears', async (_name, entries, segments) => {
  const { app, repository } = await launchWithLibrary(entries, segments);
  repository.writeFiles(createIndexFiles([entryA]));

  await app.cloudLibrary.sync();

  expect(await listFileNames(app, CLOUD)).toEqual(['a.jpg']);
});

test.each([
  ['a path outside the library', { ...entryB, path: 'media/../../.git/config' }],
  ['an impossible date', { ...entryB, takenAt: '2024-13-45T00:00:00Z' }],
  ['no location', { ...entryB, path: null }],
  ['no fields', null],
])('skips and counts a record with %s', async (_name, record) => {
  const { app } = await launchWithLibrary([entryA, record]);

  expect(await listFileNames(app, CLOUD)).toEqual(['a.jpg']);
  expect(app.cloudLibrary.index.getInvalidRecordCount()).toBe(1);
});

test('preserves an invalid record in a commit', async () => {
  const { app, server } = await launchWithLibrary([{ hash: 5 }, entryA]);

  await markFavourite(app, entryA);

  expect(readManifest(server).entries).toContainEqual({ hash: 5 });
});

test('preserves unknown fields of a record that it changes', async () => {
  const { app, server } = await launchWithLibrary([{ ...entryA, caption: 'Lisbon' }]);

  await markFavourite(app, entryA);

  expect(readManifest(server).entries).toMatchObject([{ favourite: true, caption: 'Lisbon' }]);
});

test('moves the older records to a segment when the manifest is full', async () => {
  const limits = { maxRecordsPerSegment: 1 };
  const { app, server, repository } = await launchWithLibrary([entryA], [[entryB]], limits);

  await markFavourite(app, entryB);

  const { segments, entries } = readManifest(server);
  expect(repository.readJson(segments[1]).entries).toEqual([entryA]);
  expect(entries).toMatchObject([{ fileName: 'b.jpg' }]);
});

test.each([
  [
    'has a higher version',
    (manifest) => JSON.stringify({ ...manifest, version: 2 }),
    'needsNewerApp',
  ],
  ['has a higher version and another shape', () => '{"version":2}', 'needsNewerApp'],
  ['is truncated', (manifest) => JSON.stringify(manifest).slice(0, 40), 'unreadableIndex'],
])('never overwrites a manifest that %s', async (_name, rewrite, expectedProblem) => {
  const { app, server, repository } = await launchWithLibrary([entryA]);
  repository.writeFile('manifest.json', rewrite(readManifest(server)));
  const { headId } = repository;

  await markFavourite(app, entryA);

  expect(repository.headId).toBe(headId);
  expect(app.access.state.getState().repositoryProblem).toBe(expectedProblem);
});

test.each([
  ['manifest.json', () => 'manifest.json'],
  ['albums.json', () => 'albums.json'],
  ['segment', (manifest) => manifest.segments[0]],
])('recovers a deleted %s from the history', async (_name, getPath) => {
  const { app, server, repository } = await launchWithLibrary([entryA], [[entryB]]);
  const path = getPath(readManifest(server));
  const expectedText = repository.readText(path);
  repository.deleteFile(path);

  await app.cloudLibrary.recoverIndex();

  expect(repository.readText(path)).toBe(expectedText);
});
