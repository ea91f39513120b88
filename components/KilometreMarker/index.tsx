import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect, Text } from "react-native-svg";

import { MARKER_STONE_COLOR, MARKER_TEXT_COLOR } from "@/constants/palette";
import { FONT_FAMILIES } from "@/constants/textStyles";
import type { Theme } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";

type KilometreMarkerProps = {
  /** The inscription on the stone. */
  text: string;
  width: number;
  isLocked?: boolean;
  isOnHero?: boolean;
};

type MarkerColors = Record<"cap" | "unit" | "stone" | "text", string>;

const VIEW_BOX_WIDTH = 64;
const VIEW_BOX_HEIGHT = 78;

/** The roadside marker that is the app's logo and its badge. It is decorative. */
export function KilometreMarker(props: KilometreMarkerProps): ReactElement {
  const { text, width } = props;
  const colors = getMarkerColors(useTheme(), props);
  const fontSize = Math.min(19, VIEW_BOX_WIDTH / text.length);
  const textProps = { x: 32, textAnchor: "middle", fontFamily: FONT_FAMILIES[800] } as const;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Path d="M5 72V27a27 27 0 0 1 54 0v45z" fill={colors.cap} />
        <Rect x={7.5} y={32} width={49} height={39} fill={colors.stone} />
        <Rect y={70} width={64} height={8} rx={4} fill={colors.cap} />
        <Text {...textProps} y={24} fontSize={13} fill={colors.unit}>
          KM
        </Text>
        <Text {...textProps} y={51 + fontSize * 0.36} fontSize={fontSize} fill={colors.text}>
          {text}
        </Text>
      </Svg>
    </View>
  );
}

function getMarkerColors(theme: Theme, { isLocked, isOnHero }: KilometreMarkerProps): MarkerColors {
  if (isLocked) {
    return {
      cap: theme.border,
      unit: theme.textMuted,
      stone: theme.surfaceMuted,
      text: theme.textMuted,
    };
  }
  const stoneColors = { stone: MARKER_STONE_COLOR, text: MARKER_TEXT_COLOR };
  if (isOnHero) return { ...stoneColors, cap: theme.heroAccent, unit: MARKER_TEXT_COLOR };
  return { ...stoneColors, cap: theme.primary, unit: theme.onPrimary };
}
