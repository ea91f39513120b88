import { z } from "zod";

import { photoCropSchema } from "./photo/crop";

export const MAX_NAME_LENGTH = 40;
export const MAX_TAG_LENGTH = 24;
export const MAX_PLACE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_GOAL_KM = 100_000;
export const MIN_DISTANCE_KM = 0.1;
export const MAX_DISTANCE_KM = 2000;
export const MAX_DURATION_MIN = 1440;

export const SCHEMES = ["accompanied", "supervised", "other"] as const;
export const WEATHER_TYPES = ["sun", "cloud", "rain", "snow", "fog", "wind"] as const;
export const ROAD_TYPES = ["town", "country", "motorway", "mountain"] as const;
export const MANOEUVRE_TYPES = [
  "reverse",
  "hillStart",
  "parallelPark",
  "anglePark",
  "bayPark",
  "uTurn",
] as const;
export const THEME_IDS = ["lagoon", "cobalt", "ember", "midnight", "orchid", "asphalt"] as const;

const idSchema = z.string().min(1);
const countSchema = z.int().nonnegative();

/** The output of `Date.toISOString`, so that string order equals chronological order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const driverSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  /** Relative to the document directory, whose absolute path changes with iOS updates. */
  photoUri: z.string().nullable(),
  /** The crop of the uncropped copy that produced the photo. */
  photoCrop: photoCropSchema.optional(),
  scheme: z.enum(SCHEMES),
  goalKm: z.number().min(1).max(MAX_GOAL_KM),
  createdAt: timestampSchema,
  avatarColorIndex: z.int().nonnegative(),
});

export const vehicleSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  plate: z.string().nullable(),
  colour: z.string(),
  createdAt: timestampSchema,
});

export const tripSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  vehicleId: idSchema.nullable(),
  startAt: timestampSchema,
  durationMin: z.int().min(0).max(MAX_DURATION_MIN),
  fromLabel: z.string().max(MAX_PLACE_LENGTH),
  toLabel: z.string().max(MAX_PLACE_LENGTH),
  distanceKm: z.number().min(MIN_DISTANCE_KM).max(MAX_DISTANCE_KM),
  source: z.enum(["manual", "gps"]),
  night: z.boolean(),
  weather: z.array(z.enum(WEATHER_TYPES)),
  roads: z.array(z.enum(ROAD_TYPES)),
  manoeuvres: z.object({
    reverse: countSchema,
    hillStart: countSchema,
    parallelPark: countSchema,
    anglePark: countSchema,
    bayPark: countSchema,
    uTurn: countSchema,
  }),
  tagIds: z.array(idSchema),
  notes: z.string().max(MAX_NOTES_LENGTH),
  updatedAt: timestampSchema,
});

export const tagSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_TAG_LENGTH),
});

export const badgeSchema = z.object({
  driverId: idSchema,
  milestoneKm: z.number().positive(),
  earnedAt: timestampSchema,
});

export const settingsSchema = z.object({
  activeDriverId: idSchema.nullable(),
  lastVehicleId: idSchema.nullable(),
  themeId: z.enum(THEME_IDS),
  units: z.literal("km"),
});

export type Scheme = (typeof SCHEMES)[number];
export type WeatherType = (typeof WEATHER_TYPES)[number];
export type RoadType = (typeof ROAD_TYPES)[number];
export type ManoeuvreType = (typeof MANOEUVRE_TYPES)[number];
export type ThemeId = (typeof THEME_IDS)[number];
export type Driver = z.infer<typeof driverSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type Settings = z.infer<typeof settingsSchema>;
