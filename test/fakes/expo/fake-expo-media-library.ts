import type { AssetMetadata } from 'expo-media-library';

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const AssetUriVersion = { CURRENT: 'current', ORIGINAL: 'original' };
export const MediaSubtype = { HIGH_FRAME_RATE: 'highFrameRate', LIVE_PHOTO: 'livePhoto' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };
export const PermissionStatus = { DENIED: 'denied', UNDETERMINED: 'undetermined' };

interface NativeAsset extends Omit<AssetMetadata, 'mediaType' | 'mediaSubtypes' | 'isFavorite'> {
  mediaType: string;
  mediaSubtypes?: string[];
  albumId?: string;
  originalUri?: string;
  /** Defaults to `originalUri`, as for an asset with no edit. */
  currentUri?: string;
  livePhotoVideoUri?: string;
}

/** The state behind this replacement for expo-media-library. */
export const nativeLibrary = {
  assets: [] as NativeAsset[],
  requestedUriVersions: [] as string[],
  listeners: new Set<() => void>(),
};

export function addNativeAsset(overrides: Partial<NativeAsset> = {}): void {
  nativeLibrary.assets.push({
    id: `asset-${nativeLibrary.assets.length}`,
    filename: 'IMG_0001.HEIC',
    mediaType: 'image',
    width: 4000,
    height: 3000,
    duration: null,
    creationTime: 1000,
    modificationTime: 2000,
    ...overrides,
  });
}

export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

export const MediaLibrary = {
  getPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  addListener(listener: () => void) {
    nativeLibrary.listeners.add(listener);
    return { remove: () => nativeLibrary.listeners.delete(listener) };
  },
};

export class Album {
  static getAlbumsMetadata = jest.fn();

  constructor(readonly id: string) {}

  async getAssetCount(): Promise<number> {
    return nativeLibrary.assets.filter(({ albumId }) => albumId === this.id).length;
  }
}

export class Query {
  private assets = nativeLibrary.assets;
  private isAlbumMissing = false;

  within(_field: string, mediaTypes: string[]): this {
    this.assets = this.assets.filter(({ mediaType }) => mediaTypes.includes(mediaType));
    return this;
  }

  orderBy({ ascending }: { ascending: boolean }): this {
    const sign = ascending ? 1 : -1;
    this.assets = [...this.assets].sort(
      (first, second) => sign * ((first.creationTime ?? 0) - (second.creationTime ?? 0)),
    );
    return this;
  }

  album({ id }: Album): this {
    this.isAlbumMissing = !nativeLibrary.assets.some(({ albumId }) => albumId === id);
    this.assets = this.assets.filter(({ albumId }) => albumId === id);
    return this;
  }

  limit(limit: number): this {
    this.assets = this.assets.slice(0, limit);
    return this;
  }

  async exeForMetadata(): Promise<NativeAsset[]> {
    if (this.isAlbumMissing) throw createCodedError('ERR_ALBUM_NOT_FOUND');
    return this.assets;
  }
}

export class Asset {
  static create = jest.fn();

  constructor(readonly id: string) {}

  async getFilename() {
    return this.getNativeAsset().filename;
  }

  async getMediaSubtypes() {
    return this.getNativeAsset().mediaSubtypes ?? [];
  }

  async getLivePhotoVideoUri() {
    return this.getNativeAsset().livePhotoVideoUri ?? null;
  }

  async getUri({ version = AssetUriVersion.CURRENT } = {}) {
    const { originalUri, currentUri = originalUri } = this.getNativeAsset();
    nativeLibrary.requestedUriVersions.push(version);
    return version === AssetUriVersion.ORIGINAL ? originalUri : currentUri;
  }

  private getNativeAsset(): NativeAsset {
    const asset = nativeLibrary.assets.find(({ id }) => id === this.id);
    if (!asset) throw createCodedError('ERR_ASSET_NOT_FOUND');
    return asset;
  }
}

export function resetNativeLibrary(): void {
  nativeLibrary.assets = [];
  nativeLibrary.requestedUriVersions = [];
  nativeLibrary.listeners.clear();
  MediaLibrary.getPermissions.mockResolvedValue({ status: 'granted', accessPrivileges: 'all' });
  Asset.create.mockReset().mockResolvedValue({ id: 'new-asset' });
}
