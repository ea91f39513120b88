import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { GoalFields, NameField } from "@/components/DriverForm/DriverFields";
import { PhotoField } from "@/components/DriverForm/PhotoField";
import { useDriverForm } from "@/components/DriverForm/useDriverForm";
import { EmptyState } from "@/components/EmptyState";
import { RoadIllustration } from "@/components/RoadIllustration";
import { Row } from "@/components/Row";
import { FormBody } from "@/components/Screen/ScrollBody";
import { SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

export function FirstDriverForm(): ReactElement {
  const theme = useTheme();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const driverForm = useDriverForm(undefined);
  const { form, save } = driverForm;

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <FormBody>
        <View>
          <EmptyState
            illustration={<RoadIllustration markerText="0" />}
            title="Add your first driver"
            message={
              "Kilopost counts every practice kilometre.\nNo account. Everything stays on this phone."
            }
          />
        </View>
        <Row style={styles.nameRow}>
          <PhotoField driverForm={driverForm} isCompact />
          <View style={styles.fill}>
            <NameField form={form} />
          </View>
        </Row>
        <GoalFields form={form} />
      </FormBody>
      {/* Only the first button rises above the keyboard. */}
      <KeyboardStickyView offset={{ opened: SIZE.touchTarget + SIZE.tabBar + insets.bottom }}>
        <View style={[styles.footer, { backgroundColor: theme.background }]}>
          <ActionButton label="Get started" isBusy={save.isRunning} onPress={save.run} />
          <ActionButton
            label="Restore from a backup"
            variant="text"
            onPress={() => navigation.navigate("Restore")}
          />
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nameRow: { alignItems: "flex-start" },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
