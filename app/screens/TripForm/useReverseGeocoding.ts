import { useEffect } from "react";

import { useStores } from "@/context/StoresContext";
import type { PlaceFieldName } from "@/domain/trips";
import { resolvePlaceLabel } from "@/store/places";

import type { TripFieldsProps } from "./useTripForm";

/** Replaces coordinates in the field `name` with their address, unless the user has typed. */
export function useReverseGeocoding(form: TripFieldsProps["form"], name: PlaceFieldName): void {
  const stores = useStores();
  const { getValues, resetField } = form;

  useEffect(() => {
    const initialLabel = getValues(name);
    void resolvePlaceLabel(stores, getValues("id"), name, initialLabel).then((address) => {
      if (address && getValues(name) === initialLabel) resetField(name, { defaultValue: address });
    });
  }, [stores, name, getValues, resetField]);
}
