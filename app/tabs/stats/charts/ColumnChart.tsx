import { type ReactElement, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
// On Android, only this ScrollView takes a horizontal drag from the surrounding pager.
import { ScrollView } from "react-native-gesture-handler";
import { BarChart } from "react-native-gifted-charts";

import { AppText } from "@/components/AppText";
import { useTheme } from "@/context/ThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { applyOpacity } from "@/utils/color";

export type Column = {
  value: number;
  /** The text above the bar. */
  valueLabel: string;
  /** The text below the bar. */
  axisLabel: string;
  /** The text alternative for screen readers. */
  description: string;
};

type ColumnChartProps = {
  columns: Column[];
  /** The height of the tallest bar, if the screen has room for it. */
  maxHeight: number;
  /** With more columns than this, the chart scrolls and opens at its end. */
  maxVisibleCount?: number;
};

type BarsProps = { columns: Column[]; height: number; columnWidth: number };

const BAR_WIDTH_RATIO = 0.82;
const LABEL_WIDTH = 72;
/** The height of the bars and texts that share the screen with a chart. */
const SURROUNDING_HEIGHT = 480;
const MIN_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;

export function ColumnChart({
  columns,
  maxHeight,
  maxVisibleCount = Infinity,
}: ColumnChartProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  const availableHeight = useWindowDimensions().height - SURROUNDING_HEIGHT;
  const height = Math.max(MIN_HEIGHT, Math.min(maxHeight, availableHeight));
  const isScrollable = columns.length > maxVisibleCount;
  const columnWidth = width / Math.min(columns.length, maxVisibleCount);
  const bars = width > 0 && <Bars columns={columns} height={height} columnWidth={columnWidth} />;

  return (
    <View
      accessible
      role="img"
      aria-label={columns.map((column) => column.description).join(". ")}
      style={{ minHeight: height }}
      onLayout={onLayout}
    >
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          persistentScrollbar
          contentContainerStyle={styles.scrollContent}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          {bars}
        </ScrollView>
      ) : (
        bars
      )}
    </View>
  );
}

function Bars({ columns, height, columnWidth }: BarsProps): ReactElement {
  const theme = useTheme();
  const isEmpty = columns.every((column) => column.value === 0);
  const maxValue = isEmpty ? 1 : Math.max(...columns.map((column) => column.value));
  // An empty chart shows its bars as unfilled tracks.
  const minValue = isEmpty ? maxValue : (maxValue * MIN_BAR_HEIGHT) / height;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const spacing = columnWidth - barWidth;
  const fontSize = columnWidth < 46 ? 11 : 12;

  function getBarColor(value: number): string {
    if (value === 0) return isEmpty ? theme.surfaceMuted : theme.border;
    return value === maxValue ? theme.chart[0] : applyOpacity(theme.chart[0], 0.5);
  }

  const data = columns.map(({ value, valueLabel }) => ({
    value: Math.max(value, minValue),
    frontColor: getBarColor(value),
    topLabelComponent: () => (
      <AppText
        allowFontScaling={false}
        fontSize={fontSize}
        weight={700}
        isCentered
        style={styles.valueLabel}
      >
        {valueLabel}
      </AppText>
    ),
  }));

  return (
    <View style={[styles.bars, { width: columnWidth * columns.length }]}>
      <BarChart
        data={data}
        width={columnWidth * columns.length}
        height={height}
        maxValue={maxValue}
        yAxisExtraHeight={22}
        barWidth={barWidth}
        spacing={spacing}
        // The library applies this twice, which gives the intended half of `spacing`.
        initialSpacing={spacing / 4}
        endSpacing={0}
        barBorderTopLeftRadius={Math.min(8, barWidth / 3)}
        barBorderTopRightRadius={Math.min(8, barWidth / 3)}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        disablePress
        disableScroll
      />
      <View style={styles.axis}>
        {columns.map(({ axisLabel }, index) => (
          <View key={index} style={[styles.axisCell, { width: columnWidth }]}>
            <AppText
              allowFontScaling={false}
              variant="caption"
              fontSize={fontSize}
              color="textMuted"
              isCentered
              style={styles.axisLabel}
            >
              {axisLabel}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingBottom: 6 },
  bars: { overflow: "hidden", pointerEvents: "none" },
  // The library's label container is only as wide and as high as the bar is wide.
  valueLabel: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, height: 16, marginBottom: 4 },
  axis: { flexDirection: "row" },
  axisCell: { alignItems: "center" },
  axisLabel: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH },
});
