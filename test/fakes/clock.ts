import type { Clock } from "@/services/clock";

export class FakeClock implements Clock {
  timeMs = Date.parse("2027-01-09T12:00:00.000Z");

  getTimeMs(): number {
    return this.timeMs;
  }
}
