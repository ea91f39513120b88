import { screen } from "@testing-library/react-native";

import { buildTrip } from "@/test/builders";
import { fillField, pressButton, pressRole } from "@/test/interactions";
import { mountApp, renderApp, restartApp } from "@/test/renderApp";

test("keeps the first driver after a restart", async () => {
  const { services } = await mountApp();
  await fillField("Name", "Léa Martin");
  await pressButton("Get started");

  await restartApp(services);

  expect(screen.getByRole("button", { name: "Switch driver: Léa Martin" })).toBeVisible();
});

test("suggests the goal of the chosen scheme", async () => {
  await mountApp();

  await pressRole("radio", "Supervised");

  expect(screen.getByLabelText("Distance goal")).toHaveDisplayValue("1,000");
});

test("keeps a typed goal when the scheme changes", async () => {
  await mountApp();
  await fillField("Distance goal", "3000");

  await pressRole("radio", "Other");

  expect(screen.getByLabelText("Distance goal")).toHaveDisplayValue("3000");
});

test("opens the log when Try again follows a failed load", async () => {
  const { services } = await renderApp({ trips: [buildTrip()] });
  services.keyValueStorage.isReadFailing = true;
  await restartApp(services);

  services.keyValueStorage.isReadFailing = false;
  await pressButton("Try again");

  expect(screen.getByText("Home → Market")).toBeVisible();
});
