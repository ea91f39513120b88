import type { Notice } from "@/components/NoticeCard";
import { useRecorder } from "@/context/StoresContext";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import type { LocationAccess } from "@/services/locationTracker";

type LocationProblem = Notice & { openSettings(): void };

const NOTICES: Record<Exclude<LocationAccess, "granted">, Notice> = {
  denied: {
    icon: "map-marker-off-outline",
    title: "Kilopost needs your location",
    message:
      "It measures your distance by GPS, and only while you record. Your route stays on this phone.",
  },
  blocked: {
    icon: "map-marker-off-outline",
    title: "Location is not allowed",
    message:
      "Kilopost measures your distance by GPS. In settings, allow location while using the app.",
  },
  approximate: {
    icon: "map-marker-radius-outline",
    title: "Precise location is off",
    message:
      "An approximate location is too rough to measure a drive. In settings, turn on precise location.",
  },
  servicesOff: {
    icon: "crosshairs-off",
    title: "Location is switched off",
    message: "Turn on your phone’s location services so that Kilopost can measure the drive.",
  },
};

/** Returns what prevents recording according to the latest check, or null. */
export function useLocationProblem(): LocationProblem | null {
  const access = useRecorder((state) => state.locationAccess);
  const openSettings = useOpenSystemSettings(access === "servicesOff" ? "location" : "app");
  if (access === null || access === "granted") return null;
  return { ...NOTICES[access], openSettings };
}
