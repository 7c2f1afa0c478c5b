import path from 'node:path';

import * as v from 'valibot';

import { findFreePort } from '../loopback-server';
import { FRAME_PATH } from '../preview/create-frame-router';
import { PreviewBackend } from '../preview/preview-backend';
import { startMetro } from '../preview/web-bundle';
import { directorySchema, existingDirectorySchema, runCommand } from './command-line';

const DEFAULT_DATA_DIRECTORY = path.join(__dirname, '..', '..', '.dev-data');
const DEFAULT_PORT = 8081;
const MAX_PORT = 65_535;
const PORT_MESSAGE = `must be an integer from 0 to ${MAX_PORT}`;

const portSchema = v.pipe(
  v.string(),
  v.digits(PORT_MESSAGE),
  v.transform(Number),
  v.maxValue(MAX_PORT, PORT_MESSAGE),
);

void runCommand({
  usage: 'npm run dev -- [--source-directory DIRECTORY] [--data-directory DIRECTORY] [--port PORT]',
  options: {
    'source-directory': v.optional(existingDirectorySchema),
    'data-directory': v.optional(directorySchema, DEFAULT_DATA_DIRECTORY),
    port: v.optional(portSchema),
  },
  async run({ 'source-directory': sourceDirectory, 'data-directory': dataDirectory, port }) {
    // An explicit exit runs the handler that ends Metro. All other state is already on disk.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.once(signal, () => process.exit());
    }

    console.log('Starting Metro…');
    const backend = await PreviewBackend.start({
      bundle: await startMetro(),
      dataDirectory,
      sourceDirectory,
      port: port ?? (await findFreePort(DEFAULT_PORT)),
    });
    console.log(`
  Preview           ${backend.url}
  In a phone frame  ${backend.url}${FRAME_PATH}
  Phone library     ${backend.sourceDirectory}
  Data              ${dataDirectory}

The first page load bundles the app and can take a minute. Press Ctrl+C to stop.`);
  },
});
