import { runRestore } from '../headless/run-restore';
import {
  deviceNameSchema,
  directorySchema,
  existingDirectorySchema,
  runCommand,
} from './command-line';

/** The queue ran to its end or was empty, although single items may have failed. */
const FINISHED_STATUS_KINDS = ['finished', 'idle'];

void runCommand({
  usage:
    'npm run dev:restore -- --data-directory DIRECTORY --output-directory DIRECTORY ' +
    '[--device-name NAME]',
  options: {
    'data-directory': existingDirectorySchema,
    'output-directory': directorySchema,
    'device-name': deviceNameSchema,
  },
  async run(options) {
    const { status, failureMessages, summary } = await runRestore({
      dataDirectory: options['data-directory'],
      outputDirectory: options['output-directory'],
      deviceName: options['device-name'],
    });
    for (const message of failureMessages) console.error(`Not restored: ${message}`);
    console.log(JSON.stringify(summary));
    if (!FINISHED_STATUS_KINDS.includes(status.kind)) {
      throw new Error(`The restore stopped with status ${JSON.stringify(status)}`);
    }
  },
});
