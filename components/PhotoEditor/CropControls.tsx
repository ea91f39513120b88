import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { CircleButton } from "@/components/CircleButton";
import { Row } from "@/components/Row";
import { AVATAR_SIZE, RADIUS, SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { flipCrop, MAX_ZOOM, MIN_ZOOM, panCrop, rotateCrop, zoomCrop } from "@/domain/photo/crop";

import { TransformedImage } from "./TransformedImage";
import type { CropState } from "./useCropState";

const ZOOM_STEP = 0.25;
/** In circle diameters. */
const PAN_STEP = 0.1;

const PAN_BUTTONS = [
  { direction: "left", deltaX: -PAN_STEP, deltaY: 0 },
  { direction: "up", deltaX: 0, deltaY: -PAN_STEP },
  { direction: "down", deltaX: 0, deltaY: PAN_STEP },
  { direction: "right", deltaX: PAN_STEP, deltaY: 0 },
] as const;

/** A button or slider for everything that a gesture does, and previews at the avatar's sizes. */
export function CropControls({ source, crop, liveCrop, setCrop }: CropState): ReactElement {
  return (
    <View style={styles.controls}>
      <ZoomControl crop={crop} setCrop={setCrop} />
      <Row gap="sm">
        <Chip
          role="button"
          label="Rotate"
          icon="rotate-right"
          onPress={() => setCrop(rotateCrop(crop))}
        />
        <Chip
          role="button"
          label="Flip"
          icon="flip-horizontal"
          onPress={() => setCrop(flipCrop(crop))}
        />
        <Row gap="sm" style={styles.previews}>
          {[AVATAR_SIZE.header, AVATAR_SIZE.list].map((size) => (
            <View key={size} style={[styles.preview, { width: size, height: size }]}>
              <TransformedImage source={source} liveCrop={liveCrop} diameter={size} />
            </View>
          ))}
        </Row>
      </Row>
      <Row style={styles.panButtons}>
        {PAN_BUTTONS.map(({ direction, deltaX, deltaY }) => (
          <CircleButton
            key={direction}
            icon={`arrow-${direction}`}
            label={`Move photo ${direction}`}
            isOutlined
            onPress={() => setCrop(panCrop(crop, deltaX, deltaY))}
          />
        ))}
      </Row>
    </View>
  );
}

function ZoomControl({ crop, setCrop }: Pick<CropState, "crop" | "setCrop">): ReactElement {
  const theme = useTheme();
  const { zoom } = crop;
  const setZoom = (nextZoom: number): void => setCrop(zoomCrop(crop, nextZoom));
  return (
    <Row>
      <CircleButton
        icon="magnify-minus-outline"
        label="Zoom out"
        isOutlined
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => setZoom(zoom - ZOOM_STEP)}
      />
      <Slider
        accessibilityLabel="Zoom"
        aria-valuemin={MIN_ZOOM * 100}
        aria-valuemax={MAX_ZOOM * 100}
        aria-valuenow={Math.round(zoom * 100)}
        value={zoom}
        minimumValue={MIN_ZOOM}
        maximumValue={MAX_ZOOM}
        minimumTrackTintColor={theme.primary}
        maximumTrackTintColor={theme.border}
        thumbTintColor={theme.onHero}
        style={styles.slider}
        onValueChange={setZoom}
      />
      <CircleButton
        icon="magnify-plus-outline"
        label="Zoom in"
        isOutlined
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => setZoom(zoom + ZOOM_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  slider: { flex: 1, height: SIZE.touchTarget },
  previews: { marginLeft: "auto" },
  preview: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    overflow: "hidden",
  },
  panButtons: { justifyContent: "center" },
});
