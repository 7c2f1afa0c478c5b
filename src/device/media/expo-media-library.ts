import { File } from 'expo-file-system';
import {
  Album,
  Asset,
  type GranularPermission,
  MediaLibrary as NativeMediaLibrary,
  type PermissionResponse,
  PermissionStatus,
} from 'expo-media-library';

import type { Clock } from '../../domain/ports/clock';
import type {
  AssetQuery,
  CopiedFile,
  MediaLibrary,
  MediaPermission,
  NewAsset,
  PhoneAlbum,
  PhoneAsset,
} from '../../domain/ports/media-library';
import { deleteIfPresent, getCacheDirectory, getCacheFile } from '../files/cache-files';
import { detectStorageFull } from '../files/detect-storage-full';
import { copyToCache } from '../files/relocate-file';
import { hasErrorCode } from './has-error-code';
import { queryAssets, toPhoneAsset } from './query-assets';

const GRANULAR_PERMISSIONS: GranularPermission[] = ['photo', 'video'];
const ASSETS_PER_TASK = 5000;

function toMediaPermission({ status, accessPrivileges }: PermissionResponse): MediaPermission {
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === PermissionStatus.DENIED) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

/** Android finds no MIME type for a URI whose last segment holds any other punctuation. */
function encodeFileName(fileName: string): string {
  return encodeURIComponent(fileName).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** The operations that iOS and Android share. A subclass for each platform reads asset files. */
export abstract class ExpoMediaLibrary implements MediaLibrary {
  /** Gives each concurrent `saveAsset` call its own directory. */
  private saveCount = 0;
  private readonly listeners = new Set<() => void>();
  /** As of the last `getPermission` or `requestPermission`. */
  private isReadable = false;
  private nativeSubscription: { remove(): void } | null = null;

  constructor(private readonly clock: Clock) {}

  abstract hasLocationAccess(): Promise<boolean>;
  abstract copyOriginal(assetId: string, destinationPath: string): Promise<CopiedFile>;
  abstract copyEdit(assetId: string, destinationPath: string): Promise<CopiedFile | null>;
  abstract copyPairedVideo(assetId: string, destinationPath: string): Promise<CopiedFile | null>;
  abstract getVideoUri(assetId: string): Promise<string>;

  async getPermission(): Promise<MediaPermission> {
    return this.applyPermission(
      await NativeMediaLibrary.getPermissions(false, GRANULAR_PERMISSIONS),
    );
  }

  /** On Android the module adds `ACCESS_MEDIA_LOCATION`, because `app.json` declares it. */
  async requestPermission(): Promise<MediaPermission> {
    return this.applyPermission(
      await NativeMediaLibrary.requestPermissions(false, GRANULAR_PERMISSIONS),
    );
  }

  presentLimitedPicker(): Promise<void> {
    return NativeMediaLibrary.presentPermissionsPicker();
  }

  async listAssets(query: AssetQuery = {}): Promise<PhoneAsset[]> {
    const assets: PhoneAsset[] = [];
    for (const metadata of await queryAssets(query)) {
      assets.push(toPhoneAsset(metadata));
      if (assets.length % ASSETS_PER_TASK === 0) await this.clock.yieldToEventLoop();
    }
    return assets;
  }

  async listAlbums(): Promise<PhoneAlbum[] | null> {
    const permission = await this.getPermission();
    if (permission === 'undetermined' || permission === 'denied') return null;

    // Android returns one entry for each file.
    const titlesById = new Map<string, string>();
    try {
      for (const { id, title } of await Album.getAlbumsMetadata()) titlesById.set(id, title);
    } catch (error) {
      // iOS lists no album under limited access.
      if (hasErrorCode(error, 'ERR_FAILED_TO_GRANT_PERMISSIONS')) return null;
      throw error;
    }

    const albums: PhoneAlbum[] = [];
    for (const [id, title] of titlesById) {
      const [cover] = await queryAssets({ albumId: id, limit: 1 });
      // Android also lists directories that hold no photo or video.
      if (!cover) continue;
      albums.push({
        id,
        title,
        assetCount: await new Album(id).getAssetCount(),
        coverAssetId: cover.id,
      });
    }
    return albums;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    this.updateNativeSubscription();
    return () => {
      this.listeners.delete(listener);
      this.updateNativeSubscription();
    };
  }

  /** Neither platform accepts `takenAtMs`. Both take the asset's name from the file's own. */
  async saveAsset({ sourcePath, fileName }: NewAsset): Promise<string> {
    const source = getCacheFile(sourcePath);
    const directoryPath = `new-assets/${this.saveCount++}`;
    const directory = getCacheDirectory(directoryPath);
    try {
      await copyToCache(source, `${directoryPath}/${fileName}`);
      const uri = new File(directory, fileName).uri.replace(/[^/]+$/, encodeFileName(fileName));
      const asset = await detectStorageFull(source.size, () => Asset.create(uri));
      return asset.id;
    } finally {
      deleteIfPresent(directory);
    }
  }

  /** expo-image loads `ph://` and `content://` ids directly. */
  getImageUri(assetId: string): string {
    return assetId;
  }

  private applyPermission(response: PermissionResponse): MediaPermission {
    const permission = toMediaPermission(response);
    this.isReadable = permission === 'granted' || permission === 'limited';
    this.updateNativeSubscription();
    return permission;
  }

  /**
   * The native observer queries the library. Without permission, that shows the system's prompt
   * on iOS, and can throw an uncaught exception on Android.
   */
  private updateNativeSubscription(): void {
    if (this.isReadable && this.listeners.size > 0) {
      this.nativeSubscription ??= NativeMediaLibrary.addListener(() => {
        for (const listener of this.listeners) listener();
      });
    } else {
      this.nativeSubscription?.remove();
      this.nativeSubscription = null;
    }
  }
}
