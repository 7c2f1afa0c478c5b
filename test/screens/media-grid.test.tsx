import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { reportViewedItem } from '../../src/screens/media-grid/viewer-link';
import { formatMonth } from '../../src/ui/format/dates';
import { createPhone, type TestApp } from '../support/launch-app';
import {
  BEACH,
  findTile,
  FOREST,
  getTiles,
  HARBOUR,
  listShownPhotos,
  PHOTOS,
  selectPhotos,
  type Photo,
} from './grid-fixtures';
import {
  pressControl,
  renderSettled,
  waitUntilLoaded,
  waitUntilSettled,
} from './render-with-services';

const DAY_MS = 86_400_000;
const VIEWPORT = { width: 390, height: 700 };
/** Inside the first and the second row of tiles, which are 130 wide. */
const FIRST_ROW_Y = 140;
const SECOND_ROW_Y = 270;

beforeAll(() => Dimensions.set({ window: { ...VIEWPORT, scale: 3, fontScale: 1 } }));

/** Newest first, starting on 14 June 2026. */
function createPhotos(dayCount: number, photosPerDay: number): Photo[] {
  return Array.from({ length: dayCount * photosPerDay }, (_, index) => ({
    fileName: `${index}.jpg`,
    createdAtMs:
      BEACH.createdAtMs -
      Math.floor(index / photosPerDay) * DAY_MS -
      (index % photosPerDay) * 60_000,
  }));
}

async function renderGrid(photos: Photo[]): Promise<TestApp> {
  const app = await renderSettled(await createPhone(photos, { settings: { autoBackup: false } }));
  await findTile(photos[0] as Photo);
  return app;
}

/** Acts as the native scroll view: it reports each offset that the grid scrolls to. */
async function followScrolling(app: TestApp, scroll: () => unknown): Promise<void> {
  const scrollTo = jest.mocked(
    jest.requireMock('react-native/Libraries/Components/ScrollView/ScrollView').default.prototype
      .scrollTo,
  );
  scrollTo.mockClear();
  await scroll();
  await waitUntilSettled(app);
  const contentSize = { width: VIEWPORT.width, height: 1e6 };
  const grid = screen.getByTestId('media-grid');
  await fireEvent(grid, 'layout', { nativeEvent: { layout: VIEWPORT } });
  await fireEvent(grid, 'contentSizeChange', contentSize.width, contentSize.height);
  await fireEvent.scroll(grid, {
    nativeEvent: {
      contentOffset: { x: 0, y: scrollTo.mock.lastCall[0].y },
      contentSize,
      layoutMeasurement: VIEWPORT,
    },
  });
  await waitUntilLoaded(app);
}

async function startDrag(...points: { x: number; y: number }[]): Promise<() => Promise<void>> {
  const drag = createGestureController('drag-selection');
  await act(() => {
    drag.begin(points[0]);
    drag.activate(points[0]);
  });
  for (const point of points.slice(1)) await act(() => drag.update(point));
  return async () => act(() => drag.end());
}

/** Returns a function that lists the tiles that have rendered since. */
function recordTileRenders(app: TestApp): () => string[] {
  const getThumbnail = jest.spyOn(app.library.mediaSources, 'getAvailableThumbnail');
  return () => [...new Set(getThumbnail.mock.calls.map(([item]) => item.fileName))];
}

