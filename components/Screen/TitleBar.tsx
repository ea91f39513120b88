import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { SIZE, SPACING } from "@/constants/layout";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/textStyles";
import { useTheme } from "@/context/ThemeContext";

type TitleBarProps = { title: string; leading: ReactNode; trailing?: ReactNode };

export function TitleBar({ title, leading, trailing }: TitleBarProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: theme.surface, borderColor: theme.border };
  return (
    <View style={[styles.bar, surface, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.row}>
        <View style={styles.leading}>{leading}</View>
        <AppText
          role="heading"
          variant="heading"
          weight={600}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: SIZE.header, paddingHorizontal: SPACING.sm - 2 },
  leading: { flex: 1, alignItems: "flex-start" },
  trailing: { flex: 1, alignItems: "flex-end" },
});
