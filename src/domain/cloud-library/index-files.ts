import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { RepositoryUnavailableError } from '../failure';
import { timestampSchema } from './manifest-entry';

export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const ALBUMS_PATH = 'albums.json';
export const MAX_ALBUM_NAME_LENGTH = 80;
/** Above an `albums.json` with 500,000 members; a full manifest or segment is under 1 MB. */
export const MAX_INDEX_FILE_BYTE_COUNT = 50_000_000;

const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

// Records stay unvalidated here, so that one invalid record is preserved without hiding the rest.
const recordsSchema = v.array(v.unknown());

export const manifestSchema = v.looseObject({
  version: versionSchema,
  segments: v.array(v.pipe(v.string(), v.regex(/^manifest\/[0-9a-f]{64}\.json$/))),
  entries: recordsSchema,
  treeMediaBytes: v.number(),
  lastEditNumbers: v.record(v.string(), v.number()),
});
export const segmentSchema = v.looseObject({ version: versionSchema, entries: recordsSchema });
export const albumsFileSchema = v.looseObject({ version: versionSchema, albums: recordsSchema });

const albumSchema = v.looseObject({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.string(),
  coverHash: v.nullable(v.string()),
  itemHashes: v.custom<string[]>(
    (value) => Array.isArray(value) && value.every((hash) => typeof hash === 'string'),
  ),
  updatedAt: timestampSchema,
  nameUpdatedAt: timestampSchema,
  coverUpdatedAt: timestampSchema,
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type AlbumsFile = v.InferOutput<typeof albumsFileSchema>;
export type Album = v.InferOutput<typeof albumSchema>;

export const EMPTY_MANIFEST: Manifest = {
  version: FORMAT_VERSION,
  segments: [],
  entries: [],
  treeMediaBytes: 0,
  lastEditNumbers: {},
};
export const EMPTY_ALBUMS_FILE: AlbumsFile = { version: FORMAT_VERSION, albums: [] };

export function isAlbum(record: unknown): record is Album {
  return v.is(albumSchema, record);
}

export function findAlbumRecord(records: unknown[], albumId: string): Album | null {
  const album = records.find(
    (record): record is Album => (record as Album | null)?.id === albumId && isAlbum(record),
  );
  return album ?? null;
}

export function encodeIndexFile(content: object): Uint8Array {
  return strToU8(`${JSON.stringify(content)}\n`);
}

function parseJson(path: string, bytes: Uint8Array | undefined): unknown {
  try {
    if (!bytes) throw new Error(`${path} is missing`);
    if (bytes.length > MAX_INDEX_FILE_BYTE_COUNT) {
      throw new RangeError(`${path} exceeds ${MAX_INDEX_FILE_BYTE_COUNT} bytes`);
    }
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new RepositoryUnavailableError('unreadableIndex', { cause });
  }
}

/**
 * Parses the file at `path` in `files`. Throws `RepositoryUnavailableError` when it is missing or
 * does not match `schema`.
 */
export function parseIndexFile<Content>(
  schema: v.GenericSchema<unknown, Content>,
  files: Map<string, Uint8Array>,
  path: string,
): Content {
  const json = parseJson(path, files.get(path));
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  const isNewer = v.is(v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) }), json);
  throw new RepositoryUnavailableError(isNewer ? 'needsNewerApp' : 'unreadableIndex', {
    cause: new Error(`${path} is invalid at ${v.getDotPath(result.issues[0]) ?? 'its root'}`),
  });
}

export function getSegmentPath(contentHash: string): string {
  return `manifest/${contentHash}.json`;
}
