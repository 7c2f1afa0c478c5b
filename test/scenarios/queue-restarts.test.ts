import { listAssetIds, listStoredFiles } from '../../src/domain/cloud-library/manifest-entry';
import { createApp } from '../../src/domain/create-app';
import type { AssetUpload } from '../../src/domain/ports/repository-client';
import type { StorageLimits } from '../../src/domain/storage-limits';
import { createFakeProcessServices } from '../faults/create-fake-process-services';
import { isDatabaseCommit, isRequest, KillableProcess } from '../faults/killable-process';
import { createPhotoInputs } from '../support/asset-inputs';
import {
  advanceTime,
  getBackupState,
  HOUR_MS,
  listAttemptCounts,
  runBackup,
  SERVER_ERROR,
} from '../support/backup-fixtures';
import { computeSha256 } from '../support/compute-sha256';
import { createPhone, createTestApp, relaunchApp, type TestApp } from '../support/launch-app';
import {
  getEntry,
  getRepository,
  listBadges,
  readEntries,
  readStoredBytes,
} from '../support/read-library';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../support/storage-layouts';

/** A kill before a read or a database commit leaves the state of a kill after the previous step. */
const DISTINCT_STEPS = /^after|^before (createCommit|createRelease|uploadAsset)/;

async function createClosedPhone(count: number, limits?: Partial<StorageLimits>): Promise<TestApp> {
  const app = await createPhone(createPhotoInputs(count), { limits });
  await app.close();
  return app;
}

/** Launches the app again on the phone of `closedApp`, until it is idle or `process` is killed. */
async function runInProcess(
  { services, limits }: TestApp,
  process: KillableProcess,
): Promise<void> {
  const runApp = async (): Promise<void> => {
    const processServices = createFakeProcessServices(process, services, services.codeHostServer);
    const app = await createApp(processServices, limits);
    await app.start();
    await app.waitUntilIdle();
    await app.close();
  };
  await process.runUntilKilled(runApp());
  await process.waitForStartedCalls();
}

/**
 * Kills the next launch at the `occurrence`th request or database commit whose stage and method
 * match `pattern`, counted from 1. Returns false when the launch has no such step.
 */
async function killAtStep(app: TestApp, pattern: RegExp, occurrence = 1): Promise<boolean> {
  let matchCount = 0;
  const process = new KillableProcess((point) => {
    const isStep = isRequest(point) || isDatabaseCommit(point);
    if (isStep && pattern.test(`${point.stage} ${point.method}`)) matchCount += 1;
    if (matchCount === occurrence) process.kill();
  });
  await runInProcess(app, process);
  return process.isKilled;
}

function listAssetNames(app: TestApp): string[] {
  return getRepository(app)
    .releases.listAssets()
    .map(({ name }) => name);
}

function describeOutcome(app: TestApp) {
  const repository = getRepository(app);
  const files = readEntries(app.services.codeHostServer).flatMap(listStoredFiles);
  const assetIds = files.flatMap(listAssetIds);
  return {
    status: getBackupState(app).status.kind,
    intactFileCount: files.filter(
      (file) => computeSha256(readStoredBytes(app, file) ?? new Uint8Array()) === file.hash,
    ).length,
    unreferencedPaths: repository
      .listPaths('media/')
      .filter((path) => !files.some((file) => file.path === path)),
    unreferencedAssets: repository.releases.listAssets().filter(({ id }) => !assetIds.includes(id)),
    temporaryPaths: app.services.fileStore.listPaths(),
  };
}

test.each(STORAGE_LAYOUT_CASES)(
  'finishes a backup of %s files cleanly after a kill at any request or database write',
  async (_, limits) => {
    const outcomes = [];
    for (let isKilled = true; isKilled;) {
      const app = await createClosedPhone(2, limits);
      isKilled = await killAtStep(app, DISTINCT_STEPS, outcomes.length + 1);
      const relaunchedApp = await relaunchApp(app);
      outcomes.push(describeOutcome(relaunchedApp));
      await relaunchedApp.close();
    }

    expect(outcomes).toEqual(
      outcomes.map(() => ({
        status: 'complete',
        intactFileCount: 2,
        unreferencedPaths: [],
        unreferencedAssets: [],
        temporaryPaths: [],
      })),
    );
  },
  60_000,
);

