import { screen } from "@testing-library/react-native";

import { buildTrip } from "@/test/builders";
import { addManualTrip, openTab, pressButton } from "@/test/interactions";
import { renderApp } from "@/test/renderApp";

test("renders only the current page and its neighbours", async () => {
  await renderApp();

  await openTab("Stats");

  const chartTitles = screen.getAllByText(/^(Kilometres|Trips by|Day and|Manoeuvres) /, {
    includeHiddenElements: true,
  });
  expect(chartTitles.map((title) => title.props.children)).toEqual(["Kilometres per month"]);
});

test("lists the distance without a vehicle", async () => {
  await renderApp({ trips: [buildTrip({ distanceKm: 12.5 })] });
  await openTab("Stats");

  await openTab("Vehicles");

  expect(screen.root).toHaveTextContent(/No vehicle12\.5 km/);
});

test("celebrates once when one trip earns several badges", async () => {
  await renderApp();
  await addManualTrip("600");
  const title = screen.getByRole("heading").props.children;

  await pressButton("Keep going");

  expect(title).toBe("3 new badges");
  expect(screen.queryByText(/Well done/)).toBeNull();
});
