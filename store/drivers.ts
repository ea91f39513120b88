import { findById, upsertById } from "@/domain/collections";
import { findUnusedAvatarColorIndex } from "@/domain/drivers";
import { type Driver, driverSchema } from "@/domain/schemas";

import { updateTripLog } from "./commit";
import { getCurrentDate, type Stores } from "./state";

export type DriverDraft = Pick<Driver, "id" | "name" | "scheme" | "goalKm">;

/** Creates the driver, or updates the one with the id of `draft`. */
export function saveDriver(stores: Stores, draft: DriverDraft): Promise<void> {
  return updateTripLog(stores, ({ drivers }) => {
    const driver = driverSchema.parse({
      photoUri: null,
      createdAt: getCurrentDate(stores).toISOString(),
      avatarColorIndex: findUnusedAvatarColorIndex(drivers),
      ...findById(drivers, draft.id),
      ...draft,
    });
    return { drivers: upsertById(drivers, driver) };
  });
}
