import type { BareRepository } from '../local-github-server/state/bare-repository';

interface ManifestFile {
  segments?: string[];
  entries: { hash: string }[];
}

/** The current record of each item, by hash, read from git rather than through the app. */
export async function readManifestRecords(
  repository: BareRepository,
  revision?: string,
): Promise<Map<string, object>> {
  const readManifestFile = async (filePath: string): Promise<ManifestFile> =>
    JSON.parse((await repository.readFile(filePath, revision)).toString()) as ManifestFile;

  const manifest = await readManifestFile('manifest.json');
  const segments = await Promise.all((manifest.segments ?? []).map(readManifestFile));
  const records = [...segments, manifest].flatMap((file) => file.entries);
  return new Map(records.map((record) => [record.hash, record]));
}
