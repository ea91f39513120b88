import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import type { IconName } from "@/constants/icons";
import type { ColorToken } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";

type IconTileProps = { icon: IconName; color?: ColorToken; size?: number };

export function IconTile({ icon, color = "primary", size = 44 }: IconTileProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = color === "primary" ? theme.primarySoft : theme.surfaceMuted;
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
