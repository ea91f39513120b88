import { act, render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createStores } from "@/store/createStores";

import { FakeServices } from "./fakes";
import { fakeViews } from "./fakes/views";
import { type SeedData, seedStorage } from "./stores";

export const user = userEvent.setup();

/** Lets pending promises settle, and fires the timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the UI on the device `services`, in a new process. */
export async function mountApp(services = new FakeServices(), views = fakeViews) {
  const stores = createStores(services);
  render(<App stores={stores} views={views} />);
  // The first pass completes the load, and the second the effects of the screens that it mounts.
  await advanceTimers();
  await advanceTimers();
  return { services, stores };
}

/** Launches the app on a device that holds `seedData`. */
export async function renderApp(seedData?: SeedData, views = fakeViews) {
  const services = new FakeServices();
  await seedStorage(services, seedData);
  return mountApp(services, views);
}

/** Kills the app and launches it again on the same device. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  return mountApp(services);
}
