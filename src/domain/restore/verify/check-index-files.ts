import * as v from 'valibot';

import { StoredValue } from '../../../database/stored-value';
import type { AppContext } from '../../app-context';
import { parseSegment, SEGMENTS_PER_REQUEST } from '../../cloud-library/parse-segment';
import { RepositoryUnavailableError } from '../../failure';
import { throwIfAborted } from '../../ports/abort-error';
import type { RepositoryClient } from '../../ports/repository-client';
import { splitIntoChunks } from '../../split-into-chunks';

const SEGMENT_DIRECTORY = 'manifest';

/** The blob id that each segment had when a check read it, by path. */
const storedSegmentBlobIds = new StoredValue(
  'checked_segment_blob_ids',
  v.record(v.string(), v.string()),
  {},
);

/**
 * A sync reads a segment only once, so it does not notice a later change that stops a new phone.
 */
async function checkSegments(
  { cloudLibrary, database, services }: AppContext,
  client: RepositoryClient,
  signal: AbortSignal,
): Promise<void> {
  const headId = cloudLibrary.index.getHeadId();
  const { segments } = cloudLibrary.index.getManifest();
  if (headId === null || segments.length === 0) return;

  const entries = await client.listDirectory(headId, SEGMENT_DIRECTORY);
  const blobIds = new Map(
    entries.map((entry) => [`${SEGMENT_DIRECTORY}/${entry.name}`, entry.objectId]),
  );
  const checkedBlobIds = await storedSegmentBlobIds.read(database);
  const uncheckedPaths = segments.filter(
    (path) => !blobIds.has(path) || blobIds.get(path) !== checkedBlobIds[path],
  );
  for (const paths of splitIntoChunks(uncheckedPaths, SEGMENTS_PER_REQUEST)) {
    const files = await client.readFiles(headId, paths);
    for (const path of paths) {
      throwIfAborted(signal);
      await parseSegment(services.cryptography, files, path);
      await services.clock.yieldToEventLoop();
    }
  }
  await storedSegmentBlobIds.write(database, Object.fromEntries(blobIds));
}

/**
 * Syncs, and restores from the history each index file that cannot be read. Returns their paths.
 */
export async function checkIndexFiles(context: AppContext, signal: AbortSignal): Promise<string[]> {
  try {
    await context.cloudLibrary.sync(signal);
    await context.access.read((client) => checkSegments(context, client, signal));
    return [];
  } catch (error) {
    if (error instanceof RepositoryUnavailableError && error.problem === 'unreadableIndex') {
      return context.cloudLibrary.recoverIndex();
    }
    throw error;
  }
}
