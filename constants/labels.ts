import type { ManoeuvreType, RoadType, Scheme, WeatherType } from "@/domain/schemas";

export const SCHEME_LABELS: Record<Scheme, string> = {
  accompanied: "Accompanied",
  supervised: "Supervised",
  other: "Other",
};

export const WEATHER_LABELS: Record<WeatherType, string> = {
  sun: "Sun",
  cloud: "Cloud",
  rain: "Rain",
  snow: "Snow",
  fog: "Fog",
  wind: "Wind",
};

export const ROAD_LABELS: Record<RoadType, string> = {
  town: "Town",
  country: "Country",
  motorway: "Motorway",
  mountain: "Mountain",
};

export const MANOEUVRE_LABELS: Record<ManoeuvreType, string> = {
  reverse: "Reversing",
  hillStart: "Hill start",
  parallelPark: "Parallel parking",
  anglePark: "Angle parking",
  bayPark: "Bay parking",
  uTurn: "U-turn",
};

export const WEEKDAY_LABELS = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

export const NO_VEHICLE_LABEL = "No vehicle";

/** The second sentence of every message about a failed write. */
export const STORAGE_ADVICE = "Free up some space and try again.";
