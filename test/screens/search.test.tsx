import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatMonth } from '../../src/ui/format/dates';
import { createPhone, createSecondPhone, type TestApp } from '../support/launch-app';
import {
  BEACH,
  createAlbum,
  createBackedUpPhone,
  createPhoto,
  FOREST,
  getCloudIds,
  getTiles,
  HARBOUR,
  listShownPhotos,
  PHOTOS,
  renderDemo,
} from './grid-fixtures';
import {
  pressAndSettle,
  pressControl,
  renderSettled,
  waitUntilLoaded,
} from './render-with-services';

const VIDEO = createPhoto('surf.mov', '2025-05-03T15:00');
const LIVE_PHOTO = createPhoto('fountain.jpg', '2019-08-20T11:00', {
  pairedVideo: new TextEncoder().encode('motion'),
});
const NEW_PHOTO = createPhoto('breakfast.jpg', '2026-06-15T08:00');
const LIBRARY = [NEW_PHOTO, BEACH, HARBOUR, VIDEO, FOREST, LIVE_PHOTO];

/**
 * `NEW_PHOTO` is not backed up, `HARBOUR` is a favourite, and `FOREST` is in the album "Zürich".
 */
async function renderOfflineSearch(): Promise<TestApp> {
  const app = await createBackedUpPhone(LIBRARY.slice(1), async (phone) => {
    await phone.editor.setFavourite(await getCloudIds(phone, [HARBOUR]), true);
    await createAlbum(phone, 'Zürich', [FOREST]);
  });
  app.services.networkMonitor.setConnectionType('offline');
  app.services.mediaLibrary.addAsset(NEW_PHOTO);
  return renderSettled(app, '/search');
}

async function typeSearch(app: TestApp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByPlaceholderText('Date, album or file name'), text);
  await waitUntilLoaded(app);
}

test.each([
  ['may 2024', [FOREST]],
  ['2019', [LIVE_PHOTO]],
  ['3 May', [VIDEO, FOREST]],
  ['zurich', [FOREST]],
  ['HARB', [HARBOUR]],
])('finds "%s" while offline', async (text, expectedPhotos) => {
  const app = await renderOfflineSearch();

  await typeSearch(app, text);

  expect(listShownPhotos(LIBRARY)).toEqual(expectedPhotos);
});

test.each([
  ['Videos', VIDEO],
  ['Favourites', HARBOUR],
  ['Live Photos', LIVE_PHOTO],
  ['Not backed up', NEW_PHOTO],
])('filters by %s', async (filter, expectedPhoto) => {
  const app = await renderOfflineSearch();

  await pressAndSettle(app, filter);

  expect(listShownPhotos(LIBRARY)).toEqual([expectedPhoto]);
});

test('combines text with a filter', async () => {
  const app = await renderOfflineSearch();
  await typeSearch(app, '3 May');

  await pressAndSettle(app, 'Videos');

  expect(listShownPhotos(LIBRARY)).toEqual([VIDEO]);
});

test('finds an item that is only in the cloud', async () => {
  const app = await renderSettled(
    await createSecondPhone(await createBackedUpPhone(PHOTOS)),
    '/search',
  );

  await typeSearch(app, 'forest');

  expect(listShownPhotos()).toEqual([FOREST]);
});

test('counts the results', async () => {
  const app = await renderOfflineSearch();

  await typeSearch(app, '2026');

  expect(screen.getByText('3 results')).toBeOnTheScreen();
});

test('suggests what to type when nothing matches', async () => {
  const app = await renderOfflineSearch();

  await typeSearch(app, "100% 'nothing'");

  expect(screen.getByText(/^Try a date such as/)).toBeOnTheScreen();
});

test('offers to clear the filters that hide every result', async () => {
  const app = await renderOfflineSearch();
  await typeSearch(app, 'beach');
  await pressAndSettle(app, 'Videos');

  await pressAndSettle(app, 'Clear filters');

  expect(listShownPhotos(LIBRARY)).toEqual([BEACH]);
});

test('offers to try again when the search fails', async () => {
  const app = await renderOfflineSearch();
  jest.spyOn(app.database, 'selectRows').mockRejectedValue(new Error('The database is locked'));

  await typeSearch(app, 'beach');

  expect(screen.getByText("Couldn't search your library")).toBeOnTheScreen();
});

describe('suggestions', () => {
  test.each([
    [`${formatMonth('2024-05')}, 1 item`, FOREST],
    ['2025', VIDEO],
    ['Zürich, 1 item', FOREST],
  ])('"%s" leads to its items', async (suggestion, expectedPhoto) => {
    const app = await renderOfflineSearch();

    await pressAndSettle(app, suggestion);

    expect(listShownPhotos(LIBRARY)).toEqual([expectedPhoto]);
  });

  test('return when the text is cleared', async () => {
    const app = await renderOfflineSearch();
    await typeSearch(app, 'beach');

    await pressControl('Clear search');

    expect(await screen.findByText('Recent months')).toBeOnTheScreen();
  });

  test('are replaced by a message in an empty library', async () => {
    await renderSettled(await createPhone([]), '/search');

    expect(screen.getByText('Nothing to search yet')).toBeOnTheScreen();
  });
});

test("finds the demo's videos from the Timeline", async () => {
  await renderDemo();
  await pressControl('Search');

  await pressControl('Videos');

  await waitFor(() => expect(getTiles()).toHaveLength(2));
});
