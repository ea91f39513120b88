import type { ReactElement } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import type { DateTimePickerProps } from "../dateTimePicker";
import type { Themed } from "../platformViews";

export function DateTimePicker(props: Themed<DateTimePickerProps>): ReactElement {
  const { mode, value, maximumDate, theme, onConfirm, onCancel } = props;
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={value}
      maximumDate={maximumDate}
      // The app shows 24-hour times: `is24Hour` selects them on Android and `locale` on iOS.
      is24Hour
      locale="en_GB"
      isDarkModeEnabled={theme.isDark}
      themeVariant={theme.isDark ? "dark" : "light"}
      accentColor={theme.primary}
      buttonTextColorIOS={theme.primary}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
