import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { BACKDROP_COLOR } from "@/constants/palette";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { CropGestures } from "./CropGestures";
import { CropMask } from "./CropMask";
import { TransformedImage } from "./TransformedImage";
import type { CropState } from "./useCropState";

export function CropViewport(cropState: CropState): ReactElement {
  const { source, crop, liveCrop } = cropState;
  const { width, height, onLayout } = useLayoutSize();
  const diameter = Math.floor(Math.min(width - 2 * SPACING.xxl, height - 2 * SPACING.md));

  return (
    <View testID="crop-viewport" style={styles.viewport} onLayout={onLayout}>
      {diameter > 0 && (
        <>
          <TransformedImage source={source} liveCrop={liveCrop} diameter={diameter} />
          <CropMask width={width} height={height} diameter={diameter} />
          {/* CropZoom animates a change of its bounds. Remounting applies it at once. */}
          <CropGestures
            key={`${diameter}:${crop.quarterTurns}`}
            {...cropState}
            diameter={diameter}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: BACKDROP_COLOR,
  },
});
