import type { LocationAccess } from "@/services/locationTracker";
import { FakeLocationTracker } from "@/test/fakes/locationTracker";

import { options } from "../options";
import { generateRoute } from "../sampleData/route";

const SPEED_MPS = options.gps === "fast" ? 45 : 14;

/** Drives an invented route in real time, at one fix a second. */
export class SimulatedLocationTracker extends FakeLocationTracker {
  override access: LocationAccess = options.location ?? "granted";
  private readonly route = generateRoute(59, SPEED_MPS);
  private timer?: ReturnType<typeof setTimeout>;

  override async startTask(): Promise<void> {
    await super.startTask();
    this.scheduleFix();
  }

  override async stopTask(): Promise<void> {
    await super.stopTask();
    clearTimeout(this.timer);
  }

  /** Chained timeouts are at least a second apart, so a busy page never implies a speed jump. */
  private scheduleFix(): void {
    clearTimeout(this.timer);
    if (options.gps === "none") return;
    this.timer = setTimeout(() => {
      const position = this.route.next().value;
      const fix = { ...position, timestampMs: Date.now(), accuracyM: 6, speedMps: SPEED_MPS };
      this.scheduleFix();
      void this.deliverFixes([fix]);
    }, 1000);
  }
}
