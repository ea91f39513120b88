export const GEOCODER_TIMEOUT_MS = 8000;

/** Each method resolves to a label, or null for no match, and rejects after GEOCODER_TIMEOUT_MS. */
export type Geocoder = {
  search(text: string): Promise<string | null>;
  reverse(lat: number, lon: number): Promise<string | null>;
};
