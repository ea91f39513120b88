import type { Driver, Tag, Trip, Vehicle } from "@/domain/schemas";

export type LogbookData = {
  driver: Driver;
  photoDataUri: string | null;
  /** The driver's trips, oldest first. Must not be empty. */
  trips: Trip[];
  vehicles: Vehicle[];
  tags: Tag[];
  printedAt: Date;
};
