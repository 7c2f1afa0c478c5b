import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { SecureStore } from '../../src/domain/ports/secure-store';

const OWNER_ONLY_MODE = 0o600;

/** Keeps the items, unencrypted, in one JSON file. Synchronous I/O makes each update atomic. */
export class FileSecureStore implements SecureStore {
  constructor(private readonly filePath: string) {}

  async getItem(key: string): Promise<string | null> {
    return this.readItems().get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeItems(this.readItems().set(key, value));
  }

  async deleteItem(key: string): Promise<void> {
    const items = this.readItems();
    items.delete(key);
    this.writeItems(items);
  }

  private readItems(): Map<string, string> {
    if (!existsSync(this.filePath)) return new Map();
    const items = JSON.parse(readFileSync(this.filePath, 'utf8')) as Record<string, string>;
    return new Map(Object.entries(items));
  }

  private writeItems(items: Map<string, string>): void {
    const temporaryPath = `${this.filePath}.tmp`;
    mkdirSync(dirname(this.filePath), { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify(Object.fromEntries(items)), {
      mode: OWNER_ONLY_MODE,
    });
    renameSync(temporaryPath, this.filePath);
  }
}
