import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CircleButton } from "@/components/CircleButton";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { MANOEUVRE_ICONS } from "@/constants/icons";
import { MANOEUVRE_LABELS } from "@/constants/labels";
import { MANOEUVRE_TYPES, type ManoeuvreType } from "@/domain/schemas";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { triggerLightHaptic } from "@/utils/haptics";

import type { TripFieldsProps } from "./useTripForm";

type ManoeuvreStepperProps = TripFieldsProps & { type: ManoeuvreType };

export function ManoeuvreFields({ form }: TripFieldsProps): ReactElement {
  return (
    <Section title="Manoeuvres">
      <Card style={styles.card}>
        {MANOEUVRE_TYPES.map((type) => (
          <ManoeuvreStepper key={type} form={form} type={type} />
        ))}
      </Card>
    </Section>
  );
}

function ManoeuvreStepper({ form, type }: ManoeuvreStepperProps): ReactElement {
  const { value, onChange } = useController({
    control: form.control,
    name: `manoeuvres.${type}`,
  }).field;
  const label = MANOEUVRE_LABELS[type];
  useAnnouncement(`${label}: ${value}`);

  function changeCount(step: number): void {
    triggerLightHaptic();
    onChange(value + step);
  }

  return (
    <Row gap="sm">
      <Icon name={MANOEUVRE_ICONS[type]} color="textMuted" />
      <AppText style={styles.label}>{label}</AppText>
      <CircleButton
        icon="minus"
        label={`${label}: one fewer`}
        isOutlined
        isDisabled={value === 0}
        onPress={() => changeCount(-1)}
      />
      <AppText weight={600} isCentered isTabular style={styles.count}>
        {value}
      </AppText>
      <CircleButton
        icon="plus"
        label={`${label}: one more`}
        color="primary"
        isOutlined
        onPress={() => changeCount(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  label: { flex: 1 },
  count: { minWidth: 28 },
});
