export type KeyValueStorage = {
  /** Resolves to null for a missing key. */
  getItem(key: string): Promise<string | null>;
  /** Replaces one value atomically. There is no multi-key write, since iOS has no atomic one. */
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};
