import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { PHOTO_BACKGROUND_COLOR } from "@/constants/palette";

import type { CropState } from "./useCropState";

type TransformedImageProps = Pick<CropState, "source" | "liveCrop"> & {
  /** The diameter of the crop circle, which the parent must centre. */
  diameter: number;
};

export function TransformedImage({
  source,
  liveCrop,
  diameter,
}: TransformedImageProps): ReactElement {
  const pointsPerPixel = diameter / Math.min(source.width, source.height);
  const size = { width: source.width * pointsPerPixel, height: source.height * pointsPerPixel };
  const transformStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, zoom, quarterTurns, isFlipped } = liveCrop.get();
    return {
      transform: [
        { translateX: offsetX * diameter },
        { translateY: offsetY * diameter },
        { scale: zoom },
        { rotate: `${quarterTurns * 90}deg` },
        { scaleX: isFlipped ? -1 : 1 },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.image, size, transformStyle]}>
      <Image
        accessibilityLabel=""
        source={{ uri: source.uri }}
        cachePolicy="memory"
        // A bitmap that is downscaled to the layout size would blur when zoomed.
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", backgroundColor: PHOTO_BACKGROUND_COLOR },
});
