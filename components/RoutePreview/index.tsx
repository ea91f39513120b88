import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NoticeCard } from "@/components/NoticeCard";
import { RouteSketch } from "@/components/RouteSketch";
import { SkeletonBlock } from "@/components/SkeletonBlock";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useTrack } from "@/hooks/useTrack";

type RoutePreviewProps = {
  /** The id of a GPS trip or of the recording. */
  tripId: string;
};

const PREVIEW_HEIGHT = 150;

export function RoutePreview({ tripId }: RoutePreviewProps): ReactElement {
  const theme = useTheme();
  const track = useTrack(tripId);
  if (track.status === "loading") return <SkeletonBlock height={PREVIEW_HEIGHT} />;
  if (track.status !== "ready") {
    return (
      <NoticeCard
        icon="map-marker-off-outline"
        title={track.status === "empty" ? "No route was recorded" : "The route could not be read"}
        message="The trip and its distance still count."
      />
    );
  }
  return (
    <View style={[styles.preview, { backgroundColor: theme.primarySoft }]}>
      <RouteSketch points={track.points} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, borderRadius: RADIUS.card, overflow: "hidden" },
});
