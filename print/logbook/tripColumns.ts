// The columns that the full table and the official-style sheet share.

import { accumulateDistancesKm, sumDistanceKm } from "@/domain/distance";
import type { Trip } from "@/domain/schemas";
import { sumDurationMin } from "@/domain/trips";
import { formatDate, formatTime } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatDecimal } from "@/utils/formatNumber";

import type { MarkupValue } from "../pages/markup";
import type { TableColumn } from "./table";

export function defineTimeColumns(trips: Trip[]): TableColumn<Trip>[] {
  return [
    {
      heading: "Date",
      kind: "fixed",
      renderCell: (trip) => formatDate(trip.startAt),
      total: "Total",
    },
    { heading: "Time", kind: "fixed", renderCell: (trip) => formatTime(trip.startAt) },
    {
      heading: "Duration",
      kind: "number",
      renderCell: (trip) => (trip.durationMin > 0 ? formatDuration(trip.durationMin) : ""),
      total: formatDuration(sumDurationMin(trips)),
    },
  ];
}

export function defineDistanceColumns(
  trips: Trip[],
  renderRunningTotal: (totalKm: number, previousTotalKm: number) => MarkupValue = formatDecimal,
): TableColumn<Trip>[] {
  const totalsKm = accumulateDistancesKm(trips);
  return [
    {
      heading: "km",
      kind: "number",
      renderCell: (trip) => formatDecimal(trip.distanceKm),
      total: formatDecimal(sumDistanceKm(trips)),
    },
    {
      heading: "Running total",
      kind: "number",
      renderCell: (_, index) => renderRunningTotal(totalsKm[index], totalsKm[index - 1] ?? 0),
    },
  ];
}
