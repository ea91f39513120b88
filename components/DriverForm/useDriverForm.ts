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
import type { EditedPhoto } from "@/store/photos/editing";

export type DriverForm = {
  /** The stored driver, or undefined for a new one. */
  driver: Driver | undefined;
  form: UseFormReturn<DriverFormInput, unknown, DriverFormOutput>;
  /** Undefined while the photo is unchanged, and null once it is removed. */
  photo: EditedPhoto | null | undefined;
  setPhoto(photo: EditedPhoto | null): void;
  hasChanges: boolean;
  /** Its optional argument is called after a successful save. */
  save: AsyncAction<[onSaved?: () => void]>;
};

export function useDriverForm(driver: Driver | undefined): DriverForm {
  const stores = useStores();
  const [id] = useState(() => driver?.id ?? stores.services.randomGenerator.createUuid());
  const [photo, setPhoto] = useState<EditedPhoto | null>();
  const form = useForm({
    resolver: zodResolver(driverFormSchema),
    defaultValues: buildDriverFormInput(driver),
  });

  const save = useAsyncAction((onSaved?: () => void) => {
    const submitForm = form.handleSubmit(async ({ name, scheme, goalKm }) => {
      await saveDriver(stores, { id, name, scheme, goalKm, photo });
      onSaved?.();
    });
    return submitForm();
  }, `The driver could not be saved. ${STORAGE_ADVICE}`);

  const hasChanges = form.formState.isDirty || photo !== undefined;
  return { driver, form, photo, setPhoto, hasChanges, save };
}
