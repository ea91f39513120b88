import { parseCoordinates } from "@/domain/track/coordinateLabel";
import { type PlaceFieldName, truncatePlaceLabel } from "@/domain/trips";
import type { Services } from "@/services";

import { updateTripLog } from "./commit";
import type { Stores } from "./state";

export type AddressSearchResult =
  { status: "found"; address: string } | { status: "notFound" | "offline" | "unavailable" };

export async function searchAddress(
  services: Services,
  text: string,
): Promise<AddressSearchResult> {
  try {
    if (!(await services.networkMonitor.isOnline())) return { status: "offline" };
    const address = await services.geocoder.search(text);
    return address
      ? { status: "found", address: truncatePlaceLabel(address) }
      : { status: "notFound" };
  } catch {
    return { status: "unavailable" };
  }
}

/**
 * Looks up the address for a `label` that is still coordinates, and stores it if a saved trip with
 * `tripId` has that label. Resolves to null if there is none or the lookup fails: the coordinates
 * then remain, and the next opening of the trip retries.
 */
export async function resolvePlaceLabel(
  stores: Stores,
  tripId: string,
  fieldName: PlaceFieldName,
  label: string,
): Promise<string | null> {
  const coordinates = parseCoordinates(label);
  if (!coordinates) return null;
  try {
    // Offline, an Android lookup would block Expo's shared queue until the system gives up.
    if (!(await stores.services.networkMonitor.isOnline())) return null;
    const fullAddress = await stores.services.geocoder.reverse(coordinates.lat, coordinates.lon);
    if (!fullAddress) return null;
    const address = truncatePlaceLabel(fullAddress);
    await updateTripLog(stores, ({ trips }) => ({
      trips: trips.map((trip) =>
        trip.id === tripId && trip[fieldName] === label ? { ...trip, [fieldName]: address } : trip,
      ),
    }));
    return address;
  } catch {
    return null;
  }
}
