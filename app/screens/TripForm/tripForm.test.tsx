import { fireEvent, screen } from "@testing-library/react-native";

import { buildTag, buildTrip } from "@/test/builders";
import { fillField, pickDateTime, pressButton, pressRole } from "@/test/interactions";
import { advanceTimers, renderApp } from "@/test/renderApp";

async function openFilledForm(seedData = {}) {
  const app = await renderApp(seedData);
  await pressButton("Add manually");
  await fillField("Distance", "12,5");
  return app;
}

test("saves every field", async () => {
  const { stores } = await openFilledForm();
  await fillField("From", "Home");
  await fillField("To", "Lycée");
  await fillField("Duration", "24");
  await pickDateTime(/^Date/, "2027-01-05T00:00");
  await pickDateTime(/^Start time/, "2027-01-09T18:10");
  await pressRole("radio", "Night");
  await pressRole("checkbox", "Rain");
  await pressRole("checkbox", "Wind");
  await pressRole("checkbox", "Town");
  await pressButton("Hill start: one more");
  await fillField("New tag", "school");
  await fillField("Notes", "Calm");

  await pressButton("Save trip");

  const { trips, tags } = stores.tripLog.getState();
  expect(trips[0]).toMatchObject({
    fromLabel: "Home",
    toLabel: "Lycée",
    distanceKm: 12.5,
    durationMin: 24,
    startAt: "2027-01-05T17:10:00.000Z",
    night: true,
    weather: ["rain", "wind"],
    roads: ["town"],
    manoeuvres: { hillStart: 1, reverse: 0 },
    tagIds: [tags[0].id],
    notes: "Calm",
  });
});

test("saves once on a double tap", async () => {
  const { stores } = await openFilledForm();
  const saveButton = screen.getByRole("button", { name: "Save trip" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();

  expect(stores.tripLog.getState().trips).toHaveLength(1);
});

test("shows an error for a start in the future", async () => {
  await openFilledForm();
  await pickDateTime(/^Start time/, "2027-01-09T23:00");

  await pressButton("Save trip");

  expect(screen.getByRole("alert")).toHaveTextContent("A trip cannot start in the future.");
});

test("keeps the input after a failed save", async () => {
  const { services } = await openFilledForm();
  services.keyValueStorage.remainingWriteCount = 0;

  await pressButton("Save trip");

  expect(screen.getByText(/The trip could not be saved/)).toBeVisible();
  expect(screen.getByLabelText("Distance")).toHaveDisplayValue("12,5");
});

test("creates and selects a vehicle without losing the input", async () => {
  await openFilledForm();

  await pressButton("Vehicle: No vehicle");
  await pressButton("Add a vehicle");
  await fillField("Name", "Red van");
  await pressButton("Save vehicle");

  expect(screen.getByRole("button", { name: "Vehicle: Red van" })).toBeVisible();
  expect(screen.getByLabelText("Distance")).toHaveDisplayValue("12,5");
});

test("selects an existing tag when its name is typed in another case", async () => {
  await openFilledForm({ tags: [buildTag({ name: "school" })] });

  await fillField("New tag", " SCHOOL ");
  await pressButton("Add tag");

  expect(screen.getByRole("checkbox", { name: /school/i })).toBeChecked();
});

test("asks before it discards changes", async () => {
  await openFilledForm();

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Distance")).toHaveDisplayValue("12,5");
});

test("edits a trip from its row", async () => {
  await renderApp({ trips: [buildTrip()] });

  await pressButton(/Home → Market/);
  await fillField("To", "Station");
  await pressButton("Save trip");

  expect(screen.getByText(/^Home → /)).toHaveTextContent("Home → Station");
});
