import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";
import { applyOpacity } from "@/utils/color";

type IconIllustrationProps = { icon: IconName; color?: ColorToken };

/** An icon in concentric circles, for empty and error states. */
export function IconIllustration({ icon, color = "primary" }: IconIllustrationProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.circle, styles.outer, { borderColor: applyOpacity(theme[color], 0.3) }]}>
      <View style={[styles.circle, { backgroundColor: applyOpacity(theme[color], 0.12) }]}>
        <View style={[styles.circle, { backgroundColor: theme.surface }]}>
          <Icon name={icon} color={color} size={44} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { padding: SPACING.lg, borderRadius: RADIUS.full },
  outer: { alignSelf: "center", borderWidth: 1, borderStyle: "dashed" },
});
