// Constructing an Intl formatter is slow on Hermes, so both are created once.
const integerFormat = new Intl.NumberFormat("en-GB", { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat("en-GB", {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Returns text such as "3,000". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns text such as "1,284.6" or "20.0". */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** Returns text such as "1,284.6 km". */
export function formatKm(distanceKm: number): string {
  return `${formatDecimal(distanceKm)} km`;
}

/** Returns text such as "215.4 km" or, for a whole number, "100 km". */
export function formatCompactKm(distanceKm: number): string {
  return Number.isInteger(distanceKm) ? `${formatInteger(distanceKm)} km` : formatKm(distanceKm);
}

/** Returns text such as "42.8 %". */
export function formatPercent(percent: number): string {
  return `${percent === 100 ? "100" : formatDecimal(percent)} %`;
}

/** Returns text such as "1,284.6 of 3,000 km". */
export function formatGoalProgress(totalKm: number, goalKm: number): string {
  return `${formatDecimal(totalKm)} of ${formatCompactKm(goalKm)}`;
}

/** Returns text such as "1 trip" or "1,200 trips". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}
