// Colours that are the same in every theme.

export const BACKDROP_COLOR = "#000000";
export const RECORDING_DOT_COLOR = "#FF7A70";
export const SUN_COLOR = "#FFC65C";
export const DAY_COLOR = "#C77700";
export const NIGHT_COLOR = "#5572E8";
export const MARKER_STONE_COLOR = "#FFFFFF";
export const MARKER_TEXT_COLOR = "#0F1D1C";
export const FLOATING_SHADOW = "0 6px 16px rgba(0, 0, 0, 0.22)";

/** Shows through the transparent areas of a photo. */
export const PHOTO_BACKGROUND_COLOR = "#E4EBEB";

/** The backgrounds of initials, which are drawn in the `onHero` colour. */
export const AVATAR_COLORS = ["#B83280", "#3B5BDB", "#00776D", "#B4500B", "#7B3FC4", "#44760C"];

export const VEHICLE_SWATCHES = [
  { name: "Blue", value: "#3B5BDB" },
  { name: "Red", value: "#D63333" },
  { name: "Orange", value: "#D9730D" },
  { name: "Yellow", value: "#F2C230" },
  { name: "Green", value: "#2F9E44" },
  { name: "Teal", value: "#0F9B9B" },
  { name: "Purple", value: "#8B4BD1" },
  { name: "Brown", value: "#8A5A36" },
  { name: "White", value: "#FFFFFF" },
  { name: "Silver", value: "#C0C0C0" },
  { name: "Grey", value: "#6B7580" },
  { name: "Black", value: "#111111" },
];
