export type MediaKind = 'photo' | 'video';
export type MediaPermission = 'undetermined' | 'denied' | 'limited' | 'granted';

export interface PhoneAsset {
  /** Local to this phone. It can change when the phone is restored. */
  id: string;
  fileName: string;
  kind: MediaKind;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  /** Null when the library knows no capture time. It can be implausible. */
  createdAtMs: number | null;
  modifiedAtMs: number;
  isLivePhoto: boolean;
}

export interface PhoneAlbum {
  id: string;
  title: string;
  assetCount: number;
  coverAssetId: string | null;
}

export interface AssetQuery {
  albumId?: string;
  /** Returns only the newest assets. Never infer a deletion from a limited listing. */
  limit?: number;
}

/** The name of a copied file. Its extension can differ from the asset's `fileName`. */
export interface CopiedFile {
  fileName: string;
}

export interface NewAsset {
  sourcePath: string;
  /** A name without path separators, with an extension. */
  fileName: string;
  /** Applied only where the platform allows it. */
  takenAtMs: number;
}

/** Thrown when an asset is no longer in the library, or no longer shared with the app. */
export class AssetNotFoundError extends Error {
  override readonly name = 'AssetNotFoundError';
}

/** The phone's photo library. Paths are `FileStore` paths; a copy replaces its destination. */
export interface MediaLibrary {
  getPermission(): Promise<MediaPermission>;
  /** On Android, also requests access to the locations embedded in files. */
  requestPermission(): Promise<MediaPermission>;
  /** Lets the user change a limited selection. The result arrives through `subscribe`. */
  presentLimitedPicker(): Promise<void>;
  /** When false, the system zeroes the GPS bytes of every file that the app reads. */
  hasLocationAccess(): Promise<boolean>;

  /** One consistent listing of photos and videos. Reads no file. Empty for an unknown album. */
  listAssets(query?: AssetQuery): Promise<PhoneAsset[]>;
  /** Returns null when the permission does not allow listing albums. */
  listAlbums(): Promise<PhoneAlbum[] | null>;
  /**
   * Calls `listener` when the library may have changed, once `getPermission` or `requestPermission`
   * has reported access. Returns a function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;

  /** Copies the unedited bytes. Can download from iCloud, with no progress or cancellation. */
  copyOriginal(assetId: string, destinationPath: string): Promise<CopiedFile>;
  /** Copies the user's latest edit. Returns null when the asset has none. */
  copyEdit(assetId: string, destinationPath: string): Promise<CopiedFile | null>;
  /** Copies a Live Photo's motion. Returns null when it has none. It may never settle. */
  copyPairedVideo(assetId: string, destinationPath: string): Promise<CopiedFile | null>;
  /** Adds a copy of the file to the library and returns the new asset's id. Not idempotent. */
  saveAsset(asset: NewAsset): Promise<string>;

  /** A URI that an image view can load; a still frame for a video. */
  getImageUri(assetId: string): string;
  /** A URI that a video player can load. */
  getVideoUri(assetId: string): Promise<string>;
}
