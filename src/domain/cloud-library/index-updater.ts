import type { LocalDatabase } from '../../database/local-database';
import type { RepositoryAccess } from '../account/repository-access';
import { RepositoryUnavailableError } from '../failure';
import { throwIfAborted } from '../ports/abort-error';
import type { Clock } from '../ports/clock';
import type { Cryptography } from '../ports/cryptography';
import { splitIntoChunks } from '../split-into-chunks';
import type { AlbumWriter } from './album-writer';
import { INITIAL_POSITION, type CloudIndex } from './cloud-index';
import {
  ALBUMS_PATH,
  albumsFileSchema,
  EMPTY_ALBUMS_FILE,
  EMPTY_MANIFEST,
  FORMAT_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  parseIndexFile,
  type AlbumsFile,
  type Manifest,
} from './index-files';
import { parseSegment, SEGMENTS_PER_REQUEST, type Segment } from './parse-segment';
import {
  listEditedAlbumIds,
  listEditedHashes,
  type PendingEdit,
  type PendingEdits,
} from './pending-edits';
import type { RecordWriter } from './record-writer';

/** The index files of one commit. `albumsFile` is absent when it equals the stored one. */
interface HeadFiles {
  headId: string;
  manifest: Manifest;
  albumsFile?: AlbumsFile;
  albumsBlobId: string | null;
}

interface IndexUpdaterOptions {
  access: RepositoryAccess;
  albumWriter: AlbumWriter;
  clock: Clock;
  cryptography: Cryptography;
  database: LocalDatabase;
  index: CloudIndex;
  pendingEdits: PendingEdits;
  recordWriter: RecordWriter;
  getDeviceId: () => Promise<string>;
}

/** Brings the local index to a commit, resumably. The caller runs one method at a time. */
export class IndexUpdater {
  constructor(private readonly options: IndexUpdaterOptions) {}

  fetchHeadId(): Promise<string> {
    return this.options.access.read(async (client) => {
      const headId = await client.getHeadId();
      if (headId !== null) return headId;
      const cause = new Error('The default branch has no commit');
      throw new RepositoryUnavailableError('unreadableIndex', { cause });
    });
  }

  /** Reads the index files of the current head, then every unread segment. Returns the head. */
  async updateToHead(signal?: AbortSignal): Promise<string> {
    throwIfAborted(signal);
    const headId = await this.fetchHeadId();
    await this.readIndexFiles(headId);
    await this.readSegments(headId, signal);
    if (!(await this.hasMissingRecord())) return headId;
    await this.clearRecords();
    return this.updateToHead(signal);
  }

  async readIndexFiles(headId: string): Promise<void> {
    const { access, clock, index } = this.options;
    const position = index.getPosition();
    if (position.headId === headId && position.isApplied) return;
    const headFiles = await access.read(async (client): Promise<HeadFiles> => {
      const rootEntries = await client.listDirectory(headId, '');
      const albumsBlobId = rootEntries.find(({ name }) => name === ALBUMS_PATH)?.objectId ?? null;
      const hasAlbumsFile =
        position.isApplied && albumsBlobId !== null && albumsBlobId === position.albumsBlobId;
      const paths = hasAlbumsFile ? [MANIFEST_PATH] : [MANIFEST_PATH, ALBUMS_PATH];
      const files = await client.readFiles(headId, paths);
      const manifest = parseIndexFile(manifestSchema, files, MANIFEST_PATH);
      if (hasAlbumsFile) return { headId, manifest, albumsBlobId };
      const albumsFile = parseIndexFile(albumsFileSchema, files, ALBUMS_PATH);
      return { headId, manifest, albumsFile, albumsBlobId };
    });
    // Parsing a large `albums.json` and saving it each take most of a task.
    await clock.yieldToEventLoop();
    await this.applyHeadFiles(headFiles);
  }

