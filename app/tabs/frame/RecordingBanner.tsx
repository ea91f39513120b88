import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";
import { SIZE, SPACING } from "@/constants/layout";
import { useRecorder, useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import { getFirstName } from "@/domain/drivers";
import type { Recording } from "@/domain/recording";
import { formatKm } from "@/utils/formatNumber";

const STATE_INDICATORS: Record<Recording["state"], { icon: IconName; label: string }> = {
  recording: { icon: "record-circle-outline", label: "Recording" },
  paused: { icon: "pause-circle-outline", label: "Drive paused" },
  stopped: { icon: "content-save-alert-outline", label: "Drive not saved" },
};

/** Shows on the other tabs that a recording exists, and leads to it. */
export function RecordingBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const recording = useRecorder((state) => state.recording);
  const driver = useTripLog((log) => findById(log.drivers, recording?.driverId));
  if (!recording || !driver) return null;

  const { icon, label } = STATE_INDICATORS[recording.state];
  return (
    <PressableOpacity onPress={() => navigation.navigate("Tabs", { screen: "Record" })}>
      <GradientFill style={styles.banner}>
        <Icon name={icon} color="onPrimary" size={20} />
        <AppText
          variant="small"
          weight={600}
          color="onPrimary"
          numberOfLines={1}
          isTabular
          style={styles.text}
        >
          {`${label} · ${formatKm(recording.distanceKm)} · ${getFirstName(driver.name)}`}
        </AppText>
        <Icon name="chevron-right" color="onPrimary" />
      </GradientFill>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
});
