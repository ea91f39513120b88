import { timestampSchema } from "@/domain/schemas";

import { type Generation, readValue, writeValue } from "./generation";
import { LAST_BACKUP_KEY } from "./keys";

export function readLastBackupAt(generation: Generation): Promise<string | null> {
  return readValue(generation, LAST_BACKUP_KEY, timestampSchema.nullable());
}

export function writeLastBackupAt(generation: Generation, lastBackupAt: string): Promise<void> {
  return writeValue(generation, LAST_BACKUP_KEY, lastBackupAt);
}
