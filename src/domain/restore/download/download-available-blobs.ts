import { isCodeHostError } from '../../ports/code-host-error';
import type { TransferOptions } from '../../ports/http-transport';
import type { BlobDownload, RepositoryClient } from '../../ports/repository-client';
import { splitIntoChunks } from '../../split-into-chunks';

/**
 * Resolves with false when `download` rejects with `notFound` although the repository exists. A
 * deleted repository gives the same error as an absent file, and must not look like damage.
 */
export async function tryDownload(
  client: RepositoryClient,
  download: () => Promise<void>,
): Promise<boolean> {
  try {
    await download();
    return true;
  } catch (error) {
    if (!isCodeHostError(error, 'notFound')) throw error;
    await client.getHeadId();
    return false;
  }
}

/**
 * Downloads every blob that the host has, and returns the ids of the others. One absent id fails a
 * whole request, so a failed request is bisected.
 */
export async function downloadAvailableBlobs(
  client: RepositoryClient,
  downloads: BlobDownload[],
  options: TransferOptions,
): Promise<string[]> {
  if (downloads.length === 0) return [];
  if (await tryDownload(client, () => client.downloadBlobs(downloads, options))) return [];
  if (downloads.length === 1) return downloads.map(({ blobId }) => blobId);

  const absentBlobIds: string[] = [];
  for (const half of splitIntoChunks(downloads, Math.ceil(downloads.length / 2))) {
    absentBlobIds.push(...(await downloadAvailableBlobs(client, half, options)));
  }
  return absentBlobIds;
}
