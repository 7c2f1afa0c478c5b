import { MAX_BACKGROUND_JOB_COUNT } from '../../src/domain/backup/backup-run';
import { createPhotoInputs } from '../support/asset-inputs';
import { listAttemptCounts, runBackup } from '../support/backup-fixtures';
import { createPhone, launchBackedUpPhone, type TestApp } from '../support/launch-app';
import { getRepository, listBadges, listStoredNames } from '../support/read-library';

function runTask(app: TestApp): Promise<void> {
  return app.runBackgroundBackup(new AbortController().signal);
}

/** Resolves when the task has returned. */
async function expireTaskDuringTransfer(app: TestApp): Promise<void> {
  const expiry = new AbortController();
  const push = app.services.codeHost.holdNextOperation('createCommit');
  const task = app.runBackgroundBackup(expiry.signal);
  await push.reached;
  expiry.abort();
  await task;
}

test.each([true, false])('the task is enabled only if autoBackup is (%s)', async (autoBackup) => {
  const app = await launchBackedUpPhone([], { settings: { autoBackup: !autoBackup } });

  await app.settings.updateSettings({ autoBackup });

  expect(app.services.backgroundScheduler.isEnabled).toBe(autoBackup);
});

describe('in a process without a screen, the task', () => {
  test('backs up new items', async () => {
    const app = await createPhone(createPhotoInputs(2));

    await runTask(app);

    expect(await listBadges(app)).toEqual(['done', 'done']);
  });

  test('leaves most of a large library to the next run', async () => {
    const app = await createPhone(createPhotoInputs(MAX_BACKGROUND_JOB_COUNT + 10));

    await runTask(app);

    expect(listStoredNames(app)).toHaveLength(MAX_BACKGROUND_JOB_COUNT);
  });

  test('follows the cellular rule', async () => {
    const app = await createPhone([{}]);
    app.services.networkMonitor.setConnectionType('cellular');

    await runTask(app);

    expect(listStoredNames(app)).toEqual([]);
  });

  test('does nothing with automatic backup off', async () => {
    const app = await createPhone([{}], { settings: { autoBackup: false } });

    await runTask(app);

    expect(listStoredNames(app)).toEqual([]);
  });

  test('stays enabled after the app is closed', async () => {
    const app = await createPhone([{}]);

    await runTask(app);
    await app.close();

    expect(app.services.backgroundScheduler.isEnabled).toBe(true);
  });

  test('counts no attempt when it expires during a transfer', async () => {
    const app = await createPhone(createPhotoInputs(2));

    await expireTaskDuringTransfer(app);

    expect(await listAttemptCounts(app)).toEqual([0, 0]);
  });

  test('leaves no temporary file when it expires during a transfer', async () => {
    const app = await createPhone(createPhotoInputs(2));

    await expireTaskDuringTransfer(app);

    expect(app.services.fileStore.listPaths()).toEqual([]);
  });

  test('shares its run with an app that the user opens meanwhile', async () => {
    const app = await createPhone(createPhotoInputs(5));
    const push = app.services.codeHost.holdNextOperation('createCommit');
    const task = runTask(app);
    await push.reached;
    const commitCount = getRepository(app).commits.length;

    await app.start();
    push.release();
    await Promise.all([task, runBackup(app)]);

    expect(getRepository(app).commits.slice(commitCount)).toMatchObject([
      { message: 'Back up 1 item' },
      { message: 'Back up 4 items' },
    ]);
  });
});

test('a task lets a transfer that started in the foreground finish', async () => {
  const app = await createPhone([{}]);
  const push = app.services.codeHost.holdNextOperation('createCommit');
  await app.start();
  await push.reached;
  app.services.appLifecycle.setInForeground(false);

  const task = runTask(app);
  await app.backup.scanLibrary();
  push.release();
  await task;

  expect(await listBadges(app)).toEqual(['done']);
});

describe('in a suspended app, a task that expires', () => {
  async function expireTask(): Promise<TestApp> {
    const app = await launchBackedUpPhone([]);
    app.services.appLifecycle.setInForeground(false);
    app.services.mediaLibrary.addAsset();
    await expireTaskDuringTransfer(app);
    await app.waitUntilIdle();
    return app;
  }

  test('starts no other run', async () => {
    const app = await expireTask();

    expect(await listBadges(app)).toEqual(['queued']);
  });

  test('is continued when the app returns', async () => {
    const app = await expireTask();

    app.services.appLifecycle.setInForeground(true);
    await app.waitUntilIdle();

    expect(await listBadges(app)).toEqual(['done']);
  });
});
