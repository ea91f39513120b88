import { MANOEUVRE_LABELS } from "@/constants/labels";
import { indexById } from "@/domain/collections";
import { MANOEUVRE_TYPES, type ManoeuvreType, type Trip } from "@/domain/schemas";
import { sumManoeuvres } from "@/domain/trips";
import {
  describeRoads,
  describeRoute,
  describeTimeOfDay,
  describeWeather,
} from "@/domain/tripText";
import { formatCompactKm, formatCount, formatDecimal } from "@/utils/formatNumber";

import { html, type Markup, type MarkupValue } from "../pages/markup";
import type { LogbookData } from "./logbookData";
import { renderTable, type TableColumn } from "./table";
import { defineDistanceColumns, defineTimeColumns } from "./tripColumns";

const MARK_INTERVAL_KM = 1000;

const BLANK_COLUMNS: TableColumn<Trip>[] = [
  { heading: "Odometer start", kind: "words", widthPercent: 6 },
  { heading: "Odometer end", kind: "words", widthPercent: 6 },
  { heading: "Learner’s signature", kind: "words", widthPercent: 9 },
  { heading: "Adult’s signature", kind: "words", widthPercent: 9 },
];

export function renderOfficialSheet({ trips, vehicles }: LogbookData): Markup {
  const vehiclesById = indexById(vehicles);
  const columns: TableColumn<Trip>[] = [
    ...defineTimeColumns(trips),
    {
      heading: "Route",
      kind: "text",
      widthPercent: 18,
      renderCell: describeRoute,
      total: formatCount(trips.length, "trip"),
    },
    {
      heading: "Plate",
      kind: "text",
      widthPercent: 8,
      renderCell: (trip) => vehiclesById.get(trip.vehicleId)?.plate ?? "",
    },
    ...defineDistanceColumns(trips, renderMarkedTotal),
    { heading: "Day or night", kind: "fixed", renderCell: describeTimeOfDay },
    { heading: "Weather", kind: "words", renderCell: describeWeather },
    { heading: "Roads", kind: "words", renderCell: describeRoads },
    ...MANOEUVRE_TYPES.map((type) => defineManoeuvreColumn(type, trips)),
    ...BLANK_COLUMNS,
  ];

  return html`<div class="blanks">
      <p class="blank">Driving school</p>
      <p class="blank">Accompanying adult</p>
    </div>
    ${renderTable(columns, trips, "official")}
    <footer class="blanks">
      <p class="blank">Place and date</p>
      <p class="blank">Driving school’s signature</p>
      <p class="stamp">Stamp</p>
    </footer>`;
}

function defineManoeuvreColumn(type: ManoeuvreType, trips: Trip[]): TableColumn<Trip> {
  return {
    heading: MANOEUVRE_LABELS[type],
    kind: "count",
    renderCell: (trip) => trip.manoeuvres[type] || "",
    total: sumManoeuvres(trips, type),
  };
}

/** Adds a mark for each multiple of MARK_INTERVAL_KM that the trip reaches. */
function renderMarkedTotal(totalKm: number, previousTotalKm: number): MarkupValue {
  const marks: Markup[] = [];
  const firstMarkKm = (Math.floor(previousTotalKm / MARK_INTERVAL_KM) + 1) * MARK_INTERVAL_KM;
  for (let markKm = firstMarkKm; markKm <= totalKm; markKm += MARK_INTERVAL_KM) {
    marks.push(html`<mark>${formatCompactKm(markKm)}</mark>`);
  }
  return html`${formatDecimal(totalKm)}${marks}`;
}
