import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { SIZE, SPACING } from "@/constants/layout";
import { sumDistanceKm } from "@/domain/distance";
import { groupTripsByMonth, type MonthGroup } from "@/domain/months";
import type { Driver, Trip } from "@/domain/schemas";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { formatMonth } from "@/utils/formatDate";
import { formatKm } from "@/utils/formatNumber";

import { GoalCard } from "./GoalCard";
import { TripRow } from "./TripRow";

type TripListProps = { driver: Driver; trips: Trip[] };
type TripListItem = MonthGroup | Trip;

export function TripList({ driver, trips }: TripListProps): ReactElement {
  const nowMs = useCurrentTimeMs();
  const listRef = useRef<FlashListRef<TripListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(
    () => groupTripsByMonth(trips).flatMap((group): TripListItem[] => [group, ...group.trips]),
    [trips],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => ("month" in item ? item.month.toISOString() : item.id)}
      getItemType={(item) => ("month" in item ? "month" : "trip")}
      renderItem={({ item }) =>
        "month" in item ? <MonthHeading group={item} /> : <TripRow trip={item} nowMs={nowMs} />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <GoalCard driver={driver} />
        </View>
      }
      // Anchoring to a visible row would scroll a newly saved trip out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function MonthHeading({ group }: { group: MonthGroup }): ReactElement {
  return (
    <Row style={styles.month}>
      <AppText role="heading" variant="small" weight={600} color="textMuted">
        {formatMonth(group.month)}
      </AppText>
      <AppText variant="small" weight={600} color="textMuted">
        {formatKm(sumDistanceKm(group.trips))}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SIZE.floatingButton + SPACING.xl },
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  month: {
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
