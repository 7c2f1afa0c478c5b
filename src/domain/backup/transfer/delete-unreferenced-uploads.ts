import { createDeleteStatement } from '../../../database/sql-statement';
import type { AssetUploadRow } from '../../../database/tables/asset-uploads';
import type { AppContext } from '../../app-context';
import { isCodeHostError } from '../../ports/code-host-error';
import type { ReleaseAsset } from '../../ports/repository-client';

/** This device's uploads that no push can still add to a record. */
export async function listResolvableUploads(context: AppContext): Promise<AssetUploadRow[]> {
  const headId = context.cloudLibrary.index.getHeadId();
  if (headId === null) return [];
  return context.database.selectRows('select * from asset_uploads where push_parent_id is not ?', [
    headId,
  ]);
}

export async function findUploadedAsset(
  { access }: AppContext,
  upload: AssetUploadRow,
): Promise<ReleaseAsset | null> {
  try {
    const assets = await access.read((client) => client.listAssets(upload.release_id));
    return assets.find(({ name }) => name === upload.id) ?? null;
  } catch (error) {
    if (isCodeHostError(error, 'notFound')) return null;
    throw error;
  }
}

/** Deletes `asset`, if there is one, and then the row of its upload. */
export async function deleteUpload(
  { access, database }: AppContext,
  upload: AssetUploadRow,
  asset: ReleaseAsset | null,
  signal: AbortSignal,
): Promise<void> {
  try {
    if (asset) await access.write('rest', (client) => client.deleteAsset(asset.id), signal);
  } catch (error) {
    // An immutable release refuses every deletion, so its unreferenced asset stays.
    if (!isCodeHostError(error, 'rejected')) throw error;
  }
  await database.executeStatements([createDeleteStatement('asset_uploads', [upload.id])]);
}

/** Call it after a sync, while no batch is in transfer. */
export async function deleteUnreferencedUploads(
  context: AppContext,
  signal: AbortSignal,
): Promise<void> {
  const uploads = await listResolvableUploads(context);
  const assets: (ReleaseAsset | null)[] = [];
  for (const upload of uploads) assets.push(await findUploadedAsset(context, upload));

  const assetIds = assets.flatMap((asset) => asset?.id ?? []);
  // A sync that rebuilds the index holds only some of the records until it ends.
  if (assetIds.length > 0) await context.cloudLibrary.sync(signal);
  const referencedIds = await context.cloudLibrary.index.findReferencedAssetIds(assetIds);
  for (const [index, upload] of uploads.entries()) {
    const asset = assets[index];
    await deleteUpload(
      context,
      upload,
      asset && !referencedIds.has(asset.id) ? asset : null,
      signal,
    );
  }
}
