import { listAssetIds, type StoredFile } from '../../cloud-library/manifest-entry';
import type { ByteRange } from '../../ports/file-store';

/** About what a fast link transfers during the two round trips of another request. */
const MAX_RANGE_GAP_BYTE_COUNT = 1_000_000;
/** Covers the ZIP header between two consecutive files. */
const MAX_ZIP_HEADER_BYTE_COUNT = 1000;

interface ArchivedFile {
  file: StoredFile;
  assetId: number;
  offset: number;
}

/** One Range request. `offset` of each member is relative to the start of the archive. */
export interface ArchiveRange extends ByteRange {
  assetId: number;
  members: ArchivedFile[];
}

export interface DownloadPlan {
  treeFiles: { file: StoredFile; blobId: string }[];
  /** Files that fill one asset, or several in order. */
  assetFiles: { file: StoredFile; assetIds: number[] }[];
  archiveRanges: ArchiveRange[];
}

/** A gap never exceeds the file after it, so that a range is at most about twice its files. */
function canExtendRange(range: ArchiveRange, { file, assetId, offset }: ArchivedFile): boolean {
  const gapByteCount = offset - (range.offset + range.byteCount);
  const maxGapByteCount = Math.min(file.bytes, MAX_RANGE_GAP_BYTE_COUNT);
  return range.assetId === assetId && gapByteCount <= maxGapByteCount + MAX_ZIP_HEADER_BYTE_COUNT;
}

/** Neighbouring files share a range, so an archive whose files are all needed is one request. */
function mergeIntoRanges(archivedFiles: ArchivedFile[]): ArchiveRange[] {
  archivedFiles.sort(
    (first, second) => first.assetId - second.assetId || first.offset - second.offset,
  );
  const ranges: ArchiveRange[] = [];
  for (const member of archivedFiles) {
    const { file, assetId, offset } = member;
    const range = ranges.at(-1);
    if (range && canExtendRange(range, member)) {
      range.byteCount = Math.max(range.byteCount, offset + file.bytes - range.offset);
      range.members.push(member);
    } else {
      ranges.push({ assetId, offset, byteCount: file.bytes, members: [member] });
    }
  }
  return ranges;
}

/** Groups `files` into the fewest requests. A file without a location is left out. */
export function planDownloads(files: StoredFile[]): DownloadPlan {
  const treeFiles: DownloadPlan['treeFiles'] = [];
  const assetFiles: DownloadPlan['assetFiles'] = [];
  const archivedFiles: ArchivedFile[] = [];
  for (const file of files) {
    const { releaseAssetId, assetOffsetBytes, blobId } = file;
    if (releaseAssetId !== null && assetOffsetBytes !== undefined) {
      archivedFiles.push({ file, assetId: releaseAssetId, offset: assetOffsetBytes });
    } else if (releaseAssetId !== null) {
      assetFiles.push({ file, assetIds: listAssetIds(file) });
    } else if (blobId !== null) {
      treeFiles.push({ file, blobId });
    }
  }
  return { treeFiles, assetFiles, archiveRanges: mergeIntoRanges(archivedFiles) };
}
