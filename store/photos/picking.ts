// Android can destroy the app while the camera or gallery is open. The driver form is therefore
// stored before either opens, and removed when it returns.

import type { PhotoPickResult, PhotoSource } from "@/services/photoPicker";

import {
  type DriverFormDraft,
  readDriverFormDraft,
  removeDriverFormDraft,
  writeDriverFormDraft,
} from "../persistence/driverFormDraft";
import type { Stores } from "../state";

export async function pickPhoto(
  stores: Stores,
  source: PhotoSource,
  draft: DriverFormDraft,
): Promise<PhotoPickResult> {
  const { database, services } = stores;
  await database.runExclusive(() => writeDriverFormDraft(database.getGeneration(), draft));
  try {
    return await services.photoPicker.pickPhoto(source);
  } finally {
    await clearInterruptedDriverForm(stores);
  }
}

/** Resolves to the form that was open when the app was destroyed, or to null. */
export function loadInterruptedDriverForm({ database }: Stores): Promise<DriverFormDraft | null> {
  return readDriverFormDraft(database.getGeneration());
}

export function clearInterruptedDriverForm({ database }: Stores): Promise<void> {
  return database.runExclusive(() => removeDriverFormDraft(database.getGeneration()));
}
