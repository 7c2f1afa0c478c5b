import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';

const CameraFileSchema = v.object({
  file: v.string(),
  sha256: v.string(),
  mime_type: v.string(),
  kinds: v.array(v.string()),
  camera_model: v.nullable(v.string()),
  displayed_width: v.number(),
  displayed_height: v.number(),
  capture_date: v.nullable(v.string()),
  capture_offset: v.nullable(v.string()),
  capture_date_tag: v.nullable(v.string()),
  has_gps: v.boolean(),
  duration_seconds: v.nullable(v.number()),
});

/** What ExifTool reports for one file. */
export type CameraFile = v.InferOutput<typeof CameraFileSchema>;

/** Reads `expected.json`, which lists every media file in `directory`. */
export function readCameraFiles(directory: string): CameraFile[] {
  const json: unknown = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
  const schema = v.object({ files: v.pipe(v.array(CameraFileSchema), v.nonEmpty()) });
  return v.parse(schema, json).files;
}
