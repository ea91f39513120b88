import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { subMonths } from "date-fns/subMonths";
import type { ReactElement } from "react";

import { StatTiles } from "@/components/StatTiles";
import type { MonthDistance, Statistics } from "@/domain/statistics";
import { summarizeMonths } from "@/domain/statistics/summaries";
import { formatMonth } from "@/utils/formatDate";
import { formatDecimal, formatInteger, formatKm } from "@/utils/formatNumber";

import { ChartCard } from "../charts/ChartCard";
import { type Column, ColumnChart } from "../charts/ColumnChart";

type MonthsPageProps = { statistics: Statistics; today: Date };

const VISIBLE_MONTH_COUNT = 6;

export function MonthsPage({ statistics, today }: MonthsPageProps): ReactElement {
  const { months, totalKm, tripCount } = statistics;
  const currentMonthKm = months.find(({ month }) => isSameMonth(month, today))?.distanceKm ?? 0;
  return (
    <>
      <ChartCard title="Kilometres per month" summary={summarizeMonths(statistics)}>
        <ColumnChart
          columns={buildColumns(months)}
          maxHeight={220}
          maxVisibleCount={VISIBLE_MONTH_COUNT}
        />
      </ChartCard>
      <StatTiles
        stats={[
          { value: formatDecimal(currentMonthKm), label: "km this month" },
          { value: formatDecimal(totalKm / months.length), label: "km a month" },
          { value: formatDecimal(tripCount > 0 ? totalKm / tripCount : 0), label: "km a trip" },
        ]}
      />
    </>
  );
}

/** Prepends empty months, so that a short history still fills the chart's width. */
function buildColumns(months: MonthDistance[]): Column[] {
  const paddedMonths = [...months];
  while (paddedMonths.length < VISIBLE_MONTH_COUNT) {
    paddedMonths.unshift({ month: subMonths(paddedMonths[0].month, 1), distanceKm: 0 });
  }
  const labelFormat = months.length > VISIBLE_MONTH_COUNT ? "MMM'\n'yyyy" : "MMM";
  return paddedMonths.map(({ month, distanceKm }) => ({
    value: distanceKm,
    valueLabel: distanceKm < 10 ? String(distanceKm) : formatInteger(distanceKm),
    axisLabel: format(month, labelFormat),
    description: `${formatMonth(month)}: ${formatKm(distanceKm)}`,
  }));
}
