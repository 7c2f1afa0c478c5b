// Exports the iOS and Android bundles and checks, from their source maps, which modules they hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|tools|bench)\/|^\/src\/.*\.test\.tsx?$/;

/** Each path starts with `/` and is relative to the project's root. */
function listBundledModules(outputDirectory, platform) {
  const mapPaths = globSync(join(outputDirectory, '_expo/static/js', platform, '*.map'));
  return mapPaths.flatMap((mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources);
}

function checkBundle(outputDirectory, platform) {
  const modulePaths = listBundledModules(outputDirectory, platform);
  // This also proves that the paths have the form that the pattern expects.
  assert.ok(
    modulePaths.includes('/src/device/create-device-services.ts'),
    `The ${platform} bundle lacks the device services`,
  );
  assert.deepEqual(
    modulePaths.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path)),
    [],
    `The ${platform} bundle holds development modules`,
  );
  assert.equal(
    modulePaths.some((path) => path.includes('/react-native-blob-util/')),
    platform === 'ios',
    'Only the iOS bundle may import react-native-blob-util, because Android does not link it',
  );
  console.log(`${platform}: ${modulePaths.length} modules, no development module`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'bundles-'));
try {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformOptions,
      ...bytecodeOptions,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
