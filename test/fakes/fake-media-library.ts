import { basename, extname } from 'node:path';

import type { Clock } from '../../src/domain/ports/clock';
import type { FileStore } from '../../src/domain/ports/file-store';
import {
  AssetNotFoundError,
  type AssetQuery,
  type CopiedFile,
  type MediaLibrary,
  type MediaPermission,
  type NewAsset,
  type PhoneAlbum,
  type PhoneAsset,
} from '../../src/domain/ports/media-library';
import { createFakeJpeg } from './create-fake-jpeg';

interface AssetContent {
  /** The default is a 1 KB `createFakeJpeg`, or text for a video, unique to `fileName`. */
  bytes?: Uint8Array;
  editBytes?: Uint8Array;
  /** Makes the asset a Live Photo. With `neverSettles`, `copyPairedVideo` stays pending. */
  pairedVideo?: Uint8Array | 'neverSettles';
  albumIds?: string[];
  /** Every copy of the asset rejects with it. */
  copyError?: Error | null;
  /** Awaited during each `copyOriginal`, before the bytes are read. */
  onCopy?: () => void | Promise<void>;
}

export type FakeAssetInput = Partial<PhoneAsset> & AssetContent;

interface StoredAsset {
  asset: PhoneAsset;
  content: AssetContent;
  seed: string;
}

const VIDEO_EXTENSIONS = ['.mov', '.mp4'];

function splitInput(input: FakeAssetInput): [Partial<PhoneAsset>, AssetContent] {
  const { bytes, editBytes, pairedVideo, albumIds, copyError, onCopy, ...fields } = input;
  const content = Object.entries({ bytes, editBytes, pairedVideo, albumIds, copyError, onCopy });
  return [fields, Object.fromEntries(content.filter(([key]) => key in input))];
}

