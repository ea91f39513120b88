import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { ListItem } from "@/components/ListItem";
import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { SwipeRow } from "@/components/SwipeRow";
import { VehicleTile } from "@/components/VehicleTile";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import type { Vehicle } from "@/domain/schemas";
import { describeTripTotals } from "@/domain/tripText";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { deleteVehicle, duplicateVehicle } from "@/store/vehicles";
import { formatCount } from "@/utils/formatNumber";
import { showSuccessToast } from "@/utils/toast";

export function VehicleRow({ item: vehicle }: { item: Vehicle }): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmSheet();
  const trips = useTripLog((log) => log.trips).filter((trip) => trip.vehicleId === vehicle.id);

  const duplicate = useAsyncAction(async () => {
    await duplicateVehicle(stores, vehicle);
    showSuccessToast("Vehicle duplicated");
  }, `The vehicle could not be duplicated. ${STORAGE_ADVICE}`);

  const confirmAndDelete = useAsyncAction(async () => {
    const message =
      trips.length > 0
        ? `${formatCount(trips.length, "trip")} will stay in the log, without a vehicle.`
        : "No trip uses this vehicle.";
    if (
      !(await requestConfirmation({
        title: `Delete ${vehicle.name}?`,
        message,
        confirmLabel: "Delete vehicle",
      }))
    )
      return;
    await deleteVehicle(stores, vehicle.id);
    showSuccessToast("Vehicle deleted");
  }, `The vehicle could not be deleted. ${STORAGE_ADVICE}`);

  return (
    <SwipeRow
      itemId={vehicle.id}
      menuTitle={vehicle.name}
      onEdit={() => navigation.navigate("VehicleForm", { vehicleId: vehicle.id })}
      onDuplicate={duplicate.run}
      onDelete={confirmAndDelete.run}
    >
      <ListItem
        leading={<VehicleTile colour={vehicle.colour} size={52} />}
        title={vehicle.name}
        subtitle={[vehicle.plate, describeTripTotals(trips)].filter(Boolean).join("\n")}
      />
    </SwipeRow>
  );
}
