import Papa from "papaparse";

import { MANOEUVRE_LABELS } from "@/constants/labels";
import { formatIsoDate, formatTime } from "@/utils/formatDate";

import { indexById } from "../collections";
import { MANOEUVRE_TYPES, type Trip } from "../schemas";
import type { TripLog } from "../tripLog";
import { describeRoads, describeTags, describeTimeOfDay, describeWeather } from "../tripText";

type Columns = Record<string, (trip: Trip) => string | number | null | undefined>;

/** Papa's default pattern does not match text that contains a line break. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

function defineColumns(log: TripLog, decimalSeparator: string): Columns {
  const drivers = indexById(log.drivers);
  const vehicles = indexById(log.vehicles);
  const manoeuvreColumns = MANOEUVRE_TYPES.map((type) => [
    MANOEUVRE_LABELS[type],
    (trip: Trip) => trip.manoeuvres[type],
  ]);
  return {
    Date: (trip) => formatIsoDate(trip.startAt),
    "Start time": (trip) => formatTime(trip.startAt),
    Driver: (trip) => drivers.get(trip.driverId)?.name,
    From: (trip) => trip.fromLabel,
    To: (trip) => trip.toLabel,
    "Distance (km)": (trip) => trip.distanceKm.toFixed(1).replace(".", decimalSeparator),
    "Duration (min)": (trip) => trip.durationMin,
    Vehicle: (trip) => vehicles.get(trip.vehicleId)?.name,
    Plate: (trip) => vehicles.get(trip.vehicleId)?.plate,
    "Day or night": describeTimeOfDay,
    Weather: describeWeather,
    Roads: describeRoads,
    ...Object.fromEntries(manoeuvreColumns),
    Tags: (trip) => describeTags(trip, log.tags),
    Notes: (trip) => trip.notes,
    Source: (trip) => (trip.source === "gps" ? "GPS" : "Manual"),
  };
}

/** Returns the CSV of `newestFirstTrips`, oldest first. `log` supplies the names they refer to. */
export function buildCsv(newestFirstTrips: Trip[], log: TripLog, decimalSeparator: string): string {
  const columns = defineColumns(log, decimalSeparator);
  const cellGetters = Object.values(columns);
  const rows = newestFirstTrips
    .map((trip) => cellGetters.map((getCell) => getCell(trip)))
    .reverse();
  const csv = Papa.unparse(
    { fields: Object.keys(columns), data: rows },
    { delimiter: ";", newline: "\r\n", escapeFormulae: FORMULA_START },
  );
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
