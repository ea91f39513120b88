import { buildTag, buildTrip } from "@/test/builders";

import { buildSearchIndex, searchTrips } from "./search";

const TAGS = [
  buildTag({ id: "school", name: "Écolier" }),
  buildTag({ id: "night", name: "night" }),
];

function isMatch(tripFields, query, tagIds = []) {
  return (
    searchTrips(buildSearchIndex([buildTrip(tripFields)], TAGS), { query, tagIds }).length === 1
  );
}

test.each([
  ["ecole", { toLabel: "École" }],
  ["ÉCOLE", { fromLabel: "ecole" }],
  ["strasse", { toLabel: "Hauptstraße" }],
  ["coeur", { toLabel: "Sacré-Cœur" }],
  ["tromso", { toLabel: "Tromsø" }],
  ["d'arc", { notes: "Jeanne d’Arc" }],
  ["d’arc", { notes: "Jeanne d'Arc" }],
  ["ecolier", { tagIds: ["school"] }],
  ["  market   home ", { fromLabel: "Home", toLabel: "Market" }],
  ["(a6)", { notes: "Motorway (A6)" }],
])("%j finds %j", (query, tripFields) => {
  expect(isMatch(tripFields, query)).toBe(true);
});

test("every word must match", () => {
  expect(isMatch({ fromLabel: "Home" }, "home piscine")).toBe(false);
});

test("every selected tag must match", () => {
  expect(isMatch({ tagIds: ["school"] }, "", ["school", "night"])).toBe(false);
});
