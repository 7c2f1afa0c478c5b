import type { ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import type { App } from '../../src/domain/create-app';
import type { Collection } from '../../src/domain/library/collection';
import type { EditLog } from './edit-log';
import { assertEqual, InvariantError } from './invariant-error';
import type { RepositoryOracle } from './repository-oracle';
import type { SimulatedDevice } from './simulated-device';

function getVisibility(record: ManifestEntry | undefined): string {
  if (record?.deletedAt) return 'deleted';
  return record?.trashedAt ? 'trashed' : 'visible';
}

/** Every asset is backed up unless the user removed its record, and no work or file is left. */
export async function assertBackupIsComplete(
  device: SimulatedDevice,
  app: App,
  { records }: RepositoryOracle,
): Promise<void> {
  const items = await device.listItems({ type: 'phone' });
  const unstoredAssets = device.phoneLibrary
    .listAssets()
    .filter(({ hash }) => getVisibility(records.get(hash)) === 'visible')
    .filter(({ id }) => items.find(({ assetId }) => assetId === id)?.backupState !== 'done');
  const remainder = {
    unstoredAssetIds: unstoredAssets.map(({ id }) => id),
    temporaryPaths: device.services.fileStore.listPaths(),
    status: app.backup.state.getState().status.kind,
    ...(await app.countUnsavedWork()),
  };
  assertEqual('backupCompletes', `The state of ${device.name}`, remainder, {
    unstoredAssetIds: [],
    temporaryPaths: [],
    status: 'complete',
    editCount: 0,
    queuedItemCount: 0,
  });
}

export async function assertDeviceShowsRepository(
  device: SimulatedDevice,
  app: App,
  oracle: RepositoryOracle,
): Promise<void> {
  const assertCollection = async (collection: Collection, records: ManifestEntry[]) => {
    const items = await device.listItems(collection);
    assertEqual(
      'devicesAgree',
      `${JSON.stringify(collection)} on ${device.name}`,
      items.map((item) => [item.fileName, item.isFavourite, item.quality].join()).sort(),
      records.map((record) => [record.fileName, record.favourite, record.quality].join()).sort(),
    );
  };
  const records = oracle.listLiveRecords();
  const visibleRecords = records.filter(({ trashedAt }) => !trashedAt);
  await assertCollection({ type: 'cloud' }, visibleRecords);
  await assertCollection(
    { type: 'trash' },
    records.filter(({ trashedAt }) => trashedAt),
  );
  for (const { id: albumId, itemHashes } of oracle.albums) {
    const members = visibleRecords.filter(({ hash }) => itemHashes.includes(hash));
    await assertCollection({ type: 'album', albumId }, members);
  }

  const albums = await app.database.albums.query().fetch();
  assertEqual(
    'devicesAgree',
    `The album list on ${device.name}`,
    albums.map((album) => [album.id, album.name, album.coverHash, album.hasPendingEdits]).sort(),
    oracle.albums.map((album) => [album.id, album.name, album.coverHash, false]).sort(),
  );
}

/** `deletedHashes` lost their favourites and albums with their permanent deletion. */
export function assertEditsArePreserved(
  editLog: EditLog,
  { records, albums }: RepositoryOracle,
  deletedHashes: Set<string>,
): void {
  const assertValue = (key: string, value: unknown, initialValue: unknown): void => {
    const allowedValues = editLog.listAllowedValues(key, initialValue);
    if (allowedValues.includes(value)) return;
    const detail = `${key} is ${value}, expected one of ${allowedValues.join(', ')}`;
    throw new InvariantError('editIsPreserved', detail);
  };

  for (const record of records.values()) {
    const visibilityKey = `visibility:${record.hash}`;
    if (!deletedHashes.has(record.hash)) {
      assertValue(`favourite:${record.hash}`, record.favourite, false);
    } else if (!editLog.listValues(visibilityKey).includes('deleted')) {
      throw new InvariantError('editIsPreserved', `No user deleted ${record.fileName}`);
    }
    // A deletion also prevails over whatever another device did before learning of it.
    if (!record.deletedAt) assertValue(visibilityKey, getVisibility(record), 'visible');
  }

  for (const key of editLog.listKeys()) {
    const [field, id, hash = ''] = key.split(':');
    const album = albums.find((candidate) => candidate.id === id);
    if (field === 'favourite' && !records.has(id)) assertValue(key, false, false);
    if (field === 'name') assertValue(`deleted:${id}`, !album, false);
    if (!album) continue;
    if (field === 'name') assertValue(key, album.name, album.name);
    if (field === 'member' && !deletedHashes.has(hash)) {
      assertValue(key, album.itemHashes.includes(hash), false);
    }
    // When a cover leaves its album, the app chooses another.
    const hasLeftAlbum = (coverHash: unknown): boolean =>
      deletedHashes.has(String(coverHash)) ||
      editLog.listValues(`member:${id}:${coverHash}`).includes(false);
    if (field === 'cover' && !editLog.listValues(key).some(hasLeftAlbum)) {
      assertValue(key, album.coverHash, null);
    }
  }
}
