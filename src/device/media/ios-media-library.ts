import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset, AssetUriVersion, MediaSubtype } from 'expo-media-library';

import { StorageFullError } from '../../domain/ports/file-store';
import { AssetNotFoundError, type CopiedFile } from '../../domain/ports/media-library';
import { createParentDirectory, deleteIfPresent, getCacheFile } from '../files/cache-files';
import { detectStorageFull } from '../files/detect-storage-full';
import { copyToCache, moveToCache } from '../files/relocate-file';
import { ExpoMediaLibrary } from './expo-media-library';
import { hasErrorCode } from './has-error-code';

/** The temporary directory in which expo-media-library re-encodes a video composition. */
const EXPORT_DIRECTORY_NAME = 'MediaLibraryUriExtractorDirectory';

async function runWithAsset<Result>(
  assetId: string,
  operation: (asset: Asset) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(new Asset(assetId));
  } catch (error) {
    if (!hasErrorCode(error, 'ERR_ASSET_NOT_FOUND')) throw error;
    throw new AssetNotFoundError(`The library has no asset ${assetId}`, { cause: error });
  }
}

/**
 * The file is in the Photos store: never move or delete it. Since iOS 18, a video's URI can have a
 * fragment.
 */
async function resolveFile(asset: Asset, version: AssetUriVersion): Promise<File> {
  const uri = await detectStorageFull(0, () => asset.getUri({ version }));
  return new File(uri.replace(/#.*/, ''));
}

async function isSlowMotion(asset: Asset): Promise<boolean> {
  return (await asset.getMediaSubtypes()).includes(MediaSubtype.HIGH_FRAME_RATE);
}

/**
 * Returns null when the asset has no edit that Photos stores as a file. A composition, such as slow
 * motion, is encoded again on every request, so its hash would differ each time.
 */
async function findEditedFile(asset: Asset, original: File): Promise<File | null> {
  if (await isSlowMotion(asset)) return null;
  const current = await resolveFile(asset, AssetUriVersion.CURRENT);
  if (current.parentDirectory.name === EXPORT_DIRECTORY_NAME) {
    deleteIfPresent(current);
    return null;
  }
  return current.uri === original.uri ? null : current;
}

/**
 * Copies the edit when there is one, else the original. Needs no direct access to the Photos store.
 */
async function exportLatestVersion(asset: Asset, destinationPath: string): Promise<void> {
  const destination = getCacheFile(destinationPath);
  await detectStorageFull(0, async () => {
    createParentDirectory(destination);
    deleteIfPresent(destination);
    await copyAsync({ from: asset.id, to: destination.uri });
  });
}

/** Photos names its files for their role (`FullSizeRender.jpg`), so only the extension is kept. */
async function getCopiedFile(asset: Asset, { extension }: File): Promise<CopiedFile> {
  const baseName = (await asset.getFilename()).replace(/\.[^.]*$/, '');
  return { fileName: baseName + extension };
}

/** An asset id is a `ph://` URI, which `File` does not accept. */
export class IosMediaLibrary extends ExpoMediaLibrary {
  async hasLocationAccess(): Promise<boolean> {
    return true;
  }

  copyOriginal(assetId: string, destinationPath: string): Promise<CopiedFile> {
    return runWithAsset(assetId, async (asset) => {
      const original = await resolveFile(asset, AssetUriVersion.ORIGINAL);
      try {
        await copyToCache(original, destinationPath);
      } catch (error) {
        // iOS 18 can deny reading the resolved file. An export would store an edit as the original.
        if (error instanceof StorageFullError || (await findEditedFile(asset, original))) {
          throw error;
        }
        await exportLatestVersion(asset, destinationPath);
      }
      return getCopiedFile(asset, original);
    });
  }

  copyEdit(assetId: string, destinationPath: string): Promise<CopiedFile | null> {
    return runWithAsset(assetId, async (asset) => {
      const edited = await findEditedFile(
        asset,
        await resolveFile(asset, AssetUriVersion.ORIGINAL),
      );
      if (!edited) return null;
      await exportLatestVersion(asset, destinationPath);
      return getCopiedFile(asset, edited);
    });
  }

  copyPairedVideo(assetId: string, destinationPath: string): Promise<CopiedFile | null> {
    return runWithAsset(assetId, async (asset) => {
      const temporaryUri = await detectStorageFull(0, () => asset.getLivePhotoVideoUri());
      if (temporaryUri === null) return null;
      try {
        await moveToCache(new File(temporaryUri), destinationPath);
      } finally {
        deleteIfPresent(new File(temporaryUri));
      }
      return getCopiedFile(asset, new File(temporaryUri));
    });
  }

  /** expo-video cannot load a slow-motion asset by id, so its original plays, at normal speed. */
  getVideoUri(assetId: string): Promise<string> {
    return runWithAsset(assetId, async (asset) =>
      (await isSlowMotion(asset)) ? asset.getUri({ version: AssetUriVersion.ORIGINAL }) : assetId,
    );
  }
}
