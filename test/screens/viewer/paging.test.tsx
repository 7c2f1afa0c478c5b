import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { NEIGHBOUR_COUNT } from '../../../src/screens/viewer/paging/cursor';
import { listFileNames, listItems, readEntries } from '../../support/read-library';
import { createTestApp } from '../../support/launch-app';
import { pressControl, renderWithServices, waitUntilSettled } from '../render-with-services';
import {
  createDailyPhotos,
  createPhotoOfDay,
  findPage,
  getCurrentDay,
  isViewerOpen,
  openSettledItem,
  performGesture,
  renderCloudLibrary,
  renderPhoneLibrary,
  runPageAction,
} from './viewer-driver';

const PHONE = { type: 'phone' } as const;
const CLOUD = { type: 'cloud' } as const;
const TRASH = { type: 'trash' } as const;

// The presets' default font scale is 2, at which the filmstrip is hidden.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('paging', () => {
  test.each([
    ['a fling to the left', { translationX: -60, velocityX: -900 }, 1],
    ['a fling to the right', { translationX: 60, velocityX: 900 }, 3],
    ['a slow drag past the middle', { translationX: -250, velocityX: 0 }, 1],
    ['a short slow drag', { translationX: -60, velocityX: 0 }, 2],
  ])('settles on the expected page after %s', async (_, event, expectedDay) => {
    await openSettledItem(await renderPhoneLibrary(createDailyPhotos(3)), PHONE, 1);

    await performGesture('viewer-pan', { translationY: 0, ...event });

    expect(await getCurrentDay()).toBe(expectedDay);
  });

  test('offers no "Previous" action on the first item', async () => {
    await openSettledItem(await renderPhoneLibrary(createDailyPhotos(2)), PHONE);

    expect((await findPage()).props.accessibilityActions).toEqual([
      { name: 'next', label: 'Next' },
    ]);
  });

  test('pages beyond the items that were loaded at first', async () => {
    const stepCount = NEIGHBOUR_COUNT + 3;
    const olderPhotos = Array.from({ length: stepCount }, (_, index) => ({
      createdAtMs: Date.UTC(2026, 2, 2, 12, index),
    }));
    const app = await renderPhoneLibrary([...olderPhotos, createPhotoOfDay(1)], {
      autoBackup: false,
    });
    await openSettledItem(app, PHONE);

    for (let step = 0; step < stepCount; step += 1) await runPageAction('next');

    expect(await getCurrentDay()).toBe(1);
  });

  test('jumps to a tapped filmstrip thumbnail', async () => {
    await openSettledItem(await renderPhoneLibrary(createDailyPhotos(4)), PHONE);

    await performGesture('filmstrip-tap', { x: 275 });

    expect(await getCurrentDay()).toBe(2);
  });

  test('moves to the next favourite when its item is unfavourited', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(3));
    const itemIds = await app.library.browser.listItemIds(CLOUD);
    await waitUntilSettled(app, () => app.editor.setFavourite(itemIds, true));
    await openSettledItem(app, { type: 'favourites' }, 1);

    await pressControl('Favourite');
    await waitUntilSettled(app);

    expect(await getCurrentDay()).toBe(1);
  });

  test('stays on its item when a newer photo arrives', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(3));
    await openSettledItem(app, PHONE, 1);

    await waitUntilSettled(app, () => app.services.mediaLibrary.addAsset(createPhotoOfDay(9)));

    expect(await getCurrentDay()).toBe(2);
  });

  test('moves to the next item when its photo is deleted from the phone', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(3));
    await openSettledItem(app, PHONE);
    await runPageAction('next');
    const [, { assetId }] = await listItems(app, PHONE);

    await waitUntilSettled(app, () => app.services.mediaLibrary.removeAsset(String(assetId)));
    await waitUntilSettled(app);

    expect(await getCurrentDay()).toBe(1);
  });

  test.each([
    [200, false],
    [60, true],
  ])('after a downward drag of %d, open is %s', async (translationY, isOpen) => {
    await openSettledItem(await renderPhoneLibrary(createDailyPhotos(1)), PHONE);

    await performGesture('viewer-pan', { translationX: 0, translationY, velocityY: 0 });

    expect(isViewerOpen()).toBe(isOpen);
  });

  test('hides the bars on a tap', async () => {
    await openSettledItem(await renderPhoneLibrary(createDailyPhotos(1)), PHONE);

    await performGesture('viewer-tap');

    expect(screen.queryByRole('button', { name: 'Favourite' })).not.toBeOnTheScreen();
  });
});

