import type { AppContext } from '../../app-context';
import type { ManifestEntry } from '../../cloud-library/manifest-entry';
import { throwIfAborted } from '../../ports/abort-error';
import { ROWS_PER_TASK, splitIntoChunks } from '../../split-into-chunks';
import { listFilesWithThumbnail, recordDamage, type SuspectFile } from '../record-damage';
import { listDamagedFiles } from './damaged-items';
import {
  getFileCondition,
  loadRepositoryListing,
  type RepositoryListing,
} from './repository-listing';

function loadListing(context: AppContext, signal: AbortSignal): Promise<RepositoryListing> {
  const headId = context.cloudLibrary.index.getHeadId();
  return context.access.read((client) => loadRepositoryListing(client, headId, signal));
}

function findSuspects(
  listing: RepositoryListing,
  files: Omit<SuspectFile, 'problem'>[],
): SuspectFile[] {
  return files.flatMap(({ itemHash, file }) => {
    const problem = getFileCondition(listing, file);
    return problem === 'missing' || problem === 'altered' ? [{ itemHash, file, problem }] : [];
  });
}

/** Only a digest, or a full check, can disprove that a file is altered. */
async function clearDisprovedDamage(
  { cloudLibrary, database }: AppContext,
  listing: RepositoryListing,
  entries: ManifestEntry[],
): Promise<void> {
  const entriesByHash = new Map(entries.map((entry) => [entry.hash, entry]));
  const damagedFiles = await listDamagedFiles(database, [...entriesByHash.keys()]);
  const disprovedFiles = damagedFiles.filter(({ item_hash, file_hash, problem }) => {
    const entry = entriesByHash.get(item_hash);
    const file = entry && listFilesWithThumbnail(entry).find(({ hash }) => hash === file_hash);
    const condition = file ? getFileCondition(listing, file) : 'intact';
    return condition === 'intact' || (condition === 'present' && problem === 'missing');
  });
  if (disprovedFiles.length > 0) await cloudLibrary.index.clearDamage(disprovedFiles);
}

/** A record that was committed after `listing` was loaded names files that `listing` lacks. */
async function recheckSuspects(
  context: AppContext,
  listing: RepositoryListing,
  suspects: SuspectFile[],
  signal: AbortSignal,
): Promise<SuspectFile[]> {
  if (suspects.length === 0) return [];
  await context.cloudLibrary.sync(signal);
  if (context.cloudLibrary.index.getHeadId() === listing.headId) return suspects;

  const latestListing = await loadListing(context, signal);
  const remainingSuspects: SuspectFile[] = [];
  for (const chunk of splitIntoChunks(suspects)) {
    remainingSuspects.push(...findSuspects(latestListing, chunk));
    await context.services.clock.yieldToEventLoop();
  }
  return remainingSuspects;
}

/**
 * Compares every record with the head's tree and the releases' assets, and updates the damaged
 * files. Returns the number of items. Sync first.
 */
export async function checkListings(
  context: AppContext,
  signal: AbortSignal,
  onProgress: (checkedItemCount: number) => void,
): Promise<number> {
  const { cloudLibrary, services } = context;
  const listing = await loadListing(context, signal);
  const suspects: SuspectFile[] = [];
  let checkedItemCount = 0;
  let lastHash: string | undefined = '';
  while (lastHash !== undefined) {
    throwIfAborted(signal);
    const entries = await cloudLibrary.index.listEntries(lastHash, ROWS_PER_TASK);
    const files = entries.flatMap((entry) =>
      listFilesWithThumbnail(entry).map((file) => ({ itemHash: entry.hash, file })),
    );
    suspects.push(...findSuspects(listing, files));
    await clearDisprovedDamage(context, listing, entries);
    checkedItemCount += entries.filter((entry) => entry.deletedAt === undefined).length;
    onProgress(checkedItemCount);
    lastHash = entries.at(-1)?.hash;
    await services.clock.yieldToEventLoop();
  }
  await recordDamage(context, await recheckSuspects(context, listing, suspects, signal), signal);
  return checkedItemCount;
}
