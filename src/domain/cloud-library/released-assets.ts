import pLimit from 'p-limit';
import * as v from 'valibot';

import type { LocalDatabase } from '../../database/local-database';
import { StoredValue } from '../../database/stored-value';

const storedAssetIds = new StoredValue('released_asset_ids', v.array(v.number()), []);

/**
 * Assets to delete if no record names them. An id is saved before the commit that releases it, so
 * the deletion survives the end of the process.
 */
export class ReleasedAssets {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly database: LocalDatabase) {}

  listIds(): Promise<number[]> {
    return storedAssetIds.read(this.database);
  }

  async addIds(assetIds: number[]): Promise<void> {
    if (assetIds.length === 0) return;
    await this.updateIds((storedIds) => [...new Set([...storedIds, ...assetIds])]);
  }

  removeIds(assetIds: number[]): Promise<void> {
    return this.updateIds((storedIds) => storedIds.filter((id) => !assetIds.includes(id)));
  }

  private updateIds(update: (storedIds: number[]) => number[]): Promise<void> {
    return this.runExclusively(async () =>
      storedAssetIds.write(this.database, update(await this.listIds())),
    );
  }
}
