import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { CircleButton } from "@/components/CircleButton";
import { RouteView } from "@/components/RouteView";
import { useMapState } from "@/components/RouteView/useMapState";
import { TrackLoader } from "@/components/TrackLoader";
import { SPACING } from "@/constants/layout";

type RoutePreviewProps = { tripId: string; onOpenMap?(): void };

const PREVIEW_HEIGHT = 150;

export function RoutePreview({ tripId, onOpenMap }: RoutePreviewProps): ReactElement {
  const mapState = useMapState();
  return (
    <TrackLoader tripId={tripId} skeletonHeight={PREVIEW_HEIGHT}>
      {(points) => (
        <Pressable accessible={false} tabIndex={-1} onPress={onOpenMap}>
          <RouteView points={points} mapState={mapState} isPreview style={styles.route} />
          {onOpenMap && (
            <View style={styles.button}>
              <CircleButton icon="arrow-expand" label="Open map" isOutlined onPress={onOpenMap} />
            </View>
          )}
        </Pressable>
      )}
    </TrackLoader>
  );
}

const styles = StyleSheet.create({
  route: { height: PREVIEW_HEIGHT },
  button: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm },
});
