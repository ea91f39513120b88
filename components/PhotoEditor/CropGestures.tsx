import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { CropZoom, type CropZoomRefType, type CropZoomState } from "react-native-zoom-toolkit";

import { clampCrop, getRotatedSize, MAX_ZOOM, type PhotoCrop } from "@/domain/photo/crop";

import type { CropState } from "./useCropState";

type CropGesturesProps = CropState & { diameter: number };

function applyGesture(crop: PhotoCrop, state: CropZoomState<number>, diameter: number): PhotoCrop {
  "worklet";
  const { scale, translateX, translateY } = state;
  return { ...crop, zoom: scale, offsetX: translateX / diameter, offsetY: translateY / diameter };
}

/**
 * An invisible layer that turns pan and pinch into crop changes. CropZoom lets its child leave the
 * bounds during a pinch, so the image is drawn separately, from the clamped `liveCrop`.
 */
export function CropGestures(props: CropGesturesProps): ReactElement {
  const { source, crop, liveCrop, setCrop, diameter } = props;
  const cropZoomRef = useRef<CropZoomRefType>(null);
  const isGestureActive = useSharedValue(false);

  useEffect(() => {
    const translation = {
      translateX: crop.offsetX * diameter,
      translateY: crop.offsetY * diameter,
    };
    const state = { ...translation, scale: crop.zoom, rotate: 0, rotateX: 0, rotateY: 0 };
    cropZoomRef.current?.setTransformState(state, false);
  }, [crop, diameter]);

  function followGesture(state: CropZoomState<number>): void {
    "worklet";
    if (!isGestureActive.get()) return;
    liveCrop.set(clampCrop(applyGesture(liveCrop.get(), state, diameter), source));
  }

  function startGesture(): void {
    isGestureActive.set(true);
  }

  function endGesture(): void {
    isGestureActive.set(false);
    const state = cropZoomRef.current?.getState();
    if (state) setCrop(applyGesture(crop, state, diameter));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <CropZoom
        ref={cropZoomRef}
        cropSize={{ width: diameter, height: diameter }}
        resolution={getRotatedSize(source, crop.quarterTurns)}
        maxScale={MAX_ZOOM}
        panMode="clamp"
        scaleMode="clamp"
        onUpdate={followGesture}
        onPanStart={startGesture}
        onPinchStart={startGesture}
        onPanEnd={endGesture}
        onPinchEnd={endGesture}
      >
        <View />
      </CropZoom>
    </View>
  );
}
