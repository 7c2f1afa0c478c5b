import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { SAMPLE_ALBUMS, SAMPLE_ITEMS } from '../../src/demo/sample-items';
import type { App } from '../../src/domain/create-app';
import type { ItemId } from '../../src/domain/library/library-item';
import { SystemClock } from '../../src/domain/system-clock';
import { NO_RATE_LIMITS } from '../local-github-server/limits';
import { openSignedInApp } from '../phone/open-signed-in-app';
import { PreviewBackend } from '../preview/preview-backend';
import type { WebBundle } from '../preview/web-bundle';

/** The evening of the sample library's latest day. */
export const DEFAULT_START_TIME = '2026-10-17T20:41';

/** Precedes `DEFAULT_START_TIME`, so that no stored time lies in a scenario's future. */
const FIXTURE_TIME = '2026-10-17T20:05';

/**
 * - `signedOut`: a first launch, with the sample library on the phone.
 * - `signedIn`: nothing is backed up, and automatic backup is off.
 * - `backedUp`: everything is backed up, with the sample albums and favourites.
 * - `newPhone`: the same backup, seen from a phone without photos.
 */
export type FixtureName = 'signedOut' | 'signedIn' | 'backedUp' | 'newPhone';

class OffsetClock extends SystemClock {
  private readonly offsetMs: number;

  constructor(startTime: string) {
    super();
    this.offsetMs = Date.parse(startTime) - Date.now();
  }

  override getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }
}

/** Data directories that are built once, and copied for each scenario. */
export class Fixtures {
  private constructor(
    private readonly rootDirectory: string,
    private readonly bundle: WebBundle,
  ) {}

  static async build(rootDirectory: string, bundle: WebBundle): Promise<Fixtures> {
    const fixtures = new Fixtures(rootDirectory, bundle);
    await mkdir(path.join(rootDirectory, 'signedOut'));
    await fixtures.deriveFixture('signedIn', 'signedOut', (backend) =>
      backend.signIn({ autoBackup: false }),
    );
    await fixtures.deriveFixture('backedUp', 'signedIn', backUpSampleLibrary);
    await fixtures.deriveFixture('newPhone', 'backedUp', replacePhone);
    return fixtures;
  }

  /** Starts a backend on a copy of the fixture. `copyName` must be unique. */
  async startBackend(
    name: FixtureName,
    copyName: string,
    startTime = DEFAULT_START_TIME,
  ): Promise<PreviewBackend> {
    const dataDirectory = path.join(this.rootDirectory, copyName);
    await cp(path.join(this.rootDirectory, name), dataDirectory, {
      recursive: true,
      preserveTimestamps: true,
    });
    return PreviewBackend.start({
      bundle: this.bundle,
      dataDirectory,
      clock: new OffsetClock(startTime),
      limits: { ...NO_RATE_LIMITS, pollIntervalMs: 1000, accessTokenLifetimeMs: Infinity },
    });
  }

  private async deriveFixture(
    name: FixtureName,
    baseName: FixtureName,
    change: (backend: PreviewBackend) => Promise<void>,
  ): Promise<void> {
    const backend = await this.startBackend(baseName, name, FIXTURE_TIME);
    try {
      await change(backend);
    } finally {
      await backend.close();
    }
  }
}

/** Runs the app without a page, until `edit` and the work that it causes have finished. */
export async function editLibrary(
  { phone }: PreviewBackend,
  edit: (app: App) => Promise<unknown>,
): Promise<void> {
  const app = await openSignedInApp(phone);
  try {
    await app.start();
    await app.waitUntilIdle();
    await edit(app);
    await app.waitUntilIdle();
  } finally {
    await app.close();
  }
}

export async function findCloudItemIds(app: App, fileNames: string[]): Promise<ItemId[]> {
  const { browser } = app.library;
  const items = await browser.listItems(await browser.listItemIds({ type: 'cloud' }));
  return items.filter(({ fileName }) => fileNames.includes(fileName)).map(({ id }) => id);
}

export async function emptyPhoneLibrary({ sourceDirectory }: PreviewBackend): Promise<void> {
  await rm(sourceDirectory, { recursive: true });
  await mkdir(sourceDirectory);
}

async function backUpSampleLibrary(backend: PreviewBackend): Promise<void> {
  await backend.backUpLibrary({ autoBackup: true });
  await editLibrary(backend, async (app) => {
    const favouriteNames = SAMPLE_ITEMS.filter((item) => item.isFavourite).map(
      (item) => item.fileName,
    );
    await app.editor.setFavourite(await findCloudItemIds(app, favouriteNames), true);
    for (const { name, fileNames, coverFileName } of SAMPLE_ALBUMS) {
      const albumId = await app.editor.createAlbum(name);
      await app.editor.addToAlbum(albumId, await findCloudItemIds(app, fileNames));
      for (const coverId of await findCloudItemIds(app, [coverFileName])) {
        await app.editor.setAlbumCover(albumId, coverId);
      }
    }
  });
}

async function replacePhone(backend: PreviewBackend): Promise<void> {
  await editLibrary(backend, (app) => app.signOut());
  await emptyPhoneLibrary(backend);
  await editLibrary(backend, (app) => app.cloudLibrary.sync());
}
