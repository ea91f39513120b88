import type { LocationFix } from "@/domain/track/fixRules";
import type {
  LocationAccess,
  LocationTaskHandlers,
  LocationTracker,
} from "@/services/locationTracker";

export class FakeLocationTracker implements LocationTracker {
  access: LocationAccess = "granted";
  isRegistered = false;
  isStartFailing = false;
  private handlers: LocationTaskHandlers | null = null;

  defineTask(handlers: LocationTaskHandlers): void {
    this.handlers = handlers;
  }

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  requestAccess(): Promise<LocationAccess> {
    return this.getAccess();
  }

  async startTask(): Promise<void> {
    if (this.isStartFailing) throw new Error("Injected task failure: isStartFailing=true");
    this.isRegistered = true;
  }

  async stopTask(): Promise<void> {
    this.isRegistered = false;
  }

  async isTaskRegistered(): Promise<boolean> {
    return this.isRegistered;
  }

  /** Calls the task handler even if the task is stopped, as a delayed Android job does. */
  async deliverFixes(fixes: LocationFix[]): Promise<void> {
    await this.handlers?.onFixes(fixes);
  }

  async deliverError(): Promise<void> {
    await this.handlers?.onError();
  }
}
