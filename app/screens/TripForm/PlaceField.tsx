import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { PressableCard } from "@/components/Card";
import { CircleButton } from "@/components/CircleButton";
import { FormTextField } from "@/components/Form/FormTextField";
import { IconTile } from "@/components/IconTile";
import { ListItem } from "@/components/ListItem";
import type { IconName } from "@/constants/icons";
import { useServices } from "@/context/StoresContext";
import type { PlaceFieldName } from "@/domain/trips";
import { type AddressSearchResult, searchAddress } from "@/store/places";

import { useReverseGeocoding } from "./useReverseGeocoding";
import type { TripFieldsProps } from "./useTripForm";

type PlaceFieldProps = TripFieldsProps & { name: PlaceFieldName; label: string; icon: IconName };
type SearchState = AddressSearchResult | { status: "searching" };

const SEARCH_HINTS: Record<SearchState["status"], string | undefined> = {
  searching: "Searching…",
  found: undefined,
  notFound: "No address found. You can keep what you typed.",
  unavailable: "Address search is not available right now. You can keep what you typed.",
  offline: "Address search needs a connection. You can keep what you typed.",
};

export function PlaceField({ form, name, label, icon }: PlaceFieldProps): ReactElement {
  const services = useServices();
  const text = useWatch({ control: form.control, name }).trim();
  // Keying by the searched text hides an answer that arrives after the text has changed.
  const [searchesByText, setSearchesByText] = useState(new Map<string, SearchState>());
  const search = searchesByText.get(text);
  useReverseGeocoding(form, name);

  async function runSearch(): Promise<void> {
    if (text === "") return form.setFocus(name);
    const setSearch = (state: SearchState): void =>
      setSearchesByText((searches) => new Map(searches).set(text, state));
    setSearch({ status: "searching" });
    setSearch(await searchAddress(services, text));
  }

  function acceptAddress(address: string): void {
    setSearchesByText(new Map());
    form.setValue(name, address, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name={name}
        label={label}
        icon={icon}
        returnKeyType="search"
        hint={search && SEARCH_HINTS[search.status]}
        trailing={
          <CircleButton
            icon="magnify"
            label={`Search address for ${label}`}
            color="textMuted"
            onPress={runSearch}
          />
        }
        onSubmitEditing={runSearch}
      />
      {search?.status === "found" && (
        <PressableCard isHighlighted onPress={() => acceptAddress(search.address)}>
          <ListItem
            leading={<IconTile icon="map-marker-check-outline" />}
            title={search.address}
            subtitle="Use this address"
          />
        </PressableCard>
      )}
    </>
  );
}
