import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { NoticeCard } from "@/components/NoticeCard";
import { RouteView } from "@/components/RouteView";
import { useMapState } from "@/components/RouteView/useMapState";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { StatTiles } from "@/components/StatTiles";
import { TrackLoader } from "@/components/TrackLoader";
import { formatDuration } from "@/utils/formatDuration";
import { formatInteger, formatKm } from "@/utils/formatNumber";

import { PointSummary } from "./PointSummary";

export function TripMapScreen({ route }: ScreenProps<"TripMap">): ReactElement {
  const { trip } = route.params;
  const { distanceKm, durationMin } = trip;
  const mapState = useMapState();
  const isUnavailable = mapState.status === "unavailable";
  const mapHeight = useWindowDimensions().height * (isUnavailable ? 0.32 : 0.5);
  const averageSpeed =
    durationMin > 0 ? `${formatInteger((distanceKm / durationMin) * 60)} km/h` : "–";
  const stats = [
    { value: formatKm(distanceKm), label: "Distance" },
    { value: formatDuration(durationMin), label: "Duration" },
    { value: averageSpeed, label: "Average" },
  ];

  return (
    <StackScreen title="Trip map">
      <ScrollBody>
        {isUnavailable && (
          <NoticeCard
            icon="wifi-off"
            title="Map needs a connection"
            message="Your route is saved on this phone."
          />
        )}
        <TrackLoader tripId={trip.id} skeletonHeight={mapHeight}>
          {(points) => (
            <>
              <RouteView points={points} mapState={mapState} style={{ height: mapHeight }} />
              <StatTiles stats={stats} />
              <PointSummary trip={trip} points={points} />
            </>
          )}
        </TrackLoader>
      </ScrollBody>
    </StackScreen>
  );
}
