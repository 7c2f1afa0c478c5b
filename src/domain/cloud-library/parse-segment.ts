import type * as v from 'valibot';

import { RepositoryUnavailableError } from '../failure';
import type { Cryptography } from '../ports/cryptography';
import { getSegmentPath, parseIndexFile, segmentSchema } from './index-files';

export type Segment = v.InferOutput<typeof segmentSchema>;

/** About 5 MB of records. 100,000 items then take 13 requests. */
export const SEGMENTS_PER_REQUEST = 16;

/** Parses the segment at `path` in `files`, which must have the content that its name states. */
export async function parseSegment(
  cryptography: Cryptography,
  files: Map<string, Uint8Array>,
  path: string,
): Promise<Segment> {
  const bytes = files.get(path);
  if (bytes && getSegmentPath(await cryptography.computeDigest('SHA-256', bytes)) !== path) {
    throw new RepositoryUnavailableError('unreadableIndex', {
      cause: new Error(`The SHA-256 of ${path} differs from its name`),
    });
  }
  return parseIndexFile(segmentSchema, files, path);
}
