import type { AccountState } from '../../src/domain/account/account-manager';
import { createApp, type App } from '../../src/domain/create-app';
import type { Settings } from '../../src/domain/settings/settings-store';
import type { StorageLimits } from '../../src/domain/storage-limits';
import type { SimulatedPhone } from './simulated-phone';

interface SignedInAppOptions {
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
  const getStage = (): AccountState['stage'] => app.account.state.getState().stage;
  try {
    if (getStage() === 'signedOut') {
      await app.account.signIn(phone.server.authorization.issueTokens());
    }
    if (getStage() === 'repositorySetup') await setUpRepository(app);
    await app.settings.updateSettings(settings);
    if (getStage() === 'backupSettings') await app.account.completeFirstRun();
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}

async function setUpRepository({ repositorySetup }: App): Promise<void> {
  await repositorySetup.run();
  const { step, failure } = repositorySetup.state.getState();
  if (failure) {
    throw new Error(`Repository setup failed at step ${step}: ${JSON.stringify(failure)}`);
  }
}
