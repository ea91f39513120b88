import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE } from "@/constants/layout";
import type { ColorToken } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";

type CircleButtonProps = {
  icon: IconName;
  /** The accessible name. Only the icon is visible. */
  label: string;
  color?: ColorToken;
  isOutlined?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export function CircleButton(props: CircleButtonProps): ReactElement {
  const { icon, label, color, isOutlined, isDisabled, onPress } = props;
  const theme = useTheme();
  const outline = { borderWidth: 1, borderColor: theme.border, backgroundColor: theme.surface };
  return (
    <PressableOpacity
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isOutlined && outline]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} size={isOutlined ? 22 : 24} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
