import { type ReactElement, useMemo } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { RouteSketch } from "@/components/RouteSketch";
import { MIN_REGULAR_SCREEN, RADIUS, SPACING } from "@/constants/layout";
import { useRecorder } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";
import { computeElapsedMs, type Recording } from "@/domain/recording";
import { getCurrentSpeedKmh } from "@/domain/recordingStatus";
import { applyOpacity } from "@/utils/color";
import { formatTimer } from "@/utils/formatDuration";
import { formatDecimal, formatInteger } from "@/utils/formatNumber";

import { LiveStatus } from "./LiveStatus";

type LivePanelProps = { recording: Recording; nowMs: number };
type MetricProps = { value: string; label: string; fontSize: number };

/** From here on the distance has four digits, which need the compact font size. */
const LONG_DISTANCE_KM = 999;

export function LivePanel({ recording, nowMs }: LivePanelProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_SCREEN.height;
  const metricFontSize = isCompact ? 22 : 32;
  const speedKmh = getCurrentSpeedKmh(recording, nowMs);

  return (
    <HeroCard style={[styles.panel, isCompact && styles.compactPanel]}>
      <LiveStatus recording={recording} nowMs={nowMs} />
      <View accessible>
        <AppText
          variant="display"
          fontSize={isCompact || recording.distanceKm >= LONG_DISTANCE_KM ? 48 : 88}
          color="onHero"
          allowFontScaling={false}
          isCentered
          isTabular
          style={styles.distance}
        >
          {formatDecimal(recording.distanceKm)}
        </AppText>
        <AppText weight={600} color="onHeroMuted" isCentered>
          kilometres
        </AppText>
      </View>
      <View style={styles.route}>
        <LiveRoute recording={recording} />
      </View>
      <Grid columnCount={2}>
        <Metric
          value={formatTimer(computeElapsedMs(recording, nowMs))}
          label="Time"
          fontSize={metricFontSize}
        />
        <Metric
          value={speedKmh === null ? "–" : formatInteger(speedKmh)}
          label="km/h"
          fontSize={metricFontSize}
        />
      </Grid>
    </HeroCard>
  );
}

function LiveRoute({ recording }: { recording: Recording }): ReactElement | null {
  const theme = useTheme();
  const chunks = useRecorder((state) => state.chunks);
  const { recentPoints, state } = recording;
  const points = useMemo(() => [...chunks, recentPoints].flat(), [chunks, recentPoints]);

  if (points.length > 0) return <RouteSketch points={points} isOnHero />;
  if (state === "paused") return null;
  return (
    <>
      <ActivityIndicator aria-hidden color={theme.heroAccent} />
      <AppText variant="small" color="onHeroMuted" isCentered>
        A clear view of the sky helps.
      </AppText>
    </>
  );
}

function Metric({ value, label, fontSize }: MetricProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = applyOpacity(theme.onHero, 0.1);
  return (
    <View accessible style={[styles.metric, { backgroundColor, paddingVertical: fontSize / 3 }]}>
      <AppText variant="display" fontSize={fontSize} color="onHero" isTabular>
        {value}
      </AppText>
      <AppText variant="small" color="onHeroMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  compactPanel: { gap: SPACING.xs, padding: SPACING.md },
  distance: { letterSpacing: -2, marginBottom: -SPACING.xs },
  route: { flexGrow: 1, minHeight: 48, justifyContent: "center", gap: SPACING.sm },
  metric: { alignItems: "center", borderRadius: RADIUS.tab },
});
