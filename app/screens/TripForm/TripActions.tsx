import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { Section } from "@/components/Section";
import { useDeleteTrip } from "@/components/Sheet/useDeleteTrip";
import type { TripDraft } from "@/domain/trips";

type TripActionsProps = { trip: TripDraft; onDeleted(): void };

/** The buttons for what a swipe on the trip's row offers. */
export function TripActions({ trip, onDeleted }: TripActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const confirmAndDelete = useDeleteTrip(onDeleted);
  return (
    <Section title="This trip">
      <ActionButton
        label="Duplicate as return trip"
        icon="swap-horizontal"
        variant="outlined"
        onPress={() => navigation.replace("TripForm", { mode: "return", tripId: trip.id })}
      />
      <ActionButton
        label="Delete"
        icon="trash-can-outline"
        variant="danger"
        onPress={() => confirmAndDelete(trip)}
      />
    </Section>
  );
}
