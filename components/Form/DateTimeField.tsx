import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { usePlatformViews } from "@/context/PlatformViewsContext";
import { useTheme } from "@/context/ThemeContext";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { combineDateAndTime } from "@/utils/combineDateAndTime";
import { formatRelativeDay, formatTime } from "@/utils/formatDate";

import { SelectField } from "./SelectField";

type DateTimeFieldProps = {
  label: string;
  /** The part of `value` that the field shows and changes. */
  mode: "date" | "time";
  value: Date;
  isInvalid?: boolean;
  onChange(value: Date): void;
};

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, mode, value, isInvalid, onChange } = props;
  const { DateTimePicker } = usePlatformViews();
  const theme = useTheme();
  const nowMs = useCurrentTimeMs();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDate = mode === "date";

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(picked: Date): void {
    setIsPickerOpen(false);
    onChange(isDate ? combineDateAndTime(picked, value) : combineDateAndTime(value, picked));
  }

  return (
    <>
      <SelectField
        label={label}
        value={isDate ? formatRelativeDay(value, nowMs) : formatTime(value)}
        trailingIcon={isDate ? "calendar-blank-outline" : "clock-outline"}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          maximumDate={isDate ? new Date(nowMs) : undefined}
          theme={theme}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
