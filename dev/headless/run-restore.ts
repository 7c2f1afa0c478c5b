import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { RestoreStatus } from '../../src/domain/restore/restore-engine';
import { runHeadlessApp, type HeadlessOptions } from './run-headless-app';
import { summarizeTraffic } from './summarize-traffic';

interface RestoreOptions extends HeadlessOptions {
  /** The phone's library. Created when missing. */
  outputDirectory: string;
}

interface RestoreResult {
  status: RestoreStatus;
  /** One line for each item that failed. */
  failureMessages: string[];
  summary: {
    /** The items in the backup, without the trash. The other members count this run. */
    itemCount: number;
    restoredItemCount: number;
    failedItemCount: number;
    requestCount: number;
    receivedByteCount: number;
  };
}

/** Runs the app's "Restore everything" until nothing can run without a retry delay. */
export async function runRestore(options: RestoreOptions): Promise<RestoreResult> {
  const { dataDirectory, deviceName, outputDirectory } = options;
  // Otherwise a mistyped directory would get a new, empty repository and report a success.
  if (!existsSync(path.join(dataDirectory, 'photo-library.git'))) {
    throw new Error(`The data directory ${dataDirectory} holds no photo-library.git`);
  }
  await mkdir(outputDirectory, { recursive: true });

  const settings = { autoBackup: false };
  const appOptions = { dataDirectory, deviceName, sourceDirectory: outputDirectory, settings };
  return runHeadlessApp(appOptions, async (app, { server }) => {
    // A queue from an earlier run may belong to another output directory.
    await app.restore.clearQueue();
    await app.start();
    await app.waitUntilIdle();
    await app.cloudLibrary.sync();
    await app.restore.restoreItems({ type: 'everything' });
    await app.waitUntilIdle();

    const { status, restoredItemCount, failedItemCount } = app.restore.state.getState();
    const failedRestores = await app.restore.queryFailedRestores(failedItemCount).load();
    const { itemCount } = await app.library.browser.queryCloudTotals().load();
    const { requestCount, receivedByteCount } = summarizeTraffic(server);
    return {
      status,
      failureMessages: failedRestores.map(
        ({ fileName, failure }) => `${fileName}: ${JSON.stringify(failure)}`,
      ),
      summary: { itemCount, restoredItemCount, failedItemCount, requestCount, receivedByteCount },
    };
  });
}
