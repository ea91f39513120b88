import { act, fireEvent, screen } from "@testing-library/react-native";

import { fakeViews } from "@/test/fakes/views";
import { fillField, pressButton } from "@/test/interactions";
import { advanceTimers, renderApp } from "@/test/renderApp";
import { buildGpsTripSeed } from "@/test/stores";

async function openMap() {
  await pressButton(/Home → Market/);
  await pressButton("Open map");
}

test("reports a tile timeout", async () => {
  await renderApp(buildGpsTripSeed());
  await openMap();

  await advanceTimers(10_000);

  expect(screen.getByText("Map needs a connection")).toBeVisible();
});

test("shows the map once the connection returns", async () => {
  const { services } = await renderApp(buildGpsTripSeed());
  services.networkMonitor.changeState({ isOnline: false });
  await openMap();

  await act(async () => services.networkMonitor.changeState({ isOnline: true }));
  fireEvent(screen.getByTestId("route-map"), "loaded");
  await advanceTimers(10_000);

  expect(screen.queryByText("Map needs a connection")).toBeNull();
});

test("shows the message at once in a build without a Maps key", async () => {
  await renderApp(buildGpsTripSeed(), { ...fakeViews, RouteMap: null });

  await openMap();

  expect(screen.getByText("Map needs a connection")).toBeVisible();
});

test("keeps the track when the distance is edited", async () => {
  await renderApp(buildGpsTripSeed());
  await pressButton(/Home → Market/);
  await fillField("Distance", "3");
  await pressButton("Save trip");

  await openMap();

  expect(screen.getByText("41 points recorded")).toBeVisible();
});

test("opening a trip stores the address of a label that is still coordinates", async () => {
  const { services } = await renderApp(buildGpsTripSeed({ toLabel: "45.75899, 4.85000" }));
  services.geocoder.labels = ["Rue Garibaldi, Lyon"];

  await pressButton(/Home → 45/);
  await pressButton("Cancel");

  expect(screen.getByText("Home → Rue Garibaldi, Lyon")).toBeVisible();
});
