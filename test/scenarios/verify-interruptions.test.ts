import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createPhotoInputs } from '../support/asset-inputs';
import { launchBackedUpPhone, relaunchApp, type TestApp } from '../support/launch-app';
import { getEntry } from '../support/read-library';
import { runCheck } from '../support/restore-fixtures';

/** A full check of three photos, one in each batch, that has stopped before the last. */
async function launchInterruptedCheck(): Promise<TestApp> {
  const limits = { maxBatchItemCount: 1 };
  const app = await launchBackedUpPhone(createPhotoInputs(3), { limits });
  const lastBlobId = String(getEntry(app, 'IMG_2.JPG').blobId);
  const removeInterceptor = app.services.codeHost.addInterceptor(({ parameters }, execute) =>
    JSON.stringify(parameters).includes(lastBlobId)
      ? Promise.reject(new CodeHostError('server', 'HTTP 502'))
      : execute(),
  );
  await runCheck(app, 'full');
  removeInterceptor();
  return app;
}

describe('an interrupted full check', () => {
  test('shows its position and its failure', async () => {
    const app = await launchInterruptedCheck();

    expect(app.verifier.state.getState().check).toEqual({
      kind: 'full',
      status: 'stopped',
      failure: { kind: 'unreachable' },
      checkedItemCount: 2,
      totalItemCount: 3,
    });
  });

  test('downloads only the rest after a relaunch', async () => {
    const app = await launchInterruptedCheck();
    const previousDownloadCount = app.services.codeHost.countOperations('downloadBlobs');

    const relaunchedApp = await relaunchApp(app);

    expect(app.services.codeHost.countOperations('downloadBlobs')).toBe(previousDownloadCount + 1);
    expect(relaunchedApp.verifier.state.getState().lastReport?.checkedItemCount).toBe(3);
  });

  test('stays paused across a relaunch', async () => {
    const app = await launchInterruptedCheck();
    await app.verifier.pauseCheck();

    const relaunchedApp = await relaunchApp(app);

    expect(relaunchedApp.verifier.state.getState().check?.status).toBe('paused');
  });

  test('leaves no report when it is cancelled', async () => {
    const app = await launchInterruptedCheck();

    await app.verifier.cancelCheck();

    expect(app.verifier.state.getState()).toEqual({ check: null, lastReport: null });
  });
});

describe('a cellular connection', () => {
  test('blocks a full check', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(1));
    app.services.networkMonitor.setConnectionType('cellular');

    await runCheck(app, 'full');

    expect(app.verifier.state.getState().check?.status).toBe('cellularBlocked');
  });

  test('allows a quick check', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(1));
    app.services.networkMonitor.setConnectionType('cellular');

    const report = await runCheck(app, 'quick');

    expect(report).toMatchObject({ checkedItemCount: 1 });
  });
});
