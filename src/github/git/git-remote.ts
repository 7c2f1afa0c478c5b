import type { Repository } from '../../domain/ports/code-host';
import type { CodeHostError } from '../../domain/ports/code-host-error';
import type { HttpResponse, TransferOptions } from '../../domain/ports/http-transport';
import { runInScratchDirectory } from '../../domain/run-in-scratch-directory';
import type { GitHubServices } from '../github-services';
import type { AuthorizedHttpClient } from '../http/authorized-http-client';
import { createRejectionError } from '../http/classify-response';
import type { GitHubRequest } from '../http/send-request';
import { ByteReader } from './byte-reader';
import { FetchedTrees } from './fetched-trees';
import type { ObjectFiles } from './object-file';
import { PackReader } from './pack-reader';
import type { FinishedPack } from './pack-writer';
import { encodePushCommand, parsePushReport } from './receive-pack';
import { TimeSlicer } from './time-slicer';
import {
  encodeBlobFetchRequest,
  encodeListRefsRequest,
  encodeTreeFetchRequest,
  openFetchedPack,
  parseListRefsResponse,
} from './upload-pack';

interface BranchUpdate {
  oldId: string | null;
  newId: string;
  pack: FinishedPack;
}

type GitTransfer = Omit<GitHubRequest, 'operation' | 'method' | 'url' | 'headers'>;

/** The default branch of one repository over git smart HTTP, which the REST quota omits. */
export class GitRemote {
  private readonly url: string;
  private readonly refName: string;

  constructor(
    private readonly services: GitHubServices,
    private readonly httpClient: AuthorizedHttpClient,
    { owner, name, defaultBranch }: Repository,
  ) {
    const path = [owner.login, `${name}.git`].map(encodeURIComponent).join('/');
    this.url = `${services.hosts.webOrigin}/${path}`;
    this.refName = `refs/heads/${defaultBranch}`;
  }

  /** `ls-refs` is a POST, which no cache answers, and it works on a read-only repository. */
  async getHeadId(signal?: AbortSignal): Promise<string | null> {
    const body = encodeListRefsRequest(this.refName);
    const response = await this.callService('git-upload-pack', { body, signal });
    return parseListRefsResponse(response.body, this.refName);
  }

  /** Fetches in one request. The files exist until `consumeBlobs` settles, and it may move them. */
  async fetchBlobs<Result>(
    blobIds: string[],
    options: TransferOptions,
    consumeBlobs: (blobs: ObjectFiles) => Promise<Result>,
  ): Promise<Result> {
    if (blobIds.length === 0) return consumeBlobs(new Map());
    return this.fetchPack(encodeBlobFetchRequest([...new Set(blobIds)]), options, consumeBlobs);
  }

  /** Fetches every tree below a commit or tree. They exist until `consumeTrees` settles. */
  async fetchTrees<Result>(
    rootId: string,
    signal: AbortSignal | undefined,
    consumeTrees: (trees: FetchedTrees) => Promise<Result>,
  ): Promise<Result> {
    return this.fetchPack(encodeTreeFetchRequest(rootId), { signal }, (objects) =>
      consumeTrees(new FetchedTrees(this.services, objects, signal)),
    );
  }

  /** Returns null when the branch was updated, else the server's refusal as a `rejected` error. */
  pushPack(
    { oldId, newId, pack }: BranchUpdate,
    options: TransferOptions,
  ): Promise<CodeHostError | null> {
    const { fileStore } = this.services;
    return runInScratchDirectory(this.services, async (directoryPath) => {
      // The pack needs a file of its own, because its checksum must not cover the command.
      const sourcePath = `${directoryPath}/request`;
      await fileStore.writeBytes(sourcePath, encodePushCommand(this.refName, oldId, newId));
      await fileStore.appendFile(sourcePath, pack.path);
      await fileStore.appendBytes(sourcePath, pack.checksum);

      const response = await this.callService('git-receive-pack', { ...options, sourcePath });
      const report = await parsePushReport(response.body, this.refName);
      return report.isAccepted ? null : createRejectionError('The push was refused', report.text);
    });
  }

  private fetchPack<Result>(
    body: Uint8Array,
    { signal, onProgress }: TransferOptions,
    consumeObjects: (objects: ObjectFiles) => Promise<Result>,
  ): Promise<Result> {
    const { fileStore, clock } = this.services;
    return runInScratchDirectory(this.services, async (directoryPath) => {
      const destinationPath = `${directoryPath}/response`;
      await this.callService('git-upload-pack', { body, destinationPath, signal, onProgress });
      const pack = await openFetchedPack(ByteReader.fromFile(fileStore, destinationPath));
      const packReader = new PackReader(
        this.services,
        directoryPath,
        new TimeSlicer(clock, signal),
      );
      return consumeObjects(await packReader.unpack(pack));
    });
  }

  private callService(
    service: 'git-upload-pack' | 'git-receive-pack',
    transfer: GitTransfer,
  ): Promise<HttpResponse> {
    return this.httpClient.send({
      ...transfer,
      operation: service,
      authorizationScheme: 'Basic',
      // GitHub answers a slow or interrupted transfer with 400, and a retry can succeed.
      transientStatuses: [400],
      method: 'POST',
      url: `${this.url}/${service}`,
      headers: {
        Accept: `application/x-${service}-result`,
        'Content-Type': `application/x-${service}-request`,
        ...(service === 'git-upload-pack' && { 'Git-Protocol': 'version=2' }),
      },
    });
  }
}
