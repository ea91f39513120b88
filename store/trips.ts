import { findById, upsertById } from "@/domain/collections";
import { tripSchema } from "@/domain/schemas";
import type { TrackPoint } from "@/domain/track/geometry";
import { sortTripsNewestFirst, type TripDraft } from "@/domain/trips";

import { commitChange } from "./commit";
import { readTrack, writeTrack } from "./persistence/tracks";
import { clearSavedRecording, listRecordedPoints } from "./recorder/recordingState";
import { getCurrentDate, type Stores } from "./state";

/**
 * Creates the trip, or updates the one with the id of `draft`. A draft with the id of the recording
 * replaces it, in the order track, trip, recording, so a kill at any write leaves exactly one.
 */
export function saveTrip(stores: Stores, draft: TripDraft): Promise<void> {
  return stores.database.runExclusive(async () => {
    const { drivers, trips, settings } = stores.tripLog.getState();
    const trip = tripSchema.parse({ ...draft, updatedAt: getCurrentDate(stores).toISOString() });
    if (!findById(drivers, trip.driverId)) {
      throw new Error(`Unknown driver: tripId=${trip.id}, driverId=${trip.driverId}`);
    }

    const recorderState = stores.recorder.getState();
    const isRecordedTrip = recorderState.recording?.id === trip.id;
    if (isRecordedTrip) {
      await writeTrack(stores.database.getGeneration(), trip.id, listRecordedPoints(recorderState));
    }
    await commitChange(stores, {
      trips: sortTripsNewestFirst(upsertById(trips, trip)),
      settings: { ...settings, lastVehicleId: trip.vehicleId ?? settings.lastVehicleId },
    });
    if (isRecordedTrip) await clearSavedRecording(stores);
  });
}

/** Resolves to the track of a trip or of the recording; to an empty array if there is none. */
export async function loadTrack(stores: Stores, tripId: string): Promise<TrackPoint[]> {
  const recorderState = stores.recorder.getState();
  if (recorderState.recording?.id === tripId) return listRecordedPoints(recorderState);
  return readTrack(stores.database.getGeneration(), tripId);
}
