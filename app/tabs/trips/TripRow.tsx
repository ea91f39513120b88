import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "@/app/navigation/routes";
import { PressableCard } from "@/components/Card";
import { SPACING } from "@/constants/layout";

import { TripSummary, type TripSummaryProps } from "./TripSummary";

export const TripRow = memo(function TripRow({ trip, nowMs }: TripSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PressableCard
      style={styles.card}
      onPress={() => navigation.navigate("TripForm", { mode: "edit", tripId: trip.id })}
    >
      <TripSummary trip={trip} nowMs={nowMs} />
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
