import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ItemId } from '../../src/domain/library/library-item';
import { formatDateTime } from '../../src/ui/format/dates';
import type { FakeAssetInput } from '../fakes/fake-media-library';
import { createTestApp, launchBackedUpPhone, type TestApp } from '../support/launch-app';
import { listItems } from '../support/read-library';
import { pressControl, renderWithServices, waitUntilLoaded } from './render-with-services';

type Element = ReturnType<typeof screen.getByRole>;

export interface Photo extends FakeAssetInput {
  fileName: string;
  createdAtMs: number;
}

export function createPhoto(fileName: string, time: string, fields: FakeAssetInput = {}): Photo {
  return { ...fields, fileName, createdAtMs: Date.parse(`${time}Z`) };
}

// Newest first. The fake clock starts on 15 June 2026.
export const BEACH = createPhoto('beach.jpg', '2026-06-14T18:00');
export const HARBOUR = createPhoto('harbour.jpg', '2026-06-14T09:00');
export const FOREST = createPhoto('forest.jpg', '2024-05-03T10:12');
export const PHOTOS = [BEACH, HARBOUR, FOREST];

const TILE_NAME = /^(Photo|Live Photo|Video), /;

/** A phone that has backed up `photos` and saved the edits of `edit`. It is not started. */
export async function createBackedUpPhone(
  photos: Photo[],
  edit?: (app: TestApp) => Promise<unknown>,
): Promise<TestApp> {
  const app = await launchBackedUpPhone(photos);
  await edit?.(app);
  await app.waitUntilIdle();
  await app.close();
  return createTestApp({ services: app.services });
}

export async function getCloudIds(app: TestApp, photos: Photo[]): Promise<ItemId[]> {
  const items = await listItems(app, { type: 'cloud' });
  return items
    .filter((item) => photos.some((photo) => photo.fileName === item.fileName))
    .map((item) => item.id);
}

export async function createAlbum(
  app: TestApp,
  name: string,
  photos: Photo[] = [],
): Promise<string> {
  const albumId = await app.editor.createAlbum(name);
  await app.editor.addToAlbum(albumId, await getCloudIds(app, photos));
  return albumId;
}

export async function renderDemo(): Promise<TestApp> {
  const app = await createTestApp();
  await renderWithServices(app);
  await pressControl('Try the demo');
  await screen.findAllByRole('button', { name: TILE_NAME });
  return app;
}

export function formatPhotoTime({ createdAtMs }: Photo): string {
  return formatDateTime({ takenAtMs: createdAtMs, utcOffsetMinutes: 0 });
}

export function findTile(photo: Photo): Promise<Element> {
  const time = formatPhotoTime(photo).replace(/\s/g, '\\s');
  return screen.findByRole('button', { name: new RegExp(`${TILE_NAME.source}(.*, )?${time}`) });
}

export function getTiles(): Element[] {
  return screen.queryAllByRole('button', { name: TILE_NAME });
}

/** Those of `photos` that have a tile, in the order of the grid. */
export function listShownPhotos(photos = PHOTOS): Photo[] {
  return getTiles().flatMap((tile) =>
    photos.filter((photo) => tile.props.accessibilityLabel.includes(formatPhotoTime(photo))),
  );
}

/** Enters selection with a long press on the first photo, then taps the others. */
export async function selectPhotos(firstPhoto: Photo, ...otherPhotos: Photo[]): Promise<void> {
  await fireEvent(await findTile(firstPhoto), 'longPress');
  for (const photo of otherPhotos) await fireEvent.press(await findTile(photo));
}

export async function pullToRefresh(app: TestApp, testId = 'media-grid'): Promise<void> {
  await act(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
  await waitUntilLoaded(app);
}

export async function selectFirstTile(): Promise<void> {
  const [tile] = await screen.findAllByRole('button', { name: TILE_NAME });
  await fireEvent(tile as Element, 'longPress');
}

export async function chooseAlbumOption(name: string): Promise<void> {
  await pressControl('Album options');
  await pressControl(name);
}

/** The pictures that the thumbnails have been given, without the placeholders. */
export function listThumbnailUris(): string[] {
  return screen
    .queryAllByTestId('thumbnail')
    .flatMap((image) => image.props.source.map(({ uri }: { uri: string }) => uri));
}