describe('links', () => {
  test.each([
    ['an invalid collection', '{"type":', 'Nothing at this link'],
    ['an unknown item', '{"type":"phone"}', 'This item is no longer here'],
  ])('explains %s', async (_, collection, expectedText) => {
    await renderPhoneLibrary(createDailyPhotos(1));

    await act(() =>
      router.push({ pathname: '/viewer', params: { collection, itemId: 'phone:x' } }),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('"Favourite" is stored in the repository', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(1));
    await openSettledItem(app, PHONE);

    await pressControl('Favourite');
    await screen.findByRole('button', { name: 'Favourite', selected: true });
    await waitUntilSettled(app, () => app.cloudLibrary.refresh());

    expect(readEntries(app.services.codeHostServer)).toMatchObject([{ favourite: true }]);
  });

  test('"Add to album" adds the current item', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(2));
    const albumId = await app.editor.createAlbum('Zürich');
    await openSettledItem(app, PHONE, 1);

    await pressControl('Add to album');
    await pressControl(/^Zürich/);
    await waitUntilSettled(app);

    expect(await listFileNames(app, { type: 'album', albumId })).toEqual(['day-1.jpg']);
  });

  test('"Share" offers the file under its own name', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    await openSettledItem(app, CLOUD);

    await pressControl('Share');
    await waitUntilSettled(app);

    expect(app.services.systemUi.sharedPathLists).toEqual([[expect.stringMatching(/day-1\.jpg$/)]]);
  });

  test('"Save to phone" restores a cloud item', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    await openSettledItem(app, CLOUD);

    await pressControl('More');
    await pressControl('Save to phone');
    await screen.findByText(/^Saving 1 item/);
    await waitUntilSettled(app, () => app.restore.waitUntilIdle());

    expect(await listFileNames(app, PHONE)).toEqual(['day-1.jpg']);
  });

  test.each([
    ['the next item', 1, 1],
    ['the previous item, from the last one', 2, 2],
  ])('"Move to Trash" moves on to %s', async (_, index, expectedDay) => {
    const app = await renderPhoneLibrary(createDailyPhotos(3));
    await openSettledItem(app, CLOUD, index);

    await pressControl('More');
    await pressControl('Move to Trash');
    await waitUntilSettled(app);

    expect(await getCurrentDay()).toBe(expectedDay);
  });

  test('closes when "Restore" empties the trash', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(1));
    const [{ id }] = await listItems(app, CLOUD);
    await waitUntilSettled(app, () => app.editor.moveToTrash([id]));
    await openSettledItem(app, TRASH);

    await pressControl('Restore');
    await waitUntilSettled(app);

    expect(isViewerOpen()).toBe(false);
  });

  test('"Delete" removes a trashed item after confirmation', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(2));
    const itemIds = await app.library.browser.listItemIds(CLOUD);
    await waitUntilSettled(app, () => app.editor.moveToTrash(itemIds));
    await openSettledItem(app, TRASH);

    await pressControl('Delete');
    await pressControl('Delete permanently');
    await waitUntilSettled(app);

    expect(await listFileNames(app, TRASH)).toEqual(['day-1.jpg']);
  });

  test('the demo offers to sign in instead of editing', async () => {
    await renderWithServices(await createTestApp());
    await pressControl('Try the demo');
    const [tile] = await screen.findAllByRole('button', { name: /^Photo,/ });
    await fireEvent.press(tile);

    await pressControl('Favourite');

    expect(await screen.findByText('Sign in to use this')).toBeOnTheScreen();
  });
});
