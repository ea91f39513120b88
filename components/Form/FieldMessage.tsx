import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export type FieldMessageProps = {
  error?: string;
  /** Shown only while there is no error. */
  hint?: string;
};

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error ?? hint);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? "alert" : undefined}

      variant="caption"
      color={error ? "danger" : "textMuted"}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 6 },
});
