import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores } from "@/context/StoresContext";
import type { TripDraft } from "@/domain/trips";
import { describeRoute } from "@/domain/tripText";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { deleteTrip } from "@/store/tripDeletion";
import { formatDate } from "@/utils/formatDate";
import { formatKm } from "@/utils/formatNumber";

import { useConfirmSheet } from "./useConfirmSheet";

/** Returns a function that deletes a trip after a confirmation, and then calls `onDeleted`. */
export function useDeleteTrip(onDeleted?: () => void): (trip: TripDraft) => Promise<void> {
  const stores = useStores();
  const requestConfirmation = useConfirmSheet();
  return useAsyncAction(async (trip: TripDraft) => {
    const summary = `${formatKm(trip.distanceKm)} on ${formatDate(trip.startAt)}`;
    const isConfirmed = await requestConfirmation({
      title: "Delete this trip?",
      message: `${describeRoute(trip)}\n${summary}`.trim(),
      confirmLabel: "Delete trip",
    });
    if (!isConfirmed) return;
    await deleteTrip(stores, trip.id);
    onDeleted?.();
  }, `The trip could not be deleted. ${STORAGE_ADVICE}`).run;
}
