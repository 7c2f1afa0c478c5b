import { createApp, type App } from '../../src/domain/create-app';
import type { Settings } from '../../src/domain/settings/settings-store';
import type { StorageLimits } from '../../src/domain/storage-limits';
import type { LocalGitHubServer } from '../local-github-server/local-github-server';
import type { SimulatedPhone } from './simulated-phone';

export interface SignedInAppOptions {
  settings?: Partial<Settings>;
  storageLimits?: StorageLimits;
}

/**
 * Opens the app on `phone` and takes it through whatever is left of the first run. The caller
 * starts it and closes it.
 */
export async function openSignedInApp(
  phone: SimulatedPhone,
  { settings = {}, storageLimits }: SignedInAppOptions = {},
): Promise<App> {
  const app = await createApp(phone, storageLimits);
  const getStage = (): string => app.account.state.getState().stage;
  try {
    if (getStage() === 'signedOut') await signIn(app, phone.server);
    if (getStage() === 'repositorySetup') await setUpRepository(app);
    await app.settings.updateSettings(settings);
    if (getStage() === 'backupSettings') await app.account.completeFirstRun();
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}

async function signIn({ signInFlow }: App, server: LocalGitHubServer): Promise<void> {
  const { pollIntervalMs } = server.limits;
  server.limits.pollIntervalMs = 0;
  const unsubscribe = signInFlow.state.subscribe((state) => {
    if (state.status === 'waiting' && server.authorization.findPendingCode(state.userCode)) {
      server.authorization.approveCode(state.userCode);
    }
  });
  await signInFlow.start();
  unsubscribe();
  server.limits.pollIntervalMs = pollIntervalMs;

  const { status } = signInFlow.state.getState();
  if (status !== 'approved') throw new Error(`Sign-in ended with status ${status}`);
}

async function setUpRepository({ repositorySetup }: App): Promise<void> {
  await repositorySetup.run();
  const { step, failure } = repositorySetup.state.getState();
  if (failure) {
    throw new Error(`Repository setup failed at step ${step}: ${JSON.stringify(failure)}`);
  }
}
