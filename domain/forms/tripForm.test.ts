import { buildTrip } from "@/test/builders";

import { buildTripFormInput, createTripFormSchema } from "./tripForm";

const NOW_MS = Date.parse("2027-01-09T12:00:00Z");

function parseForm(fields) {
  return createTripFormSchema(() => NOW_MS).safeParse({
    ...buildTripFormInput(buildTrip()),
    ...fields,
  });
}

test.each([
  ["12,5", 12.5],
  ["12.5", 12.5],
  [" 12.5 km", 12.5],
  ["12.5KM", 12.5],
  ["１２．５", 12.5],
  ["12.54", 12.5],
  ["12.", 12],
  [",5", 0.5],
  ["0.500", 0.5],
  ["1 250", 1250],
  ["1,250.5", 1250.5],
  ["1.250,5", 1250.5],
  ["2000", 2000],
])("reads the distance %j as %d", (distanceKm, expected) => {
  expect(parseForm({ distanceKm }).data.distanceKm).toBe(expected);
});

test.each([
  ["", 0],
  ["45", 45],
  ["45 min", 45],
  ["1:30", 90],
  ["1 h 05", 65],
  ["1,440", 1440],
])("reads the duration %j as %d minutes", (durationMin, expected) => {
  expect(parseForm({ durationMin }).data.durationMin).toBe(expected);
});

test.each([
  ["distanceKm", "1,250", "“1,250” can be read two ways. Type 1250 or 1.3."],
  ["distanceKm", "", "Enter the distance, such as 12.5."],
  ["distanceKm", "-3", "Enter the distance, such as 12.5."],
  ["distanceKm", "12 miles", "Enter the distance, such as 12.5."],
  ["distanceKm", "0.04", "Enter a distance from 0.1 to 2,000 km."],
  ["distanceKm", "2000.1", "Enter a distance from 0.1 to 2,000 km."],
  ["durationMin", "1441", "Enter whole minutes from 0 to 1,440."],
  ["durationMin", "1.5", "Enter whole minutes from 0 to 1,440."],
  ["startAt", new Date(NOW_MS + 1), "A trip cannot start in the future."],
])("rejects %s = %j", (fieldName, value, expectedMessage) => {
  expect(parseForm({ [fieldName]: value }).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  ["fromLabel", 120, true],
  ["toLabel", 121, false],
  ["notes", 2000, true],
  ["notes", 2001, false],
])("%s with %d characters is valid: %s", (fieldName, length, expected) => {
  expect(parseForm({ [fieldName]: "a".repeat(length) }).success).toBe(expected);
});
