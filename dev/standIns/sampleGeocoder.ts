import type { Geocoder } from "@/services/geocoder";

import { options } from "../options";

const RESPONSE_DELAY_MS = 700;
const ADDRESSES = [
  "Rue Garibaldi, Lyon",
  "Rue de la Bourse, Lyon",
  "Cours Lafayette, Lyon",
  "Avenue Jean Jaurès, Lyon",
  "Place Bellecour, Lyon",
];

async function simulateRequest(label: string | undefined): Promise<string | null> {
  await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
  if (options.network === "offline") throw new Error("Geocoder unreachable: network=offline");
  return label ?? null;
}

/** Answers from a fixed list and sends no request. */
export const sampleGeocoder: Geocoder = {
  search: (text) =>
    simulateRequest(
      ADDRESSES.find((address) => address.toLowerCase().includes(text.toLowerCase())),
    ),
  reverse: (lat, lon) =>
    simulateRequest(ADDRESSES[Math.round((lat + lon) * 1e5) % ADDRESSES.length]),
};
