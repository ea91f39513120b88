import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { IconName } from "@/constants/icons";
import type { ColorToken } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  const theme = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={theme[color]} />;
}
