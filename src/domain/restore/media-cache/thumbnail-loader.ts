import type { AppContext } from '../../app-context';
import { CoalescingTask } from '../../coalescing-task';
import { AbortError, throwIfAborted } from '../../ports/abort-error';
import { runInScratchDirectory } from '../../run-in-scratch-directory';
import { downloadAvailableBlobs } from '../download/download-available-blobs';
import { runWithAbortController } from '../run-with-abort-controller';
import type { FileCache } from './file-cache';
import { listNeighbourThumbnails } from './list-neighbour-thumbnails';

const PAGE_SIZE = 100;
/** Collects the requests of one render, and keeps pages under GitHub's 15 reads a second. */
const PAGE_DELAY_MS = 70;

interface ThumbnailRequest {
  blobId: string;
  itemHash: string | null;
  resolve: (path: string | null) => void;
  reject: (error: unknown) => void;
}

function getCacheName(blobId: string): string {
  return `${blobId}.jpg`;
}

/** Serves thumbnails from `cache`, and downloads the others one page at a time. */
export class ThumbnailLoader {
  private readonly requests = new Set<ThumbnailRequest>();
  /** Blobs that the host lacks. They are left out of later pages, which they would fail. */
  private readonly absentBlobIds = new Set<string>();
  private readonly task = new CoalescingTask((signal) => this.loadRequestedPages(signal));
  private currentPage: { blobIds: Set<string>; controller: AbortController } | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly cache: FileCache,
  ) {}

  getKnownPath(blobId: string): string | null {
    const name = getCacheName(blobId);
    return this.cache.isKnownFile(name) ? this.cache.getPath(name) : null;
  }

  /** Returns null when the host lacks the blob. `itemHash` selects the neighbours to prefetch. */
  async loadPath(
    blobId: string,
    itemHash: string | null,
    signal: AbortSignal,
  ): Promise<string | null> {
    const cachedPath = await this.cache.findFile(getCacheName(blobId));
    throwIfAborted(signal);
    if (cachedPath !== null || this.absentBlobIds.has(blobId)) return cachedPath;

    return new Promise((resolve, reject) => {
      const request = { blobId, itemHash, resolve, reject };
      this.requests.add(request);
      signal.addEventListener('abort', () => this.cancelRequest(request), { once: true });
      this.task.requestRun();
    });
  }

  /** A repair can upload an absent blob again. */
  clearAbsentBlobIds(): void {
    this.absentBlobIds.clear();
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  private cancelRequest(request: ThumbnailRequest): void {
    this.requests.delete(request);
    request.reject(new AbortError());
    const page = this.currentPage;
    if (page && ![...this.requests].some(({ blobId }) => page.blobIds.has(blobId))) {
      page.controller.abort();
    }
  }

  private async loadRequestedPages(signal: AbortSignal): Promise<void> {
    while (this.requests.size > 0) {
      await this.context.services.clock.sleep(PAGE_DELAY_MS);
      await runWithAbortController(signal, (controller) => this.loadPage(controller));
    }
  }

  private async loadPage(controller: AbortController): Promise<void> {
    const requests = [...this.requests].slice(0, PAGE_SIZE);
    const blobIds = new Set(requests.map(({ blobId }) => blobId));
    this.currentPage = { blobIds, controller };
    try {
      const itemHash = requests[0]?.itemHash;
      if (itemHash) await this.addNeighbours(blobIds, itemHash);
      await this.downloadPage([...blobIds], controller.signal);
      for (const { blobId, resolve } of this.takeRequests(blobIds)) {
        resolve(this.absentBlobIds.has(blobId) ? null : this.cache.getPath(getCacheName(blobId)));
      }
    } catch (error) {
      // A request that arrived after the abort stays for the next page.
      if (controller.signal.aborted) return;
      for (const { reject } of this.takeRequests(blobIds)) reject(error);
    } finally {
      this.currentPage = null;
    }
  }

  private async addNeighbours(blobIds: Set<string>, itemHash: string): Promise<void> {
    const neighbourIds = await listNeighbourThumbnails(this.context.database, itemHash, PAGE_SIZE);
    for (const blobId of neighbourIds) {
      if (blobIds.size >= PAGE_SIZE) return;
      if (this.absentBlobIds.has(blobId) || this.getKnownPath(blobId) !== null) continue;
      if (!(await this.cache.hasFile(getCacheName(blobId)))) blobIds.add(blobId);
    }
  }

  private async downloadPage(blobIds: string[], signal: AbortSignal): Promise<void> {
    if (blobIds.length === 0) return;
    const { access, services } = this.context;
    await runInScratchDirectory(services, async (directory) => {
      const getPath = (blobId: string): string => `${directory}/${blobId}`;
      const downloads = blobIds.map((blobId) => ({ blobId, destinationPath: getPath(blobId) }));
      const absentBlobIds = await access.read((client) =>
        downloadAvailableBlobs(client, downloads, { signal }),
      );
      for (const blobId of absentBlobIds) this.absentBlobIds.add(blobId);
      await this.cache.addFiles(
        blobIds
          .filter((blobId) => !absentBlobIds.includes(blobId))
          .map((blobId) => ({ name: getCacheName(blobId), sourcePath: getPath(blobId) })),
      );
    });
  }

  private takeRequests(blobIds: Set<string>): ThumbnailRequest[] {
    const requests = [...this.requests].filter(({ blobId }) => blobIds.has(blobId));
    for (const request of requests) this.requests.delete(request);
    return requests;
  }
}
