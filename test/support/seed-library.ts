import { EMPTY_ALBUMS_FILE, EMPTY_MANIFEST } from '../../src/domain/cloud-library/index-files';
import type { ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import { createTestServices, type TestServices } from '../fakes/create-test-services';
import { computeSha256 } from './compute-sha256';

/** The index files of a library with `entries` in `manifest.json`, after `segments`. */
export function createIndexFiles(entries: unknown[], segments: unknown[][] = []) {
  const segmentFiles = segments.map((records) => {
    const json = JSON.stringify({ version: 1, entries: records });
    return [`manifest/${computeSha256(json)}.json`, json] as const;
  });
  const manifest = { ...EMPTY_MANIFEST, entries, segments: segmentFiles.map(([path]) => path) };
  return {
    ...Object.fromEntries(segmentFiles),
    'manifest.json': JSON.stringify(manifest),
    'albums.json': JSON.stringify(EMPTY_ALBUMS_FILE),
  };
}

/** A phone whose account already has a library with these records, but without their files. */
export function createServicesWithLibrary(
  entries: unknown[],
  segments: unknown[][] = [],
): TestServices {
  const services = createTestServices();
  services.codeHostServer.createRepository('photo-library', createIndexFiles(entries, segments));
  return services;
}

export function toCloudItemId({ hash }: ManifestEntry): string {
  return `cloud:${hash}`;
}
