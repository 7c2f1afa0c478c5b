import type { AppContext } from '../../app-context';
import type { StagedFiles } from '../../ports/repository-client';
import type { StorageLimits } from '../../storage-limits';
import {
  getStoredName,
  listPreparedFiles,
  sumByteCounts,
  type PreparedFile,
  type PreparedItem,
} from './prepared-item';
import {
  ARCHIVE_TRAILER_BYTE_COUNT,
  getArchivedByteCount,
  writeArchive,
  type ArchiveEntry,
} from './write-archive';

const DELETIONS_PER_TASK = 25;

interface PackagedArchive {
  path: string;
  byteCount: number;
  sha256: string;
  /** The month of its release. */
  month: string;
  /** The offset of each file's bytes, by `getArchiveEntryName`. */
  offsets: Map<string, number>;
}

/** A batch's files, in the forms in which they are sent. */
export interface BatchPackage {
  /** Each becomes its own asset, or several. */
  largeFiles: PreparedFile[];
  archives: PackagedArchive[];
  /** The thumbnails, and the files that go into the tree. */
  stagedFiles: StagedFiles | undefined;
  treeByteCount: number;
  /** Of all media, without thumbnails. */
  byteCount: number;
}

interface PackageRequest {
  context: AppContext;
  items: PreparedItem[];
  directory: string;
  /** Media bytes that the transfer in progress adds to the tree. */
  uncommittedTreeByteCount: number;
  signal: AbortSignal;
}

type MonthlyEntry = ArchiveEntry & { month: string };

interface EntryGroup {
  month: string;
  entries: ArchiveEntry[];
}

export function getArchiveEntryName(file: PreparedFile): string {
  return `media/${file.month.replace('-', '/')}/${getStoredName(file)}`;
}

function toArchiveEntry(file: PreparedFile): MonthlyEntry {
  const { takenAtMs, utcOffsetMinutes } = file.captureTime;
  return {
    name: getArchiveEntryName(file),
    month: file.month,
    sourcePath: file.path,
    byteCount: file.byteCount,
    localTimeMs: takenAtMs + utcOffsetMinutes * 60_000,
  };
}

function needsOwnAsset(file: PreparedFile, isArchiving: boolean, limits: StorageLimits): boolean {
  if (file.byteCount > limits.maxTreeFileByteCount) return true;
  if (!isArchiving) return false;
  const archiveByteCount = getArchivedByteCount(toArchiveEntry(file)) + ARCHIVE_TRAILER_BYTE_COUNT;
  const isVideo = file.contentType.startsWith('video/');
  return (
    archiveByteCount > limits.maxAssetByteCount ||
    (isVideo && file.byteCount > limits.maxArchivedVideoByteCount)
  );
}

/** Splits `entries` so that no archive exceeds `maxByteCount`. */
function groupEntries(entries: Iterable<MonthlyEntry>, maxByteCount: number): EntryGroup[] {
  const groups: EntryGroup[] = [];
  let byteCount = Infinity;
  for (const entry of entries) {
    if (byteCount + getArchivedByteCount(entry) > maxByteCount) {
      groups.push({ month: entry.month, entries: [] });
      byteCount = ARCHIVE_TRAILER_BYTE_COUNT;
    }
    groups.at(-1)?.entries.push(entry);
    byteCount += getArchivedByteCount(entry);
  }
  return groups;
}

async function writeArchives(
  { context: { services, limits }, directory, signal }: PackageRequest,
  files: PreparedFile[],
): Promise<PackagedArchive[]> {
  // Two items can share a resource, which an archive holds once.
  const entriesByName = new Map(files.map(toArchiveEntry).map((entry) => [entry.name, entry]));
  const archives: PackagedArchive[] = [];
  for (const { month, entries } of groupEntries(entriesByName.values(), limits.maxAssetByteCount)) {
    const path = `${directory}/archive-${archives.length}.zip`;
    const { byteCount, offsets } = await writeArchive(services, entries, path, signal);
    const sha256 = await services.fileStore.computeDigest('SHA-256', path);
    archives.push({ path, byteCount, sha256, month, offsets });
  }
  return archives;
}

/** Decides where each file is stored, and does the CPU-bound work of sending it. */
export async function packageBatch(request: PackageRequest): Promise<BatchPackage> {
  const { context, items, directory, signal } = request;
  const { access, cloudLibrary, limits, services } = context;
  await services.clock.yieldToEventLoop();
  const isArchiving =
    cloudLibrary.index.getTreeMediaByteCount() + request.uncommittedTreeByteCount >=
    limits.maxTreeMediaByteCount;
  const files = items.flatMap(listPreparedFiles);
  const largeFiles = files.filter((file) => needsOwnAsset(file, isArchiving, limits));
  const smallFiles = files.filter((file) => !needsOwnAsset(file, isArchiving, limits));
  const treeFiles = isArchiving ? [] : smallFiles;
  const archives = await writeArchives(request, isArchiving ? smallFiles : []);

  const thumbnails = items.flatMap(({ upload }) => upload?.thumbnail ?? []);
  const stagedPaths = [...treeFiles, ...thumbnails].map(({ path }) => path);
  const stagedFiles =
    stagedPaths.length > 0
      ? await access.read((client) => client.stageFiles(stagedPaths, directory, signal))
      : undefined;
  for (const [index, { path }] of treeFiles.entries()) {
    await services.fileStore.deletePath(path);
    if (index % DELETIONS_PER_TASK === 0) await services.clock.yieldToEventLoop();
  }

  return {
    largeFiles,
    archives,
    stagedFiles,
    treeByteCount: sumByteCounts(treeFiles),
    byteCount: sumByteCounts(files),
  };
}
