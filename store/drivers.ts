import { findById, removeById, upsertById } from "@/domain/collections";
import { buildCopyName } from "@/domain/copyName";
import { findUnusedAvatarColorIndex } from "@/domain/drivers";
import { type Driver, driverSchema } from "@/domain/schemas";

import { removeOrphanedData } from "./cleanup";
import { updateTripLog } from "./commit";
import type { EditedPhoto } from "./photos/editing";
import { duplicatePhotoFiles, storePhotoFiles } from "./photos/files";
import { getCurrentDate, type Stores } from "./state";

type DriverDraft = Pick<Driver, "id" | "name" | "scheme" | "goalKm"> & {
  /** Undefined keeps the current photo, and null removes it. */
  photo?: EditedPhoto | null;
};

/**
 * Updates the driver with the id of `draft`, or creates and activates one. New photo files are
 * written before the driver and old ones removed after it, so a failure keeps the previous photo.
 */
export function saveDriver(stores: Stores, { photo, ...fields }: DriverDraft): Promise<void> {
  return updateTripLog(stores, async ({ drivers, settings }) => {
    const storedDriver = findById(drivers, fields.id);
    const photoFields = photo === undefined ? {} : await storePhotoFiles(stores.services, photo);
    const driver = driverSchema.parse({
      ...(storedDriver ?? buildNewDriverFields(stores)),
      ...fields,
      ...photoFields,
    });
    return {
      drivers: upsertById(drivers, driver),
      settings: storedDriver ? settings : { ...settings, activeDriverId: driver.id },
    };
  }).finally(() => removeOrphanedData(stores));
}

/** Adds a driver with the scheme, goal and photo of `driver`, and no trips. */
export function duplicateDriver(stores: Stores, driver: Driver): Promise<void> {
  return updateTripLog(stores, async ({ drivers }) => {
    const copy: Driver = {
      ...driver,
      ...buildNewDriverFields(stores),
      ...(await duplicatePhotoFiles(stores.services, driver)),
      id: stores.services.randomGenerator.createUuid(),
      name: buildCopyName(driver.name),
    };
    return { drivers: [...drivers, copy] };
  }).finally(() => removeOrphanedData(stores));
}

export function hasUnsavedRecording(stores: Stores, driverId: string): boolean {
  return stores.recorder.getState().recording?.driverId === driverId;
}

/** Deletes the driver with their trips, tracks, badges and photo. */
export async function deleteDriver(stores: Stores, driverId: string): Promise<void> {
  await updateTripLog(stores, ({ drivers }) => {
    if (hasUnsavedRecording(stores, driverId)) {
      throw new Error(`Cannot delete a driver with an unsaved recording: driverId=${driverId}`);
    }
    return { drivers: removeById(drivers, driverId) };
  });
  await removeOrphanedData(stores);
}

function buildNewDriverFields(
  stores: Stores,
): Pick<Driver, "photoUri" | "createdAt" | "avatarColorIndex"> {
  return {
    photoUri: null,
    createdAt: getCurrentDate(stores).toISOString(),
    avatarColorIndex: findUnusedAvatarColorIndex(stores.tripLog.getState().drivers),
  };
}
