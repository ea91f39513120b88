import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Pressable, StyleSheet, type TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { IconName } from "@/constants/icons";

import { AppTextInput } from "./AppTextInput";
import { FieldFrame } from "./FieldFrame";
import { FieldMessage, type FieldMessageProps } from "./FieldMessage";

export type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur" | "style"> &
  FieldMessageProps & {
    label: string;
    icon?: IconName;
    unit?: string;
    /** A control at the end of the field, in place of `unit`. */
    trailing?: ReactNode;
    ref?: Ref<{ focus(): void }>;
  };

export function TextField(props: TextFieldProps): ReactElement {
  const { label, icon, unit, trailing, error, hint, ref, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const unitText = unit && <AppText color="textMuted">{unit}</AppText>;
  return (
    <View>
      {/* Extends the touch target from the text line to the whole frame. */}
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
        <FieldFrame
          label={label}
          icon={icon}
          trailing={trailing ? <View style={styles.trailing}>{trailing}</View> : unitText}
          isFocused={isFocused}
          isInvalid={error !== undefined}
        >
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? unit}
            style={inputProps.multiline && styles.multiline}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: -10 },
  multiline: { minHeight: 88, marginTop: 2, textAlignVertical: "top" },
});
