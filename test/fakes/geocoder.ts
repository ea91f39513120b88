import type { Geocoder } from "@/services/geocoder";

/** Finds nothing until a test sets `labels`. */
export class FakeGeocoder implements Geocoder {
  /** Each request consumes the next label. */
  labels: string[] = [];
  isFailing = false;
  /** Each request waits for this promise before it settles. */
  responseDelay: Promise<void> = Promise.resolve();

  search(): Promise<string | null> {
    return this.takeLabel();
  }

  reverse(): Promise<string | null> {
    return this.takeLabel();
  }

  private async takeLabel(): Promise<string | null> {
    await this.responseDelay;
    if (this.isFailing) throw new Error("Injected geocoder failure: isFailing=true");
    return this.labels.shift() ?? null;
  }
}
