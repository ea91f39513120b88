import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type ConnectionStepsProps = { host: string; pin: string };

export function ConnectionSteps({ host, pin }: ConnectionStepsProps): ReactElement {
  const theme = useTheme();
  // The longest address has 21 characters.
  const hostFontSize = Math.min(24, useWindowDimensions().width / 17);
  const digits = [...pin];

  return (
    <Card style={styles.card}>
      <StepTitle stepNumber={1} text="On your computer, open" />
      <View style={[styles.box, { backgroundColor: theme.surfaceMuted }]}>
        <AppText selectable variant="title" fontSize={hostFontSize} isCentered>
          {host}
        </AppText>
      </View>
      <StepTitle stepNumber={2} text="Enter this PIN" />
      <Row accessible role="img" aria-label={`PIN ${digits.join(" ")}`} gap="sm">
        {digits.map((digit, index) => (
          <View
            key={index}
            style={[styles.box, styles.fill, { backgroundColor: theme.primarySoft }]}
          >
            <AppText variant="display" fontSize={28} weight={700} color="primary" isCentered>
              {digit}
            </AppText>
          </View>
        ))}
      </Row>
      <StepTitle stepNumber={3} text="Choose “Save as PDF / Print”" />
    </Card>
  );
}

function StepTitle({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  const theme = useTheme();
  return (
    <Row accessible>
      <View style={[styles.stepNumber, { backgroundColor: theme.primarySoft }]}>
        <AppText allowFontScaling={false} variant="small" weight={700} color="primary">
          {stepNumber}
        </AppText>
      </View>
      <AppText weight={600} style={styles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  fill: { flex: 1 },
  box: { marginBottom: SPACING.sm, paddingVertical: SPACING.lg, borderRadius: RADIUS.card },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
