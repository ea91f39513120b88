import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

export type PressableOpacityProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** The base of every control: a button by default, with pressed and disabled feedback. */
export function PressableOpacity({
  role = "button",
  style,
  onPress,
  ...props
}: PressableOpacityProps): ReactElement {
  return (
    <Pressable
      // iOS has no accessibility trait for a tab.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
