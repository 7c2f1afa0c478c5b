import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import { launchSignedInApp, type TestApp } from '../../../test/support/launch-app';
import { createServicesWithLibrary, toCloudItemId } from '../../../test/support/seed-library';
import type { Collection, SortKey } from './collection';

const CLOUD: Collection = { type: 'cloud' };
const ENTRIES = [7, 6, 5, 4, 3, 2, 1].map((day) =>
  createManifestEntry({ fileName: `${day}`, takenAt: `2024-05-0${day}T10:00:00.000Z` }),
);
const ITEM_IDS = ENTRIES.map(toCloudItemId);

function launchLibrary(): Promise<TestApp> {
  return launchSignedInApp({ services: createServicesWithLibrary(ENTRIES) });
}

async function loadNeighbourhood(
  app: TestApp,
  anchorId: string,
  lastSortKey?: SortKey,
  collection = CLOUD,
) {
  const { items, anchorIndex } = await app.library.browser
    .queryNeighbourhood(collection, anchorId, { neighbourCount: 2, lastSortKey })
    .load();
  return { fileNames: items.map((item) => item.fileName), anchorIndex };
}

test.each([
  [0, ['7', '6', '5'], 0],
  [3, ['6', '5', '4', '3', '2'], 2],
  [6, ['3', '2', '1'], 2],
])('loads the items around index %d', async (index, fileNames, anchorIndex) => {
  const app = await launchLibrary();

  expect(await loadNeighbourhood(app, ITEM_IDS[index] ?? '')).toEqual({ fileNames, anchorIndex });
});

test('gives the index of the next item when the anchor has left the collection', async () => {
  const app = await launchLibrary();
  const anchorId = ITEM_IDS[3] ?? '';

  await app.editor.moveToTrash([anchorId]);

  expect(await loadNeighbourhood(app, anchorId)).toEqual({
    fileNames: ['6', '5', '3', '2', '1'],
    anchorIndex: 2,
  });
});

test('locates an item that no longer exists by its last sort key', async () => {
  const app = await launchLibrary();
  const lastSortKey = { id: 'cloud:absent', day: '2024-05-02', takenAtMs: Date.UTC(2024, 4, 2) };

  expect(await loadNeighbourhood(app, lastSortKey.id, lastSortKey)).toEqual({
    fileNames: ['3', '2', '1'],
    anchorIndex: 2,
  });
});

test('merges the phone and the cloud in order', async () => {
  const services = createServicesWithLibrary(ENTRIES);
  const { id } = services.mediaLibrary.addAsset({
    fileName: 'phone.jpg',
    createdAtMs: Date.UTC(2024, 4, 4, 15),
  });
  const app = await launchSignedInApp({ services, settings: { autoBackup: false } });

  const { fileNames } = await loadNeighbourhood(app, `phone:${id}`, undefined, {
    type: 'search',
    text: '2024',
    filters: [],
  });

  expect(fileNames).toEqual(['6', '5', 'phone.jpg', '4', '3']);
});
