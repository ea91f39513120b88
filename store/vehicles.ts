import { findById, removeById, upsertById } from "@/domain/collections";
import { buildCopyName } from "@/domain/copyName";
import { type Vehicle, vehicleSchema } from "@/domain/schemas";

import { updateTripLog } from "./commit";
import { getCurrentDate, type Stores } from "./state";

type VehicleDraft = Omit<Vehicle, "createdAt">;

/** Creates the vehicle, or updates the one with the id of `draft`. */
export function saveVehicle(stores: Stores, draft: VehicleDraft): Promise<void> {
  return updateTripLog(stores, ({ vehicles }) => {
    const createdAt =
      findById(vehicles, draft.id)?.createdAt ?? getCurrentDate(stores).toISOString();
    return { vehicles: upsertById(vehicles, vehicleSchema.parse({ ...draft, createdAt })) };
  });
}

export function duplicateVehicle(stores: Stores, { name, plate, colour }: Vehicle): Promise<void> {
  const id = stores.services.randomGenerator.createUuid();
  return saveVehicle(stores, { id, name: buildCopyName(name), plate, colour });
}

/** Deletes the vehicle. Its trips stay, without a vehicle. */
export function deleteVehicle(stores: Stores, vehicleId: string): Promise<void> {
  return updateTripLog(stores, ({ vehicles }) => ({ vehicles: removeById(vehicles, vehicleId) }));
}
