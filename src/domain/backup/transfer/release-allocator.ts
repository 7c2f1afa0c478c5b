import type { AppContext } from '../../app-context';
import { CodeHostError, isCodeHostError } from '../../ports/code-host-error';
import type { Release } from '../../ports/repository-client';

interface OpenRelease {
  id: number;
  /** 1 for `media-YYYY-MM`, 2 for `media-YYYY-MM-2`. */
  sequenceNumber: number;
  assetCount: number;
}

/** Finds or creates, for each month, the first release that can take another asset. */
export class ReleaseAllocator {
  private readonly releasesByMonth = new Map<string, OpenRelease>();
  private areNewReleasesImmutable = false;

  constructor(
    private readonly context: AppContext,
    private readonly signal: AbortSignal,
  ) {}

  /** Returns the id of a release, and counts one more asset in it. */
  async allocateAsset(month: string): Promise<number> {
    let release = this.releasesByMonth.get(month);
    while (!release || release.assetCount >= this.context.limits.maxAssetsPerRelease) {
      release = await this.openRelease(month, (release?.sequenceNumber ?? 0) + 1);
      this.releasesByMonth.set(month, release);
    }
    release.assetCount += 1;
    return release.id;
  }

  /** For a release that refused an asset, because another device filled it or it is immutable. */
  markFull(month: string): void {
    const release = this.releasesByMonth.get(month);
    if (release) release.assetCount = Infinity;
  }

  private async openRelease(month: string, sequenceNumber: number): Promise<OpenRelease> {
    const { access } = this.context;
    const tag = sequenceNumber === 1 ? `media-${month}` : `media-${month}-${sequenceNumber}`;
    const findRelease = (): Promise<Release | null> =>
      access.read((client) => client.findRelease(tag));

    let release = await findRelease();
    if (!release) {
      const createdRelease = await this.createRelease(tag);
      if (createdRelease) return { id: createdRelease.id, sequenceNumber, assetCount: 0 };
      release = await findRelease();
    }
    if (!release) throw new CodeHostError('conflict', `Release ${tag} exists but cannot be read`);
    const { id, isImmutable } = release;
    const assetCount = isImmutable
      ? Infinity
      : (await access.read((client) => client.listAssets(id))).length;
    return { id, sequenceNumber, assetCount };
  }

  /** Returns null when another device has just created it. */
  private async createRelease(tag: string): Promise<Release | null> {
    if (!this.areNewReleasesImmutable) {
      try {
        const { access } = this.context;
        const release = await access.write(
          'rest',
          (client) => client.createRelease(tag),
          this.signal,
        );
        if (!release.isImmutable) return release;
        this.areNewReleasesImmutable = true;
      } catch (error) {
        if (isCodeHostError(error) && error.reason === 'alreadyExists') return null;
        throw error;
      }
    }
    throw new CodeHostError('rejected', `The repository makes release ${tag} immutable`, {
      reason: 'releaseImmutable',
    });
  }
}
