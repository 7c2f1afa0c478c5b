import path from 'node:path';

import * as v from 'valibot';

import { startMetro } from '../preview/web-bundle';
import { ALL_SCENARIOS } from '../screenshots/all-scenarios';
import {
  composeDocumentationImages,
  DOCUMENTATION_SCENE_NAMES,
} from '../screenshots/compose-documentation-images';
import { runScenarios } from '../screenshots/run-scenarios';
import { directorySchema, runCommand } from './command-line';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const SCENE_NAMES = ALL_SCENARIOS.flatMap(({ scenes }) => scenes.map(({ name }) => name));

const filterSchema = v.pipe(
  v.string(),
  v.check(
    (text) => SCENE_NAMES.some((name) => name.includes(text)),
    `must be part of a scene's name: ${SCENE_NAMES.join(', ')}`,
  ),
);

void runCommand({
  usage: 'npm run screenshots -- [--filter TEXT | --documentation-directory docs/images]',
  options: {
    filter: v.optional(filterSchema, ''),
    'documentation-directory': v.optional(directorySchema),
  },
  async run({ filter, 'documentation-directory': documentationDirectory }) {
    const sceneNames = documentationDirectory
      ? DOCUMENTATION_SCENE_NAMES
      : SCENE_NAMES.filter((name) => name.includes(filter));

    // React reports its warnings only in Metro's development bundle.
    console.log('Starting Metro…');
    const metro = await startMetro();
    const problems = await runScenarios(ALL_SCENARIOS, {
      bundle: metro,
      outputDirectory: OUTPUT_DIRECTORY,
      sceneNames,
    }).finally(() => metro.close());
    if (problems.length > 0) throw new Error(['', ...new Set(problems)].join('\n'));

    console.log(`Saved ${sceneNames.length} scenes in ${OUTPUT_DIRECTORY}`);
    if (documentationDirectory) {
      await composeDocumentationImages(OUTPUT_DIRECTORY, documentationDirectory);
    }
  },
});
