import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { RoadIllustration } from "@/components/RoadIllustration";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { listMilestonesKm } from "@/domain/badges";
import { useDriverProgress } from "@/hooks/useDriverProgress";

import type { TabContentProps } from "../frame/TabFrame";
import { AddTripButton } from "./AddTripButton";
import { GoalCard } from "./GoalCard";
import { TripList } from "./TripList";

export function TripsTab({ driver }: TabContentProps): ReactElement {
  const navigation = useAppNavigation();
  const { trips } = useDriverProgress(driver);
  const addTrip = (): void => navigation.navigate("TripForm", { mode: "create" });

  if (trips.length > 0) {
    return (
      <>
        <TripList driver={driver} trips={trips} />
        <AddTripButton onPress={addTrip} />
      </>
    );
  }
  return (
    <ScrollBody>
      <GoalCard driver={driver} />
      <EmptyState
        illustration={<RoadIllustration markerText={String(listMilestonesKm(driver.goalKm)[0])} />}
        title="No trips yet"
        message={"Record your first drive, or add one\nyou have already done."}
      >
        <ActionButton
          label="Record"
          icon="record-circle-outline"
          onPress={() => navigation.navigate("Tabs", { screen: "Record" })}
        />
        <ActionButton
          label="Add manually"
          icon="pencil-outline"
          variant="outlined"
          onPress={addTrip}
        />
      </EmptyState>
    </ScrollBody>
  );
}
