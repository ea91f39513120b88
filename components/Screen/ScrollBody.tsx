import type { ComponentProps, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACING } from "@/constants/layout";

type FormBodyProps = Pick<ComponentProps<typeof KeyboardAwareScrollView>, "ref" | "children">;

/** Clears the footer above the keyboard, and the error message below the focused field. */
const KEYBOARD_OFFSET = 130;

/** The padded, scrolling content of a screen. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

/** A `ScrollBody` that keeps the focused text field above the keyboard. */
export function FormBody(props: FormBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
