import type { App } from '../../src/domain/create-app';
import type { Collection } from '../../src/domain/library/collection';
import type { LibraryItem } from '../../src/domain/library/library-item';
import type { EditLog, LoggedEdit } from './edit-log';
import type { ActionOf } from './scenario';
import type { SimulatedDevice } from './simulated-device';

export type UserAction = ActionOf<
  | 'createAlbum'
  | 'renameAlbum'
  | 'deleteAlbum'
  | 'addToAlbum'
  | 'removeFromAlbum'
  | 'setAlbumCover'
  | 'toggleFavourite'
  | 'moveToTrash'
  | 'restoreFromTrash'
  | 'deletePermanently'
  | 'changeQuality'
  | 'refresh'
>;
type AlbumAction = Extract<UserAction, { albumIndex: number }>;
type EditFields = Omit<LoggedEdit, 'deviceName' | 'isCertain'>;

export function selectElement<Element>(elements: Element[], index: number): Element | undefined {
  return elements[index % elements.length];
}

/** Acts on what one device shows, through the calls that the screens make, and logs each edit. */
export class SimulatedUser {
  constructor(
    private readonly device: SimulatedDevice,
    private readonly app: App,
    private readonly editLog: EditLog,
  ) {}

  /** `uniqueName` is the name for a created or renamed album. */
  async performAction(action: UserAction, uniqueName: string): Promise<void> {
    const { editor, settings, backup } = this.app;
    switch (action.type) {
      case 'refresh':
        return this.refreshLibrary();
      case 'changeQuality':
        await settings.updateSettings({ quality: action.quality });
        return action.shouldUpgrade ? backup.upgradeQuality() : undefined;
      case 'createAlbum': {
        const albumId = await editor.createAlbum(uniqueName);
        return this.makeEdit({ key: `name:${albumId}`, value: uniqueName }, async () => undefined);
      }
      case 'toggleFavourite':
        return this.useItem({ type: action.tab }, action.itemIndex, (item, hash) =>
          this.toggleFavourite(item, `favourite:${hash}`),
        );
      case 'moveToTrash':
        return this.changeVisibility({ type: action.tab }, action, 'trashed');
      case 'restoreFromTrash':
        return this.changeVisibility({ type: 'trash' }, action, 'visible');
      case 'deletePermanently':
        return this.changeVisibility({ type: 'trash' }, action, 'deleted');
      default:
        return this.editAlbum(action, uniqueName);
    }
  }

  private async refreshLibrary(): Promise<void> {
    const finishSync = this.editLog.startSync(this.device.name);
    const [{ status }] = await Promise.allSettled([this.app.cloudLibrary.sync()]);
    if (status === 'fulfilled') finishSync();
  }

  private toggleFavourite(item: LibraryItem, key: string): Promise<void> {
    const applyEdit = () => this.app.editor.setFavourite([item.id], !item.isFavourite);
    if (!item.isFavourite) return this.includeItem(item, key, applyEdit);
    const tile = { itemId: item.id, isLimitedToTile: item.hash === null };
    return this.makeEdit({ key, value: false, ...tile }, applyEdit);
  }

  private async editAlbum(action: AlbumAction, uniqueName: string): Promise<void> {
    const { editor, library } = this.app;
    const album = selectElement(await library.browser.queryAlbums().load(), action.albumIndex);
    if (!album) return;
    const albumId = album.id;
    switch (action.type) {
      case 'renameAlbum':
        return this.makeEdit({ key: `name:${albumId}`, value: uniqueName }, () =>
          editor.renameAlbum(albumId, uniqueName),
        );
      case 'deleteAlbum':
        return this.makeEdit({ key: `deleted:${albumId}`, value: true }, () =>
          editor.deleteAlbum(albumId),
        );
      case 'addToAlbum':
        return this.useItem({ type: action.tab }, action.itemIndex, (item, hash) =>
          this.includeItem(item, `member:${albumId}:${hash}`, () =>
            editor.addToAlbum(albumId, [item.id]),
          ),
        );
      case 'removeFromAlbum':
        return this.useItem({ type: 'album', albumId }, action.itemIndex, (item, hash) =>
          this.makeEdit({ key: `member:${albumId}:${hash}`, value: false }, () =>
            editor.removeFromAlbum(albumId, [item.id]),
          ),
        );
      case 'setAlbumCover':
        return this.useItem({ type: 'album', albumId }, action.itemIndex, (item, hash) =>
          this.makeEdit({ key: `cover:${albumId}`, value: hash }, () =>
            editor.setAlbumCover(albumId, item.id),
          ),
        );
    }
  }

  private changeVisibility(
    collection: Collection,
    { type, itemIndex }: ActionOf<'moveToTrash' | 'restoreFromTrash' | 'deletePermanently'>,
    value: string,
  ): Promise<void> {
    return this.useItem(collection, itemIndex, async (item, hash) => {
      // The screens offer the trash only for an item that has a record.
      if (item.hash === null) return;
      await this.makeEdit({ key: `visibility:${hash}`, value, itemId: item.id }, () =>
        this.app.editor[type]([item.id]),
      );
    });
  }

  /** Favouriting an item, or adding it to an album, can also bring it back from the trash. */
  private async includeItem(
    item: LibraryItem,
    key: string,
    applyEdit: () => Promise<unknown>,
  ): Promise<void> {
    const { name: deviceName, phoneLibrary } = this.device;
    const isWaiting = item.backupState !== 'done';
    const awaitedAsset = isWaiting ? phoneLibrary.getAsset(item.assetId) : undefined;
    const tile = { itemId: item.id, awaitedAsset };
    const visibilityKey = `visibility:${this.getHash(item)}`;
    this.editLog.addEdit({ deviceName, key: visibilityKey, value: 'visible', ...tile });
    await this.makeEdit({ key, value: true, ...tile }, applyEdit);
  }

  private async makeEdit(fields: EditFields, applyEdit: () => Promise<unknown>): Promise<void> {
    const edit = this.editLog.addEdit({ deviceName: this.device.name, ...fields });
    await applyEdit();
    edit.isCertain = true;
  }

  private async useItem(
    collection: Collection,
    itemIndex: number,
    task: (item: LibraryItem, hash: string) => Promise<void>,
  ): Promise<void> {
    const { phoneLibrary } = this.device;
    const items = (await this.device.listItems(collection)).filter(
      ({ id, assetId }) => id.startsWith('cloud:') || !phoneLibrary.getAsset(assetId).isRemoved,
    );
    const item = selectElement(items, itemIndex);
    if (item) await task(item, this.getHash(item));
  }

  private getHash(item: LibraryItem): string {
    return item.hash ?? this.device.phoneLibrary.getAsset(item.assetId).hash;
  }
}
