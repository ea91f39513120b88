import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { simulateDrive } from "./drives";
import type { FakeServices } from "./fakes";
import { advanceTimers, user } from "./renderApp";

export async function pressRole(role: string, name: string | RegExp) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name: string | RegExp) {
  return pressRole("button", name);
}

/** On iOS a tab has the button role, and follows any button of the same name on the screen. */
export async function openTab(name: string) {
  const role = Platform.select({ ios: "button", android: "tab" });
  await user.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTimers();
}

/** Triggers the accessibility action that stands for a swipe on the row `name`. */
export async function performRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTimers();
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function pickDateTime(fieldName: RegExp, localDateTime: string) {
  await pressButton(fieldName);
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", new Date(localDateTime));
  await advanceTimers();
}

export async function addManualTrip(distanceText: string) {
  await pressButton(/^Add (trip|manually)$/);
  await fillField("Distance", distanceText);
  await pressButton("Save trip");
}

export async function startDrive(services: FakeServices, distanceKm: number) {
  await openTab("Record");
  await pressButton("Start");
  await act(() => simulateDrive(services, { distanceKm }));
}

export async function stopDrive() {
  await pressButton("Stop recording");
  await pressButton("Stop and review");
}

/** Advances the device's clock together with the timers. */
export async function advanceClock(services: FakeServices, durationMs: number) {
  services.clock.timeMs += durationMs;
  await advanceTimers(durationMs);
}

export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener("active")));
  await advanceTimers();
}

export async function openMenuCard(title: string) {
  await openTab("More");
  await pressButton(title);
}
