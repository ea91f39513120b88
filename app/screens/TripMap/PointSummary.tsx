import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListItem } from "@/components/ListItem";
import { Section } from "@/components/Section";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/layout";
import { formatCoordinates, parseCoordinates } from "@/domain/track/coordinateLabel";
import type { TrackPoint } from "@/domain/track/geometry";
import { listWaypoints } from "@/domain/track/waypoints";
import type { TripDraft } from "@/domain/trips";
import { formatTime } from "@/utils/formatDate";
import { formatCompactKm, formatCount } from "@/utils/formatNumber";

type PointSummaryProps = { trip: TripDraft; points: TrackPoint[] };
type PointRowProps = { point: TrackPoint; title: string; icon: IconName };

export function PointSummary({ trip, points }: PointSummaryProps): ReactElement {
  const waypoints = useMemo(() => listWaypoints(points), [points]);
  return (
    <Section title={`${formatCount(points.length, "point")} recorded`}>
      <Card style={styles.card}>
        <PointRow
          point={points[0]}
          title={getPlaceName(trip.fromLabel) || "Start"}
          icon="circle-outline"
        />
        {waypoints.map(({ point, distanceKm }) => (
          <PointRow
            key={distanceKm}
            point={point}
            title={formatCompactKm(distanceKm)}
            icon="circle-small"
          />
        ))}
        <PointRow
          point={points[points.length - 1]}
          title={getPlaceName(trip.toLabel) || "End"}
          icon="map-marker"
        />
      </Card>
    </Section>
  );
}

/** Returns "" for a coordinate `label`, which would repeat the row's second line. */
function getPlaceName(label: string): string {
  return parseCoordinates(label) ? "" : label;
}

function PointRow({ point, title, icon }: PointRowProps): ReactElement {
  const time = (
    <AppText variant="small" color="textMuted" isTabular>
      {formatTime(point.timestampMs)}
    </AppText>
  );
  return (
    <ListItem
      leading={<Icon name={icon} color="primary" />}
      title={title}
      subtitle={formatCoordinates(point)}
      trailing={time}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
