import type { ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { NoticeCard } from "@/components/NoticeCard";
import { useRecorder, useStores } from "@/context/StoresContext";
import type { Recording } from "@/domain/recording";
import { getSignalQuality } from "@/domain/recordingStatus";
import { useInterval } from "@/hooks/useInterval";
import { refreshLocationAccess } from "@/store/recorder/locationTask";

import { useLocationProblem } from "./useLocationProblem";

type RecordingNoticesProps = { recording: Recording; nowMs: number };

const ACCESS_POLL_INTERVAL_MS = 3000;

/** Reports each fault that affects the drive in progress. */
export function RecordingNotices({ recording, nowMs }: RecordingNoticesProps): ReactElement {
  const stores = useStores();
  const isInterrupted = useRecorder((state) => state.isInterrupted);
  const locationProblem = useLocationProblem();
  const isSignalLost =
    recording.state === "recording" && getSignalQuality(recording, nowMs) === "lost";

  // Android sends no event when location is switched off from the quick settings.
  useInterval(() => void refreshLocationAccess(stores), ACCESS_POLL_INTERVAL_MS);

  return (
    <>
      {isInterrupted && (
        <NoticeCard
          icon="restore-alert"
          title="This drive was interrupted"
          message="Kilopost was closed. Everything recorded until then is safe."
        />
      )}
      {locationProblem && (
        <NoticeCard
          icon={locationProblem.icon}
          title={locationProblem.title}
          message="Nothing is added until location is back. The drive so far is safe."
        >
          <ActionButton
            label="Open settings"
            variant="outlined"
            onPress={locationProblem.openSettings}
          />
        </NoticeCard>
      )}
      {isSignalLost && !locationProblem && (
        <NoticeCard
          icon="crosshairs-question"
          title="No GPS signal"
          message="The drive so far is safe. Recording carries on when the signal returns."
        />
      )}
    </>
  );
}
