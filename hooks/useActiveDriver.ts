import { useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import type { Driver } from "@/domain/schemas";

/** Returns undefined only while no driver exists. */
export function useActiveDriver(): Driver | undefined {
  return useTripLog((log) => findById(log.drivers, log.settings.activeDriverId));
}
