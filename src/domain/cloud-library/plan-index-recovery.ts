import { RepositoryUnavailableError } from '../failure';
import type { Cryptography } from '../ports/cryptography';
import type { FileChange, RepositoryClient } from '../ports/repository-client';
import { splitIntoChunks } from '../split-into-chunks';
import {
  ALBUMS_PATH,
  albumsFileSchema,
  EMPTY_ALBUMS_FILE,
  encodeIndexFile,
  MANIFEST_PATH,
  manifestSchema,
  parseIndexFile,
} from './index-files';
import { parseSegment, SEGMENTS_PER_REQUEST } from './parse-segment';

type FileContents = Map<string, Uint8Array>;
type Parser = (files: FileContents, path: string) => unknown;

/** A file of a newer format is not damaged, so that error propagates. */
async function isReadable(parse: Parser, files: FileContents, path: string): Promise<boolean> {
  try {
    await parse(files, path);
    return true;
  } catch (error) {
    const isDamaged =
      error instanceof RepositoryUnavailableError && error.problem === 'unreadableIndex';
    if (!isDamaged) throw error;
    return false;
  }
}

/**
 * The writes that replace each missing or unreadable index file at `headId` with its latest
 * readable version. Rejects with `RepositoryUnavailableError` when a file has no such version.
 */
export async function planIndexRecovery(
  client: RepositoryClient,
  cryptography: Cryptography,
  headId: string,
): Promise<FileChange[]> {
  const changes: FileChange[] = [];
  const parseManifest: Parser = (files, path) => parseIndexFile(manifestSchema, files, path);
  const parseAlbumsFile: Parser = (files, path) => parseIndexFile(albumsFileSchema, files, path);
  const parseSegmentFile: Parser = (files, path) => parseSegment(cryptography, files, path);

  async function recoverFile(parse: Parser, files: FileContents, path: string): Promise<void> {
    if (await isReadable(parse, files, path)) return;
    const commitIds = await client.listFileHistory(headId, path);
    let bytes: Uint8Array | undefined;
    for (const commitId of commitIds) {
      const olderFiles = await client.readFiles(commitId, [path]);
      if (await isReadable(parse, olderFiles, path)) bytes = olderFiles.get(path);
      if (bytes) break;
    }
    const hasNoHistory = commitIds.length === 0;
    if (hasNoHistory && path === ALBUMS_PATH) bytes = encodeIndexFile(EMPTY_ALBUMS_FILE);
    if (!bytes) {
      const cause = new Error(`The history holds no readable version of ${path}`);
      throw new RepositoryUnavailableError('unreadableIndex', { cause });
    }
    files.set(path, bytes);
    changes.push({ type: 'writeBytes', path, bytes });
  }

  const rootFiles = await client.readFiles(headId, [MANIFEST_PATH, ALBUMS_PATH]);
  await recoverFile(parseManifest, rootFiles, MANIFEST_PATH);
  await recoverFile(parseAlbumsFile, rootFiles, ALBUMS_PATH);

  const { segments } = parseIndexFile(manifestSchema, rootFiles, MANIFEST_PATH);
  for (const paths of splitIntoChunks(segments, SEGMENTS_PER_REQUEST)) {
    const files = await client.readFiles(headId, paths);
    for (const path of paths) await recoverFile(parseSegmentFile, files, path);
  }
  return changes;
}
