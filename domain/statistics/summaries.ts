// The sentence that says what each chart means.

import { WEEKDAY_LABELS } from "@/constants/labels";
import { formatMonth } from "@/utils/formatDate";
import { formatKm } from "@/utils/formatNumber";

import { sumDistanceKm } from "../distance";
import type { Trip } from "../schemas";
import type { CategoryCount, Statistics } from ".";
import { forecastGoalDate } from "./forecast";

function findIndexOfMax(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Lowercases "Hill start" for use inside a sentence, and leaves "U-turn" unchanged. */
function uncapitalizeLabel(label: string): string {
  return label.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase());
}

/** Rounds to a whole percentage, but never to 0 or 100, which would mean none or all. */
function formatShare(partKm: number, totalKm: number): string {
  return `${Math.min(Math.max(Math.round((partKm / totalKm) * 100), 1), 99)} %`;
}

export function summarizeGoal(newestFirstTrips: Trip[], goalKm: number, now: Date): string {
  const totalKm = sumDistanceKm(newestFirstTrips);
  if (totalKm === 0) return "Your first trip gets this ring moving.";
  if (totalKm >= goalKm) return "Goal reached. Well done! Every further kilometre adds experience.";
  const goalDate = forecastGoalDate(newestFirstTrips, goalKm, now);
  if (!goalDate) return "Keep practising regularly to see when you will reach your goal.";
  return `At your recent pace you will reach your goal around ${formatMonth(goalDate)}.`;
}

export function summarizeMonths({ tripCount, months }: Statistics): string {
  if (tripCount === 0) return "Your first trip starts this chart.";
  const { month, distanceKm } = months[findIndexOfMax(months.map((entry) => entry.distanceKm))];
  return `${formatMonth(month)} is your best month so far, with ${formatKm(distanceKm)}.`;
}

/** `mainVehicleName` is undefined if the trips without a vehicle have the longest distance. */
export function summarizeVehicles(
  { vehicles, totalKm }: Statistics,
  mainVehicleName: string | undefined,
): string {
  if (mainVehicleName === undefined) return "Choose a vehicle for each trip to compare them here.";
  if (vehicles.length === 1) return `All your practice so far was in ${mainVehicleName}.`;
  return `You drove ${formatShare(vehicles[0].distanceKm, totalKm)} of your distance in ${mainVehicleName}.`;
}

export function summarizeDayAndNight({ dayKm, nightKm, totalKm }: Statistics): string {
  if (totalKm === 0) return "Still to practise: driving by day and at night.";
  if (nightKm === 0) return "Still to practise: driving at night.";
  if (dayKm === 0) return "Still to practise: driving by day.";
  return `You drove ${formatShare(nightKm, totalKm)} of your distance at night.`;
}

/** Names the types that have not been practised or, if there are none, the least practised. */
export function summarizePractice<Type extends string>(
  counts: CategoryCount<Type>[],
  labels: Record<Type, string>,
): string {
  const minCount = Math.min(...counts.map((entry) => entry.count));
  const leastPractised = counts.filter((entry) => entry.count === minCount);
  const names = leastPractised.map((entry) => uncapitalizeLabel(labels[entry.type])).join(", ");
  if (minCount === 0) return `Still to practise: ${names}.`;
  if (leastPractised.length === counts.length) return "You have practised them all equally.";
  return `You have tried them all. Least practised: ${names}.`;
}

export function summarizeWeekdays({ tripCount, tripCountByWeekday }: Statistics): string {
  if (tripCount === 0) return "Your trips will show on which days you practise.";
  const maxCount = Math.max(...tripCountByWeekday);
  const busiestDays = WEEKDAY_LABELS.filter((_, index) => tripCountByWeekday[index] === maxCount);
  if (busiestDays.length > 2) return "Your practice is spread across the week.";
  return `You practise most on ${busiestDays.map((day) => `${day}s`).join(" and ")}.`;
}

export function summarizeHours({ tripCount, tripCountByHour }: Statistics): string {
  if (tripCount === 0) return "Your trips will show at what time you set off.";
  const hour = findIndexOfMax(tripCountByHour);
  return `You set off most often between ${hour}:00 and ${hour + 1}:00.`;
}
