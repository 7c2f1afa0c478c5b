import {
  ALBUMS_PATH,
  albumsFileSchema,
  FORMAT_VERSION,
  isAlbum,
  MANIFEST_PATH,
  manifestSchema,
  parseIndexFile,
  segmentSchema,
  type Album,
} from '../../src/domain/cloud-library/index-files';
import { isManifestEntry, type ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import { SEGMENTS_PER_REQUEST } from '../../src/domain/cloud-library/parse-segment';
import { RepositoryUnavailableError } from '../../src/domain/failure';
import type { RepositoryClient } from '../../src/domain/ports/repository-client';
import { splitIntoChunks } from '../../src/domain/split-into-chunks';
import { ExportError } from './export-error';

export interface StoredLibrary {
  /** The latest record of each item that is neither trashed nor deleted, oldest first. */
  entries: ManifestEntry[];
  /** Null when `albums.json` is missing or unreadable. */
  albums: Album[] | null;
  trashedItemCount: number;
  invalidRecordCount: number;
}

async function readRecords(
  client: RepositoryClient,
  headId: string,
  rootFiles: Map<string, Uint8Array>,
): Promise<unknown[]> {
  const manifest = parseIndexFile(manifestSchema, rootFiles, MANIFEST_PATH);
  if (manifest.version > FORMAT_VERSION) throw new RepositoryUnavailableError('needsNewerApp');
  const recordLists: unknown[][] = [];
  for (const paths of splitIntoChunks(manifest.segments, SEGMENTS_PER_REQUEST)) {
    const files = await client.readFiles(headId, paths);
    recordLists.push(...paths.map((path) => parseIndexFile(segmentSchema, files, path).entries));
  }
  return [...recordLists, manifest.entries].flat();
}

/** The photos can be exported without their albums. */
function readAlbumRecords(rootFiles: Map<string, Uint8Array>): unknown[] | null {
  try {
    return parseIndexFile(albumsFileSchema, rootFiles, ALBUMS_PATH).albums;
  } catch (error) {
    if (error instanceof RepositoryUnavailableError) return null;
    throw error;
  }
}

export async function readLibrary(client: RepositoryClient): Promise<StoredLibrary> {
  const headId = await client.getHeadId();
  if (headId === null) throw new ExportError('The repository has no commit');
  const rootFiles = await client.readFiles(headId, [MANIFEST_PATH, ALBUMS_PATH]);
  const records = await readRecords(client, headId, rootFiles);
  const albumRecords = readAlbumRecords(rootFiles);

  const validRecords = records.filter(isManifestEntry);
  const latestEntries = [...new Map(validRecords.map((entry) => [entry.hash, entry])).values()];
  const keptEntries = latestEntries.filter((entry) => entry.deletedAt === undefined);
  const entries = keptEntries
    .filter((entry) => entry.trashedAt === undefined)
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
  const invalidAlbumCount = albumRecords?.filter((record) => !isAlbum(record)).length ?? 0;
  return {
    entries,
    albums: albumRecords?.filter(isAlbum) ?? null,
    trashedItemCount: keptEntries.length - entries.length,
    invalidRecordCount: records.length - validRecords.length + invalidAlbumCount,
  };
}
