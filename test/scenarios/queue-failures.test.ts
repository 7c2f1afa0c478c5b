import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createPhotoInput, createPhotoInputs } from '../support/asset-inputs';
import {
  advanceTime,
  exhaustAttempts,
  getBackupState,
  HOUR_MS,
  listAttemptCounts,
  listJobs,
  runBackup,
  SERVER_ERROR,
} from '../support/backup-fixtures';
import { createPhone, launchBackedUpPhone, relaunchApp, type TestApp } from '../support/launch-app';
import { getRepository, listBadges } from '../support/read-library';

const UNREADABLE_ASSET = { copyError: new Error('The file cannot be read') };

test('backs up the other files of a batch that the server rejects because of one', async () => {
  const app = await createPhone([{}, {}, {}, createPhotoInput('BAD.JPG', 3000), {}]);
  getRepository(app).maxBlobByteCount = 2000;

  await runBackup(app);

  expect(await listBadges(app)).toEqual(['done', 'failed', 'done', 'done', 'done']);
});

test('backs off instead of failing every item when the server rejects all pushes', async () => {
  const app = await createPhone(createPhotoInputs(30));
  app.services.codeHost.failOperations('createCommit', new CodeHostError('rejected', 'Declined'));

  await runBackup(app);

  expect((await listAttemptCounts(app)).filter((count) => count > 0)).toHaveLength(10);
});

describe('an outage', () => {
  async function runDuringOutage() {
    const app = await createPhone(createPhotoInputs(2));
    const endOutage = app.services.codeHost.failOperations('createCommit', SERVER_ERROR);
    await runBackup(app);
    for (let hour = 0; hour < 8; hour++) await advanceTime(app, HOUR_MS);
    return { app, endOutage };
  }

  test('counts against no item', async () => {
    const { app } = await runDuringOutage();

    expect(await listAttemptCounts(app)).toEqual([0, 0]);
  });

  test('shows the next retry, at most an hour away', async () => {
    const { app } = await runDuringOutage();

    const retryAtMs = app.services.clock.getTimeMs() + HOUR_MS;
    expect(getBackupState(app).status).toEqual({ kind: 'retryScheduled', retryAtMs });
  });

  test('is followed by a complete backup', async () => {
    const { app, endOutage } = await runDuringOutage();

    endOutage();
    await advanceTime(app, HOUR_MS);

    expect(await listBadges(app)).toEqual(['done', 'done']);
  });
});

describe('a rate limit', () => {
  async function runIntoRateLimit() {
    const app = await createPhone([{}]);
    const resetAtMs = app.services.clock.getTimeMs() + 600_000;
    const error = new CodeHostError('rateLimited', 'Limited', { resetAtMs });
    app.services.codeHost.failNextOperation('createCommit', error);
    await runBackup(app);
    return { app, resetAtMs };
  }

  test('pauses the queue until its reset', async () => {
    const { app, resetAtMs } = await runIntoRateLimit();

    await advanceTime(app, 599_000);

    expect(getBackupState(app).status).toEqual({ kind: 'rateLimited', untilMs: resetAtMs });
  });

  test('counts against no item', async () => {
    const { app } = await runIntoRateLimit();

    expect(await listAttemptCounts(app)).toEqual([0]);
  });

  test('ends by itself', async () => {
    const { app } = await runIntoRateLimit();

    await advanceTime(app, 600_000);

    expect(await listBadges(app)).toEqual(['done']);
  });
});

describe('an item that cannot be read', () => {
  async function failItem(): Promise<TestApp> {
    const app = await launchBackedUpPhone([UNREADABLE_ASSET]);
    await exhaustAttempts(app);
    app.services.mediaLibrary.modifyAsset('asset-1', { copyError: null });
    await app.waitUntilIdle();
    return app;
  }

  test('waits twice as long after its second attempt', async () => {
    const app = await launchBackedUpPhone([UNREADABLE_ASSET]);

    await advanceTime(app, 30_000);

    const retryAtMs = app.services.clock.getTimeMs() + 60_000;
    expect(getBackupState(app).status).toEqual({ kind: 'retryScheduled', retryAtMs });
  });

  test('is not delayed by a clock that was set back', async () => {
    const app = await launchBackedUpPhone([UNREADABLE_ASSET]);
    app.services.clock.setTime(app.services.clock.getTimeMs() - 24 * HOUR_MS);

    await advanceTime(app, 30_000);

    expect(await listAttemptCounts(app)).toEqual([2]);
  });

  test('is marked failed after 5 attempts', async () => {
    const app = await failItem();

    expect(await listJobs(app)).toMatchObject([{ is_failed: 1, attempt_count: 5 }]);
  });

  test('is backed up by Retry', async () => {
    const app = await failItem();

    await app.backup.retryUploads(['asset-1']);
    await app.waitUntilIdle();

    expect(await listBadges(app)).toEqual(['done']);
  });

  test.each([
    ['the same day', 1, 'failed'],
    ['the next day', 13, 'done'],
  ])('at a launch on %s, %i h later, is %s', async (_, hourCount, expectedBadge) => {
    const app = await failItem();
    await advanceTime(app, hourCount * HOUR_MS);

    const relaunchedApp = await relaunchApp(app);

    expect(await listBadges(relaunchedApp)).toEqual([expectedBadge]);
  });
});
