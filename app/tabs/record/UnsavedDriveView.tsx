import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { RoutePreview } from "@/components/RoutePreview";
import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { useStores, useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import type { Recording } from "@/domain/recording";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { discardRecording } from "@/store/recorder/controls";
import { formatDate, formatTime } from "@/utils/formatDate";
import { formatKm } from "@/utils/formatNumber";

export function UnsavedDriveView({ recording }: { recording: Recording }): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmSheet();
  const driverName = useTripLog((log) => findById(log.drivers, recording.driverId)?.name);
  const distance = formatKm(recording.distanceKm);
  const start = `${formatDate(recording.startedAt)} at ${formatTime(recording.startedAt)}`;

  const discard = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Discard this drive?",
      message: `Its ${distance} and its route will be lost. This cannot be undone.`,
      confirmLabel: "Discard drive",
    });
    if (isConfirmed) await discardRecording(stores);
  }, "The drive could not be discarded. Try again.");

  return (
    <EmptyState
      illustration={<RoutePreview tripId={recording.id} />}
      title="Your drive is not saved yet"
      message={`${driverName} drove ${distance} on ${start}. It stays here until you save or discard it.`}
    >
      <ActionButton
        label="Review and save"
        icon="content-save-outline"
        onPress={() => navigation.navigate("TripForm", { mode: "recorded" })}
      />
      <ActionButton
        label="Discard"
        icon="trash-can-outline"
        variant="outlined"
        onPress={discard.run}
      />
    </EmptyState>
  );
}
