import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';

const PartSchema = v.object({
  hash: v.string(),
  storedHash: v.string(),
  fileName: v.string(),
  path: v.nullish(v.string()),
  releaseAssetId: v.nullish(v.number()),
});

const EntrySchema = v.object({
  ...PartSchema.entries,
  quality: v.string(),
  takenAt: v.union([v.string(), v.number()]),
  utcOffsetMinutes: v.number(),
  width: v.nullable(v.number()),
  height: v.nullable(v.number()),
  durationSec: v.nullable(v.number()),
  resources: v.optional(v.array(PartSchema), []),
});

const ManifestSchema = v.object({
  segments: v.optional(v.array(v.string()), []),
  entries: v.array(EntrySchema),
});

export type Entry = v.InferOutput<typeof EntrySchema>;

export interface StoredFile extends v.InferOutput<typeof PartSchema> {
  bytes: Buffer;
  /** Null for a resource, such as a Live Photo's motion. */
  entry: Entry | null;
}

/**
 * Reads a backup with git alone, so that no defect of the app's reader can hide one of its writer.
 */
export function readStoredFiles(dataDirectory: string): StoredFile[] {
  const gitDirectory = join(dataDirectory, 'photo-library.git');
  const readTreeFile = (path: string): Buffer =>
    execFileSync('git', ['--git-dir', gitDirectory, 'cat-file', 'blob', `HEAD:${path}`], {
      maxBuffer: Infinity,
    });
  const readManifest = (path: string) =>
    v.parse(ManifestSchema, JSON.parse(readTreeFile(path).toString()));
  const readPart = ({ path, releaseAssetId }: v.InferOutput<typeof PartSchema>): Buffer =>
    path
      ? readTreeFile(path)
      : readFileSync(join(dataDirectory, 'release-assets', String(releaseAssetId)));

  const manifest = readManifest('manifest.json');
  const records = [...manifest.segments.map(readManifest), manifest].flatMap(
    (file) => file.entries,
  );
  const entriesByHash = new Map(records.map((entry) => [entry.hash, entry]));
  return [...entriesByHash.values()].flatMap((entry) => [
    { ...entry, bytes: readPart(entry), entry },
    ...entry.resources.map((part) => ({ ...part, bytes: readPart(part), entry: null })),
  ]);
}
