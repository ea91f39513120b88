import { screen } from "@testing-library/react-native";

import { buildDriver, buildTrip } from "@/test/builders";
import { createInputFile } from "@/test/fakes/fileTransfer";
import DOCUMENT from "@/test/fixtures/backup-version-1.json";
import {
  fillField,
  openMenuCard,
  pressButton,
  pressRole,
  returnToForeground,
  startDrive,
} from "@/test/interactions";
import { mountApp, renderApp, restartApp } from "@/test/renderApp";

describe("backup", () => {
  async function createBackup(saveOutcome) {
    const { services } = await renderApp({ trips: [buildTrip()] });
    services.fileTransfer.saveOutcome = saveOutcome;
    await openMenuCard("Backup and restore");
    await pressButton("Create backup");
    return services;
  }

  test("shows the date of a saved backup", async () => {
    await createBackup("saved");

    expect(screen.getByText("Last backup 9 Jan 2027")).toBeVisible();
  });

  test("asks for a new backup after 30 days", async () => {
    const services = await createBackup("saved");

    services.clock.timeMs += 30 * 86_400_000;
    await returnToForeground();

    expect(screen.getByText(/It is time for a backup/)).toBeVisible();
  });

  test("does not count a shared file that the user did not keep", async () => {
    await createBackup("shared");

    await pressButton("No, I cancelled");

    expect(screen.getByText("No backup yet")).toBeVisible();
  });
});

describe("restore", () => {
  async function chooseFile(services, text = JSON.stringify(DOCUMENT)) {
    services.fileTransfer.pickedFile = createInputFile(text);
    await pressButton("Restore from a backup");
    await pressButton("Choose a file");
  }

  test("says why a file is refused", async () => {
    const { services } = await mountApp();

    await chooseFile(services, "Date;Driver");

    expect(screen.getByText(/not a Kilopost backup/)).toBeVisible();
  });

  test("compares the file with a phone whose data cannot be loaded", async () => {
    const { services } = await renderApp();
    services.keyValueStorage.isReadFailing = true;
    await restartApp(services);

    await chooseFile(services);

    expect(screen.root).toHaveTextContent(/DistanceUnreadable120\.6 km/);
  });

  test("offers to discard an unsaved recording", async () => {
    const { services } = await renderApp();
    await startDrive(services, 0.2);
    await openMenuCard("Backup and restore");
    await chooseFile(services);

    await pressButton("Restore this backup");

    expect(screen.getByRole("button", { name: "Discard the drive and replace" })).toBeVisible();
  });
});

describe("export", () => {
  test("counts the trips of all drivers", async () => {
    await renderApp({
      drivers: [buildDriver(), buildDriver({ id: "tom" })],
      trips: [buildTrip(), buildTrip({ driverId: "tom" })],
    });
    await openMenuCard("Export");

    await pressButton("Driver: Léa Martin");
    await pressRole("radio", "All drivers");

    expect(screen.getByText("2 trips · 20.0 km")).toBeVisible();
  });

  test("explains an empty period instead of sharing a file", async () => {
    await renderApp({ trips: [buildTrip()] });
    await openMenuCard("Export");

    await pressRole("radio", "Last month");

    expect(screen.getByText("No trips to export")).toBeVisible();
    expect(screen.getByRole("button", { name: "Share spreadsheet" })).toBeDisabled();
  });
});

test("a bug report contains only the typed text and the listed details", async () => {
  const { services } = await renderApp({ trips: [buildTrip()] });
  await openMenuCard("Report a bug");
  await fillField("What went wrong?", "The map stayed grey.");

  await pressButton("Share report");

  expect(services.fileTransfer.outputFiles[0].text).toBe(
    "The map stayed grey.\n\nApp version: 1.0.0\nDevice: Pixel 8\nSystem: Android 16\n",
  );
});
