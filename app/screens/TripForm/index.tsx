import { type ReactElement, useRef, useState } from "react";
import { useController } from "react-hook-form";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { ScreenProps, TripFormParams } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { DriverField } from "@/components/Form/DriverField";
import { FormTextField } from "@/components/Form/FormTextField";
import { RoutePreview } from "@/components/RoutePreview";
import { FormBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { useStores, useTripLog } from "@/context/StoresContext";

import { buildInitialTrip } from "./buildInitialTrip";
import { ConditionFields } from "./ConditionFields";
import { ManoeuvreFields } from "./ManoeuvreFields";
import { MeasurementFields } from "./MeasurementFields";
import { PlaceField } from "./PlaceField";
import { StartFields } from "./StartFields";
import { TagFields } from "./TagFields";
import { TripActions } from "./TripActions";
import { useTripForm } from "./useTripForm";
import { VehicleField } from "./VehicleField";

const TITLES: Record<TripFormParams["mode"], string> = {
  create: "Add trip",
  recorded: "Save trip",
  edit: "Edit trip",
  return: "Return trip",
};

export function TripFormScreen({
  navigation,
  route: { params },
}: ScreenProps<"TripForm">): ReactElement {
  const stores = useStores();
  const [{ draft, isIdleTimeTrimmed }] = useState(() => buildInitialTrip(stores, params));
  const { form, save, closeScreen, getCurrentDraft } = useTripForm(
    draft,
    params.mode === "recorded",
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasSeveralDrivers = useTripLog((log) => log.drivers.length > 1);
  const driverField = useController({ control: form.control, name: "driverId" }).field;

  const openMap = (): void => navigation.navigate("TripMap", { trip: getCurrentDraft() });

  return (
    <StackScreen
      title={TITLES[params.mode]}
      isModal
      footer={<ActionButton label="Save trip" isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormBody ref={scrollRef}>
        {draft.source === "gps" && <RoutePreview tripId={draft.id} onOpenMap={openMap} />}
        <PlaceField form={form} name="fromLabel" label="From" icon="circle-outline" />
        <PlaceField form={form} name="toLabel" label="To" icon="map-marker" />
        <MeasurementFields form={form} isIdleTimeTrimmed={isIdleTimeTrimmed} />
        <StartFields form={form} onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })} />
        <VehicleField form={form} />
        {hasSeveralDrivers && (
          <DriverField driverId={driverField.value} onChange={driverField.onChange} />
        )}
        <ConditionFields form={form} />
        <ManoeuvreFields form={form} />
        <TagFields form={form} />
        <FormTextField control={form.control} name="notes" label="Notes" multiline />
        {params.mode === "edit" && <TripActions trip={draft} onDeleted={closeScreen} />}
      </FormBody>
    </StackScreen>
  );
}
