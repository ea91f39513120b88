import { useAppNavigation } from "@/app/navigation/routes";
import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores } from "@/context/StoresContext";
import type { Driver } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { deleteDriver, hasUnsavedRecording } from "@/store/drivers";
import { formatCount, formatKm } from "@/utils/formatNumber";
import { showSuccessToast } from "@/utils/toast";

/** Returns a function that deletes `driver` after a confirmation, or explains why it cannot. */
export function useDeleteDriver(driver: Driver): () => Promise<void> {
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmSheet();
  const { trips, totalKm } = useDriverProgress(driver);

  async function explainRefusal(): Promise<void> {
    const shouldOpenRecord = await requestConfirmation({
      title: "This driver cannot be deleted yet",
      message: `${driver.name} has a drive that is not saved. Save or discard it first.`,
      confirmLabel: "Go to the drive",
      confirmVariant: "primary",
    });
    if (shouldOpenRecord) navigation.popTo("Tabs", { screen: "Record" });
  }

  return useAsyncAction(async () => {
    if (hasUnsavedRecording(stores, driver.id)) return explainRefusal();
    const isConfirmed = await requestConfirmation({
      title: `Delete ${driver.name}?`,
      message: `This also deletes their ${formatCount(trips.length, "trip")} (${formatKm(totalKm)}), routes, badges and photo. It cannot be undone.`,
      confirmLabel: "Delete driver",
    });
    if (!isConfirmed) return;
    await deleteDriver(stores, driver.id);
    showSuccessToast("Driver deleted");
    if (stores.tripLog.getState().drivers.length === 0)
      navigation.popTo("Tabs", { screen: "Trips" });
  }, `The driver could not be deleted. ${STORAGE_ADVICE}`).run;
}
