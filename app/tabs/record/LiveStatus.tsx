import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/layout";
import { RECORDING_DOT_COLOR } from "@/constants/palette";
import { useTripLog } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";
import { findById } from "@/domain/collections";
import type { Recording } from "@/domain/recording";
import { getSignalQuality, type SignalQuality } from "@/domain/recordingStatus";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { applyOpacity } from "@/utils/color";

type LiveStatusProps = { recording: Recording; nowMs: number };

const SIGNAL_INDICATORS: Record<SignalQuality, { icon: IconName; label: string }> = {
  waiting: { icon: "signal-cellular-outline", label: "Waiting for GPS" },
  good: { icon: "signal-cellular-3", label: "GPS good" },
  weak: { icon: "signal-cellular-1", label: "GPS weak" },
  lost: { icon: "signal-off", label: "No GPS" },
};

/** The state of the recording, its GPS signal and, if there are several drivers, its driver. */
export function LiveStatus({ recording, nowMs }: LiveStatusProps): ReactElement {
  const drivers = useTripLog((log) => log.drivers);
  const isPaused = recording.state === "paused";
  const stateLabel = isPaused ? "Paused" : "Recording";
  useAnnouncement(stateLabel);
  return (
    <View>
      <Row gap="xs" style={styles.row}>
        <Row gap="sm">
          {isPaused ? (
            <Icon name="pause-circle" color="onHero" size={18} />
          ) : (
            <View style={styles.dot} />
          )}
          <AppText variant="small" weight={600} color="onHero">
            {stateLabel}
          </AppText>
        </Row>
        {!isPaused && <SignalIndicator recording={recording} nowMs={nowMs} />}
      </Row>
      {drivers.length > 1 && (
        <AppText variant="small" color="onHeroMuted" numberOfLines={1}>
          Driver: {findById(drivers, recording.driverId)?.name}
        </AppText>
      )}
    </View>
  );
}

function SignalIndicator({ recording, nowMs }: LiveStatusProps): ReactElement {
  const theme = useTheme();
  const quality = getSignalQuality(recording, nowMs);
  const { icon, label } = SIGNAL_INDICATORS[quality];
  const accuracyM = quality === "lost" ? null : recording.lastValidFix?.accuracyM;
  return (
    <Row style={[styles.signal, { backgroundColor: applyOpacity(theme.onHero, 0.12) }]}>
      <Icon name={icon} color="onHero" size={16} />
      <AppText variant="small" weight={600} color="onHero">
        {accuracyM ? `${label} · ±${Math.ceil(accuracyM)} m` : label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, flexWrap: "wrap", justifyContent: "space-between" },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: RECORDING_DOT_COLOR },
  signal: { minHeight: 32, gap: 6, paddingHorizontal: SPACING.sm + 2, borderRadius: RADIUS.full },
});
