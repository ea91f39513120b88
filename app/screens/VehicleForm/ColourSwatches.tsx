import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { ColorDot } from "@/components/ColorDot";
import { Grid } from "@/components/Grid";
import { Section } from "@/components/Section";
import { VEHICLE_SWATCHES } from "@/constants/palette";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/textStyles";
import { useTheme } from "@/context/ThemeContext";

type ColourSwatchesProps = { value: string; onChange(value: string): void };

export function ColourSwatches({ value, onChange }: ColourSwatchesProps): ReactElement {
  const theme = useTheme();
  return (
    <Section title="Colour">
      <Grid columnCount={4}>
        {VEHICLE_SWATCHES.map((swatch) => {
          // A restored vehicle can have a colour name, such as "silver", in place of a hex value.
          const isSelected = [swatch.value, swatch.name.toUpperCase()].includes(
            value.toUpperCase(),
          );
          return (
            <PressableCard
              key={swatch.value}
              role="radio"
              aria-label={swatch.name}
              aria-checked={isSelected}
              isHighlighted={isSelected}
              style={[styles.swatch, isSelected && { backgroundColor: theme.primarySoft }]}
              onPress={() => onChange(swatch.value)}
            >
              <ColorDot color={swatch.value} size={32} />
              <AppText
                variant="caption"
                weight={isSelected ? 700 : 500}
                color={isSelected ? "primary" : "textMuted"}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {swatch.name}
              </AppText>
            </PressableCard>
          );
        })}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: "center", gap: 6, paddingHorizontal: 0 },
});
