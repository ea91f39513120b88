import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { ManoeuvreType, RoadType, WeatherType } from "@/domain/schemas";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const WEATHER_ICONS: Record<WeatherType, IconName> = {
  sun: "weather-sunny",
  cloud: "weather-cloudy",
  rain: "weather-pouring",
  snow: "weather-snowy",
  fog: "weather-fog",
  wind: "weather-windy",
};

export const ROAD_ICONS: Record<RoadType, IconName> = {
  town: "city-variant-outline",
  country: "pine-tree",
  motorway: "highway",
  mountain: "image-filter-hdr",
};

export const MANOEUVRE_ICONS: Record<ManoeuvreType, IconName> = {
  reverse: "arrow-down-bold-outline",
  hillStart: "slope-uphill",
  parallelPark: "parking",
  anglePark: "angle-acute",
  bayPark: "car-select",
  uTurn: "arrow-u-down-left",
};
