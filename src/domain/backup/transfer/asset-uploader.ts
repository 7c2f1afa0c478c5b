import {
  createDeleteStatement,
  createUpsertStatement,
  JSON_LIST,
} from '../../../database/sql-statement';
import type { AssetUploadRow } from '../../../database/tables/asset-uploads';
import type { AppContext } from '../../app-context';
import { createId } from '../../create-id';
import { CodeHostError, isCodeHostError } from '../../ports/code-host-error';
import type { ReleaseAsset } from '../../ports/repository-client';
import { deleteUpload, findUploadedAsset } from './delete-unreferenced-uploads';
import { ReleaseAllocator } from './release-allocator';

export const UPLOAD_ID_PLACEHOLDER = '{uploadId}';

export interface AssetSource {
  path: string;
  byteCount: number;
  sha256: string;
  contentType: string;
  /** The asset's name, with `UPLOAD_ID_PLACEHOLDER`. */
  nameTemplate: string;
  month: string;
  onProgress: (sentByteCount: number) => void;
}

function matchesSource(asset: ReleaseAsset, source: AssetSource): boolean {
  const hasDigest = asset.sha256 === null || asset.sha256 === source.sha256;
  return asset.isComplete && asset.byteCount === source.byteCount && hasDigest;
}

/** Uploads release assets, and keeps a row for each until a record names it. */
export class AssetUploader {
  private readonly releases: ReleaseAllocator;
  private readonly namesByAssetId = new Map<number, string>();

  constructor(
    private readonly context: AppContext,
    private readonly signal: AbortSignal,
  ) {
    this.releases = new ReleaseAllocator(context, signal);
  }

  /** Returns the id of an asset whose size and digest match `source`. */
  async storeAsset(source: AssetSource): Promise<number> {
    const asset = (await this.reuseEarlierUpload(source)) ?? (await this.uploadAsset(source));
    this.namesByAssetId.set(asset.id, asset.name);
    return asset.id;
  }

  /** Call it before every push that names `assetIds`, while the index is at that push's parent. */
  async recordPush(assetIds: number[]): Promise<void> {
    if (assetIds.length === 0) return;
    const { database, cloudLibrary } = this.context;
    await database.executeStatements([
      {
        table: 'asset_uploads',
        sql: `update asset_uploads set push_parent_id = ? where id in ${JSON_LIST}`,
        parameters: [cloudLibrary.index.getHeadId(), JSON.stringify(this.listNames(assetIds))],
      },
    ]);
  }

  /** Call it with the assets that a successful push named. */
  async deleteUploadRows(assetIds: number[]): Promise<void> {
    if (assetIds.length === 0) return;
    await this.context.database.executeStatements([
      createDeleteStatement('asset_uploads', this.listNames(assetIds)),
    ]);
  }

  private listNames(assetIds: number[]): string[] {
    return assetIds.flatMap((assetId) => this.namesByAssetId.get(assetId) ?? []);
  }

  /** An upload whose push may have landed is not adopted: another device could be deleting it. */
  private async reuseEarlierUpload(source: AssetSource): Promise<ReleaseAsset | null> {
    const { database, cloudLibrary } = this.context;
    const uploads = await database.selectRows<AssetUploadRow>(
      `select * from asset_uploads
       where name_template = ? and sha256 = ? and (push_parent_id is null or push_parent_id = ?)`,
      [source.nameTemplate, source.sha256, cloudLibrary.index.getHeadId()],
    );
    for (const upload of uploads) {
      const asset = await findUploadedAsset(this.context, upload);
      if (asset && matchesSource(asset, source)) return asset;
      if (upload.push_parent_id === null) {
        await deleteUpload(this.context, upload, asset, this.signal);
      }
    }
    return null;
  }

  private async uploadAsset(source: AssetSource): Promise<ReleaseAsset> {
    for (;;) {
      const releaseId = await this.releases.allocateAsset(source.month);
      try {
        return await this.uploadToRelease(source, releaseId);
      } catch (error) {
        const reason = isCodeHostError(error) ? error.reason : null;
        if (reason !== 'releaseFull' && reason !== 'releaseImmutable') throw error;
        this.releases.markFull(source.month);
      }
    }
  }

  private async uploadToRelease(source: AssetSource, releaseId: number): Promise<ReleaseAsset> {
    const { access, database, services } = this.context;
    const { path: sourcePath, contentType, nameTemplate, sha256, onProgress } = source;
    const { signal } = this;
    const name = nameTemplate.replace(UPLOAD_ID_PLACEHOLDER, createId(services.cryptography));
    const row: AssetUploadRow = {
      id: name,
      name_template: nameTemplate,
      release_id: releaseId,
      sha256,
      push_parent_id: null,
    };
    await database.executeStatements([createUpsertStatement('asset_uploads', [row])]);

    const upload = { releaseId, name, contentType, sourcePath, signal, onProgress };
    const asset = await access.write('rest', (client) => client.uploadAsset(upload), signal);
    if (!matchesSource(asset, source)) {
      throw new CodeHostError('invalidResponse', `Asset ${name} differs from the uploaded file`);
    }
    return asset;
  }
}
