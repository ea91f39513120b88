import { accumulateDistancesKm, sumDistanceKm } from "@/domain/distance";
import { groupTripsByMonth, type MonthGroup } from "@/domain/months";
import type { Trip } from "@/domain/schemas";
import { sumDurationMin } from "@/domain/trips";
import { formatMonth } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatDecimal, formatInteger } from "@/utils/formatNumber";

import { html, type Markup } from "../pages/markup";
import type { LogbookData } from "./logbookData";
import { renderTable, type TableColumn } from "./table";

type MonthRow = MonthGroup & { distanceKm: number };

export function renderMonthlySummary({ trips: allTrips }: LogbookData): Markup {
  const rows = groupTripsByMonth(allTrips).map((group) => ({
    ...group,
    distanceKm: sumDistanceKm(group.trips),
  }));
  const totalsKm = accumulateDistancesKm(rows);
  const maxKm = Math.max(...rows.map((row) => row.distanceKm));

  function defineSumColumn(
    heading: string,
    formatSum: (trips: Trip[]) => string,
  ): TableColumn<MonthRow> {
    return {
      heading,
      kind: "number",
      renderCell: (row) => formatSum(row.trips),
      total: formatSum(allTrips),
    };
  }

  const columns: TableColumn<MonthRow>[] = [
    {
      heading: "Month",
      kind: "fixed",
      renderCell: (row) => formatMonth(row.month),
      total: "Total",
    },
    defineSumColumn("Trips", (trips) => formatInteger(trips.length)),
    defineSumColumn("km", (trips) => formatDecimal(sumDistanceKm(trips))),
    {
      heading: "Distance",
      kind: "fixed",
      widthPercent: 20,
      renderCell: (row) => renderBar(row.distanceKm / maxKm),
    },
    defineSumColumn("Time", (trips) => formatDuration(sumDurationMin(trips))),
    defineSumColumn("Night km", (trips) =>
      formatDecimal(sumDistanceKm(trips.filter((trip) => trip.night))),
    ),
    {
      heading: "Running total",
      kind: "number",
      renderCell: (_, index) => formatDecimal(totalsKm[index]),
    },
  ];
  return renderTable(columns, rows, "monthly");
}

function renderBar(fraction: number): Markup {
  return html`<div class="bar" style="width: ${Math.ceil(fraction * 100)}%"></div>`;
}
