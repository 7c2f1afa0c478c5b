import type { CloudItemRow } from '../../../database/tables/cloud-items';
import type { AppContext } from '../../app-context';
import { listStoredFiles, type StoredFile } from '../../cloud-library/manifest-entry';
import { DamagedFileError } from '../../failure';
import { throwIfAborted } from '../../ports/abort-error';
import { ROWS_PER_TASK } from '../../split-into-chunks';
import { downloadInBatches } from '../download/download-in-batches';
import type { DownloadedFiles } from '../download/downloaded-files';
import { recordDamage, type SuspectFile } from '../record-damage';
import { listDamagedFiles } from './damaged-items';
import type { ContentCursor } from './stored-check';

/** Sorts after every `deleted` item, and before every `trashed` or `visible` one. */
const START_CURSOR: ContentCursor = ['trashed', '', 0, ''];

interface CheckItem {
  itemHash: string;
  cursor: ContentCursor;
  files: StoredFile[];
}

async function* listItems(
  { cloudLibrary, database, services }: AppContext,
  startCursor: ContentCursor,
): AsyncGenerator<CheckItem> {
  let cursor = startCursor;
  let rows: Pick<CloudItemRow, 'visibility' | 'day' | 'taken_at_ms' | 'id'>[];
  do {
    rows = await database.selectRows(
      `select visibility, day, taken_at_ms, id from cloud_items
       where (visibility, day, taken_at_ms, id) > (?, ?, ?, ?)
       order by visibility, day, taken_at_ms, id limit ?`,
      [...cursor, ROWS_PER_TASK],
    );
    const entries = await cloudLibrary.index.findEntries(rows.map(({ id }) => id));
    await services.clock.yieldToEventLoop();
    for (const row of rows) {
      cursor = [row.visibility, row.day, row.taken_at_ms, row.id];
      const entry = entries.get(row.id);
      if (entry) yield { itemHash: row.id, cursor, files: listStoredFiles(entry) };
    }
  } while (rows.length > 0);
}

async function checkBatch(
  context: AppContext,
  items: CheckItem[],
  downloadedFiles: DownloadedFiles,
  signal: AbortSignal,
): Promise<void> {
  const suspects: SuspectFile[] = [];
  const intactFileKeys = new Set<string>();
  for (const { itemHash, files } of items) {
    for (const file of files) {
      throwIfAborted(signal);
      try {
        await downloadedFiles.consumeVerifiedFile(file);
        intactFileKeys.add(`${itemHash}:${file.hash}`);
      } catch (error) {
        if (!(error instanceof DamagedFileError)) throw error;
        suspects.push({ itemHash, file, problem: error.problem });
      }
    }
    await context.services.clock.yieldToEventLoop();
  }
  await recordDamage(context, suspects, signal);

  // A download by blob id succeeds for a file that is missing from the tree, so `missing` stays.
  const itemHashes = items.map(({ itemHash }) => itemHash);
  const disprovedFiles = (await listDamagedFiles(context.database, itemHashes)).filter(
    ({ item_hash, file_hash, problem }) =>
      problem === 'altered' && intactFileKeys.has(`${item_hash}:${file_hash}`),
  );
  if (disprovedFiles.length > 0) await context.cloudLibrary.index.clearDamage(disprovedFiles);
}

/**
 * Downloads and hashes the files of every item after `startCursor`, and updates the damaged files.
 * Calls `saveProgress` after each batch, with its size and the cursor to continue from.
 */
export function checkContents(
  context: AppContext,
  startCursor: ContentCursor | null,
  signal: AbortSignal,
  saveProgress: (itemCount: number, cursor: ContentCursor) => Promise<void>,
): Promise<void> {
  return downloadInBatches(context, {
    items: listItems(context, startCursor ?? START_CURSOR),
    signal,
    consumeBatch: async (items, downloadedFiles) => {
      await checkBatch(context, items, downloadedFiles, signal);
      const lastItem = items.at(-1);
      if (lastItem) await saveProgress(items.length, lastItem.cursor);
    },
  });
}
