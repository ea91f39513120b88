import { Mutex } from "async-mutex";
import { z } from "zod";

import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { Generation } from "./generation";
import { ROOT_KEY } from "./keys";

const SCHEMA_VERSION = 1;

const rootSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), generation: z.string() });

/** Owns the root key and the queue that serializes every write. */
export class Database {
  private readonly mutex = new Mutex();
  private currentGeneration: Generation | null = null;

  constructor(readonly storage: KeyValueStorage) {}

  /** Runs `task` after all earlier tasks. Calling this from inside a task deadlocks. */
  runExclusive<T>(task: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(task);
  }

  /** Reads the root key. Resolves to null if no generation has been activated yet. */
  async loadGeneration(): Promise<Generation | null> {
    const json = await this.storage.getItem(ROOT_KEY);
    if (json === null) return null;
    this.currentGeneration = this.openGeneration(rootSchema.parse(JSON.parse(json)).generation);
    return this.currentGeneration;
  }

  getGeneration(): Generation {
    if (!this.currentGeneration) throw new Error("getGeneration called before a successful load");
    return this.currentGeneration;
  }

  openGeneration(id: string): Generation {
    return { id, storage: this.storage };
  }

  /** Replaces all data with the completely written `generation`, in one atomic write. */
  async activateGeneration(generation: Generation): Promise<void> {
    const root = { schemaVersion: SCHEMA_VERSION, generation: generation.id };
    await this.storage.setItem(ROOT_KEY, JSON.stringify(root));
    this.currentGeneration = generation;
  }
}
