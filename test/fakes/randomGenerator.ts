import type { RandomGenerator } from "@/services/randomGenerator";

export class FakeRandomGenerator implements RandomGenerator {
  private uuidCount = 0;

  createUuid(): string {
    this.uuidCount += 1;
    return `ffffffff-0000-4000-8000-${String(this.uuidCount).padStart(12, "0")}`;
  }
}
