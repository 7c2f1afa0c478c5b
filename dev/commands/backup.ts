import * as v from 'valibot';

import { QUALITIES } from '../../src/domain/media/quality';
import { runBackup } from '../headless/run-backup';
import {
  deviceNameSchema,
  directorySchema,
  existingDirectorySchema,
  runCommand,
} from './command-line';

/** The queue ran to its end, although single items may have failed. */
const FINISHED_STATUS_KINDS = ['complete', 'failed', 'retryScheduled'];

void runCommand({
  usage:
    'npm run dev:backup -- --source-directory DIRECTORY --data-directory DIRECTORY ' +
    `[--quality ${QUALITIES.join('|')}] [--device-name NAME]`,
  options: {
    'source-directory': existingDirectorySchema,
    'data-directory': directorySchema,
    quality: v.optional(
      v.picklist(QUALITIES, `must be one of ${QUALITIES.join(', ')}`),
      'original',
    ),
    'device-name': deviceNameSchema,
  },
  async run(options) {
    const { status, failureMessages, summary } = await runBackup({
      sourceDirectory: options['source-directory'],
      dataDirectory: options['data-directory'],
      quality: options.quality,
      deviceName: options['device-name'],
    });
    for (const message of failureMessages) console.error(`Not backed up: ${message}`);
    console.log(JSON.stringify(summary));
    if (!FINISHED_STATUS_KINDS.includes(status.kind)) {
      throw new Error(`The backup stopped with status ${JSON.stringify(status)}`);
    }
  },
});
