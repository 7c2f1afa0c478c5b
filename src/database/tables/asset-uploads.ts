import { defineTable } from '../define-table';

/** A release asset that this device started to upload, and that no record is known to name. */
export interface AssetUploadRow {
  /** The asset's name, which holds a random upload id. */
  id: string;
  /** The name without its upload id. */
  name_template: string;
  release_id: number;
  sha256: string;
  /** The parent of the latest push that named the asset. It can land while that is the head. */
  push_parent_id: string | null;
}

export const assetUploadsTable = defineTable<AssetUploadRow>('asset_uploads', {
  name_template: 'string',
  release_id: 'number',
  sha256: 'string',
  push_parent_id: 'string?',
});
