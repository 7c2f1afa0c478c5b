import { createHash } from 'node:crypto';
import { posix } from 'node:path';

/** The state behind this replacement for expo-file-system. Keys are URIs. */
export const volume = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  unreadableUris: new Set<string>(),
  freeByteCount: 0,
  writeError: null as Error | null,
  openHandleCount: 0,
  upload: jest.fn(),
};

export function resetVolume(): void {
  volume.files.clear();
  volume.directories.clear();
  volume.unreadableUris.clear();
  volume.freeByteCount = 10_000_000_000;
  volume.writeError = null;
  volume.openHandleCount = 0;
  volume.upload.mockReset();
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };
export const UploadType = { BINARY_CONTENT: 0 };

type Segment = string | { uri: string };

/** Like Expo, takes the first segment as a URI and percent-encodes the others. */
function joinUri([first = '', ...paths]: Segment[]): string {
  const toText = (segment: Segment) => (typeof segment === 'string' ? segment : segment.uri);
  const encodedPaths = paths.map((path) =>
    encodeURI(toText(path)).replace(/[#?]/g, encodeURIComponent),
  );
  return [toText(first), ...encodedPaths].join('/');
}

function readFile(uri: string): Uint8Array {
  const bytes = volume.files.get(uri);
  if (!bytes || volume.unreadableUris.has(uri)) throw new Error(`Cannot read ${uri}`);
  return bytes;
}

function writeFile(uri: string, bytes: Uint8Array): void {
  if (volume.writeError) throw volume.writeError;
  if (!volume.directories.has(posix.dirname(uri))) throw new Error(`No parent of ${uri} exists`);
  volume.files.set(uri, bytes);
}

class FileHandle {
  offset: number;

  constructor(
    private readonly uri: string,
    mode: string,
  ) {
    const byteCount = readFile(uri).length;
    this.offset = mode === FileMode.Append ? byteCount : 0;
    if (mode === FileMode.Truncate) writeFile(uri, new Uint8Array());
    volume.openHandleCount++;
  }

  async readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = readFile(this.uri).slice(this.offset, this.offset + byteCount);
    this.offset += bytes.length;
    return bytes;
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    const oldBytes = readFile(this.uri);
    const newBytes = new Uint8Array(Math.max(oldBytes.length, this.offset + bytes.length));
    newBytes.set(oldBytes);
    newBytes.set(bytes, this.offset);
    writeFile(this.uri, newBytes);
    this.offset += bytes.length;
  }

  close(): void {
    volume.openHandleCount--;
  }
}

class Entry {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = joinUri(segments);
  }

  get name(): string {
    return decodeURIComponent(posix.basename(this.uri));
  }

  get parentDirectory(): Directory {
    return new Directory(posix.dirname(this.uri));
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return volume.directories.has(this.uri);
  }

  create(): void {
    for (let uri = this.uri; uri.includes('/'); uri = posix.dirname(uri)) {
      volume.directories.add(uri);
    }
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const entry of this.list()) entry.delete();
    volume.directories.delete(this.uri);
  }

  list(): (File | Directory)[] {
    const isChild = (uri: string) => posix.dirname(uri) === this.uri;
    return [
      ...[...volume.files.keys()].filter(isChild).map((uri) => new File(uri)),
      ...[...volume.directories].filter(isChild).map((uri) => new Directory(uri)),
    ];
  }
}

export class File extends Entry {
  get exists(): boolean {
    return volume.files.has(this.uri);
  }

  get size(): number {
    return volume.files.get(this.uri)?.length ?? 0;
  }

  get extension(): string {
    return posix.extname(this.name);
  }

  create(): void {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    writeFile(this.uri, new Uint8Array());
  }

  delete(): void {
    if (!volume.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  open(mode: string): FileHandle {
    return new FileHandle(this.uri, mode);
  }

  async bytes(): Promise<Uint8Array> {
    return readFile(this.uri);
  }

  async digest(algorithm: string): Promise<string> {
    return createHash(algorithm.replace('-', '')).update(readFile(this.uri)).digest('hex');
  }

  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    writeFile(destination.uri, readFile(this.uri));
  }

  /** Like Expo, points this object at the destination. */
  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  upload(url: string, options: unknown): Promise<unknown> {
    return volume.upload(url, options, this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  get availableDiskSpace(): number {
    return volume.freeByteCount;
  },
};
