import { buildTrip } from "@/test/builders";

import { createReturnTrip } from "./trips";

const START_AT = "2027-01-09T12:00:00.000Z";

test("a return trip swaps the places and starts at the given time", () => {
  const trip = buildTrip({ fromLabel: "A", toLabel: "B" });

  expect(createReturnTrip(trip, "new", START_AT)).toMatchObject({
    id: "new",
    fromLabel: "B",
    toLabel: "A",
    startAt: START_AT,
  });
});

test("a return trip keeps the distance, duration, vehicle, roads and tags", () => {
  const fields = {
    distanceKm: 15,
    durationMin: 25,
    vehicleId: "hatch",
    roads: ["town"],
    tagIds: ["school"],
  };

  expect(createReturnTrip(buildTrip(fields), "new", START_AT)).toMatchObject(fields);
});

test("a return trip is manual, without weather, manoeuvres or notes", () => {
  const trip = buildTrip({
    source: "gps",
    weather: ["fog"],
    manoeuvres: { uTurn: 2 },
    notes: "Calm",
  });

  expect(createReturnTrip(trip, "new", START_AT)).toMatchObject({
    source: "manual",
    weather: [],
    manoeuvres: { uTurn: 0 },
    notes: "",
  });
});
