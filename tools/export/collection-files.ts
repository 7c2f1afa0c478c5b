import * as fs from 'node:fs/promises';
import { join } from 'node:path';

import { catchMissingPath } from '../node/file-system-errors';
import type { NodeFileStore } from '../node/node-file-store';
import { ExportError } from './export-error';
import type { StoredLibrary } from './read-library';

const ALBUMS_FILE_NAME = 'albums.json';
const FAVOURITES_FILE_NAME = 'favourites.json';
/** The first member of both files. It marks a file that a later run may replace. */
const MARKER = { exportedBy: 'private-photo-backup' };

/** Rejects when the export would replace a file that it did not write. */
export async function checkCollectionFiles(outputDirectory: string): Promise<void> {
  for (const fileName of [ALBUMS_FILE_NAME, FAVOURITES_FILE_NAME]) {
    const path = join(outputDirectory, fileName);
    const text = await catchMissingPath(fs.readFile(path, 'utf8'));
    if (text === null || text.includes(`"exportedBy": "${MARKER.exportedBy}"`)) continue;
    throw new ExportError(
      `${path} was not written by this command. Move it, or choose another --output-directory.`,
    );
  }
}

/** `pathsByHash` has the main file of each exported item. `scratchStore` is on the same volume. */
export async function writeCollectionFiles(
  outputDirectory: string,
  scratchStore: NodeFileStore,
  { entries, albums }: StoredLibrary,
  pathsByHash: Map<string, string>,
): Promise<void> {
  const listPaths = (hashes: string[]): string[] =>
    hashes.flatMap((hash) => pathsByHash.get(hash) ?? []);
  const writeJson = async (fileName: string, content: object): Promise<void> => {
    const json = `${JSON.stringify({ ...MARKER, ...content }, null, 2)}\n`;
    await scratchStore.writeBytes(fileName, Buffer.from(json));
    await fs.rename(scratchStore.resolvePath(fileName), join(outputDirectory, fileName));
  };

  const favouriteHashes = entries.filter((entry) => entry.favourite).map((entry) => entry.hash);
  await writeJson(FAVOURITES_FILE_NAME, { files: listPaths(favouriteHashes) });
  if (!albums) return;
  await writeJson(ALBUMS_FILE_NAME, {
    albums: albums.map(({ name, coverHash, itemHashes }) => ({
      name,
      cover: pathsByHash.get(coverHash ?? '') ?? null,
      files: listPaths(itemHashes),
    })),
  });
}
