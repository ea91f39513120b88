import type { KeyValueStorage } from "@/services/keyValueStorage";

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The number of key writes and removals that succeed. Later ones reject, as after a kill. */
  remainingWriteCount = Infinity;
  isReadFailing = false;

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) throw new Error(`Injected read failure: key=${key}`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite(key);
    this.values.set(key, value);
  }

  async removeItems(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  findKeys(substring: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`Injected write failure: key=${key}`);
    this.remainingWriteCount -= 1;
  }
}
