import type { Album, AlbumsFile, Manifest } from '../../src/domain/cloud-library/index-files';
import type { ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import type { App } from '../../src/domain/create-app';
import type { Collection } from '../../src/domain/library/collection';
import type { LibraryItem } from '../../src/domain/library/library-item';
import type { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';

export function readManifest(server: FakeCodeHostServer): Manifest {
  return server.getRepository().readJson('manifest.json') as Manifest;
}

/** The latest record for each hash in the repository, read without the app. */
export function readEntries(server: FakeCodeHostServer): ManifestEntry[] {
  const manifest = readManifest(server);
  const segments = manifest.segments.map((path) => server.getRepository().readJson(path));
  const entries = [...(segments as Manifest[]), manifest].flatMap(
    (file) => file.entries as ManifestEntry[],
  );
  return [...new Map(entries.map((entry) => [entry.hash, entry])).values()];
}

export function readAlbums(server: FakeCodeHostServer): Album[] {
  return (server.getRepository().readJson('albums.json') as AlbumsFile).albums as Album[];
}

/** The items that a grid shows, newest first. */
export async function listItems(app: App, collection: Collection): Promise<LibraryItem[]> {
  const { browser } = app.library;
  return browser.listItems(await browser.listItemIds(collection));
}

export async function listFileNames(app: App, collection: Collection): Promise<string[]> {
  return (await listItems(app, collection)).map((item) => item.fileName);
}
