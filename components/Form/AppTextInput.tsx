import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/textStyles";
import { useTheme } from "@/context/ThemeContext";

type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A borderless text input in the theme's font, colours and keyboard appearance. */
export function AppTextInput({ style, ...props }: AppTextInputProps): ReactElement {
  const theme = useTheme();
  return (
    <TextInput
      keyboardAppearance={theme.isDark ? "dark" : "light"}
      placeholderTextColor={theme.textMuted}
      cursorColor={theme.primary}
      selectionHandleColor={theme.primary}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      style={[styles.input, { color: theme.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES[500],
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The surrounding frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
