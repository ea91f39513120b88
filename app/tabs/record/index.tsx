import type { ReactElement } from "react";

import { NoticeCard } from "@/components/NoticeCard";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { useRecorder, useStores } from "@/context/StoresContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import { refreshLocationAccess } from "@/store/recorder/locationTask";

import type { TabContentProps } from "../frame/TabFrame";
import { IdleView } from "./IdleView";
import { LiveView } from "./LiveView";
import { UnsavedDriveView } from "./UnsavedDriveView";

export function RecordTab({ driver }: TabContentProps): ReactElement {
  const stores = useStores();
  const recording = useRecorder((state) => state.recording);
  const hasWriteError = useRecorder((state) => state.hasWriteError);
  const wasAccessChecked = useRecorder((state) => state.locationAccess !== null);

  // The user may have changed a permission or switch in the system settings.
  useForegroundListener(() => {
    if (wasAccessChecked) void refreshLocationAccess(stores);
  });

  const RecordingView = recording?.state === "stopped" ? UnsavedDriveView : LiveView;
  return (
    <ScrollBody>
      {hasWriteError && (
        <NoticeCard
          icon="content-save-alert-outline"
          color="danger"
          title="This drive is not being saved"
          message="Free up some space. Nothing is lost as long as Kilopost keeps running."
        />
      )}
      {recording ? <RecordingView recording={recording} /> : <IdleView driver={driver} />}
    </ScrollBody>
  );
}
