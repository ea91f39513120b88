import type { TripFormParams } from "@/app/navigation/routes";
import { findById } from "@/domain/collections";
import { buildRecordedTrip } from "@/domain/recordedTrip";
import { createReturnTrip, createTripDraft, type TripDraft } from "@/domain/trips";
import { listRecordedPoints } from "@/store/recorder/recordingState";
import { getCurrentDate, type Stores } from "@/store/state";

type InitialTrip = { draft: TripDraft; isIdleTimeTrimmed?: boolean };

/** Returns the values with which the form opens for `params`. */
export function buildInitialTrip(stores: Stores, params: TripFormParams): InitialTrip {
  const { trips, settings } = stores.tripLog.getState();
  const id = stores.services.randomGenerator.createUuid();
  const startAt = getCurrentDate(stores).toISOString();
  const { activeDriverId: driverId, lastVehicleId: vehicleId } = settings;

  if (params.mode === "create") {
    if (!driverId) throw new Error("Cannot create a trip: activeDriverId=null");
    return { draft: createTripDraft({ id, driverId, vehicleId, startAt }) };
  }
  if (params.mode === "recorded") {
    const state = stores.recorder.getState();
    if (!state.recording) throw new Error("Cannot save a recorded trip: recording=null");
    return buildRecordedTrip(state.recording, listRecordedPoints(state), vehicleId);
  }
  const trip = findById(trips, params.tripId);
  if (!trip) throw new Error(`Unknown trip: tripId=${params.tripId}`);
  return { draft: params.mode === "return" ? createReturnTrip(trip, id, startAt) : trip };
}
