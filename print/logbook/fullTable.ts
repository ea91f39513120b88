import { indexById } from "@/domain/collections";
import type { Trip } from "@/domain/schemas";
import {
  describeRoads,
  describeRoute,
  describeTags,
  describeTimeOfDay,
  describeWeather,
} from "@/domain/tripText";
import { formatCount } from "@/utils/formatNumber";

import { html, type Markup } from "../pages/markup";
import type { LogbookData } from "./logbookData";
import { renderTable, type TableColumn } from "./table";
import { defineDistanceColumns, defineTimeColumns } from "./tripColumns";

export function renderFullTable({ trips, vehicles, tags }: LogbookData): Markup {
  const vehiclesById = indexById(vehicles);
  const columns: TableColumn<Trip>[] = [
    ...defineTimeColumns(trips),
    {
      heading: "Route and notes",
      kind: "text",
      widthPercent: 28,
      renderCell: (trip) => html`${describeRoute(trip)}<small>${trip.notes}</small>`,
      total: formatCount(trips.length, "trip"),
    },
    {
      heading: "Vehicle",
      kind: "text",
      widthPercent: 11,
      renderCell: (trip) => vehiclesById.get(trip.vehicleId)?.name ?? "",
    },
    ...defineDistanceColumns(trips),
    { heading: "Conditions", kind: "words", widthPercent: 15, renderCell: describeConditions },
    {
      heading: "Tags",
      kind: "text",
      widthPercent: 11,
      renderCell: (trip) => describeTags(trip, tags),
    },
  ];
  return renderTable(columns, trips, "full");
}

function describeConditions(trip: Trip): string {
  return [describeTimeOfDay(trip), describeWeather(trip), describeRoads(trip)]
    .filter(Boolean)
    .join(", ");
}
