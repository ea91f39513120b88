import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions } from "@react-navigation/native";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useDiscardGuard } from "@/components/Form/useDiscardGuard";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores } from "@/context/StoresContext";
import { appendUnique, findById } from "@/domain/collections";
import {
  buildTripFormInput,
  createTripFormSchema,
  type TripFormInput,
  type TripFormOutput,
} from "@/domain/forms/tripForm";
import type { TripLog } from "@/domain/tripLog";
import type { TripDraft } from "@/domain/trips";
import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import { findOrCreateTag } from "@/store/tags";
import { saveTrip } from "@/store/trips";
import { showSuccessToast } from "@/utils/toast";

export type TripFieldsProps = { form: UseFormReturn<TripFormInput, unknown, TripFormOutput> };

type TripForm = TripFieldsProps & {
  save: AsyncAction;
  closeScreen(): void;
  /** Returns the trip as entered or, while a field is invalid, as the form opened. */
  getCurrentDraft(): TripDraft;
};

const RECORDED_DISCARD_MESSAGE =
  "The details you entered will be lost. The drive itself stays on the Record tab.";

export function useTripForm(draft: TripDraft, isRecorded: boolean): TripForm {
  const stores = useStores();
  const [schema] = useState(() => createTripFormSchema(() => stores.services.clock.getTimeMs()));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: buildTripFormInput(draft) });
  const closeScreen = useDiscardGuard(
    form.formState.isDirty,
    isRecorded ? RECORDED_DISCARD_MESSAGE : undefined,
  );

  async function saveValues({ newTagName, startAt, ...values }: TripFormOutput): Promise<void> {
    const newTag = newTagName ? await findOrCreateTag(stores, newTagName) : null;
    const tagIds = newTag ? appendUnique(values.tagIds, newTag.id) : values.tagIds;
    await saveTrip(stores, { ...values, tagIds, startAt: startAt.toISOString() });
    showSuccessToast(describeSavedTrip(values.driverId, stores.tripLog.getState()));
    closeScreen(StackActions.popTo("Tabs", { screen: "Trips" }));
  }

  function getCurrentDraft(): TripDraft {
    const { data } = schema.safeParse(form.getValues());
    return data ? { ...data, startAt: data.startAt.toISOString() } : draft;
  }

  const save = useAsyncAction(
    form.handleSubmit(saveValues),
    `The trip could not be saved. ${STORAGE_ADVICE}`,
  );
  return { form, save, closeScreen, getCurrentDraft };
}

/** Names the driver if the trip is not in the list that the form returns to. */
function describeSavedTrip(driverId: string, { drivers, settings }: TripLog): string {
  if (driverId === settings.activeDriverId) return "Trip saved";
  return `Trip saved for ${findById(drivers, driverId)?.name}`;
}
