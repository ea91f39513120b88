import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type MenuCardProps = {
  title: string;
  caption: string;
  icon: IconName;
  hasWarning?: boolean;
  onPress(): void;
};

export function MenuCard({
  title,
  caption,
  icon,
  hasWarning,
  onPress,
}: MenuCardProps): ReactElement {
  const theme = useTheme();
  return (
    <PressableCard
      aria-label={title}
      accessibilityHint={caption}
      style={[styles.card, hasWarning && { borderColor: theme.warning }]}
      onPress={onPress}
    >
      <IconTile
        icon={hasWarning ? "alert-outline" : icon}
        color={hasWarning ? "warning" : "primary"}
      />
      <AppText fontSize={15} weight={600} isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color={hasWarning ? "warning" : "textMuted"} isCentered>
        {caption}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 124,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  title: { marginTop: 6 },
});
