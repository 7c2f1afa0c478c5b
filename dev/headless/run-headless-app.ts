import { hash } from 'node:crypto';
import path from 'node:path';

import type { App } from '../../src/domain/create-app';
import type { Settings } from '../../src/domain/settings/settings-store';
import { LocalGitHubServer } from '../local-github-server/local-github-server';
import { openSignedInApp } from '../phone/open-signed-in-app';
import { SimulatedPhone } from '../phone/simulated-phone';

export interface HeadlessOptions {
  dataDirectory: string;
  /** Each name has its own database, tokens and cache. */
  deviceName: string;
}

interface HeadlessAppOptions extends HeadlessOptions {
  sourceDirectory: string;
  settings: Partial<Settings>;
}

/** Calls `run` with a signed-in app that is not started yet, then closes the app and its server. */
export async function runHeadlessApp<Result>(
  { dataDirectory, deviceName, sourceDirectory, settings }: HeadlessAppOptions,
  run: (app: App, phone: SimulatedPhone) => Promise<Result>,
): Promise<Result> {
  // Nobody is there to sign in again, so a device's token must outlast any number of others.
  const limits = { maxTokensPerUser: Number.MAX_SAFE_INTEGER };
  const server = await LocalGitHubServer.start({ dataDirectory, limits });
  try {
    // A digest is a valid directory name on every file system, whatever `deviceName` holds.
    const deviceId = hash('sha256', deviceName).slice(0, 16);
    const deviceDirectory = path.join(dataDirectory, 'devices', deviceId);
    const phone = new SimulatedPhone({ server, deviceDirectory, sourceDirectory });
    const app = await openSignedInApp(phone, { settings });
    try {
      return await run(app, phone);
    } finally {
      await app.close();
    }
  } finally {
    await server.close();
  }
}
