import { createContext } from "react";
import { useStore } from "zustand";

import type { Services } from "@/services";
import type { RecorderState, Stores, TripLogState } from "@/store/state";

import { useRequiredContext } from "./useRequiredContext";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, "StoresContext");
}

export function useServices(): Services {
  return useStores().services;
}

/** `selector` must return a stored value or a primitive, never a new object. */
export function useTripLog<T>(selector: (state: TripLogState) => T): T {
  return useStore(useStores().tripLog, selector);
}

/** `selector` must return a stored value or a primitive, never a new object. */
export function useRecorder<T>(selector: (state: RecorderState) => T): T {
  return useStore(useStores().recorder, selector);
}
