import { getExistingByteCount } from '../../domain/get-existing-byte-count';
import { CodeHostError } from '../../domain/ports/code-host-error';
import type { HttpResponse } from '../../domain/ports/http-transport';
import type {
  AssetDownload,
  AssetUpload,
  Release,
  ReleaseAsset,
} from '../../domain/ports/repository-client';
import { catchNotFound } from '../catch-not-found';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { GitHubServices } from '../github-services';
import { classifyResponse, isSuccessful } from '../http/classify-response';
import { sendRequest } from '../http/send-request';
import { releaseAssetSchema, releaseSchema } from './response-schemas';
import type { RestClient } from './rest-client';

const MAX_ASSET_BYTE_COUNT = 2 * 1024 ** 3 - 1;
/** The download host answers an expired signature with 403, or with the non-standard 618. */
const EXPIRED_URL_STATUSES = [401, 403, 618];
const BINARY_HEADERS = { Accept: 'application/octet-stream' };

/** The releases of one repository. `RepositoryClient` documents each method. */
export class ReleaseClient {
  private readonly releasesPath: string;

  constructor(
    private readonly services: GitHubServices,
    private readonly restClient: RestClient,
    repositoryPath: string,
  ) {
    this.releasesPath = `${repositoryPath}/releases`;
  }

  listReleases(): Promise<Release[]> {
    return this.restClient.listAllPages(this.releasesPath, releaseSchema);
  }

  findRelease(tag: string): Promise<Release | null> {
    const path = `${this.releasesPath}/tags/${encodeURIComponent(tag)}`;
    return catchNotFound(this.restClient.requestJson({ path }, releaseSchema));
  }

  createRelease(tag: string): Promise<Release> {
    return this.restClient.postJson(this.releasesPath, { tag_name: tag, name: tag }, releaseSchema);
  }

  listAssets(releaseId: number): Promise<ReleaseAsset[]> {
    const path = `${this.releasesPath}/${releaseId}/assets`;
    return this.restClient.listAllPages(path, releaseAssetSchema);
  }

  async uploadAsset(upload: AssetUpload): Promise<ReleaseAsset> {
    const { releaseId, name, contentType, sourcePath, signal, onProgress } = upload;
    const byteCount = await getExistingByteCount(this.services.fileStore, sourcePath);
    if (byteCount > MAX_ASSET_BYTE_COUNT) {
      const message = `Asset ${name} has ${byteCount} bytes; the limit is ${MAX_ASSET_BYTE_COUNT}`;
      throw new CodeHostError('rejected', message, { reason: 'tooLarge' });
    }
    return this.restClient.requestJson(
      {
        method: 'POST',
        origin: this.services.hosts.uploadOrigin,
        path: `${this.releasesPath}/${releaseId}/assets`,
        query: { name },
        headers: { 'Content-Type': contentType },
        sourcePath,
        signal,
        onProgress,
      },
      releaseAssetSchema,
    );
  }

  async deleteAsset(assetId: number): Promise<void> {
    const path = this.formatAssetPath(assetId);
    await catchNotFound(this.restClient.send({ method: 'DELETE', path }));
  }

  async getAssetUrl(assetId: number): Promise<string> {
    const path = this.formatAssetPath(assetId);
    const outcome = await this.restClient.sendOrGetSignedUrl({ path, headers: BINARY_HEADERS });
    if (outcome.type === 'signedUrl') return outcome.url;
    throw createInvalidResponseError(`GET ${path} did not redirect to a signed URL`);
  }

  async downloadAsset(download: AssetDownload): Promise<void> {
    const { fileStore, clock } = this.services;
    const { destinationPath, range } = download;
    // HTTP cannot express an empty range.
    if (range?.byteCount === 0) return fileStore.writeBytes(destinationPath, new Uint8Array());

    let response = await this.requestAssetContent(download);
    if (EXPIRED_URL_STATUSES.includes(response.status)) {
      response = await this.requestAssetContent(download);
    }

    const operation = describeDownload(download);
    if (EXPIRED_URL_STATUSES.includes(response.status)) {
      throw new CodeHostError('server', `${operation} returned HTTP ${response.status} twice`);
    }
    if (!isSuccessful(response)) {
      // The download host's error body can quote the signed URL.
      const redactedResponse = { ...response, body: new Uint8Array() };
      throw classifyResponse(operation, redactedResponse, clock.getTimeMs());
    }
    verifyDownload(download, response, await getExistingByteCount(fileStore, destinationPath));
  }

  /** The API either serves the content itself or redirects to a newly signed URL. */
  private async requestAssetContent(download: AssetDownload): Promise<HttpResponse> {
    const { assetId, destinationPath, range, signal, onProgress } = download;
    const headers = {
      ...BINARY_HEADERS,
      // Without a content coding, the byte count on disk is comparable with `Content-Length`.
      'Accept-Encoding': 'identity',
      ...(range && { Range: `bytes=${range.offset}-${range.offset + range.byteCount - 1}` }),
    };
    const transfer = { headers, destinationPath, signal, onProgress };
    const path = this.formatAssetPath(assetId);

    const outcome = await this.restClient.sendOrGetSignedUrl({ ...transfer, path });
    if (outcome.type === 'response') return outcome.response;
    const operation = describeDownload(download);
    return sendRequest(this.services, { ...transfer, operation, method: 'GET', url: outcome.url });
  }

  private formatAssetPath(assetId: number): string {
    return `${this.releasesPath}/assets/${assetId}`;
  }
}

function describeDownload({ assetId }: AssetDownload): string {
  return `The download of asset ${assetId}`;
}

function verifyDownload(
  download: AssetDownload,
  { status, headers }: HttpResponse,
  byteCount: number,
): void {
  const { range } = download;
  const operation = describeDownload(download);
  if (
    range &&
    (status !== 206 || !headers['content-range']?.startsWith(`bytes ${range.offset}-`))
  ) {
    throw createInvalidResponseError(`${operation} did not start at offset ${range.offset}`);
  }
  const expectedByteCount = range?.byteCount ?? Number(headers['content-length'] ?? byteCount);
  if (byteCount !== expectedByteCount) {
    throw createInvalidResponseError(
      `${operation} returned ${byteCount} bytes; expected ${expectedByteCount}`,
    );
  }
}
