import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import { AssetNotFoundError, type CopiedFile } from '../../domain/ports/media-library';
import { copyToCache } from '../files/relocate-file';
import { ExpoMediaLibrary } from './expo-media-library';

const FIRST_API_LEVEL_WITH_LOCATION_REDACTION = 29;

/**
 * An asset id is a `content://` URI. An edit replaces the asset's file, and motion is embedded in
 * it.
 */
export class AndroidMediaLibrary extends ExpoMediaLibrary {
  async hasLocationAccess(): Promise<boolean> {
    if (Number(Platform.Version) < FIRST_API_LEVEL_WITH_LOCATION_REDACTION) return true;
    return PermissionsAndroid.check('android.permission.ACCESS_MEDIA_LOCATION');
  }

  async copyOriginal(assetId: string, destinationPath: string): Promise<CopiedFile> {
    const source = new File(assetId);
    if (!source.exists) throw new AssetNotFoundError(`Cannot open asset ${assetId}`);
    const fileName = await new Asset(assetId).getFilename();
    await copyToCache(source, destinationPath);
    return { fileName };
  }

  async copyEdit(): Promise<null> {
    return null;
  }

  async copyPairedVideo(): Promise<null> {
    return null;
  }

  async getVideoUri(assetId: string): Promise<string> {
    return assetId;
  }
}
