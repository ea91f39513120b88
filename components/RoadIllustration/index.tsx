import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { KilometreMarker } from "@/components/KilometreMarker";
import { MIN_REGULAR_SCREEN, RADIUS } from "@/constants/layout";
import { SUN_COLOR } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

type RoadIllustrationProps = { markerText: string };

const REGULAR_LAYOUT = { height: 176, sun: { cx: 78, cy: 45, r: 22 } };
const COMPACT_LAYOUT = { height: 92, sun: { cx: 196, cy: 98, r: 18 } };

/** A road through hills, with a kilometre marker. It is lower on short screens. */
export function RoadIllustration({ markerText }: RoadIllustrationProps): ReactElement {
  const theme = useTheme();
  const { height, sun } =
    useWindowDimensions().height < MIN_REGULAR_SCREEN.height ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  return (
    <View aria-hidden style={[styles.frame, { height, backgroundColor: theme.primarySoft }]}>
      <Svg width="100%" height="100%" viewBox="0 0 358 176" preserveAspectRatio="xMidYMax slice">
        <Circle {...sun} fill={SUN_COLOR} />
        <Path
          d="M0 99C40 70 80 68 130 84S260 108 358 63V176H0z"
          fill={theme.primary}
          opacity={0.22}
        />
        <Path
          d="M0 117C70 92 140 94 210 100S310 102 358 97V176H0z"
          fill={theme.primary}
          opacity={0.42}
        />
        <Path
          d="M78 176C120 160 160 146 162 126C164 106 172 98 186 97L200 98C186 104 206 116 220 130C234 146 230 164 212 176z"
          fill={theme.hero[1]}
        />
        <Path
          d="M154 173C180 158 196 142 186 124C180 112 180 102 192 99"
          fill="none"
          stroke={theme.onHero}
          strokeWidth={2.5}
          strokeDasharray="9 9"
        />
      </Svg>
      <View style={styles.marker}>
        <KilometreMarker text={markerText} width={height / 3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.hero, overflow: "hidden" },
  marker: { position: "absolute", right: "10%", bottom: "8%" },
});
