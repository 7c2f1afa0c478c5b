import type { Clock } from '../ports/clock';
import { splitIntoChunks } from '../split-into-chunks';
import type { CloudIndex } from './cloud-index';
import type { EntryChange, LibraryDraft } from './library-draft';
import { listAssetIds, listEntryAssetIds, listEntryPaths, listStoredFiles } from './manifest-entry';

function listReleasedPaths({ previousEntry, entry }: EntryChange): string[] {
  if (!previousEntry) return [];
  const paths = listEntryPaths(entry);
  return listEntryPaths(previousEntry).filter((path) => !paths.includes(path));
}

function listReleasedAssetIds(change: EntryChange, shouldKeepArchives: boolean): number[] {
  if (!change.previousEntry) return [];
  const assetIds = listEntryAssetIds(change.entry);
  return listStoredFiles(change.previousEntry)
    .filter((file) => !shouldKeepArchives || file.assetOffsetBytes === undefined)
    .flatMap(listAssetIds)
    .filter((assetId) => !assetIds.includes(assetId));
}

/** The tree paths that no record names after `draft`, and the assets that its records release. */
export async function findObsoleteFiles(
  draft: LibraryDraft,
  index: CloudIndex,
  clock: Clock,
): Promise<{ paths: string[]; assetIds: number[] }> {
  // A record that failed validation may have its file in any archive.
  const shouldKeepArchives = index.getInvalidRecordCount() > 0;
  const paths = new Set<string>();
  const assetIds = new Set<number>();
  for (const changes of splitIntoChunks(draft.listEntryChanges())) {
    for (const change of changes) {
      for (const path of listReleasedPaths(change)) paths.add(path);
      for (const assetId of listReleasedAssetIds(change, shouldKeepArchives)) assetIds.add(assetId);
    }
    await clock.yieldToEventLoop();
  }
  if (paths.size > 0) {
    const owners = await draft.findPathOwners([...paths]);
    for (const path of owners.flatMap(listEntryPaths)) paths.delete(path);
  }
  return { paths: [...paths], assetIds: [...assetIds] };
}
