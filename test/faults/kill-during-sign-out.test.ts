import { createApp } from '../../src/domain/create-app';
import { createTestApp, launchSignedInApp } from '../support/launch-app';
import { createFakeProcessServices } from './create-fake-process-services';
import { isDatabaseCommit, type KillableProcess } from './killable-process';
import { runAtEveryKillPoint } from './run-at-every-kill-point';

async function runInterruptedSignOut(process: KillableProcess): Promise<void> {
  const firstApp = await launchSignedInApp();
  const { services } = firstApp;
  await firstApp.editor.createAlbum('Trip');
  await firstApp.waitUntilIdle();
  await firstApp.close();
  const processServices = createFakeProcessServices(process, services, services.codeHostServer);

  await process.runUntilKilled(createApp(processServices).then((app) => app.signOut()));

  const app = await createTestApp({ services });
  const { stage } = app.account.state.getState();
  const albumCount = (await app.library.browser.queryAlbums().load()).length;
  const hasTokens = services.secureStore.items.has('tokens');
  await app.close();
  expect([
    { stage: 'ready', hasTokens: true, albumCount: 1 },
    { stage: 'signedOut', hasTokens: false, albumCount: 0 },
  ]).toContainEqual({ stage, hasTokens, albumCount });
}

test('is either signed out or whole after a kill at any transaction of a sign-out', async () => {
  const killPoints = await runAtEveryKillPoint(isDatabaseCommit, runInterruptedSignOut);

  expect(killPoints).not.toHaveLength(0);
});
