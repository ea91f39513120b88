import { z } from "zod";

import type { KeyValueStorage } from "@/services/keyValueStorage";

import { getGenerationPrefix } from "./keys";

/** Android stores a value above about 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_500_000;

/** One complete set of data keys under a common prefix. The root key names the current one. */
export type Generation = { id: string; storage: KeyValueStorage };

function resolveKey(generation: Generation, key: string): string {
  return getGenerationPrefix(generation.id) + key;
}

export async function hasValue(generation: Generation, key: string): Promise<boolean> {
  return (await generation.storage.getItem(resolveKey(generation, key))) !== null;
}

/** Rejects if the value is invalid. A missing key is valid only if `schema` accepts null. */
export async function readValue<T>(
  generation: Generation,
  key: string,
  schema: z.ZodType<T>,
): Promise<T> {
  const json = await generation.storage.getItem(resolveKey(generation, key));
  const result = schema.safeParse(json === null ? null : JSON.parse(json));
  if (!result.success) {
    throw new Error(`Invalid stored value: key=${key}\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export async function writeValue(
  generation: Generation,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`Value too large: key=${key}, byteCount=${byteCount}, max=${MAX_VALUE_BYTES}`);
  }
  await generation.storage.setItem(resolveKey(generation, key), json);
}

export function removeValues(generation: Generation, keys: string[]): Promise<void> {
  return generation.storage.removeItems(keys.map((key) => resolveKey(generation, key)));
}
