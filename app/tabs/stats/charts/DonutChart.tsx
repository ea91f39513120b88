import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PieChart } from "react-native-gifted-charts";

import { AppText } from "@/components/AppText";
import { ColorDot } from "@/components/ColorDot";
import { Row } from "@/components/Row";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { formatKm } from "@/utils/formatNumber";

export type Slice = { label: string; distanceKm: number; color: string };

type DonutChartProps = {
  slices: Slice[];
  diameter: number;
  /** Outlines the slices, for colours that can equal the background. */
  isOutlined?: boolean;
  /** Centred inside the ring. */
  children: ReactNode;
};

/** A donut with a legend, which is also its text alternative. A wide donut has the legend below. */
export function DonutChart({
  slices,
  diameter,
  isOutlined,
  children,
}: DonutChartProps): ReactElement {
  const theme = useTheme();
  const data = slices
    .filter((slice) => slice.distanceKm > 0)
    .map(({ distanceKm, color }) => ({ value: distanceKm, color }));
  const outlineWidth = isOutlined && data.length > 0 ? 1 : 0;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.donut}>
        <PieChart
          donut
          data={data.length > 0 ? data : [{ value: 1, color: theme.surfaceMuted }]}
          radius={diameter / 2}
          innerRadius={diameter * 0.35}
          innerCircleColor={theme.surface}
          innerCircleBorderWidth={outlineWidth}
          innerCircleBorderColor={theme.borderStrong}
          strokeWidth={outlineWidth}
          strokeColor={theme.borderStrong}
        />
        <View style={styles.center}>{children}</View>
      </View>
      {slices.length > 0 && (
        <View style={styles.legend}>
          {slices.map(({ label, distanceKm, color }, index) => (
            <Row key={index} accessible gap="sm">
              <ColorDot color={color} size={12} />
              <AppText variant="small" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="small" weight={600} isTabular>
                {formatKm(distanceKm)}
              </AppText>
            </Row>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
  },
  donut: { pointerEvents: "none" },
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  legend: { flexGrow: 1, flexBasis: 170, gap: SPACING.md },
  label: { flex: 1 },
});
