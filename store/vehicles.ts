import { findById, upsertById } from "@/domain/collections";
import { type Vehicle, vehicleSchema } from "@/domain/schemas";

import { updateTripLog } from "./commit";
import { getCurrentDate, type Stores } from "./state";

export type VehicleDraft = Omit<Vehicle, "createdAt">;

/** Creates the vehicle, or updates the one with the id of `draft`. */
export function saveVehicle(stores: Stores, draft: VehicleDraft): Promise<void> {
  return updateTripLog(stores, ({ vehicles }) => {
    const createdAt =
      findById(vehicles, draft.id)?.createdAt ?? getCurrentDate(stores).toISOString();
    return { vehicles: upsertById(vehicles, vehicleSchema.parse({ ...draft, createdAt })) };
  });
}
