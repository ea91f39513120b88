import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/IconTile";
import { SizedRouteSketch } from "@/components/RouteSketch";
import { useTheme } from "@/context/ThemeContext";
import type { Trip } from "@/domain/schemas";
import { useTrack } from "@/hooks/useTrack";

const THUMBNAIL_SIZE = 54;

export function TripThumbnail({ trip }: { trip: Trip }): ReactElement {
  if (trip.source === "gps") return <RouteThumbnail tripId={trip.id} />;
  return <IconTile icon="pencil-outline" color="textMuted" size={THUMBNAIL_SIZE} />;
}

function RouteThumbnail({ tripId }: { tripId: string }): ReactElement {
  const theme = useTheme();
  const track = useTrack(tripId);
  if (track.status === "empty" || track.status === "failed") {
    return <IconTile icon="crosshairs-gps" size={THUMBNAIL_SIZE} />;
  }
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: theme.primarySoft }]}>
      {track.status === "ready" && (
        <SizedRouteSketch
          points={track.points}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          strokeWidth={2}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: THUMBNAIL_SIZE / 4 },
});
