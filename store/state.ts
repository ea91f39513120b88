import type { StoreApi } from "zustand/vanilla";

import type { Recording } from "@/domain/recording";
import type { Badge, Trip } from "@/domain/schemas";
import type { LocationFix } from "@/domain/track/fixRules";
import type { TrackPoint } from "@/domain/track/geometry";
import { EMPTY_TRIP_LOG, type TripLog } from "@/domain/tripLog";
import type { Services } from "@/services";
import type { LocationAccess } from "@/services/locationTracker";

import type { Database } from "./persistence/database";

/** A trip whose deletion can still be undone, with the badges from before the deletion. */
export type TripDeletion = { trip: Trip; badges: Badge[] };

export type TripLogState = TripLog & {
  loadStatus: "loading" | "ready" | "failed";
  /** The technical cause while `loadStatus` is "failed". */
  loadError?: string;
  /** Badges that were earned since launch and have not been announced. */
  newBadges: Badge[];
  undoableDeletions: TripDeletion[];
  lastBackupAt: string | null;
};

export const INITIAL_TRIP_LOG_STATE: TripLogState = {
  ...EMPTY_TRIP_LOG,
  loadStatus: "loading",
  newBadges: [],
  undoableDeletions: [],
  lastBackupAt: null,
};

/** The part of a recording's track that is stored in chunks. */
export type StoredTrack = Pick<RecorderState, "chunkCount" | "chunks">;

export type AppliedBatch = {
  fixes: LocationFix[];
  previousState: StoredTrack & { recording: Recording };
};

export type RecorderState = {
  isLoaded: boolean;
  /** Null while idle. A stopped recording stays until it is saved or discarded. */
  recording: Recording | null;
  chunkCount: number;
  /** The points before `recording.recentPoints`. Complete only after `loadStores`. */
  chunks: TrackPoint[][];
  /** The latest batches, oldest first. They are applied again if an earlier one arrives late. */
  recentBatches: AppliedBatch[];
  /** True if the process was killed during the recording, until it continues or is finished. */
  isInterrupted: boolean;
  /** True while the newest fixes exist only in memory. Each batch retries the write. */
  hasWriteError: boolean;
  /** The result of the latest check, or null before the first. */
  locationAccess: LocationAccess | null;
};

export const IDLE_RECORDER_STATE: RecorderState = {
  isLoaded: true,
  recording: null,
  chunkCount: 0,
  chunks: [],
  recentBatches: [],
  isInterrupted: false,
  hasWriteError: false,
  locationAccess: null,
};

/** The first parameter of every action. */
export type Stores = {
  services: Services;
  database: Database;
  tripLog: StoreApi<TripLogState>;
  recorder: StoreApi<RecorderState>;
};

export function getCurrentDate({ services }: Stores): Date {
  return new Date(services.clock.getTimeMs());
}
