import { createApp, type App } from '../../src/domain/create-app';
import type { Settings } from '../../src/domain/settings/settings-store';
import { STORAGE_LIMITS, type StorageLimits } from '../../src/domain/storage-limits';
import { createTestServices, type TestServices } from '../fakes/create-test-services';
import type { FakeAssetInput } from '../fakes/fake-media-library';

export interface TestApp extends App {
  services: TestServices;
}

export interface LaunchOptions {
  services?: TestServices;
  limits?: Partial<StorageLimits>;
  settings?: Partial<Settings>;
}

const openApps = new Set<App>();

afterEach(async () => {
  await Promise.all([...openApps].map((app) => app.close()));
});

/** Creates the app without starting its workers. It is closed after the test. */
export async function createTestApp({
  services = createTestServices(),
  limits,
}: LaunchOptions = {}): Promise<TestApp> {
  const app = await createApp(services, { ...STORAGE_LIMITS, ...limits });
  const testApp = {
    ...app,
    services,
    async close() {
      if (openApps.delete(testApp)) await app.close();
    },
  };
  openApps.add(testApp);
  return testApp;
}

/** Signs in and completes the first run, without starting the workers. */
export async function createSignedInApp(options: LaunchOptions = {}): Promise<TestApp> {
  const app = await createTestApp(options);
  await app.account.signIn(app.services.codeHostServer.issueTokens());
  await app.repositorySetup.run();
  expect(app.repositorySetup.state.getState().failure).toBeNull();
  await app.settings.updateSettings(options.settings ?? {});
  await app.account.completeFirstRun();
  return app;
}

async function startApp(app: TestApp): Promise<TestApp> {
  await app.start();
  await app.waitUntilIdle();
  return app;
}

/** Signs in, starts the app and waits for its first backup. */
export async function launchSignedInApp(options: LaunchOptions = {}): Promise<TestApp> {
  return startApp(await createSignedInApp(options));
}

/** Closes `app` and launches it again on the same phone. */
export async function relaunchApp(app: TestApp): Promise<TestApp> {
  await app.close();
  return startApp(await createTestApp({ services: app.services, limits: app.limits }));
}

/** The services of another phone with the same account and clock. */
export function createSecondDeviceServices({ services }: TestApp): TestServices {
  return createTestServices({ codeHostServer: services.codeHostServer, clock: services.clock });
}

export function launchSecondDevice(app: TestApp, options: LaunchOptions = {}): Promise<TestApp> {
  const { services = createSecondDeviceServices(app), limits = app.limits } = options;
  return launchSignedInApp({ ...options, services, limits });
}

/** A signed-in phone with `assets`, whose first backup runs at `start`. */
export async function createPhone(
  assets: FakeAssetInput[],
  options: LaunchOptions = {},
): Promise<TestApp> {
  const app = await createSignedInApp(options);
  for (const asset of assets) app.services.mediaLibrary.addAsset(asset);
  return app;
}

/** A phone that has backed up `assets`. */
export async function launchBackedUpPhone(
  assets: FakeAssetInput[],
  options: LaunchOptions = {},
): Promise<TestApp> {
  return startApp(await createPhone(assets, options));
}

/** Another signed-in phone of the same account, with `assets`. It is not started. */
export function createSecondPhone(
  app: TestApp,
  assets: FakeAssetInput[] = [],
  options: LaunchOptions = {},
): Promise<TestApp> {
  const services = createSecondDeviceServices(app);
  return createPhone(assets, { ...options, services, limits: app.limits });
}
