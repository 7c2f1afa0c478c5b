import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import credits from '../../sample-library/credits.json';
import { SAMPLE_ITEMS } from './sample-items';

const LIBRARY_DIRECTORY = join(__dirname, '../../sample-library');
const mediaPaths = globSync('*/*.{jpg,mp4}', { cwd: LIBRARY_DIRECTORY }).filter(
  (path) => !path.endsWith('.poster.jpg'),
);

function describeFile(path: string): string {
  const bytes = readFileSync(join(LIBRARY_DIRECTORY, path));
  return [basename(path), bytes.length, createHash('sha256').update(bytes).digest('hex')].join();
}

test('describes every file of the sample library as it is on disk', () => {
  const descriptions = SAMPLE_ITEMS.map((item) =>
    [item.fileName, item.byteCount, item.sha256].join(),
  );

  expect(descriptions.sort()).toEqual(mediaPaths.map(describeFile).sort());
});

test('credits every file of the sample library', () => {
  expect(credits.map(({ file }) => file).sort()).toEqual([...mediaPaths].sort());
});
