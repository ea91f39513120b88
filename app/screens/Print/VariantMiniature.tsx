import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import type { LogbookVariantId } from "@/print/logbook/renderLogbook";

const PORTRAIT_PAGE = { x: 11, y: 1, width: 58, height: 78 };
const LANDSCAPE_PAGE = { x: 1, y: 11, width: 78, height: 58 };

/** Paths in an 80 × 80 square: thin `rules` for text and tables, thick `accents` for colour. */
const DRAWINGS = {
  A: {
    page: PORTRAIT_PAGE,
    rules: "M17 22h46M17 29h46M17 36h46M17 43h46M17 50h46M17 57h46M17 64h46M17 71h46",
    accents: "M19 11h1M27 11h20",
  },
  B: {
    page: PORTRAIT_PAGE,
    rules: "M17 22h46M17 31h11M17 41h11M17 51h11M17 61h11M17 71h46",
    accents: "M19 11h1M27 11h20M35 31h10M35 41h19M35 51h26M35 61h14",
  },
  C: {
    page: LANDSCAPE_PAGE,
    rules:
      "M7 27h66v24H7zM7 35h66M7 43h66M17 27v24M37 27v24M43 27v24M49 27v24M55 27v24M7 63h17M29 63h17M55 56h18v8H55z",
    accents: "M9 19h1M17 19h20",
  },
};

export function VariantMiniature({ variantId }: { variantId: LogbookVariantId }): ReactElement {
  const theme = useTheme();
  const { page, rules, accents } = DRAWINGS[variantId];
  return (
    <Svg width={80} height={80}>
      <Rect {...page} rx={5} fill={theme.surfaceMuted} stroke={theme.border} />
      <Path d={rules} fill="none" stroke={theme.borderStrong} />
      <Path d={accents} stroke={theme.primary} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
