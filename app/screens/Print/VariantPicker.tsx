import type { ReactElement } from "react";

import { PressableCard } from "@/components/Card";
import { ListItem } from "@/components/ListItem";
import { RadioMark } from "@/components/RadioMark";
import { Section } from "@/components/Section";
import {
  LOGBOOK_VARIANT_IDS,
  LOGBOOK_VARIANTS,
  type LogbookVariantId,
} from "@/print/logbook/renderLogbook";

import { VariantMiniature } from "./VariantMiniature";

type VariantPickerProps = { value: LogbookVariantId; onChange(value: LogbookVariantId): void };

const DESCRIPTIONS: Record<LogbookVariantId, string> = {
  A: "Every trip, with conditions, tags and notes.",
  B: "Trips, distance and time for each month.",
  C: "Manoeuvres, and room for signatures and a stamp.",
};

export function VariantPicker({ value, onChange }: VariantPickerProps): ReactElement {
  return (
    <Section title="Layout">
      {LOGBOOK_VARIANT_IDS.map((variantId) => {
        const { title } = LOGBOOK_VARIANTS[variantId];
        const isSelected = variantId === value;
        return (
          <PressableCard
            key={variantId}
            role="radio"
            aria-checked={isSelected}
            isHighlighted={isSelected}
            onPress={() => onChange(variantId)}
          >
            <ListItem
              leading={<VariantMiniature variantId={variantId} />}
              title={`${variantId} · ${title}`}
              subtitle={DESCRIPTIONS[variantId]}
              trailing={<RadioMark isSelected={isSelected} />}
            />
          </PressableCard>
        );
      })}
    </Section>
  );
}
