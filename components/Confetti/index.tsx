import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RECORDING_DOT_COLOR, SUN_COLOR } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

/** The left and top of each piece, in percent. The centre stays free for content. */
const POSITIONS = [
  [6, 10],
  [17, 5],
  [12, 27],
  [4, 44],
  [10, 61],
  [27, 8],
  [92, 12],
  [81, 6],
  [87, 29],
  [94, 46],
  [88, 63],
  [71, 4],
];

/** A static decoration that fills a hero card. */
export function Confetti(): ReactElement {
  const theme = useTheme();
  const colors = [theme.heroAccent, SUN_COLOR, theme.onHero, RECORDING_DOT_COLOR];
  return (
    <View style={StyleSheet.absoluteFill}>
      {POSITIONS.map(([left, top], index) => (
        <View
          key={index}
          style={[
            styles.piece,
            { left: `${left}%`, top: `${top}%`, backgroundColor: colors[index % colors.length] },
            { transform: [{ rotate: `${index * 47 + 20}deg` }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: "absolute", width: 6, height: 13, borderRadius: 2 },
});
