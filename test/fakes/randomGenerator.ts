import type { RandomGenerator } from "@/services/randomGenerator";

export class FakeRandomGenerator implements RandomGenerator {
  private uuidCount = 0;
  private lastUint32 = 482_915;

  createUint32(): number {
    this.lastUint32 += 1;
    return this.lastUint32;
  }

  createUuid(): string {
    this.uuidCount += 1;
    return `ffffffff-0000-4000-8000-${String(this.uuidCount).padStart(12, "0")}`;
  }
}
