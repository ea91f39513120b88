import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";

import { Database } from "./persistence/database";
import { recordFixes, refreshLocationAccess } from "./recorder/locationTask";
import {
  IDLE_RECORDER_STATE,
  INITIAL_TRIP_LOG_STATE,
  type RecorderState,
  type Stores,
} from "./state";

/** Creates unloaded stores and connects the background location task to the recorder. */
export function createStores(services: Services): Stores {
  const stores: Stores = {
    services,
    database: new Database(services.keyValueStorage),
    tripLog: createStore(() => INITIAL_TRIP_LOG_STATE),
    recorder: createStore<RecorderState>(() => ({ ...IDLE_RECORDER_STATE, isLoaded: false })),
  };
  services.locationTracker.defineTask({
    onFixes: (fixes) => recordFixes(stores, fixes),
    onError: () => refreshLocationAccess(stores),
  });
  return stores;
}
