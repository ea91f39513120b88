import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ColorDot } from "@/components/ColorDot";
import { IconTile } from "@/components/IconTile";

type VehicleTileProps = { colour: string; size?: number };

export function VehicleTile({ colour, size = 44 }: VehicleTileProps): ReactElement {
  return (
    <View>
      <IconTile icon="car-hatchback" color="text" size={size} />
      <View style={styles.dot}>
        <ColorDot color={colour} size={size * 0.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: "absolute", right: -3, bottom: -3 },
});
