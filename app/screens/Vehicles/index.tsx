import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import type { Notice } from "@/components/NoticeCard";
import { CollectionScreen } from "@/components/Screen/CollectionScreen";
import { useServices, useTripLog } from "@/context/StoresContext";

import { VehicleRow } from "./VehicleRow";

const EMPTY_NOTICE: Notice = {
  icon: "car-outline",
  title: "No vehicles yet",
  message: "Add the cars you practise in to see how far you have driven in each.",
};

export function VehiclesScreen({ navigation }: ScreenProps<"Vehicles">): ReactElement {
  const vehicles = useTripLog((log) => log.vehicles);
  const { randomGenerator } = useServices();
  return (
    <CollectionScreen
      title="Vehicles"
      items={vehicles}
      ItemRow={VehicleRow}
      emptyNotice={EMPTY_NOTICE}
      addLabel="Add vehicle"
      onAdd={() => navigation.navigate("VehicleForm", { vehicleId: randomGenerator.createUuid() })}
    />
  );
}
