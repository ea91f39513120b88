import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import { Row } from "@/components/Row";
import { SIZE, SPACING } from "@/constants/layout";
import { sumDistanceKm } from "@/domain/distance";
import { groupTripsByMonth, type MonthGroup } from "@/domain/months";
import type { Driver, Trip } from "@/domain/schemas";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { formatMonth } from "@/utils/formatDate";
import { formatKm } from "@/utils/formatNumber";

import { GoalCard } from "./GoalCard";
import { SearchControls } from "./SearchControls";
import { TripRow } from "./TripRow";
import { useTripSearch } from "./useTripSearch";

type TripListProps = { driver: Driver; trips: Trip[] };
type TripListItem = MonthGroup | Trip;

export function TripList({ driver, trips }: TripListProps): ReactElement {
  const nowMs = useCurrentTimeMs();
  const listRef = useRef<FlashListRef<TripListItem>>(null);
  useScrollToTop(listRef);
  const search = useTripSearch(trips);
  const items = useMemo(
    () =>
      groupTripsByMonth(search.matches).flatMap((group): TripListItem[] => [group, ...group.trips]),
    [search.matches],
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
        <>
          <View style={styles.header}>
            <GoalCard driver={driver} />
          </View>
          <SearchControls search={search} />
        </>
      }
      ListEmptyComponent={<NoResults onClear={search.clearFilter} />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // Anchoring to a visible row would scroll a newly saved trip out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function NoResults({ onClear }: { onClear(): void }): ReactElement {
  return (
    <View style={styles.header}>
      <EmptyState
        illustration={<IconIllustration icon="map-search-outline" />}
        title="No matching trips"
        message="Try fewer words or tags."
      >
        <ActionButton label="Clear" variant="outlined" onPress={onClear} />
      </EmptyState>
    </View>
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
  header: { padding: SPACING.lg, paddingBottom: SPACING.md },
  month: {
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
