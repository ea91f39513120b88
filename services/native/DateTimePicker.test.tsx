import { render } from "@testing-library/react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { THEMES } from "@/constants/themes";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("react-native-modal-datetime-picker", () => jest.fn(() => null));

const VALUE = new Date("2027-01-09T12:00:00Z");

function renderPicker(theme) {
  render(
    <DateTimePicker
      mode="time"
      value={VALUE}
      theme={theme}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );
  return DateTimePickerModal.mock.lastCall[0];
}

test("passes the date by identity, so that Android does not reset its dialog", () => {
  expect(renderPicker(THEMES.lagoon).date).toBe(VALUE);
});

test("is dark in a dark theme", () => {
  expect(renderPicker(THEMES.midnight)).toMatchObject({
    isDarkModeEnabled: true,
    themeVariant: "dark",
  });
});
