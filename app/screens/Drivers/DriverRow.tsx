import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppNavigation } from "@/app/navigation/routes";
import { DriverSummary } from "@/components/DriverSummary";
import { RadioMark } from "@/components/RadioMark";
import { SwipeRow } from "@/components/SwipeRow";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import type { Driver } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { duplicateDriver } from "@/store/drivers";
import { showSuccessToast } from "@/utils/toast";

import { useDeleteDriver } from "./useDeleteDriver";

export function DriverRow({ item: driver }: { item: Driver }): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const isActive = useTripLog((log) => log.settings.activeDriverId === driver.id);
  const confirmAndDelete = useDeleteDriver(driver);

  const duplicate = useAsyncAction(async () => {
    await duplicateDriver(stores, driver);
    showSuccessToast("Driver duplicated, without trips");
  }, `The driver could not be duplicated. ${STORAGE_ADVICE}`);

  const activeMark = (
    <View role="img" aria-label="Active driver">
      <RadioMark isSelected />
    </View>
  );

  return (
    <SwipeRow
      itemId={driver.id}
      menuTitle={driver.name}
      isHighlighted={isActive}
      onEdit={() => navigation.navigate("DriverForm", { driverId: driver.id })}
      onDuplicate={duplicate.run}
      onDelete={confirmAndDelete}
    >
      <DriverSummary driver={driver} trailing={isActive && activeMark} />
    </SwipeRow>
  );
}
