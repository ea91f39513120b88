import { useEffect } from "react";

import { useServices } from "@/context/StoresContext";

/** Keeps the screen on while the component is mounted, because locking suspends the app. */
export function useKeepScreenAwake(): void {
  const { systemSettings } = useServices();
  useEffect(() => {
    void systemSettings.setScreenKeptAwake(true);
    return () => void systemSettings.setScreenKeptAwake(false);
  }, [systemSettings]);
}
