import type { LocalDatabase } from '../../database/local-database';
import type { FileChange, RepositoryClient } from '../ports/repository-client';
import type { Services } from '../ports/services';
import { ROWS_PER_TASK, splitIntoChunks } from '../split-into-chunks';
import type { StorageLimits } from '../storage-limits';
import type { CloudIndex } from './cloud-index';
import { DraftTree } from './draft-tree';
import { findObsoleteFiles } from './find-obsolete-files';
import {
  ALBUMS_PATH,
  encodeIndexFile,
  FORMAT_VERSION,
  getSegmentPath,
  MANIFEST_PATH,
  type AlbumsFile,
  type Manifest,
} from './index-files';
import { LibraryDraft } from './library-draft';
import type { ManifestEntry } from './manifest-entry';
import type { Segment } from './parse-segment';
import type { PendingEdit } from './pending-edits';
import { replayEdits } from './replay-edits';

interface CommitPlanInput {
  services: Pick<Services, 'clock' | 'cryptography'>;
  limits: StorageLimits;
  database: LocalDatabase;
  /** Complete, and at `headId`. */
  index: CloudIndex;
  client: RepositoryClient;
  headId: string;
  deviceId: string;
  edits: readonly PendingEdit[];
  applyChange: (draft: LibraryDraft) => Promise<void>;
}

export interface CommitPlan {
  parentId: string;
  changes: FileChange[];
  manifest: Manifest;
  /** Absent when no album changes. */
  albumsFile?: AlbumsFile;
  /** The last elements of `manifest.segments`. */
  newSegments: Segment[];
  /** Assets that the changed records no longer name. Another record still may. */
  releasedAssetIds: number[];
}

function createFileWrite(path: string, bytes: Uint8Array): FileChange {
  return { type: 'writeBytes', path, bytes };
}

/** Invalid records are preserved. */
function replaceRecords(index: CloudIndex, entries: ManifestEntry[]): unknown[] {
  const hashes = new Set<unknown>(entries.map(({ hash }) => hash));
  const isReplaced = (record: unknown): boolean =>
    hashes.has((record as ManifestEntry | null)?.hash) && index.isValidManifestRecord(record);
  return [...index.getManifest().entries.filter((record) => !isReplaced(record)), ...entries];
}

function createDraft({ services, limits, index, client, headId }: CommitPlanInput): LibraryDraft {
  let callCount = 0;
  const yieldPeriodically = async (): Promise<void> => {
    callCount += 1;
    if (callCount % ROWS_PER_TASK === 0) await services.clock.yieldToEventLoop();
  };
  const tree = new DraftTree(client, headId, limits.maxFilesPerDirectory);
  return new LibraryDraft(index, tree, yieldPeriodically);
}

/** Replays the pending edits, then the change, on the head. Returns null when nothing changes. */
export async function planCommit(input: CommitPlanInput): Promise<CommitPlan | null> {
  const { services, limits, database, index, edits } = input;
  const draft = createDraft(input);
  const confirmedAlbumsFile = await index.loadAlbumsFile();
  const editList = edits.map(({ edit }) => edit);
  const albums = await replayEdits(
    database,
    services.clock,
    draft,
    confirmedAlbumsFile.albums,
    editList,
  );
  await input.applyChange(draft);

  const changedEntries = draft.listEntryChanges().map(({ entry }) => entry);
  const lastEdit = edits.at(-1);
  if (!lastEdit && changedEntries.length === 0 && draft.tree.changes.length === 0) return null;

  const obsoleteFiles = await findObsoleteFiles(draft, index, services.clock);
  const changes: FileChange[] = [
    ...draft.tree.changes,
    ...obsoleteFiles.paths.map((path): FileChange => ({ type: 'delete', path })),
  ];

  // The last chunk stays in `manifest.json`, so a new phone finds items in its first read.
  const confirmedManifest = index.getManifest();
  const records = replaceRecords(index, changedEntries);
  const recordChunks = splitIntoChunks(records, limits.maxRecordsPerSegment);
  const manifest: Manifest = {
    ...confirmedManifest,
    segments: [...confirmedManifest.segments],
    entries: recordChunks.pop() ?? [],
    treeMediaBytes: confirmedManifest.treeMediaBytes + draft.addedMediaByteCount,
    lastEditNumbers: {
      ...confirmedManifest.lastEditNumbers,
      ...(lastEdit && { [input.deviceId]: lastEdit.editNumber }),
    },
  };
  const newSegments = recordChunks.map((entries) => ({ version: FORMAT_VERSION, entries }));
  for (const segment of newSegments) {
    await services.clock.yieldToEventLoop();
    const bytes = encodeIndexFile(segment);
    const path = getSegmentPath(await services.cryptography.computeDigest('SHA-256', bytes));
    manifest.segments.push(path);
    changes.push(createFileWrite(path, bytes));
  }
  changes.push(createFileWrite(MANIFEST_PATH, encodeIndexFile(manifest)));

  const albumsFile =
    albums === confirmedAlbumsFile.albums ? undefined : { ...confirmedAlbumsFile, albums };
  if (albumsFile) {
    await services.clock.yieldToEventLoop();
    changes.push(createFileWrite(ALBUMS_PATH, encodeIndexFile(albumsFile)));
  }

  const releasedAssetIds = obsoleteFiles.assetIds;
  return { parentId: input.headId, changes, manifest, albumsFile, newSegments, releasedAssetIds };
}
