import { useServices } from "@/context/StoresContext";

import { useAsyncAction } from "./useAsyncAction";

export function useOpenSystemSettings(page: "app" | "location"): () => Promise<void> {
  const { systemSettings } = useServices();
  return useAsyncAction(
    () =>
      page === "app" ? systemSettings.openAppSettings() : systemSettings.openLocationSettings(),
    "Settings could not be opened. Open them from your home screen.",
  ).run;
}
