import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { type ReactElement, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import type { DateTimePickerProps } from "@/services/dateTimePicker";
import type { Themed } from "@/services/platformViews";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker(props: Themed<DateTimePickerProps>): ReactElement {
  const { mode, value, maximumDate, theme, onConfirm, onCancel } = props;
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));
  const pickedValue = parse(text, inputFormat, value);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <input
            aria-label={`Pick a ${mode}`}
            type={mode}
            value={text}
            max={maximumDate && format(maximumDate, inputFormat)}
            style={{
              font: "20px system-ui",
              padding: 12,
              colorScheme: theme.isDark ? "dark" : "light",
            }}
            onChange={(event) => setText(event.target.value)}
          />
          <Grid columnCount={2}>
            <ActionButton label="Cancel" variant="outlined" onPress={onCancel} />
            <ActionButton
              label="Confirm"
              isDisabled={!isValid(pickedValue)}
              onPress={() => onConfirm(pickedValue)}
            />
          </Grid>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#0008" },
  dialog: { width: 280, gap: 12 },
});
