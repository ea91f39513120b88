import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { evaluateBadges } from "@/domain/badges";
import { roundToTenth } from "@/domain/distance";
import type { Badge, RoadType, Trip } from "@/domain/schemas";
import type { TrackPoint } from "@/domain/track/geometry";
import { buildDriver, buildTag, buildTrip, buildVehicle } from "@/test/builders";
import type { SeedData } from "@/test/stores";

import { createRandom } from "./random";
import { generateRoute } from "./route";

type LogOptions = {
  nowMs: number;
  tripCount: number;
  /** The trips are spread evenly over this many days before `nowMs`. */
  dayCount: number;
  /** The probability that a trip has a track. */
  gpsShare: number;
  pointsPerTrack: number;
  seed?: number;
};

const DRIVER = buildDriver();
const VEHICLES = [
  buildVehicle({ name: "Blue hatch", plate: "AB-123-CD" }),
  buildVehicle({ name: "Family estate", plate: "EF-456-GH", colour: "#D9730D" }),
];
const TAGS = ["school", "weekend", "shopping", "holiday"].map((name) => buildTag({ name }));
const NOTES = ["", "", "", "Smooth gear changes.", "Check the mirrors earlier at roundabouts."];
const DESTINATIONS: { label: string; km: number; roads: RoadType[]; tagIndexes: number[] }[] = [
  { label: "Lycée Ampère", km: 12.5, roads: ["town"], tagIndexes: [0] },
  { label: "École de musique", km: 9.4, roads: ["town"], tagIndexes: [0] },
  { label: "Market", km: 7.5, roads: ["town"], tagIndexes: [1, 2] },
  { label: "Pérouges", km: 38.2, roads: ["country", "motorway"], tagIndexes: [3] },
  { label: "Vienne", km: 33.6, roads: ["town", "country"], tagIndexes: [] },
];

/** Generates a repeatable invented log for one driver. */
export function generateLog(options: LogOptions): Required<SeedData> {
  const getRandom = createRandom(options.seed ?? 3);
  const trips = Array.from({ length: options.tripCount }, (_, index) =>
    generateTrip(index, options, getRandom),
  );
  return {
    drivers: [DRIVER],
    vehicles: VEHICLES,
    tags: TAGS,
    trips,
    badges: computeBadgeHistory(trips),
    settings: { lastVehicleId: VEHICLES[0].id },
    tracks: { [Symbol.iterator]: () => generateTracks(trips, options.pointsPerTrack) },
  };
}

function generateTrip(index: number, options: LogOptions, getRandom: () => number): Trip {
  const pickItem = <T>(items: T[]): T => items[Math.floor(getRandom() * items.length)];
  const destination = pickItem(DESTINATIONS);
  const isOutbound = getRandom() < 0.6;
  const distanceKm = roundToTenth(destination.km * (0.95 + getRandom() * 0.1));
  const daysAgo = Math.ceil((1 - index / options.tripCount) * options.dayCount);
  const hours = pickItem([7, 7, 9, 11, 14, 15, 16, 17, 17, 17, 18, 20]);
  const time = { hours, minutes: pickItem([5, 10, 20, 45]), seconds: 0, milliseconds: 0 };
  return buildTrip({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
    vehicleId: VEHICLES[getRandom() < 0.7 ? 0 : 1].id,
    startAt: set(subDays(options.nowMs, daysAgo), time).toISOString(),
    durationMin: Math.round(9 + distanceKm),
    fromLabel: isOutbound ? "Home" : destination.label,
    toLabel: isOutbound ? destination.label : "Home",
    distanceKm,
    source: getRandom() < options.gpsShare ? "gps" : "manual",
    night: hours >= 18,
    weather: pickItem([["sun"], ["sun"], ["sun", "wind"], ["cloud"], ["cloud", "rain"], ["fog"]]),
    roads: destination.roads,
    manoeuvres: {
      reverse: pickItem([0, 1, 2]),
      hillStart: pickItem([0, 0, 1]),
      parallelPark: pickItem([0, 0, 1, 2]),
      anglePark: pickItem([0, 0, 0, 1]),
      bayPark: pickItem([0, 1]),
      uTurn: 0,
    },
    tagIds: destination.tagIndexes.map((tagIndex) => TAGS[tagIndex].id),
    notes: pickItem(NOTES),
  });
}

function* generateTracks(trips: Trip[], pointCount: number): Generator<[string, TrackPoint[]]> {
  for (const [tripIndex, trip] of trips.entries()) {
    if (trip.source !== "gps") continue;
    const route = generateRoute(tripIndex, (trip.distanceKm * 1000) / (pointCount - 1));
    const stepS = (trip.durationMin * 60) / (pointCount - 1);
    const startMs = Date.parse(trip.startAt);
    const points = Array.from({ length: pointCount }, (_, index) => {
      const { lat, lon } = route.next().value;
      const timestampMs = startMs + Math.round(index * stepS) * 1000;
      return { lat, lon, timestampMs, accuracyM: 6, segment: 0 };
    });
    yield [trip.id, points];
  }
}

/** The first 400 trips pass the last milestone, so later ones cannot earn a badge. */
function computeBadgeHistory(oldestFirstTrips: Trip[]): Badge[] {
  let badges: Badge[] = [];
  for (const [index, trip] of oldestFirstTrips.slice(0, 400).entries()) {
    const earlierTrips = oldestFirstTrips.slice(0, index + 1);
    badges = evaluateBadges(DRIVER, earlierTrips, badges, new Date(trip.startAt));
  }
  return badges;
}
