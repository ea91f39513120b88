import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { SPACING } from "@/constants/layout";
import { useRecorder } from "@/context/StoresContext";
import type { Recording } from "@/domain/recording";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";

import { LivePanel } from "./LivePanel";
import { RecordingNotices } from "./RecordingNotices";
import { SlideToStop } from "./SlideToStop";
import { useRecordingControls } from "./useRecordingControls";
import { WriteErrorNotice } from "./WriteErrorNotice";

export function LiveView({ recording }: { recording: Recording }): ReactElement {
  // A batch can arrive between two ticks of the timer.
  const nowMs = Math.max(useCurrentTimeMs(1000), recording.heartbeatMs);
  const isInterrupted = useRecorder((state) => state.isInterrupted);
  const { pause, resume, stop, confirmStop } = useRecordingControls();

  return (
    <>
      <ScrollBody>
        <WriteErrorNotice />
        <RecordingNotices recording={recording} nowMs={nowMs} />
        <LivePanel recording={recording} nowMs={nowMs} />
      </ScrollBody>
      {/* Inside the scroll view, iOS could cancel a slide that drifts vertically. */}
      <View style={styles.controls}>
        {recording.state === "paused" ? (
          <ActionButton
            label="Resume"
            icon="play"
            variant="outlined"
            isBusy={resume.isRunning}
            onPress={resume.run}
          />
        ) : (
          <ActionButton
            label="Pause"
            icon="pause"
            variant="outlined"
            isBusy={pause.isRunning}
            onPress={pause.run}
          />
        )}
        {isInterrupted ? (
          <ActionButton
            label="Finish"
            icon="flag-checkered"
            isBusy={stop.isRunning}
            onPress={stop.run}
          />
        ) : (
          <SlideToStop isBusy={stop.isRunning} onSlide={stop.run} onPress={confirmStop.run} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
    paddingBottom: SPACING.md,
  },
});
