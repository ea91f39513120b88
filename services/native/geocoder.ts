import { geocodeAsync, type LocationGeocodedAddress, reverseGeocodeAsync } from "expo-location";
import pTimeout from "p-timeout";

import { type Geocoder, GEOCODER_TIMEOUT_MS } from "../geocoder";

/** Every address field is nullable, and `formattedAddress` exists only on Android. */
function composeLabel(address: LocationGeocodedAddress): string | null {
  const street = address.street ?? address.name ?? address.district;
  const locality = address.city ?? address.subregion ?? address.region;
  return [...new Set([street, locality])].filter(Boolean).join(", ") || null;
}

async function findLabelByPosition(latitude: number, longitude: number): Promise<string | null> {
  const [address] = await reverseGeocodeAsync({ latitude, longitude });
  return address ? composeLabel(address) : null;
}

/** `geocodeAsync` returns coordinates only, so the label needs a second request. */
async function findLabelByText(text: string): Promise<string | null> {
  const [position] = await geocodeAsync(text);
  return position ? findLabelByPosition(position.latitude, position.longitude) : null;
}

const TIMEOUT_OPTIONS = { milliseconds: GEOCODER_TIMEOUT_MS };

export const geocoder: Geocoder = {
  search: (text) => pTimeout(findLabelByText(text), TIMEOUT_OPTIONS),
  reverse: (lat, lon) => pTimeout(findLabelByPosition(lat, lon), TIMEOUT_OPTIONS),
};