  async applyHeadFiles({ headId, manifest, albumsFile, albumsBlobId }: HeadFiles): Promise<void> {
    const { albumWriter, index, recordWriter } = this.options;
    const deviceId = await this.options.getDeviceId();
    const hasLostSegment = index
      .getManifest()
      .segments.some((path, segmentIndex) => manifest.segments[segmentIndex] !== path);
    if (hasLostSegment) await this.clearRecords();

    const knownSegmentCount = index.getManifest().segments.length;
    const newSegmentIndexes = [...manifest.segments.keys()].slice(knownSegmentCount);
    const { unreadSegmentIndexes } = index.getPosition();
    const { version: albumsVersion } = albumsFile ?? (await index.loadAlbumsFile());
    await index.savePosition(
      {
        headId,
        isApplied: false,
        albumsBlobId,
        unreadSegmentIndexes: [...unreadSegmentIndexes, ...newSegmentIndexes],
        isReadOnly: Math.max(manifest.version, albumsVersion) > FORMAT_VERSION,
      },
      { manifest, albumsFile },
    );

    const appliedEdits = await this.deleteAppliedEdits(manifest.lastEditNumbers[deviceId] ?? 0);
    const invalidManifestRecordCount = await recordWriter.saveRecords(manifest.entries, {
      segmentIndex: manifest.segments.length,
      isInSegment: false,
    });
    if (albumsFile) await albumWriter.updateAllAlbums();
    else await albumWriter.updateAlbums(listEditedAlbumIds(appliedEdits));
    await index.savePosition({ isApplied: true, invalidManifestRecordCount });
  }

  async applySegment(segmentIndex: number, segment: Segment): Promise<void> {
    const { index, recordWriter } = this.options;
    const source = { segmentIndex, isInSegment: true };
    const invalidRecordCount = await recordWriter.saveRecords(segment.entries, source);
    const position = index.getPosition();
    await index.savePosition({
      unreadSegmentIndexes: position.unreadSegmentIndexes.filter((other) => other !== segmentIndex),
      invalidSegmentRecordCount: position.invalidSegmentRecordCount + invalidRecordCount,
    });
  }

  /** Leaves the pending edits, and the albums that they create. */
  async clearIndex(): Promise<void> {
    await this.clearRecords(EMPTY_ALBUMS_FILE);
    await this.options.albumWriter.updateAllAlbums();
  }

  /**
   * First shows the edits once more, in case that write failed when they were made. Edits that
   * cancel each other change no record, so nothing else would correct their cloud items.
   */
  private async deleteAppliedEdits(lastEditNumber: number): Promise<PendingEdit[]> {
    const { pendingEdits, recordWriter } = this.options;
    const edits = pendingEdits.listEdits().filter(({ editNumber }) => editNumber <= lastEditNumber);
    await recordWriter.updateCloudItems(listEditedHashes(edits));
    return pendingEdits.deleteEdits(lastEditNumber);
  }

  private clearRecords(albumsFile?: AlbumsFile): Promise<void> {
    const { index, recordWriter } = this.options;
    return index.savePosition(
      { ...INITIAL_POSITION, isApplied: false },
      { manifest: EMPTY_MANIFEST, albumsFile },
      (statements) => recordWriter.clearRecords(statements),
    );
  }

  /** Newest first, so that a new phone shows recent items while the rest arrive. */
  private async readSegments(headId: string, signal?: AbortSignal): Promise<void> {
    const { access, cryptography, index } = this.options;
    const unreadIndexes = new Set(index.getPosition().unreadSegmentIndexes);
    const unreadSegments = [...index.getManifest().segments.entries()]
      .filter(([segmentIndex]) => unreadIndexes.has(segmentIndex))
      .reverse();
    for (const chunk of splitIntoChunks(unreadSegments, SEGMENTS_PER_REQUEST)) {
      await access.read(async (client) => {
        const paths = chunk.map(([, path]) => path);
        const files = await client.readFiles(headId, paths);
        for (const [segmentIndex, path] of chunk) {
          throwIfAborted(signal);
          const segment = await parseSegment(cryptography, files, path);
          if (segment.version > FORMAT_VERSION) await index.savePosition({ isReadOnly: true });
          await this.applySegment(segmentIndex, segment);
        }
      });
    }
  }

  /** Whether a record once read from `manifest.json` is now neither there nor in a segment. */
  private async hasMissingRecord(): Promise<boolean> {
    const { database, index } = this.options;
    const rows = await database.selectRows<{ id: string }>(
      'select id from manifest_records where is_in_segment = 0',
    );
    const { entries } = index.getManifest();
    const validEntries = entries.filter((record) => index.isValidManifestRecord(record));
    const hashes = new Set(validEntries.map(({ hash }) => hash));
    return rows.some(({ id }) => !hashes.has(id));
  }
}
