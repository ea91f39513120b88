import { set } from "date-fns/set";

/** Returns the local calendar day of `date` at the local hour and minute of `time`. */
export function combineDateAndTime(date: Date, time: Date): Date {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
