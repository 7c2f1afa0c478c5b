import * as v from 'valibot';

import type { CaptureTime } from '../media/capture-time';
import { QUALITIES } from '../media/quality';

const hashSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
const blobIdSchema = v.nullable(v.pipe(v.string(), v.regex(/^[0-9a-f]{40}$/)));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** ISO 8601 with a four-digit year and a zone. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d)$/),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

// No component starts with a dot, so a path cannot leave the library's own directories.
const libraryPathSchema = v.nullable(
  v.pipe(v.string(), v.regex(/^(?:media|thumbs|thumbs-by-month)(?:\/\w[\w.-]*)+$/)),
);

const storedFileFields = {
  /** SHA-256 of the file on the phone. */
  hash: hashSchema,
  fileName: v.string(),
  storedHash: hashSchema,
  bytes: countSchema,
  path: libraryPathSchema,
  blobId: blobIdSchema,
  releaseAssetId: v.nullable(countSchema),
  assetOffsetBytes: v.optional(countSchema),
  continuationAssetIds: v.optional(v.array(countSchema)),
};

const resourceSchema = v.looseObject({
  ...storedFileFields,
  role: v.picklist(['pairedVideo', 'edited']),
});

const manifestEntrySchema = v.looseObject({
  ...storedFileFields,
  kind: v.picklist(['photo', 'video']),
  takenAt: timestampSchema,
  utcOffsetMinutes: v.pipe(v.number(), v.minValue(-1440), v.maxValue(1440)),
  width: v.nullable(v.number()),
  height: v.nullable(v.number()),
  durationSec: v.nullable(v.number()),
  quality: v.picklist(QUALITIES),
  previousStoredHashes: v.optional(v.array(hashSchema)),
  thumb: libraryPathSchema,
  thumbBlobId: blobIdSchema,
  thumbhash: v.nullable(v.string()),
  favourite: v.boolean(),
  favouriteUpdatedAt: v.nullish(timestampSchema),
  resources: v.optional(v.array(resourceSchema)),
  trashedAt: v.optional(timestampSchema),
  deletedAt: v.optional(timestampSchema),
});

/** One item's record. Copy it with a spread, which preserves the fields of later versions. */
export type ManifestEntry = v.InferOutput<typeof manifestEntrySchema>;
export type Resource = v.InferOutput<typeof resourceSchema>;
/** The item's main file or one of its resources. */
export type StoredFile = v.InferOutput<v.ObjectSchema<typeof storedFileFields, undefined>>;
export type FileLocation = Omit<StoredFile, 'hash' | 'fileName' | 'storedHash' | 'bytes'>;

/** Spread it over a file before a new location, so that no field of the old one remains. */
export const EMPTY_LOCATION: FileLocation = {
  path: null,
  blobId: null,
  releaseAssetId: null,
  assetOffsetBytes: undefined,
  continuationAssetIds: undefined,
};

function hasLocation(file: StoredFile): boolean {
  return file.releaseAssetId !== null || (file.path !== null && file.blobId !== null);
}

/** A record that is not deleted must say where each of its files is. */
export function isManifestEntry(record: unknown): record is ManifestEntry {
  return (
    v.is(manifestEntrySchema, record) &&
    (record.deletedAt !== undefined || listStoredFiles(record).every(hasLocation))
  );
}

/** The main file, then the resources in the order in which they were added. */
export function listStoredFiles(entry: ManifestEntry): StoredFile[] {
  return [entry, ...(entry.resources ?? [])];
}

export function findLatestResource(entry: ManifestEntry, role: Resource['role']): Resource | null {
  return entry.resources?.filter((resource) => resource.role === role).pop() ?? null;
}

/** Every hash that identifies a phone file as belonging to `entry`. */
export function listEntryHashes(entry: ManifestEntry): string[] {
  const fileHashes = listStoredFiles(entry).flatMap((file) => [file.hash, file.storedHash]);
  return [...new Set([...fileHashes, ...(entry.previousStoredHashes ?? [])])];
}

/** The assets that hold `file`, in order. Empty for a file in the tree. */
export function listAssetIds(file: FileLocation): number[] {
  return file.releaseAssetId === null
    ? []
    : [file.releaseAssetId, ...(file.continuationAssetIds ?? [])];
}

export function getEntryCaptureTime(entry: ManifestEntry): CaptureTime {
  return { takenAtMs: Date.parse(entry.takenAt), utcOffsetMinutes: entry.utcOffsetMinutes };
}

export function listEntryAssetIds(entry: ManifestEntry): number[] {
  return [...new Set(listStoredFiles(entry).flatMap(listAssetIds))];
}

/** The tree paths that `entry` names, its thumbnail's included. */
export function listEntryPaths(entry: ManifestEntry): string[] {
  const paths = [...listStoredFiles(entry).map((file) => file.path), entry.thumb];
  return paths.filter((path) => path !== null);
}

export function sumStoredByteCounts(files: StoredFile[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}
