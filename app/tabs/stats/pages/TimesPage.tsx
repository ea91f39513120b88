import type { ReactElement } from "react";

import { WEEKDAY_LABELS } from "@/constants/labels";
import type { Statistics } from "@/domain/statistics";
import { summarizeHours, summarizeWeekdays } from "@/domain/statistics/summaries";
import { formatCount, formatInteger } from "@/utils/formatNumber";

import { ChartCard } from "../charts/ChartCard";
import { type Column, ColumnChart } from "../charts/ColumnChart";

const HOURS_PER_AXIS_LABEL = 3;

export function TimesPage({ statistics }: { statistics: Statistics }): ReactElement {
  return (
    <>
      <ChartCard title="Trips by weekday" summary={summarizeWeekdays(statistics)}>
        <ColumnChart
          columns={statistics.tripCountByWeekday.map(buildWeekdayColumn)}
          maxHeight={110}
        />
      </ChartCard>
      <ChartCard title="Trips by hour" summary={summarizeHours(statistics)}>
        <ColumnChart columns={statistics.tripCountByHour.map(buildHourColumn)} maxHeight={110} />
      </ChartCard>
    </>
  );
}

function buildWeekdayColumn(count: number, weekdayIndex: number): Column {
  const weekday = WEEKDAY_LABELS[weekdayIndex];
  return {
    value: count,
    valueLabel: formatInteger(count),
    axisLabel: weekday.slice(0, 3),
    description: `${weekday}: ${formatCount(count, "trip")}`,
  };
}

function buildHourColumn(count: number, hour: number, counts: number[]): Column {
  // The bars are narrower than their values, so only local maxima are labelled.
  const isLocalMaximum = [1, 2].every(
    (offset) => count > (counts[hour - offset] ?? 0) && count >= (counts[hour + offset] ?? 0),
  );
  return {
    value: count,
    valueLabel: isLocalMaximum ? formatInteger(count) : "",
    axisLabel: hour % HOURS_PER_AXIS_LABEL === 0 ? String(hour) : "",
    description: `${hour}:00: ${formatCount(count, "trip")}`,
  };
}