describe('selection', () => {
  test('replaces the tabs with the action bar', async () => {
    await renderGrid(PHOTOS);

    await selectPhotos(BEACH);

    expect(screen.getByRole('button', { name: 'Add to album' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Albums')).not.toBeOnTheScreen();
  });

  test('counts the tapped tiles', async () => {
    await renderGrid(PHOTOS);

    await selectPhotos(BEACH, FOREST);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test("starts from the screen reader's Select action", async () => {
    await renderGrid(PHOTOS);

    await fireEvent(await findTile(BEACH), 'accessibilityAction', {
      nativeEvent: { actionName: 'select' },
    });

    expect(await findTile(BEACH)).toBeSelected();
  });

  test('selects a whole day, including items that are not loaded', async () => {
    await renderGrid(createPhotos(1, 500));
    await selectPhotos(BEACH);

    await pressControl('Select all, Yesterday');

    expect(screen.getByText('500 selected')).toBeOnTheScreen();
  });

  test('deselects a whole day', async () => {
    await renderGrid(PHOTOS);
    await selectPhotos(BEACH, HARBOUR, FOREST);

    await pressControl('Deselect all, Yesterday');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('ends on Cancel', async () => {
    await renderGrid(PHOTOS);
    await selectPhotos(BEACH);

    await pressControl('Cancel selection');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test('ends on the hardware Back button, which only Android has', async () => {
    await renderGrid(PHOTOS);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectPhotos(BEACH);

    await act(() => addListener.mock.calls.forEach(([, listener]) => listener({} as never)));

    expect(screen.queryAllByText('1 selected')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });
});

describe('drag selection', () => {
  const START = { x: 190, y: FIRST_ROW_Y };

  test('selects every item between the long press and the finger', async () => {
    await renderGrid(createPhotos(1, 9));

    await startDrag(START, { x: 320, y: SECOND_ROW_Y });

    expect(await screen.findByText('5 selected')).toBeOnTheScreen();
  });

  test('deselects items when the finger moves back', async () => {
    const app = await renderGrid(createPhotos(1, 9));

    await startDrag(START, { x: 320, y: SECOND_ROW_Y }, { x: 320, y: FIRST_ROW_Y });
    await waitUntilSettled(app);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('does not start on a header', async () => {
    const app = await renderGrid(createPhotos(1, 9));

    await startDrag({ x: 190, y: 20 }, START);
    await waitUntilSettled(app);

    expect(screen.queryByText(/selected$/)).not.toBeOnTheScreen();
  });

  test('scrolls to the last item while the finger rests at the bottom edge', async () => {
    await renderGrid(createPhotos(1, 30));

    const endDrag = await startDrag({ x: 60, y: FIRST_ROW_Y }, { x: 320, y: VIEWPORT.height });

    expect(await screen.findByText('30 selected')).toBeOnTheScreen();
    await endDrag();
  });
});

describe('pinch', () => {
  test('saves the new number of columns', async () => {
    const app = await renderGrid(PHOTOS);
    const pinch = createGestureController('grid-pinch');

    await waitUntilSettled(app, () => {
      pinch.begin();
      pinch.activate({ scale: 1, focalX: 0, focalY: 0 });
      pinch.end({ scale: 0.75 });
    });

    expect(app.settings.state.getState().gridColumnOffset).toBe(1);
  });

  test('sizes the tiles for the saved number of columns', async () => {
    await renderSettled(await createPhone(PHOTOS, { settings: { gridColumnOffset: 1 } }));

    expect(await findTile(BEACH)).toHaveStyle({ width: 96, height: 96 });
  });
});

describe('a long grid', () => {
  const photos = createPhotos(100, 6);
  const oldestPhoto = photos.at(-1) as Photo;

  async function dragScrubberToEnd(): Promise<void> {
    const drag = createGestureController('date-scrubber');
    await act(() => {
      drag.begin({ absoluteY: 0 });
      drag.activate({ absoluteY: 0 });
      drag.update({ absoluteY: VIEWPORT.height });
    });
  }

  test('mounts only the tiles near the first screen', async () => {
    await renderGrid(photos);

    expect(getTiles().length).toBeLessThanOrEqual(24);
  });

  test('jumps to the oldest photo when the scrubber reaches the bottom', async () => {
    const app = await renderGrid(photos);

    await followScrolling(app, dragScrubberToEnd);

    expect(listShownPhotos([oldestPhoto])).toEqual([oldestPhoto]);
  });

  test('names the month beside the dragged scrubber', async () => {
    await renderGrid(photos);

    await dragScrubberToEnd();

    expect(await screen.findByText(formatMonth('2026-03'))).toBeOnTheScreen();
  });

  test("moves by one month on the screen reader's adjustment", async () => {
    await renderGrid(photos);
    const scrubber = screen.getByRole('slider', { name: 'Date' });

    await fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(scrubber).toHaveAccessibilityValue({ text: formatMonth('2026-05') });
  });

  test('scrolls to the item that the Viewer shows', async () => {
    const app = await renderGrid(photos);

    await followScrolling(app, () =>
      reportViewedItem({ type: 'phone' }, `phone:asset-${photos.length}`),
    );

    expect(listShownPhotos([oldestPhoto])).toEqual([oldestPhoto]);
  });
});

test('a short grid has no scrubber', async () => {
  await renderGrid(PHOTOS);

  expect(screen.queryByRole('slider')).not.toBeOnTheScreen();
});

describe('rendering', () => {
  function setUploadProgress(app: TestApp, fraction: number): Promise<void> {
    return waitUntilSettled(app, () =>
      app.backup.activity.setState({ uploadProgress: new Map([['asset-2', fraction]]) }),
    );
  }

  test('renders one tile when its upload starts', async () => {
    const app = await renderGrid(PHOTOS);
    const listRenderedTiles = recordTileRenders(app);

    await setUploadProgress(app, 0);

    expect(listRenderedTiles()).toEqual(['harbour.jpg']);
  });

  test('renders no thumbnail as an upload advances', async () => {
    const app = await renderGrid(PHOTOS);
    await setUploadProgress(app, 0.1);
    const listRenderedTiles = recordTileRenders(app);

    await setUploadProgress(app, 0.5);

    expect(listRenderedTiles()).toEqual([]);
  });

  test('renders one tile when its backup state changes', async () => {
    const app = await renderGrid(PHOTOS);
    const listRenderedTiles = recordTileRenders(app);

    await waitUntilSettled(app, () => app.backup.requestUpload(['asset-2']));

    expect(listRenderedTiles()).toEqual(['harbour.jpg']);
  });

  test('renders one tile when it joins a selection', async () => {
    const app = await renderGrid(PHOTOS);
    await selectPhotos(BEACH);
    const listRenderedTiles = recordTileRenders(app);

    await fireEvent.press(await findTile(HARBOUR));

    expect(listRenderedTiles()).toEqual(['harbour.jpg']);
  });
});
