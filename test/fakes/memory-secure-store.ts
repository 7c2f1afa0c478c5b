import type { SecureStore } from '../../src/domain/ports/secure-store';

export class MemorySecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  /** While set, every operation rejects with it, as a locked keychain does. */
  error: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    return this.getItems().get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.getItems().set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.getItems().delete(key);
  }

  private getItems(): Map<string, string> {
    if (this.error) throw this.error;
    return this.items;
  }
}
