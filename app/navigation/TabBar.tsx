import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { Row } from "@/components/Row";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/textStyles";
import { useTheme } from "@/context/ThemeContext";
import { triggerLightHaptic } from "@/utils/haptics";

const TAB_ICONS: Record<string, IconName> = {
  Trips: "road-variant",
  Record: "record-circle-outline",
  Stats: "chart-box-outline",
  More: "view-grid-outline",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const surface = { backgroundColor: theme.surface, borderColor: theme.border };
  const activeSurface = { backgroundColor: theme.primarySoft, borderColor: theme.primary };

  function selectTab(route: Route<string>): void {
    triggerLightHaptic();
    // A list that is already open listens to this event to scroll to its top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const color = isActive ? "primary" : "textMuted";
          return (
            <PressableOpacity
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              style={[styles.tab, isActive ? activeSurface : { borderColor: theme.surface }]}
              onPress={() => selectTab(route)}
            >
              <Icon name={TAB_ICONS[route.name]} color={color} size={24} />
              <AppText
                variant="caption"
                weight={600}
                color={color}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {route.name}
              </AppText>
            </PressableOpacity>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: { height: SIZE.tabBar, paddingHorizontal: SPACING.lg },
  tab: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADIUS.tab,
    borderWidth: 1,
  },
});
