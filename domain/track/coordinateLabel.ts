import type { Coordinates } from "./geometry";

const COORDINATE_LABEL = /^(-?\d{1,2}\.\d{5}), (-?\d{1,3}\.\d{5})$/;

/** Returns the place label of a position that has no address, such as "45.75812, 4.85264". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** The inverse of `formatCoordinates`. Returns null for any other `label`. */
export function parseCoordinates(label: string): Coordinates | null {
  const match = COORDINATE_LABEL.exec(label);
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}
