import type { FileChange, RepositoryClient } from '../ports/repository-client';

/** The files of one commit's directories, as far as they were needed, with a draft's changes. */
export class DraftTree {
  readonly changes: FileChange[] = [];
  /** For each directory, the blob id of each file name. */
  private readonly directories = new Map<string, Map<string, string>>();

  constructor(
    private readonly client: RepositoryClient,
    private readonly headId: string,
    private readonly maxFilesPerDirectory: number,
  ) {}

  async findBlobId(directory: string, name: string): Promise<string | null> {
    return (await this.loadDirectory(directory)).get(name) ?? null;
  }

  /** Whether writing `name` keeps `directory` within its limit. */
  async hasCapacityFor(directory: string, name: string): Promise<boolean> {
    const files = await this.loadDirectory(directory);
    return files.has(name) || files.size < this.maxFilesPerDirectory;
  }

  /** Returns false when the path already holds `blobId`. */
  async writeBlob(directory: string, name: string, blobId: string): Promise<boolean> {
    const files = await this.loadDirectory(directory);
    if (files.get(name) === blobId) return false;
    files.set(name, blobId);
    this.changes.push({ type: 'writeBlob', path: `${directory}/${name}`, blobId });
    return true;
  }

  private async loadDirectory(directory: string): Promise<Map<string, string>> {
    let files = this.directories.get(directory);
    if (!files) {
      const entries = await this.client.listDirectory(this.headId, directory);
      files = new Map(entries.map(({ name, objectId }) => [name, objectId]));
      this.directories.set(directory, files);
    }
    return files;
  }
}
