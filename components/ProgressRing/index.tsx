import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";

import { useProgressColors } from "@/components/ProgressBar";

type ProgressRingProps = {
  percent: number;
  size: number;
  strokeWidth: number;
  isOnHero?: boolean;
  /** Centred inside the ring. */
  children: ReactNode;
};

export function ProgressRing(props: ProgressRingProps): ReactElement {
  const { percent, size, strokeWidth, isOnHero, children } = props;
  const { trackColor, fillColor } = useProgressColors(isOnHero);
  return (
    <View style={{ width: size, height: size }}>
      <CircularProgress
        fill={percent}
        size={size}
        width={strokeWidth}
        rotation={0}
        lineCap="round"
        tintColor={fillColor}
        backgroundColor={trackColor}
      />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
