import type { ReactElement } from "react";

import { ScrollBody } from "@/components/Screen/ScrollBody";
import { useRecorder, useStores } from "@/context/StoresContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import { refreshLocationAccess } from "@/store/recorder/locationTask";

import type { TabContentProps } from "../frame/TabFrame";
import { IdleView } from "./IdleView";
import { LiveView } from "./LiveView";
import { UnsavedDriveView } from "./UnsavedDriveView";
import { WriteErrorNotice } from "./WriteErrorNotice";

export function RecordTab({ driver }: TabContentProps): ReactElement {
  const stores = useStores();
  const recording = useRecorder((state) => state.recording);
  const wasAccessChecked = useRecorder((state) => state.locationAccess !== null);

  // The user may have changed a permission or switch in the system settings.
  useForegroundListener(() => {
    if (wasAccessChecked) void refreshLocationAccess(stores);
  });

  if (recording && recording.state !== "stopped") return <LiveView recording={recording} />;
  return (
    <ScrollBody>
      <WriteErrorNotice />
      {recording ? <UnsavedDriveView recording={recording} /> : <IdleView driver={driver} />}
    </ScrollBody>
  );
}
