import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/Form/ChipGroup";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { Section } from "@/components/Section";
import { type IconName, ROAD_ICONS, WEATHER_ICONS } from "@/constants/icons";
import { ROAD_LABELS, WEATHER_LABELS } from "@/constants/labels";
import { toggleValue } from "@/domain/collections";
import { ROAD_TYPES, WEATHER_TYPES } from "@/domain/schemas";

import type { TripFieldsProps } from "./useTripForm";

type MultiSelectProps<Option extends string> = {
  title: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  icons: Record<Option, IconName>;
  field: { value: Option[]; onChange(value: Option[]): void };
};

const NIGHT_OPTIONS = [
  { value: false, label: "Day", icon: "white-balance-sunny" },
  { value: true, label: "Night", icon: "weather-night" },
] as const;

export function ConditionFields({ form: { control } }: TripFieldsProps): ReactElement {
  const night = useController({ control, name: "night" }).field;
  const weather = useController({ control, name: "weather" }).field;
  const roads = useController({ control, name: "roads" }).field;
  return (
    <>
      <SegmentedControl
        label="Day or night"
        options={NIGHT_OPTIONS}
        value={night.value}
        onChange={night.onChange}
      />
      <MultiSelect
        title="Weather"
        options={WEATHER_TYPES}
        labels={WEATHER_LABELS}
        icons={WEATHER_ICONS}
        field={weather}
      />
      <MultiSelect
        title="Roads"
        options={ROAD_TYPES}
        labels={ROAD_LABELS}
        icons={ROAD_ICONS}
        field={roads}
      />
    </>
  );
}

function MultiSelect<Option extends string>(props: MultiSelectProps<Option>): ReactElement {
  const { title, options, labels, icons, field } = props;
  return (
    <Section title={title}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option}
            label={labels[option]}
            icon={icons[option]}
            isSelected={field.value.includes(option)}
            onPress={() => field.onChange(toggleValue(field.value, option))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