test('has 15 of 20 items left after a force-quit with 5 complete', async () => {
  const closedApp = await createClosedPhone(20);
  await killAtStep(closedApp, /before createCommit/, 3);
  closedApp.services.networkMonitor.setConnectionType('offline');

  const app = await relaunchApp(closedApp);

  expect(getBackupState(app)).toMatchObject({ backedUpCount: 5, queuedCount: 15 });
});

test('counts no attempt for kills during a transfer', async () => {
  const closedApp = await createClosedPhone(5);
  for (let launch = 0; launch < 6; launch++) await killAtStep(closedApp, /before createCommit/);

  const app = await createTestApp({ services: closedApp.services });

  expect(await listAttemptCounts(app)).toEqual([0, 0, 0, 0, 0]);
});

test('fails only the file that ends the process whenever it is prepared', async () => {
  const closedApp = await createClosedPhone(5);
  let process: KillableProcess;
  closedApp.services.mediaLibrary.modifyAsset('asset-3', { onCopy: () => process.kill() });
  for (let launchCount = 0; launchCount < 10; launchCount++) {
    process = new KillableProcess();
    await runInProcess(closedApp, process);
    closedApp.services.clock.advanceTime(HOUR_MS / 10);
  }

  const app = await relaunchApp(closedApp);

  expect(await listBadges(app)).toEqual(['done', 'done', 'failed', 'done', 'done']);
});

describe('after an interrupted asset upload', () => {
  async function createIncompleteAsset(): Promise<TestApp> {
    const app = await createPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.asset });
    app.services.codeHost.onNextOperation('uploadAsset', 'before', ({ parameters }) => {
      const { releaseId, name } = parameters[0] as AssetUpload;
      getRepository(app).releases.addIncompleteAsset(releaseId, name);
      throw SERVER_ERROR;
    });
    await runBackup(app);
    return app;
  }

  test('an incomplete asset is replaced', async () => {
    const app = await relaunchApp(await createIncompleteAsset());

    expect(getRepository(app).releases.listAssets()).toMatchObject([
      { id: getEntry(app, 'IMG_0.JPG').releaseAssetId, isComplete: true },
    ]);
  });

  test.each([/after uploadAsset/, /before createCommit/])(
    'a complete asset is reused, when the kill came %s',
    async (step) => {
      const closedApp = await createClosedPhone(1, STORAGE_LAYOUTS.asset);
      await killAtStep(closedApp, step);
      const [asset] = getRepository(closedApp).releases.listAssets();

      const app = await relaunchApp(closedApp);

      expect(getEntry(app, 'IMG_0.JPG').releaseAssetId).toBe(asset?.id);
    },
  );

  test("another device's upload of the same file is left alone", async () => {
    const app = await createIncompleteAsset();
    const { releases } = getRepository(app);
    const name = listAssetNames(app).join().replace(/-\w+/, '-otherdevice');
    releases.addIncompleteAsset(releases.findRelease('media-2025-03')?.id ?? 0, name);

    await advanceTime(app, 30_000);

    expect(listAssetNames(app)).toContain(name);
  });

  test('the asset of an item that has left the phone is deleted', async () => {
    const closedApp = await createClosedPhone(1, STORAGE_LAYOUTS.asset);
    await killAtStep(closedApp, /after uploadAsset/);
    closedApp.services.mediaLibrary.removeAsset('asset-1');

    const app = await relaunchApp(closedApp);

    expect(listAssetNames(app)).toEqual([]);
  });
});

describe('an unreferenced asset that an unresolved push names', () => {
  async function createUnresolvedPush(): Promise<TestApp> {
    const closedApp = await createClosedPhone(1, STORAGE_LAYOUTS.asset);
    await killAtStep(closedApp, /before createCommit/);
    closedApp.services.mediaLibrary.removeAsset('asset-1');
    return relaunchApp(closedApp);
  }

  test('stays while that push can land', async () => {
    const app = await createUnresolvedPush();

    expect(listAssetNames(app)).toHaveLength(1);
  });

  test('is deleted once the head has moved', async () => {
    const app = await createUnresolvedPush();

    getRepository(app).writeFile('notes.txt', 'Moves the head');
    await app.cloudLibrary.sync();
    await app.backup.scanLibrary();
    await app.waitUntilIdle();

    expect(listAssetNames(app)).toEqual([]);
  });
});
