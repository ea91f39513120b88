import { act, screen } from "@testing-library/react-native";

import { buildTrip } from "@/test/builders";
import { openMenuCard, pressButton, returnToForeground } from "@/test/interactions";
import { advanceTimers, renderApp } from "@/test/renderApp";

async function openPrintScreen(trips = [buildTrip()]) {
  const { services } = await renderApp({ trips });
  await openMenuCard("Print logbook");
  return services;
}

async function startServing() {
  const services = await openPrintScreen();
  await pressButton("Start");
  return services;
}

async function changeWifiAddress(services, wifiAddress) {
  await act(async () => services.networkMonitor.changeState({ wifiAddress }));
  await advanceTimers();
}

test("explains that a driver without trips has nothing to print", async () => {
  await openPrintScreen([]);

  expect(screen.getByText("No trips to print")).toBeVisible();
});

test("asks for Wi-Fi while there is none", async () => {
  await changeWifiAddress(await openPrintScreen(), null);

  expect(screen.getByText("Connect phone and computer to the same Wi-Fi")).toBeVisible();
});

test("reports that a computer has entered the shown PIN", async () => {
  const services = await startServing();
  const pin = screen.getByLabelText(/^PIN/).props["aria-label"].replace(/\D/g, "");

  act(() => void services.tcpListener.sendRequest("POST", `pin=${pin}`));

  expect(screen.getByText("Opened on a computer")).toBeVisible();
});

test("shows the new address after Wi-Fi was lost and has returned", async () => {
  const services = await startServing();

  await changeWifiAddress(services, null);
  await changeWifiAddress(services, "192.168.1.99");

  expect(screen.root).toHaveTextContent(/The address has changed.*192\.168\.1\.99:8080/);
});

test("listens again on return to the foreground", async () => {
  const services = await startServing();
  services.tcpListener.servers.clear();

  await returnToForeground();

  expect(services.tcpListener.servers.size).toBe(1);
});

test("keeps the screen awake while serving", async () => {
  expect((await startServing()).systemSettings.isScreenKeptAwake).toBe(true);
});

test.each(["Stop", "Back"])("%s closes the listener", async (buttonName) => {
  const services = await startServing();

  await pressButton(buttonName);

  expect(services.tcpListener.servers.size).toBe(0);
});
