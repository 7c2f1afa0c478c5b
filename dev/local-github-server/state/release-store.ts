import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { ServerClock } from '../server-context';
import type { AssetRecord, ReleaseRecord, StateFile } from './state-file';

export class ReleaseStore {
  constructor(
    private readonly stateFile: StateFile,
    private readonly clock: ServerClock,
  ) {}

  /** Newest first. Without `repositoryId`, those of every repository. */
  listReleases(repositoryId?: number): ReleaseRecord[] {
    return this.stateFile.state.releases
      .filter((release) => repositoryId === undefined || release.repositoryId === repositoryId)
      .reverse();
  }

  createRelease(fields: Omit<ReleaseRecord, 'id' | 'createdAtMs'>): ReleaseRecord {
    const id = this.stateFile.createId();
    const release = { ...fields, id, createdAtMs: this.clock.getTimeMs() };
    this.stateFile.state.releases.push(release);
    this.stateFile.saveState();
    return release;
  }

  async removeRelease(releaseId: number): Promise<void> {
    for (const asset of this.listAssets(releaseId)) await this.removeAsset(asset.id);
    const { state } = this.stateFile;
    state.releases = state.releases.filter((release) => release.id !== releaseId);
    this.stateFile.saveState();
  }

  /** Oldest first. Without `releaseId`, those of every release. */
  listAssets(releaseId?: number): AssetRecord[] {
    return this.stateFile.state.assets.filter(
      (asset) => releaseId === undefined || asset.releaseId === releaseId,
    );
  }

  findAsset(assetId: number): AssetRecord | undefined {
    return this.stateFile.state.assets.find((asset) => asset.id === assetId);
  }

  getAssetPath(assetId: number): string {
    return path.join(this.stateFile.dataDirectory, 'release-assets', String(assetId));
  }

  /** When `body` fails, the asset stays in state `starter` and keeps its name taken. */
  async uploadAsset(
    fields: Pick<AssetRecord, 'releaseId' | 'name' | 'contentType'>,
    body: AsyncIterable<Buffer>,
  ): Promise<AssetRecord> {
    const asset: AssetRecord = {
      ...fields,
      id: this.stateFile.createId(),
      state: 'starter',
      byteCount: 0,
      sha256: null,
      createdAtMs: this.clock.getTimeMs(),
    };
    this.stateFile.state.assets.push(asset);
    this.stateFile.saveState();

    const assetPath = this.getAssetPath(asset.id);
    await mkdir(path.dirname(assetPath), { recursive: true });
    const sha256 = createHash('sha256');
    const file = createWriteStream(assetPath);
    try {
      await pipeline(async function* () {
        for await (const chunk of body) {
          sha256.update(chunk);
          yield chunk;
        }
      }, file);
    } catch (error) {
      await rm(assetPath, { force: true });
      throw error;
    }

    asset.state = 'uploaded';
    asset.byteCount = file.bytesWritten;
    asset.sha256 = sha256.digest('hex');
    this.stateFile.saveState();
    return asset;
  }

  async removeAsset(assetId: number): Promise<void> {
    const { state } = this.stateFile;
    state.assets = state.assets.filter((asset) => asset.id !== assetId);
    this.stateFile.saveState();
    await rm(this.getAssetPath(assetId), { force: true });
  }
}
