export const FONT_FAMILIES = {
  400: "Inter_400Regular",
  500: "Inter_500Medium",
  600: "Inter_600SemiBold",
  700: "Inter_700Bold",
  800: "Inter_800ExtraBold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system text scale, so that large figures still fit a phone's width. */
export const TEXT_VARIANTS = {
  display: { fontSize: 40, weight: 800, maxScale: 1.15 },
  title: { fontSize: 24, weight: 700, maxScale: 1.5 },
  heading: { fontSize: 18, weight: 700, maxScale: 1.75 },
  body: { fontSize: 16, weight: 400, maxScale: 2 },
  small: { fontSize: 14, weight: 400, maxScale: 2 },
  caption: { fontSize: 12, weight: 500, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const LINE_HEIGHT_RATIO = 1.25;

/** The text scale limit in bars and tiles, whose width cannot grow. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
