import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { OTHER_USER } from '../fakes/code-host/fake-code-host-server';
import { getBackupState } from '../support/backup-fixtures';
import {
  createTestApp,
  launchBackedUpPhone,
  relaunchApp,
  type TestApp,
  launchSignedInApp,
} from '../support/launch-app';
import { listBadges, listFileNames, readEntries } from '../support/read-library';

async function launchWithBackup() {
  const app = await launchBackedUpPhone([{}]);
  const server = app.services.codeHostServer;
  return { app, server, repository: server.getRepository() };
}

async function backUpNewPhoto(app: TestApp): Promise<void> {
  app.services.mediaLibrary.addAsset();
  await app.backup.scanLibrary();
  await app.waitUntilIdle();
}

async function signInAgain(app: TestApp): Promise<void> {
  await app.account.signIn(app.services.codeHostServer.issueTokens());
  await app.repositorySetup.run();
  await app.waitUntilIdle();
}

test.each([
  ['public', { isPrivate: false }],
  ['archived', { isArchived: true }],
  ['blocked', { isBlocked: true }],
  ['full', { isOverQuota: true }],
])('stops the queue with its reason when the repository is %s', async (problem, changes) => {
  const { app, repository } = await launchWithBackup();
  Object.assign(repository, changes);

  await backUpNewPhoto(app);

  expect(getBackupState(app).status).toEqual({ kind: 'repositoryUnavailable', problem });
});

test('uploads nothing more when the repository becomes public during a run', async () => {
  const { app, server, repository } = await launchWithBackup();
  app.services.mediaLibrary.addAssets(30);
  let storedCount;
  app.services.codeHost.onNextOperation('createCommit', 'after', () => {
    repository.isPrivate = false;
    storedCount = readEntries(server).length;
  });

  await backUpNewPhoto(app);

  expect(storedCount).toBeLessThan(32);
  expect(readEntries(server)).toHaveLength(storedCount);
});

test('continues once the repository is private again', async () => {
  const { app, server, repository } = await launchWithBackup();
  repository.isPrivate = false;
  await backUpNewPhoto(app);

  repository.isPrivate = true;
  await app.cloudLibrary.refresh();
  await app.waitUntilIdle();

  expect(readEntries(server)).toHaveLength(2);
});

test('follows a renamed repository by id when another takes its name', async () => {
  const { app, server, repository } = await launchWithBackup();
  repository.renameRepository('family-photos');
  server.createRepository('photo-library', { 'index.js': '' });

  await backUpNewPhoto(app);

  expect(repository.listPaths('media/')).toHaveLength(2);
});

test('shows no item as backed up after the repository is deleted', async () => {
  const { app, server } = await launchWithBackup();
  server.deleteRepository();

  const relaunchedApp = await relaunchApp(app);

  expect(await listBadges(relaunchedApp)).not.toContain('done');
});

test('backs everything up again into a repository that is created anew', async () => {
  const { app, server } = await launchWithBackup();
  server.deleteRepository();
  await app.cloudLibrary.refresh();

  await app.repositorySetup.run();
  await app.waitUntilIdle();

  expect(readEntries(server)).toHaveLength(1);
});

test('shows no item as backed up after signing in to another account', async () => {
  const { app, server } = await launchWithBackup();
  await app.settings.updateSettings({ autoBackup: false });
  server.user = OTHER_USER;

  await signInAgain(app);

  expect(await listBadges(app)).toEqual(['none']);
});

test('keeps the local index when the token is revoked', async () => {
  const { app, server } = await launchWithBackup();
  server.revokeTokens();

  const relaunchedApp = await relaunchApp(app);

  expect(getBackupState(relaunchedApp).status).toEqual({ kind: 'unauthorized' });
  expect(await listBadges(relaunchedApp)).toEqual(['done']);
});

test('resumes the queue after the user signs in again', async () => {
  const { app, server } = await launchWithBackup();
  server.revokeTokens();
  await backUpNewPhoto(app);

  await signInAgain(app);

  expect(await listBadges(app)).toEqual(['done', 'done']);
});

test('makes no request during a rate limit, across a relaunch', async () => {
  const { app } = await launchWithBackup();
  const { codeHost, clock } = app.services;
  const resetAtMs = clock.getTimeMs() + 600_000;
  codeHost.failNextOperation('getHeadId', new CodeHostError('rateLimited', '429', { resetAtMs }));
  await app.cloudLibrary.refresh();
  const operationCount = codeHost.operations.length;

  await relaunchApp(app);

  expect(codeHost.operations).toHaveLength(operationCount);
});

test('counts the edits and uploads that a sign-out would discard', async () => {
  const { app } = await launchWithBackup();
  app.services.networkMonitor.setConnectionType('offline');
  await app.editor.createAlbum('Trip');
  await backUpNewPhoto(app);

  expect(await app.countUnsavedWork()).toEqual({ editCount: 1, queuedItemCount: 1 });
});

test('clears the token at sign-out', async () => {
  const { app } = await launchWithBackup();

  await app.signOut();

  expect(app.services.secureStore.items.has('tokens')).toBe(false);
});

test('clears the local index at sign-out', async () => {
  const { app } = await launchWithBackup();

  await app.signOut();

  expect(await listFileNames(app, { type: 'cloud' })).toEqual([]);
});

test('clears a token that outlived a reinstall', async () => {
  const { app } = await launchWithBackup();
  await app.close();
  await app.services.sqlStorage.deleteDatabase();

  await createTestApp({ services: app.services });

  expect(app.services.secureStore.items.has('tokens')).toBe(false);
});

test('ignores a saved rate limit after the clock is set back by a year', async () => {
  const app = await launchSignedInApp();
  const { clock, codeHost } = app.services;
  const resetAtMs = clock.getTimeMs() + 60_000;
  codeHost.failNextOperation('getHeadId', new CodeHostError('rateLimited', 'Limit', { resetAtMs }));
  await app.cloudLibrary.refresh();

  clock.setTime(clock.getTimeMs() - 365 * 86_400_000);
  const relaunchedApp = await relaunchApp(app);

  expect(relaunchedApp.access.state.getState().rateLimitedUntilMs).toBeNull();
});
