import { memo, type ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { useDeleteTrip } from "@/components/Sheet/useDeleteTrip";
import { SwipeRow } from "@/components/SwipeRow";

import { TripSummary, type TripSummaryProps } from "./TripSummary";

export const TripRow = memo(function TripRow({ trip, nowMs }: TripSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const confirmAndDelete = useDeleteTrip();
  const openForm = (mode: "edit" | "return"): void =>
    navigation.navigate("TripForm", { mode, tripId: trip.id });

  return (
    <SwipeRow
      itemId={trip.id}
      onEdit={() => openForm("edit")}
      onDuplicate={() => openForm("return")}
      onDelete={() => confirmAndDelete(trip)}
    >
      <TripSummary trip={trip} nowMs={nowMs} />
    </SwipeRow>
  );
});
