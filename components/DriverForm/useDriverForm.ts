import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores } from "@/context/StoresContext";
import {
  buildDriverFormInput,
  type DriverFormInput,
  type DriverFormOutput,
  driverFormSchema,
} from "@/domain/forms/driverForm";
import type { Driver } from "@/domain/schemas";
import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import { saveDriver } from "@/store/drivers";

export type DriverForm = {
  form: UseFormReturn<DriverFormInput, unknown, DriverFormOutput>;
  hasChanges: boolean;
  /** Its optional argument is called after a successful save. */
  save: AsyncAction<[onSaved?: () => void]>;
};

/** Edits `driver`, or a new driver if it is undefined. */
export function useDriverForm(driver: Driver | undefined): DriverForm {
  const stores = useStores();
  const [id] = useState(() => driver?.id ?? stores.services.randomGenerator.createUuid());
  const form = useForm({
    resolver: zodResolver(driverFormSchema),
    defaultValues: buildDriverFormInput(driver),
  });

  const save = useAsyncAction(
    (onSaved?: () => void) =>
      form.handleSubmit(async ({ name, scheme, goalKm }) => {
        await saveDriver(stores, { id, name, scheme, goalKm });
        onSaved?.();
      })(),
    `The driver could not be saved. ${STORAGE_ADVICE}`,
  );

  return { form, hasChanges: form.formState.isDirty, save };
}
