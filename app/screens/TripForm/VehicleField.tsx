import { type ReactElement, useEffect, useState } from "react";
import { useController } from "react-hook-form";

import { useAppNavigation } from "@/app/navigation/routes";
import { SelectField } from "@/components/Form/SelectField";
import { IconTile } from "@/components/IconTile";
import { useChoiceSheet } from "@/components/Sheet/useChoiceSheet";
import { VehicleTile } from "@/components/VehicleTile";
import { NO_VEHICLE_LABEL } from "@/constants/labels";
import { useServices, useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import type { Vehicle } from "@/domain/schemas";

import type { TripFieldsProps } from "./useTripForm";

export function VehicleField({ form }: TripFieldsProps): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: "vehicleId" }).field;
  const vehicles = useTripLog((log) => log.vehicles);
  const { randomGenerator } = useServices();
  const navigation = useAppNavigation();
  const requestChoice = useChoiceSheet();

  // The vehicle form opens on top of this one. Its vehicle is selected once it has been saved.
  const [pendingVehicleId, setPendingVehicleId] = useState<string | null>(null);
  const addedVehicleId = findById(vehicles, pendingVehicleId)?.id;
  useEffect(() => {
    if (addedVehicleId) onChange(addedVehicleId);
  }, [addedVehicleId, onChange]);

  function addVehicle(): void {
    const vehicleId = randomGenerator.createUuid();
    setPendingVehicleId(vehicleId);
    navigation.navigate("VehicleForm", { vehicleId });
  }

  async function chooseVehicle(): Promise<void> {
    const choice = await requestChoice<Vehicle | "none" | "add">({
      title: "Which vehicle?",
      choices: [
        ...vehicles.map((vehicle) => ({
          value: vehicle,
          label: vehicle.name,
          subtitle: vehicle.plate ?? undefined,
          leading: <VehicleTile colour={vehicle.colour} />,
          isSelected: vehicle.id === value,
        })),
        {
          value: "none",
          label: NO_VEHICLE_LABEL,
          leading: <IconTile icon="car-off" color="textMuted" />,
          isSelected: value === null,
        },
        { value: "add", label: "Add a vehicle", icon: "plus" },
      ],
    });
    if (choice === "add") addVehicle();
    else if (choice) onChange(choice === "none" ? null : choice.id);
  }

  return (
    <SelectField
      label="Vehicle"
      icon="car-hatchback"
      value={findById(vehicles, value)?.name ?? NO_VEHICLE_LABEL}
      onPress={chooseVehicle}
    />
  );
}
