import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BACKDROP_COLOR } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

type CropMaskProps = { width: number; height: number; diameter: number };

/** Dims everything outside the crop circle and draws a thirds grid inside it. */
export function CropMask({ width, height, diameter }: CropMaskProps): ReactElement {
  const theme = useTheme();
  const [centerX, centerY, radius] = [width / 2, height / 2, diameter / 2];
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  const circle = `M${centerX - radius} ${centerY}${halfCircle} ${diameter} 0${halfCircle} ${-diameter} 0`;

  const gridOffset = diameter / 6;
  const chordLength = 2 * Math.sqrt(radius ** 2 - gridOffset ** 2);
  const gridLines = [-gridOffset, gridOffset].flatMap((offset) => [
    `M${centerX + offset} ${centerY - chordLength / 2}v${chordLength}`,
    `M${centerX - chordLength / 2} ${centerY + offset}h${chordLength}`,
  ]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0z${circle}`}
          fillRule="evenodd"
          fill={BACKDROP_COLOR}
          opacity={0.65}
        />
        <Path d={gridLines.join("")} stroke={theme.onHero} opacity={0.45} />
        <Path d={circle} fill="none" stroke={theme.onHero} strokeWidth={2} />
      </Svg>
    </View>
  );
}
