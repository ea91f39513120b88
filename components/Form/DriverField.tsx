import type { ReactElement } from "react";

import { DriverAvatar } from "@/components/DriverAvatar";
import { type Choice, useChoiceSheet } from "@/components/Sheet/useChoiceSheet";
import { AVATAR_SIZE, SIZE } from "@/constants/layout";
import { useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";

import { SelectField } from "./SelectField";

type DriverFieldProps = {
  /** Null stands for all drivers. */
  driverId: string | null;
  allowsAllDrivers?: boolean;
  onChange(driverId: string | null): void;
};

const ALL_DRIVERS: Choice<null> = {
  value: null,
  label: "All drivers",
  icon: "account-multiple-outline",
};

export function DriverField({
  driverId,
  allowsAllDrivers,
  onChange,
}: DriverFieldProps): ReactElement {
  const drivers = useTripLog((log) => log.drivers);
  const requestChoice = useChoiceSheet();
  const selectedDriver = findById(drivers, driverId);

  async function chooseDriver(): Promise<void> {
    const choices: Choice<string | null>[] = drivers.map((driver) => ({
      value: driver.id,
      label: driver.name,
      leading: <DriverAvatar driver={driver} size={SIZE.touchTarget} />,
      isSelected: driver.id === driverId,
    }));
    if (allowsAllDrivers) choices.push({ ...ALL_DRIVERS, isSelected: driverId === null });
    const choice = await requestChoice({ title: "Which driver?", choices });
    if (choice !== undefined) onChange(choice);
  }

  return (
    <SelectField
      label="Driver"
      value={selectedDriver?.name ?? ALL_DRIVERS.label}
      icon={selectedDriver ? undefined : ALL_DRIVERS.icon}
      leading={selectedDriver && <DriverAvatar driver={selectedDriver} size={AVATAR_SIZE.header} />}
      onPress={chooseDriver}
    />
  );
}
