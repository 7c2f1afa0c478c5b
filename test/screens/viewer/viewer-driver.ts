import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { Collection } from '../../../src/domain/library/collection';
import { openViewer } from '../../../src/screens/media-grid/viewer-link';
import type { FakeAssetInput } from '../../fakes/fake-media-library';
import {
  createPhone,
  createSecondPhone,
  launchBackedUpPhone,
  type LaunchOptions,
  type TestApp,
} from '../../support/launch-app';
import { listItems } from '../../support/read-library';
import { renderSettled, waitUntilSettled } from '../render-with-services';

/** One photo for each day of March 2026 from `lastDay` back to the 1st. */
export function createDailyPhotos(lastDay: number): FakeAssetInput[] {
  return Array.from({ length: lastDay }, (_, index) => createPhotoOfDay(lastDay - index));
}

export function createPhotoOfDay(day: number): FakeAssetInput {
  return { fileName: `day-${day}.jpg`, createdAtMs: Date.UTC(2026, 2, day, 12) };
}

/** Renders a phone that has `assets`. */
export async function renderPhoneLibrary(
  assets: FakeAssetInput[],
  settings?: LaunchOptions['settings'],
): Promise<TestApp> {
  return renderSettled(await createPhone(assets, { settings }));
}

/** Renders an empty phone whose account holds `assets`, which another phone backed up. */
export async function renderCloudLibrary(assets: FakeAssetInput[]): Promise<TestApp> {
  const firstApp = await launchBackedUpPhone(assets);
  await firstApp.close();
  return renderSettled(await createSecondPhone(firstApp));
}

/** Opens the Viewer without waiting for its downloads. */
export async function openItem(app: TestApp, collection: Collection, index = 0): Promise<void> {
  const items = await listItems(app, collection);
  await act(() => openViewer(collection, items[index].id));
  await findPage();
}

export async function openSettledItem(
  app: TestApp,
  collection: Collection,
  index = 0,
): Promise<void> {
  await openItem(app, collection, index);
  await waitUntilSettled(app);
}

export function findPage(): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('img', { name: /^(Photo|Video|Live Photo),/ });
}

/** The day of the month in the current page's label. */
export async function getCurrentDay(): Promise<number> {
  return Number(/\b\d{1,2}\b/.exec((await findPage()).props['aria-label'])?.[0]);
}

export function isViewerOpen(): boolean {
  return router.canGoBack();
}

export async function runPageAction(actionName: 'next' | 'previous'): Promise<void> {
  await fireEvent(await findPage(), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Performs a whole gesture, whose one update and end carry `event`. */
export async function performGesture(
  testId: string,
  event: Record<string, number> = {},
): Promise<void> {
  await act(async () => {
    const gesture = createGestureController(testId);
    gesture.begin(event);
    gesture.activate(event);
    gesture.update(event);
    gesture.end(event);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** The bytes of a `file:` source that the app's file store holds. */
export async function readSource(app: TestApp, uri: string): Promise<Uint8Array> {
  const { fileStore } = app.services;
  const [path] = fileStore.listPaths().filter((candidate) => fileStore.getUri(candidate) === uri);
  return Uint8Array.from(await fileStore.readBytes(path));
}
