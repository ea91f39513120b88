import type { ReactElement } from "react";

import { FormTextField } from "@/components/Form/FormTextField";
import { Grid } from "@/components/Grid";
import { NoticeCard } from "@/components/NoticeCard";

import type { TripFieldsProps } from "./useTripForm";

type MeasurementFieldsProps = TripFieldsProps & { isIdleTimeTrimmed?: boolean };

export function MeasurementFields({
  form,
  isIdleTimeTrimmed,
}: MeasurementFieldsProps): ReactElement {
  return (
    <>
      <Grid columnCount={2}>
        <FormTextField
          control={form.control}
          name="distanceKm"
          label="Distance"
          unit="km"
          inputMode="decimal"
        />
        <FormTextField
          control={form.control}
          name="durationMin"
          label="Duration"
          unit="min"
          inputMode="numeric"
        />
      </Grid>
      {isIdleTimeTrimmed && (
        <NoticeCard
          icon="timer-check-outline"
          color="primary"
          title="Ended at the last movement"
          message="The car stood still for a long time before you stopped. That time is left out."
        />
      )}
    </>
  );
}
