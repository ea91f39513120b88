import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ColorDot } from "@/components/ColorDot";
import { Row } from "@/components/Row";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTripLog } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";
import { findById } from "@/domain/collections";
import type { Trip } from "@/domain/schemas";
import { listTripTags } from "@/domain/tags";
import { describeRoute } from "@/domain/tripText";
import { formatRelativeDay, formatTime } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatDecimal } from "@/utils/formatNumber";

import { TripThumbnail } from "./TripThumbnail";

export type TripSummaryProps = { trip: Trip; nowMs: number };

export function TripSummary({ trip, nowMs }: TripSummaryProps): ReactElement {
  const start = `${formatRelativeDay(trip.startAt, nowMs)}, ${formatTime(trip.startAt)}`;
  return (
    <Row>
      <TripThumbnail trip={trip} />
      <View style={styles.texts}>
        <Row gap="sm" style={styles.titleRow}>
          <AppText weight={600} numberOfLines={2} style={styles.route}>
            {describeRoute(trip) || "Practice drive"}
          </AppText>
          <AppText weight={700}>
            {formatDecimal(trip.distanceKm)}
            <AppText variant="caption" color="textMuted">
              {"\u00a0km"}
            </AppText>
          </AppText>
        </Row>
        <AppText variant="small" color="textMuted">
          {trip.durationMin > 0 ? `${start} · ${formatDuration(trip.durationMin)}` : start}
        </AppText>
        <TripLabels trip={trip} />
      </View>
    </Row>
  );
}

function TripLabels({ trip }: { trip: Trip }): ReactElement | null {
  const theme = useTheme();
  const vehicle = useTripLog((log) => findById(log.vehicles, trip.vehicleId));
  const allTags = useTripLog((log) => log.tags);
  if (!vehicle && trip.tagIds.length === 0) return null;

  return (
    <Row gap="xs" style={styles.labels}>
      {vehicle && (
        <Row style={styles.vehicle}>
          <ColorDot color={vehicle.colour} size={9} />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.vehicleName}>
            {vehicle.name}
          </AppText>
        </Row>
      )}
      {listTripTags(trip, allTags).map((tag) => (
        <View key={tag.id} style={[styles.tag, { backgroundColor: theme.primarySoft }]}>
          <AppText variant="caption" weight={600} color="primary" numberOfLines={1}>
            {tag.name}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 3 },
  titleRow: { alignItems: "flex-start" },
  route: { flex: 1, minWidth: 0 },
  labels: { flexWrap: "wrap" },
  vehicle: { maxWidth: "100%", gap: 5, paddingRight: SPACING.xs },
  vehicleName: { flexShrink: 1 },
  tag: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
  },
});
