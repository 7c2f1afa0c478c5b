import type { Album, AlbumsFile, Manifest } from '../../src/domain/cloud-library/index-files';
import {
  listAssetIds,
  type ManifestEntry,
  type StoredFile,
} from '../../src/domain/cloud-library/manifest-entry';
import type { App } from '../../src/domain/create-app';
import type { Collection } from '../../src/domain/library/collection';
import type { LibraryItem } from '../../src/domain/library/library-item';
import type { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';
import type { FakeRepository } from '../fakes/code-host/fake-repository';
import type { TestApp } from './launch-app';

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

export function getRepository(app: TestApp): FakeRepository {
  return app.services.codeHostServer.getRepository();
}

export function getEntry(app: TestApp, fileName: string): ManifestEntry {
  const entries = readEntries(app.services.codeHostServer);
  const entry = entries.find((candidate) => candidate.fileName === fileName);
  if (!entry) throw new Error(`The repository has no record for ${fileName}`);
  return entry;
}

export function getItemId(app: TestApp, fileName: string): string {
  return `cloud:${getEntry(app, fileName).hash}`;
}

export async function getCloudItem(app: TestApp, fileName: string) {
  const items = await listItems(app, { type: 'cloud' });
  const item = items.find((candidate) => candidate.fileName === fileName);
  if (!item) throw new Error(`The Cloud tab has no item named ${fileName}`);
  return item;
}

/** The names in the repository's records, sorted. */
export function listStoredNames(app: TestApp): string[] {
  return readEntries(app.services.codeHostServer)
    .map(({ fileName }) => fileName)
    .sort();
}

/** Reads a file from the repository without the app, wherever it is stored. */
export function readStoredBytes(app: TestApp, file: StoredFile): Uint8Array | null {
  const repository = getRepository(app);
  if (file.path !== null) return repository.readFile(file.path);
  const parts = listAssetIds(file).map((id) => repository.releases.getAsset(id).bytes);
  const offset = file.assetOffsetBytes ?? 0;
  return new Uint8Array(Buffer.concat(parts).subarray(offset, offset + file.bytes));
}

/** The badge of each Timeline tile, newest first. */
export async function listBadges(app: TestApp): Promise<string[]> {
  return (await listItems(app, { type: 'phone' })).map(({ backupState }) => backupState);
}
