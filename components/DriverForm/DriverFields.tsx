import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { FormTextField } from "@/components/Form/FormTextField";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { Section } from "@/components/Section";
import { SCHEME_LABELS } from "@/constants/labels";
import { SUGGESTED_GOAL_KM } from "@/domain/drivers";
import { type Scheme, SCHEMES } from "@/domain/schemas";
import { formatCompactKm, formatInteger } from "@/utils/formatNumber";

import type { DriverForm } from "./useDriverForm";

type DriverFieldsProps = Pick<DriverForm, "form">;

const SCHEME_OPTIONS = SCHEMES.map((scheme) => ({ value: scheme, label: SCHEME_LABELS[scheme] }));

export function NameField({ form }: DriverFieldsProps): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      onSubmitEditing={() => form.setFocus("goalKm")}
    />
  );
}

export function GoalFields({ form }: DriverFieldsProps): ReactElement {
  const { field: schemeField } = useController({ control: form.control, name: "scheme" });

  function changeScheme(scheme: Scheme): void {
    schemeField.onChange(scheme);
    if (form.getValues("isGoalTyped")) return;
    const goalText = formatInteger(SUGGESTED_GOAL_KM[scheme]);
    form.setValue("goalKm", goalText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Section title="Driving scheme">
      <SegmentedControl
        label="Driving scheme"
        options={SCHEME_OPTIONS}
        value={schemeField.value}
        onChange={changeScheme}
      />
      <FormTextField
        control={form.control}
        name="goalKm"
        label="Distance goal"
        unit="km"
        inputMode="numeric"
        hint={describeUsualGoal(schemeField.value)}
        onChangeText={(text) => form.setValue("isGoalTyped", text.trim() !== "")}
      />
    </Section>
  );
}

function describeUsualGoal(scheme: Scheme): string {
  if (scheme === "other") return "Set the distance that you want to practise.";
  const goal = formatCompactKm(SUGGESTED_GOAL_KM[scheme]);
  return `${SCHEME_LABELS[scheme]} driving usually asks for ${goal}.`;
}
