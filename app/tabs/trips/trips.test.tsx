import { act, screen } from "@testing-library/react-native";

import { buildDriver, buildTag, buildTrip, buildVehicle } from "@/test/builders";
import {
  fillField,
  openMenuCard,
  openTab,
  performRowAction,
  pressButton,
  pressRole,
} from "@/test/interactions";
import { advanceTimers, renderApp } from "@/test/renderApp";

const MARKET_TRIP = buildTrip({ toLabel: "Market", distanceKm: 10 });
const SCHOOL_TRIP = buildTrip({ toLabel: "École", distanceKm: 5 });

describe("search", () => {
  test("shows the totals of the matches and leaves the goal card unfiltered", async () => {
    await renderApp({ trips: [MARKET_TRIP, SCHOOL_TRIP] });

    await fillField("Search trips", "ecole");

    expect(screen.getByText("Found 1 trip · 5.0 km")).toBeVisible();
    expect(screen.getByTestId("goal-card")).toHaveTextContent(/^15\.0/);
  });

  test("offers Clear when nothing matches", async () => {
    await renderApp({ trips: [MARKET_TRIP] });
    await fillField("Search trips", "piscine");

    await pressButton("Clear");

    expect(screen.getByText("Home → Market")).toBeVisible();
  });
});

test("Undo expires 5 s after a deletion from the form", async () => {
  await renderApp({ trips: [MARKET_TRIP] });
  await performRowAction(/Market/, "Edit");
  await pressButton("Delete");
  await pressButton("Delete trip");
  const undoButton = screen.getByRole("button", { name: "Undo" });

  await advanceTimers(5000);

  expect(undoButton).not.toBeOnTheScreen();
});

test("a failed Undo can be retried after its 5 s", async () => {
  const { services } = await renderApp({ trips: [MARKET_TRIP] });
  await performRowAction(/Market/, "Delete");
  await pressButton("Delete trip");
  services.keyValueStorage.remainingWriteCount = 0;
  await pressButton("Undo");
  await advanceTimers(10_000);

  services.keyValueStorage.remainingWriteCount = Infinity;
  await pressButton("Try again");

  expect(screen.getByText("Home → Market")).toBeVisible();
});

describe("choosing another driver in the form", () => {
  async function moveTripToTom() {
    const drivers = [buildDriver(), buildDriver({ id: "tom", name: "Tom" })];
    const app = await renderApp({ drivers, trips: [MARKET_TRIP] });
    await pressButton(/Market/);
    await pressButton("Driver: Léa Martin");
    await pressRole("radio", "Tom");
    await pressButton("Save trip");
    return app;
  }

  test("moves the trip", async () => {
    const { stores } = await moveTripToTom();

    expect(stores.tripLog.getState().trips).toMatchObject([{ driverId: "tom" }]);
  });

  test("names that driver in the toast", async () => {
    await moveTripToTom();

    expect(screen.getByText("Trip saved for Tom")).toBeVisible();
  });
});

describe("address search", () => {
  async function typeDestination() {
    const { services } = await renderApp();
    await pressButton("Add manually");
    await fillField("To", "bellecour");
    return services;
  }

  test("offers the address that it finds", async () => {
    const services = await typeDestination();
    services.geocoder.labels = ["Place Bellecour, Lyon"];

    await pressButton("Search address for To");
    await pressButton(/Place Bellecour/);

    expect(screen.getByLabelText("To")).toHaveDisplayValue("Place Bellecour, Lyon");
  });

  test.each([
    [/^Searching/, { responseDelay: new Promise(() => {}) }, true],
    [/^No address found/, {}, true],
    [/^Address search is not available/, { isFailing: true }, true],
    [/^Address search needs a connection/, {}, false],
  ])("shows %s", async (expectedHint, geocoderState, isOnline) => {
    const services = await typeDestination();
    Object.assign(services.geocoder, geocoderState);
    act(() => services.networkMonitor.changeState({ isOnline }));

    await pressButton("Search address for To");

    expect(screen.getByText(expectedHint)).toBeVisible();
  });
});

describe("vehicles", () => {
  async function startDeletion() {
    const app = await renderApp({
      vehicles: [buildVehicle({ id: "hatch" })],
      trips: [buildTrip({ vehicleId: "hatch" })],
      settings: { lastVehicleId: "hatch" },
    });
    await openMenuCard("Vehicles");
    await performRowAction(/^Blue hatch/, "Delete");
    return app;
  }

  test("deleting one in use says how many trips stay", async () => {
    await startDeletion();

    expect(screen.getByText("1 trip will stay in the log, without a vehicle.")).toBeVisible();
  });

  test("deleting one removes every reference to it", async () => {
    const { stores } = await startDeletion();

    await pressButton("Delete vehicle");

    expect(stores.tripLog.getState()).toMatchObject({
      vehicles: [],
      trips: [{ vehicleId: null }],
      settings: { lastVehicleId: null },
    });
  });
});

describe("tags", () => {
  async function renameSchoolTag(name) {
    await renderApp({ tags: [buildTag({ name: "school" }), buildTag({ name: "holiday" })] });
    await openMenuCard("Tags");
    await performRowAction(/^school/, "Edit");
    await fillField("Name", name);
    await pressButton("Save tag");
  }

  test("a tag can be renamed to another case of its own name", async () => {
    await renameSchoolTag("School");

    expect(screen.getByText("School")).toBeVisible();
  });

  test("a tag cannot take the name of another", async () => {
    await renameSchoolTag("HOLIDAY");

    expect(screen.getByRole("alert")).toHaveTextContent("You already have a tag with this name.");
  });

  test("deleting a tag keeps its trips listed, also while it is the filter", async () => {
    await renderApp({
      tags: [buildTag({ id: "school" })],
      trips: [buildTrip({ tagIds: ["school"] })],
    });
    await pressRole("checkbox", "school");
    await openMenuCard("Tags");
    await performRowAction(/^school/, "Delete");

    await pressButton("Delete tag");
    await pressButton("Back");
    await openTab("Trips");

    expect(screen.getByText("Home → Market")).toBeVisible();
  });
});
