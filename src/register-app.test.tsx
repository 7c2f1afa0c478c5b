import type { TestServices } from '../test/fakes/create-test-services';
import { createPhotoInputs } from '../test/support/asset-inputs';
import { createPhone } from '../test/support/launch-app';
import { readEntries } from '../test/support/read-library';
import { registerApp } from './register-app';

const PHOTO_COUNT = 2;

/** A process that the system starts for the task, on a signed-in phone with new photos. */
async function launchWithoutInterface(): Promise<TestServices> {
  const previousApp = await createPhone(createPhotoInputs(PHOTO_COUNT));
  const { services } = previousApp;
  await previousApp.close();
  await services.backgroundScheduler.setEnabled(true);
  services.appLifecycle.setInForeground(false);
  registerApp(services);
  return services;
}

/** Resolves when the task has returned. */
async function expireTaskDuringTransfer(services: TestServices): Promise<void> {
  const expiry = new AbortController();
  const push = services.codeHost.holdNextOperation('createCommit');
  const task = services.backgroundScheduler.runTask(expiry.signal);
  await push.reached;
  expiry.abort();
  await task;
}

test('the background task backs up new photos without the interface', async () => {
  const services = await launchWithoutInterface();

  await services.backgroundScheduler.runTask();

  expect(readEntries(services.codeHostServer)).toHaveLength(PHOTO_COUNT);
});

test('a task that expires during a transfer returns without completing it', async () => {
  const services = await launchWithoutInterface();

  await expireTaskDuringTransfer(services);

  expect(readEntries(services.codeHostServer)).toEqual([]);
});

test('the task after an expired one stores each photo once', async () => {
  const services = await launchWithoutInterface();
  await expireTaskDuringTransfer(services);

  await services.backgroundScheduler.runTask();

  expect(readEntries(services.codeHostServer)).toHaveLength(PHOTO_COUNT);
});
