import type { ReactElement } from "react";

import { FormTextField } from "@/components/Form/FormTextField";
import type { IconName } from "@/constants/icons";
import type { PlaceFieldName } from "@/domain/trips";

import { useReverseGeocoding } from "./useReverseGeocoding";
import type { TripFieldsProps } from "./useTripForm";

type PlaceFieldProps = TripFieldsProps & { name: PlaceFieldName; label: string; icon: IconName };

export function PlaceField({ form, name, label, icon }: PlaceFieldProps): ReactElement {
  useReverseGeocoding(form, name);
  return <FormTextField control={form.control} name={name} label={label} icon={icon} />;
}
