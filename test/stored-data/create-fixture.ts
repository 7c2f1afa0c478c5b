// Run `npx tsx test/stored-data/create-fixture.ts` after raising the schema's version. It has the
// app write a repository and a database. The fixture of a released version must never change.
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { schema } from '../../src/database/schema';
import { createApp, type App } from '../../src/domain/create-app';
import { LocalHostPhone } from '../faults/local-host-phone';
import { listRecordFiles } from '../simulation/repository-oracle';
import { listItems } from '../support/read-library';
import { getFixturePaths, type HostMetadata } from './fixture-files';
import {
  FIXTURE_LIMITS,
  ORIGINAL_QUALITY_ASSETS,
  QUEUED_ASSETS,
  SAVER_QUALITY_ASSETS,
} from './fixture-phone';

const paths = getFixturePaths(schema.version);

async function findItemIds(app: App, ...fileNames: string[]): Promise<string[]> {
  const items = await listItems(app, { type: 'phone' });
  return items.filter(({ fileName }) => fileNames.includes(fileName)).map(({ id }) => id);
}

async function fillRepository(app: App, { server, services }: LocalHostPhone): Promise<string> {
  const { account, editor, settings } = app;
  for (const asset of ORIGINAL_QUALITY_ASSETS) services.mediaLibrary.addAsset(asset);
  await account.signIn(server.authorization.issueTokens());
  await app.repositorySetup.run();
  await account.completeFirstRun();
  await app.start();
  await app.waitUntilIdle();
  await settings.updateSettings({ quality: 'saver' });
  for (const asset of SAVER_QUALITY_ASSETS) services.mediaLibrary.addAsset(asset);
  await app.waitUntilIdle();

  const albumId = await editor.createAlbum('Zürich "2025"');
  await editor.addToAlbum(albumId, await findItemIds(app, 'IMG_0.JPG', 'VID_3.MOV'));
  await editor.setFavourite(await findItemIds(app, 'IMG_4.JPG'), true);
  await editor.moveToTrash(await findItemIds(app, 'IMG_2.JPG', 'IMG_6.JPG'));
  await editor.deletePermanently(await findItemIds(app, 'IMG_6.JPG'));
  await app.waitUntilIdle();
  return albumId;
}

async function addUnsentWork(app: App, { services }: LocalHostPhone, albumId: string) {
  services.networkMonitor.setConnectionType('offline');
  for (const asset of QUEUED_ASSETS) services.mediaLibrary.addAsset(asset);
  await app.waitUntilIdle();
  await app.editor.renameAlbum(albumId, 'Renamed offline');
  await app.editor.setFavourite(await findItemIds(app, 'IMG_1.JPG'), true);
  await app.editor.addToAlbum(albumId, await findItemIds(app, 'IMG_10.JPG'));
  await app.waitUntilIdle();
}

function writeJson(path: string, value: unknown): Promise<void> {
  return writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

async function saveRepository(app: App, phone: LocalHostPhone): Promise<void> {
  const { releases } = phone.server;
  const repository = app.account.getRepository();
  if (!repository) throw new Error('The app has no repository');
  phone.runGit('bundle', 'create', paths.bundle, 'HEAD', repository.defaultBranch);

  await mkdir(paths.assetDirectory);
  for (const { id } of releases.listAssets()) {
    await copyFile(releases.getAssetPath(id), join(paths.assetDirectory, String(id)));
  }
  await writeJson(paths.hostMetadata, {
    repositoryId: repository.id,
    owner: repository.owner,
    releases: releases.listReleases().map((release) => ({
      tag: release.tag,
      assets: releases.listAssets(release.id).map(({ id, name }) => ({ id, name })),
    })),
  } satisfies HostMetadata);

  const records = (await phone.readRepository()).listLiveRecords();
  const files = records.filter(({ trashedAt }) => !trashedAt).flatMap(listRecordFiles);
  const hashesByName = files.map(({ fileName, storedHash }) => [fileName, storedHash]).sort();
  await writeJson(paths.restoredFiles, Object.fromEntries(hashesByName));
}

async function createFixture(): Promise<void> {
  // Fails when the fixture exists.
  await mkdir(paths.directory);
  const phone = await LocalHostPhone.start();
  try {
    const app = await createApp(phone.createLaunchServices(), FIXTURE_LIMITS);
    await addUnsentWork(app, phone, await fillRepository(app, phone));
    await app.close();
    await saveRepository(app, phone);
    const connection = await phone.services.openSqlConnection('persistent');
    await connection.executeStatementBatch('vacuum into ?', [[paths.database]]);
  } finally {
    await phone.close();
  }
}

void createFixture();
