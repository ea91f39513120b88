import { act, screen } from "@testing-library/react-native";

import { buildDriver } from "@/test/builders";
import { simulateDrive } from "@/test/drives";
import {
  advanceClock,
  fillField,
  openTab,
  pressButton,
  pressRole,
  returnToForeground,
  startDrive,
  stopDrive,
} from "@/test/interactions";
import { advanceTimers, renderApp, restartApp } from "@/test/renderApp";

async function pressStart(access = "granted") {
  const { services } = await renderApp();
  services.locationTracker.access = access;
  await openTab("Record");
  await pressButton("Start");
  return services;
}

async function renderDrive(distanceKm) {
  const { services } = await renderApp();
  await startDrive(services, distanceKm);
  return services;
}

test("waits for GPS until the first fix", async () => {
  await pressStart();

  expect(screen.getByText("Waiting for GPS")).toBeVisible();
});

test("shows accuracy, distance, time and speed while recording", async () => {
  await renderDrive(2);

  expect(screen.root).toHaveTextContent(/GPS good · ±5 m2\.0kilometres01:20Time90km\/h/);
});

test.each([
  ["denied", "Kilopost needs your location", "app"],
  ["blocked", "Location is not allowed", "app"],
  ["approximate", "Precise location is off", "app"],
  ["servicesOff", "Location is switched off", "location"],
])("explains %s access and opens the matching settings", async (access, title, settingsPage) => {
  const services = await pressStart(access);

  await pressButton("Open settings");

  expect(screen.getByText(title)).toBeVisible();
  expect(services.systemSettings.openedPages).toEqual([settingsPage]);
});

test("offers manual entry when location is unavailable", async () => {
  await pressStart("servicesOff");

  await pressButton("Add a trip manually");

  expect(screen.getByRole("heading", { name: "Add trip" })).toBeVisible();
});

test("offers Start again after access was granted in the settings", async () => {
  const services = await pressStart("blocked");

  services.locationTracker.access = "granted";
  await returnToForeground();

  expect(screen.getByRole("button", { name: "Start" })).toBeVisible();
});

test("offers to discard a drive under 0.1 km", async () => {
  await renderDrive(0.05);

  await stopDrive();
  await pressButton("Discard drive");

  expect(screen.getByText("Ready when you are, Léa")).toBeVisible();
});

test("replaces coordinates with addresses, but never typed text", async () => {
  const services = await renderDrive(1);
  services.geocoder.labels = ["Rue Garibaldi, Lyon", "Rue de la Bourse, Lyon"];
  services.geocoder.responseDelay = new Promise((resolve) => setTimeout(resolve, 5000));
  await stopDrive();

  await fillField("To", "Grandma");
  await advanceTimers(5000);

  expect(screen.getByLabelText("From")).toHaveDisplayValue("Rue Garibaldi, Lyon");
  expect(screen.getByLabelText("To")).toHaveDisplayValue("Grandma");
});

test("offers a drive again after its form was cancelled and the app restarted", async () => {
  const services = await renderDrive(1.5);
  await stopDrive();
  await pressButton("Cancel");

  await restartApp(services);
  await openTab("Record");
  await pressButton("Review and save");

  expect(screen.getByLabelText("Distance")).toHaveDisplayValue("1.5");
});

test("reports 30 s without a usable fix", async () => {
  const services = await renderDrive(1);

  await advanceClock(services, 30_000);

  expect(screen.getByText("No GPS signal")).toBeVisible();
});

test("reports location being switched off in mid-drive", async () => {
  const services = await renderDrive(1);

  services.locationTracker.access = "servicesOff";
  await advanceClock(services, 3000);

  expect(screen.getByText("Location is switched off")).toBeVisible();
});

test("reports a permission that is revoked in mid-drive", async () => {
  const services = await renderDrive(1);

  services.locationTracker.access = "blocked";
  await act(() => services.locationTracker.deliverError());

  expect(screen.getByText("Location is not allowed")).toBeVisible();
});

test("reports a failed write and keeps counting", async () => {
  const services = await renderDrive(1);

  services.keyValueStorage.remainingWriteCount = 0;
  await act(() => simulateDrive(services, { startKm: 1, distanceKm: 1 }));

  expect(screen.getByText("This drive is not being saved")).toBeVisible();
  expect(screen.getByText("2.0")).toBeVisible();
});

test("keeps the drive with the driver who started it", async () => {
  const { services } = await renderApp({
    drivers: [buildDriver(), buildDriver({ id: "tom", name: "Tom" })],
  });
  await startDrive(services, 1);

  await pressButton("Switch driver: Léa Martin");
  await pressRole("radio", "Tom");
  await stopDrive();

  expect(screen.getByRole("button", { name: "Driver: Léa Martin" })).toBeVisible();
});

test("shows a running recording on the other tabs", async () => {
  await renderDrive(1);

  await openTab("More");

  expect(screen.getByText("Recording · 1.0 km · Léa")).toBeVisible();
});
