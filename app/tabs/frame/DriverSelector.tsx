import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { DriverAvatar } from "@/components/DriverAvatar";
import { DriverSummary } from "@/components/DriverSummary";
import { Grid } from "@/components/Grid";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { RadioMark } from "@/components/RadioMark";
import { useOpenSheet } from "@/components/Sheet/useOpenSheet";
import { STORAGE_ADVICE } from "@/constants/labels";
import { AVATAR_SIZE, SIZE } from "@/constants/layout";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/textStyles";
import { useStores, useTripLog } from "@/context/StoresContext";
import { getFirstName } from "@/domain/drivers";
import type { Driver } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { updateSettings } from "@/store/settings";

type Selection = Driver | "add" | "manage";
type DriverOptionsProps = { activeDriver: Driver; onSelect(selection: Selection): void };

export function DriverSelector({ driver }: { driver: Driver }): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();

  const selectDriver = useAsyncAction(async () => {
    const selection = await openSheet<Selection>("Who is driving?", (close) => (
      <DriverOptions activeDriver={driver} onSelect={close} />
    ));
    if (selection === "add") navigation.navigate("DriverForm", {});
    else if (selection === "manage") navigation.navigate("Drivers");
    else if (selection) await updateSettings(stores, { activeDriverId: selection.id });
  }, `The driver could not be changed. ${STORAGE_ADVICE}`);

  return (
    <PressableOpacity
      aria-label={`Switch driver: ${driver.name}`}
      style={styles.button}
      onPress={selectDriver.run}
    >
      <DriverAvatar driver={driver} size={AVATAR_SIZE.header} />
      <AppText
        variant="small"
        weight={600}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {getFirstName(driver.name)}
      </AppText>
      <Icon name="chevron-down" color="textMuted" size={18} />
    </PressableOpacity>
  );
}

function DriverOptions({ activeDriver, onSelect }: DriverOptionsProps): ReactElement {
  const drivers = useTripLog((log) => log.drivers);
  return (
    <>
      {drivers.map((driver) => {
        const isActive = driver.id === activeDriver.id;
        return (
          <PressableCard
            key={driver.id}
            role="radio"
            aria-label={driver.name}
            aria-checked={isActive}
            isHighlighted={isActive}
            onPress={() => onSelect(driver)}
          >
            <DriverSummary driver={driver} trailing={isActive && <RadioMark isSelected />} />
          </PressableCard>
        );
      })}
      <Grid columnCount={2}>
        <ActionButton
          label="Add driver"
          icon="plus"
          variant="outlined"
          onPress={() => onSelect("add")}
        />
        <ActionButton
          label="Manage"
          icon="account-multiple-outline"
          variant="outlined"
          onPress={() => onSelect("manage")}
        />
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
  },
  name: { flexShrink: 1 },
});
