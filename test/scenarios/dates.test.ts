import { createFakeVideo } from '../fakes/create-fake-video';
import { createTestImage } from '../fakes/create-test-image';
import type { FakeAssetInput } from '../fakes/fake-media-library';
import { runBackup } from '../support/backup-fixtures';
import { createPhone, launchBackedUpPhone, type TestApp } from '../support/launch-app';
import { getEntry, listBadges, listItems } from '../support/read-library';

async function listDays(app: TestApp, type: 'phone' | 'cloud'): Promise<string[]> {
  return (await listItems(app, { type })).map(({ day }) => day);
}

async function createLisbonPhoto(time: string): Promise<FakeAssetInput> {
  const exif = { IFD2: { DateTimeOriginal: `2025:07:10 ${time}`, OffsetTimeOriginal: '+01:00' } };
  const bytes = await createTestImage().withExif(exif).jpeg().toBuffer();
  return { bytes, createdAtMs: Date.parse(`2025-07-10T${time}+01:00`) };
}

describe('photos from one day in Lisbon, on a phone set to Auckland', () => {
  async function backUpPhotos(): Promise<TestApp> {
    const app = await createPhone(
      await Promise.all(['09:00:00', '21:00:00'].map(createLisbonPhoto)),
    );
    app.services.clock.setTimeZone('Pacific/Auckland');
    await runBackup(app);
    return app;
  }

  test.each(['phone', 'cloud'] as const)('share one day in the %s grid', async (type) => {
    const app = await backUpPhotos();

    expect(await listDays(app, type)).toEqual(['2025-07-10', '2025-07-10']);
  });

  test('keep that day when a later scan finds one modified', async () => {
    const app = await backUpPhotos();
    await app.backup.pause();

    app.services.mediaLibrary.modifyAsset('asset-2', { modifiedAtMs: Date.parse('2026-01-01') });
    await app.waitUntilIdle();

    expect(await listDays(app, 'phone')).toEqual(['2025-07-10', '2025-07-10']);
  });
});

describe('a video recorded at 21:15 at UTC-7 on the last day of a month', () => {
  const video = {
    fileName: 'CLIP.MOV',
    bytes: createFakeVideo({ creationDate: '2025-03-31T21:15:00-0700' }),
    createdAtMs: Date.parse('2025-04-01T04:15:00Z'),
  };

  test('is shown on that day', async () => {
    const app = await launchBackedUpPhone([video]);

    expect(await listDays(app, 'cloud')).toEqual(['2025-03-31']);
  });

  test('is stored in that month', async () => {
    const app = await launchBackedUpPhone([video]);

    expect(getEntry(app, 'CLIP.MOV').path).toMatch(/^media\/2025\/03\//);
  });
});

test('dates a messenger image without metadata by its name', async () => {
  const app = await launchBackedUpPhone([
    { fileName: 'IMG-20230417-WA0004.jpg', createdAtMs: null },
  ]);

  expect(await listDays(app, 'cloud')).toEqual(['2023-04-17']);
});

describe.each([0, null, 9e15])('an item whose capture time is %s', (createdAtMs) => {
  const photo = { createdAtMs, modifiedAtMs: Date.parse('2024-02-03T10:00:00Z') };

  test('is shown on the day of its modification', async () => {
    const app = await launchBackedUpPhone([photo]);

    expect(await listDays(app, 'phone')).toEqual(['2024-02-03']);
  });

  test('is backed up', async () => {
    const app = await launchBackedUpPhone([photo]);

    expect(await listBadges(app)).toEqual(['done']);
  });
});