export class FakeMediaLibrary implements MediaLibrary {
  /** What the user chooses when `requestPermission` prompts. */
  permissionResponse: MediaPermission = 'granted';
  isLocationAccessGranted = true;
  hasPresentedLimitedPicker = false;
  /** While set, `saveAsset` rejects with it. */
  saveError: Error | null = null;
  /** One element for each `copyOriginal`. */
  readonly copiedAssetIds: string[] = [];
  private permission: MediaPermission = 'granted';
  private limitedAssetIds = new Set<string>();
  private createdAssetCount = 0;
  private readonly assets = new Map<string, StoredAsset>();
  private readonly albumTitles = new Map<string, string>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly clock: Clock,
  ) {}

  /** By default, the nth asset is `IMG_000n.JPG`, created one day ago plus n ms. */
  addAsset(input: FakeAssetInput = {}): PhoneAsset {
    const asset = this.insertAsset(input);
    this.notifyListeners();
    return asset;
  }

  addAssets(count: number, getInput: (index: number) => FakeAssetInput = () => ({})): PhoneAsset[] {
    const assets = Array.from({ length: count }, (_, index) => this.insertAsset(getInput(index)));
    this.notifyListeners();
    return assets;
  }

  /** A change of `bytes` or `editBytes` advances `modifiedAtMs`, unless `changes` sets it. */
  modifyAsset(assetId: string, changes: FakeAssetInput): PhoneAsset {
    const stored = this.getStoredAsset(assetId);
    const [fields, content] = splitInput(changes);
    const modifiedAtMs =
      'bytes' in content || 'editBytes' in content
        ? Math.max(this.clock.getTimeMs(), stored.asset.modifiedAtMs + 1000)
        : stored.asset.modifiedAtMs;
    stored.content = { ...stored.content, ...content };
    const isLivePhoto = stored.asset.isLivePhoto || content.pairedVideo !== undefined;
    stored.asset = { ...stored.asset, modifiedAtMs, isLivePhoto, ...fields };
    this.notifyListeners();
    return stored.asset;
  }

  removeAsset(assetId: string): void {
    this.assets.delete(assetId);
    this.notifyListeners();
  }

  /** Returns the album's id, for `albumIds`. */
  addAlbum(title: string): string {
    const id = `album-${this.albumTitles.size + 1}`;
    this.albumTitles.set(id, title);
    return id;
  }

  /** Under `limited`, only `limitedAssetIds` and saved assets are visible. */
  setPermission(permission: MediaPermission, limitedAssetIds: string[] = []): void {
    this.permission = permission;
    this.limitedAssetIds = new Set(limitedAssetIds);
    this.notifyListeners();
  }

  getAssetBytes(assetId: string): Uint8Array {
    const { asset, content, seed } = this.getStoredAsset(assetId);
    if (content.bytes) return content.bytes;
    if (asset.kind === 'video') return new Uint8Array(Buffer.from(`video ${seed}`));
    return createFakeJpeg({
      seed,
      width: asset.width ?? undefined,
      height: asset.height ?? undefined,
    });
  }

  async getPermission(): Promise<MediaPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MediaPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async presentLimitedPicker(): Promise<void> {
    this.hasPresentedLimitedPicker = true;
  }

  async hasLocationAccess(): Promise<boolean> {
    return this.isLocationAccessGranted;
  }

  async listAssets({ albumId, limit }: AssetQuery = {}): Promise<PhoneAsset[]> {
    return [...this.assets.values()]
      .filter(({ asset }) => this.isVisible(asset.id))
      .filter(({ content }) => albumId === undefined || content.albumIds?.includes(albumId))
      .map(({ asset }) => asset)
      .sort((first, second) => (second.createdAtMs ?? 0) - (first.createdAtMs ?? 0))
      .slice(0, limit);
  }

  async listAlbums(): Promise<PhoneAlbum[] | null> {
    if (this.permission !== 'granted') return null;
    return Promise.all(
      [...this.albumTitles].map(async ([id, title]) => {
        const assets = await this.listAssets({ albumId: id });
        return { id, title, assetCount: assets.length, coverAssetId: assets[0]?.id ?? null };
      }),
    );
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async copyOriginal(assetId: string, destinationPath: string): Promise<CopiedFile> {
    const { asset, content } = this.getReadableAsset(assetId);
    this.copiedAssetIds.push(assetId);
    await content.onCopy?.();
    await this.fileStore.writeBytes(destinationPath, this.getAssetBytes(assetId));
    return { fileName: asset.fileName };
  }

  async copyEdit(assetId: string, destinationPath: string): Promise<CopiedFile | null> {
    const { content } = this.getReadableAsset(assetId);
    if (!content.editBytes) return null;
    await this.fileStore.writeBytes(destinationPath, content.editBytes);
    return { fileName: 'FullSizeRender.jpg' };
  }

  async copyPairedVideo(assetId: string, destinationPath: string): Promise<CopiedFile | null> {
    const { asset, content } = this.getReadableAsset(assetId);
    if (!content.pairedVideo) return null;
    if (content.pairedVideo === 'neverSettles') return new Promise(() => {});
    await this.fileStore.writeBytes(destinationPath, content.pairedVideo);
    return { fileName: `${basename(asset.fileName, extname(asset.fileName))}.MOV` };
  }

  async saveAsset({ sourcePath, fileName, takenAtMs }: NewAsset): Promise<string> {
    if (this.saveError) throw this.saveError;
    const bytes = await this.fileStore.readBytes(sourcePath);
    const modifiedAtMs = this.clock.getTimeMs();
    const { id } = this.insertAsset({ fileName, bytes, createdAtMs: takenAtMs, modifiedAtMs });
    this.limitedAssetIds.add(id);
    this.notifyListeners();
    return id;
  }

  getImageUri(assetId: string): string {
    return `ph://${assetId}`;
  }

  async getVideoUri(assetId: string): Promise<string> {
    return `file:///library/${this.getReadableAsset(assetId).asset.id}`;
  }

  private insertAsset(input: FakeAssetInput): PhoneAsset {
    const [fields, content] = splitInput(input);
    const number = ++this.createdAssetCount;
    const defaultExtension = fields.kind === 'video' ? 'MOV' : 'JPG';
    const fileName =
      fields.fileName ?? `IMG_${String(number).padStart(4, '0')}.${defaultExtension}`;
    const isVideo =
      fields.kind === 'video' || VIDEO_EXTENSIONS.includes(extname(fileName).toLowerCase());
    const createdAtMs = this.clock.getTimeMs() - 86_400_000 + number;
    const asset: PhoneAsset = {
      id: `asset-${number}`,
      fileName,
      kind: isVideo ? 'video' : 'photo',
      width: isVideo ? 1920 : 4032,
      height: isVideo ? 1080 : 3024,
      durationSec: isVideo ? 12 : null,
      createdAtMs,
      modifiedAtMs: fields.createdAtMs || createdAtMs,
      isLivePhoto: content.pairedVideo !== undefined,
      ...fields,
    };
    this.assets.set(asset.id, { asset, content, seed: fileName });
    return asset;
  }

  private isVisible(assetId: string): boolean {
    if (this.permission === 'limited') return this.limitedAssetIds.has(assetId);
    return this.permission === 'granted';
  }

  private getStoredAsset(assetId: string): StoredAsset {
    const stored = this.assets.get(assetId);
    if (!stored) throw new AssetNotFoundError(`Asset ${assetId} is not in the library`);
    return stored;
  }

  private getReadableAsset(assetId: string): StoredAsset {
    const stored = this.getStoredAsset(assetId);
    if (!this.isVisible(assetId)) throw new AssetNotFoundError(`Asset ${assetId} is not shared`);
    if (stored.content.copyError) throw stored.content.copyError;
    return stored;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
