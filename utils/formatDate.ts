import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** A Date, epoch milliseconds or an ISO timestamp. Every function formats it in local time. */
type Instant = Date | number | string;

/** Returns text such as "07:45". */
export function formatTime(instant: Instant): string {
  return format(instant, "HH:mm");
}

/** Returns text such as "29 Aug 2026". */
export function formatDate(instant: Instant): string {
  return format(instant, "d MMM yyyy");
}

/** Returns text such as "2026-08-29". */
export function formatIsoDate(instant: Instant): string {
  return format(instant, "yyyy-MM-dd");
}

/** Returns text such as "January 2027". */
export function formatMonth(instant: Instant): string {
  return format(instant, "MMMM yyyy");
}

/** Returns "Today", "Yesterday", "Sun 3 Jan" or, for another year than `now`, "29 Aug 2026". */
export function formatRelativeDay(instant: Instant, now: Instant): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return isSameYear(instant, now) ? format(instant, "EEE d MMM") : formatDate(instant);
}
