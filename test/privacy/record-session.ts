import { readFile } from 'node:fs/promises';

import { createApp, type App } from '../../src/domain/create-app';
import type { Tokens } from '../../src/domain/ports/code-host';
import { BACKUP_LIMITS } from '../faults/interrupted-backup';
import { KillableProcess, type CallPoint } from '../faults/killable-process';
import type { LocalHostPhone } from '../faults/local-host-phone';
import { createCatalogAsset } from '../simulation/media-catalog';
import { listItems } from '../support/read-library';

export interface SessionRecord {
  /** Every asynchronous call that the app made to a port, HTTP requests included. */
  calls: CallPoint[];
  /** Every access and refresh token that the app received. */
  tokens: string[];
  /** The errors that reached the caller, and every state that a screen could have shown. */
  errors: unknown[];
  states: unknown[];
  /** The sources that the app gave to image and video views. */
  mediaUris: string[];
  cacheFiles: Uint8Array[];
  restoredItemCount: number;
}

/** A tree photo, archived photos, a Live Photo, a video asset and a split video. */
const ASSETS = [0, 1, 4, 5, 11, 15].map((index) => createCatalogAsset(index, index === 4));
const RETRY_DELAY_MS = 60_000;

async function signIn(app: App, { server, services }: LocalHostPhone): Promise<void> {
  await app.signInFlow.start();
  const isFinished = new Promise((resolve) => app.signInFlow.state.subscribe(resolve));
  server.authorization.approveCode();
  services.clock.advanceTime(server.limits.pollIntervalMs);
  await isFinished;
  await app.repositorySetup.run();
  await app.account.completeFirstRun();
}

async function backUp(app: App, { server, services }: LocalHostPhone): Promise<void> {
  server.traffic.addFault({ path: /git-receive-pack/, effect: { type: 'fail', status: 502 } });
  const assets = ASSETS.map((asset) => services.mediaLibrary.addAsset(asset));
  await app.waitUntilIdle();
  server.authorization.expireAccessTokens();
  services.clock.advanceTime(RETRY_DELAY_MS);
  await app.waitUntilIdle();
  for (const { id } of assets) services.mediaLibrary.removeAsset(id);
  await app.waitUntilIdle();
}

async function browse(app: App): Promise<string[]> {
  const { mediaLoader, editor } = app;
  const items = await listItems(app, { type: 'cloud' });
  const sources = [];
  for (const item of items) {
    sources.push(await mediaLoader.loadThumbnail(item, new AbortController().signal));
    if (item.kind === 'photo') sources.push(await mediaLoader.loadImage(item, {}));
    else sources.push(await mediaLoader.getVideoStream(item));
  }
  await mediaLoader.shareItems(items, {});
  await editor.addToAlbum(await editor.createAlbum('Summer'), [items[0].id]);
  await app.waitUntilIdle();
  return sources.filter((source) => typeof source === 'string');
}

/** Returns the errors of a failed, a dropped, a redirected and an unauthorized request. */
async function provokeErrors(app: App, { server }: LocalHostPhone): Promise<unknown[]> {
  const errors: unknown[] = [];
  const recordError = (error: unknown): void => void errors.push(error);
  const headers = { location: 'https://other.invalid/' };
  const redirect = { type: 'fail', status: 302, headers } as const;
  const effects = [{ type: 'fail', status: 500 }, { type: 'drop' }, redirect] as const;
  for (const path of [/^\/repositories\//, /git-upload-pack/]) {
    for (const effect of effects) {
      server.traffic.addFault({ path, effect });
      await app.cloudLibrary.sync().catch(recordError);
    }
  }
  server.traffic.addFault({ path: /\/releases\/assets\//, effect: redirect });
  const [{ id: assetId }] = server.releases.listAssets();
  await app.access.read((client) => client.getAssetUrl(assetId)).catch(recordError);
  server.authorization.revokeTokens();
  await app.cloudLibrary.sync().catch(recordError);
  return errors;
}

/** Signs in by device flow, backs up through a token refresh, browses, restores and verifies. */
export async function recordSession(phone: LocalHostPhone): Promise<SessionRecord> {
  const calls: CallPoint[] = [];
  const process = new KillableProcess((point) => {
    if (point.stage === 'before') calls.push(point);
  });
  const app = await createApp(phone.createLaunchServices(process), BACKUP_LIMITS);
  const states: unknown[] = [];
  const { account, signInFlow, repositorySetup, access, cloudLibrary, backup } = app;
  const parts = [account, signInFlow, repositorySetup, access, cloudLibrary, backup];
  for (const part of [...parts, app.restore, app.verifier]) {
    part.state.subscribe((state: unknown) => states.push(state));
  }

  try {
    await app.start();
    await signIn(app, phone);
    await backUp(app, phone);
    const mediaUris = await browse(app);
    await app.restore.restoreItems({ type: 'everything' });
    await app.verifier.startCheck('full');
    await app.waitUntilIdle();
    const errors = await provokeErrors(app, phone);

    const tokens = calls
      .filter(({ method, parameters }) => method === 'setItem' && parameters[0] === 'tokens')
      .map(({ parameters }) => JSON.parse(String(parameters[1])) as Tokens)
      .flatMap(({ accessToken, refreshToken }) => [accessToken, String(refreshToken)]);
    const cachePaths = await phone.listCachePaths();
    const cacheFiles = await Promise.all(cachePaths.map((path) => readFile(path)));
    const { restoredItemCount } = app.restore.state.getState();
    return { calls, tokens, errors, states, mediaUris, cacheFiles, restoredItemCount };
  } finally {
    await app.close();
  }
}
