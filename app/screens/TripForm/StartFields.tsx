import { type ReactElement, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { DateTimeField } from "@/components/Form/DateTimeField";
import { FieldMessage } from "@/components/Form/FieldMessage";
import { Grid } from "@/components/Grid";
import { SPACING } from "@/constants/layout";

import type { TripFieldsProps } from "./useTripForm";

type StartFieldsProps = TripFieldsProps & {
  /** Called with a content offset when these fields hold the form's first error. */
  onScrollRequest(y: number): void;
};

export function StartFields({ form, onScrollRequest }: StartFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "startAt" });
  const offsetYRef = useRef(0);
  // react-hook-form focuses the first invalid field. A picker cannot take focus, so it scrolls.
  useImperativeHandle(ref, () => ({
    focus: () => onScrollRequest(offsetYRef.current - SPACING.lg),
  }));

  const fieldProps = { value, onChange, isInvalid: fieldState.invalid };
  return (
    <View onLayout={(event) => (offsetYRef.current = event.nativeEvent.layout.y)}>
      <Grid columnCount={2}>
        <DateTimeField {...fieldProps} label="Date" mode="date" />
        <DateTimeField {...fieldProps} label="Start time" mode="time" />
      </Grid>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
