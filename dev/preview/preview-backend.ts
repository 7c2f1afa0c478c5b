import { existsSync } from 'node:fs';
import { cp, rename } from 'node:fs/promises';
import path from 'node:path';

import type { Clock } from '../../src/domain/ports/clock';
import type { Settings } from '../../src/domain/settings/settings-store';
import type { Limits } from '../local-github-server/limits';
import { LocalGitHubServer } from '../local-github-server/local-github-server';
import { LoopbackServer } from '../loopback-server';
import { openSignedInApp } from '../phone/open-signed-in-app';
import { SimulatedPhone } from '../phone/simulated-phone';
import { PreviewWebServer } from './preview-web-server';
import type { WebBundle } from './web-bundle';

const SAMPLE_LIBRARY_DIRECTORY = path.join(__dirname, '..', '..', 'sample-library');

interface PreviewBackendOptions {
  bundle: WebBundle;
  /** Holds the state of both the server and the phone. */
  dataDirectory: string;
  /** The phone's library. Defaults to a copy of the sample library in `dataDirectory`. */
  sourceDirectory?: string;
  /** Defaults to a free port. */
  port?: number;
  limits?: Partial<Limits>;
  /** Of the server and the phone. The page keeps the browser's clock. */
  clock?: Clock;
}

/** Everything behind one preview page. Changes to `server` and `phone` reach an open page. */
export class PreviewBackend {
  private constructor(
    readonly url: string,
    readonly sourceDirectory: string,
    readonly server: LocalGitHubServer,
    readonly phone: SimulatedPhone,
    private readonly webServer: PreviewWebServer,
  ) {}

  static async start(options: PreviewBackendOptions): Promise<PreviewBackend> {
    const { bundle, dataDirectory, port, limits, clock } = options;
    const sourceDirectory = options.sourceDirectory ?? (await copySampleLibrary(dataDirectory));
    const loopbackServer = await LoopbackServer.start(port);
    const server = await LocalGitHubServer.start({ dataDirectory, limits, clock });
    const deviceDirectory = path.join(dataDirectory, 'preview-device');
    const phone = new SimulatedPhone({ server, deviceDirectory, sourceDirectory, clock });
    const webServer = new PreviewWebServer(loopbackServer, phone, bundle);
    return new PreviewBackend(loopbackServer.origin, sourceDirectory, server, phone, webServer);
  }

  /** Completes the first run without a page, so that the next page opens on the Timeline. */
  async signIn(settings?: Partial<Settings>): Promise<void> {
    const app = await openSignedInApp(this.phone, { settings });
    await app.close();
  }

  /** Signs in if needed and backs up the library. No page may be open. */
  async backUpLibrary(settings?: Partial<Settings>): Promise<void> {
    const app = await openSignedInApp(this.phone, { settings });
    try {
      await app.start();
      await app.backup.backUpNow();
      await app.waitUntilIdle();
    } finally {
      await app.close();
    }
  }

  async close(): Promise<void> {
    await this.webServer.close();
    await this.server.close();
  }
}

/** A restore writes into the phone's library, which must not be the project's own files. */
async function copySampleLibrary(dataDirectory: string): Promise<string> {
  const libraryDirectory = path.join(dataDirectory, 'phone-library');
  if (!existsSync(libraryDirectory)) {
    const partialDirectory = `${libraryDirectory}.partial`;
    await cp(SAMPLE_LIBRARY_DIRECTORY, partialDirectory, { recursive: true });
    await rename(partialDirectory, libraryDirectory);
  }
  return libraryDirectory;
}
