import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import type { Notice } from "@/components/NoticeCard";
import { CollectionScreen } from "@/components/Screen/CollectionScreen";
import { useTripLog } from "@/context/StoresContext";

import { DriverRow } from "./DriverRow";

const EMPTY_NOTICE: Notice = {
  icon: "account-multiple-outline",
  title: "No drivers",
  message: "Add a driver to start counting kilometres.",
};

export function DriversScreen({ navigation }: ScreenProps<"Drivers">): ReactElement {
  const drivers = useTripLog((log) => log.drivers);
  return (
    <CollectionScreen
      title="Drivers"
      items={drivers}
      ItemRow={DriverRow}
      emptyNotice={EMPTY_NOTICE}
      addLabel="Add driver"
      onAdd={() => navigation.navigate("DriverForm", {})}
    />
  );
}
