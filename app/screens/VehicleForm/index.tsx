import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { FormTextField } from "@/components/Form/FormTextField";
import { useDiscardGuard } from "@/components/Form/useDiscardGuard";
import { FormBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { STORAGE_ADVICE } from "@/constants/labels";
import { VEHICLE_SWATCHES } from "@/constants/palette";
import { useStores, useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import { vehicleFormSchema } from "@/domain/forms/vehicleForm";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { saveVehicle } from "@/store/vehicles";

import { ColourSwatches } from "./ColourSwatches";

export function VehicleFormScreen({ route }: ScreenProps<"VehicleForm">): ReactElement {
  const { vehicleId } = route.params;
  const stores = useStores();
  const vehicles = useTripLog((log) => log.vehicles);
  const [vehicle] = useState(findById(vehicles, vehicleId));
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: {
      name: vehicle?.name ?? "",
      plate: vehicle?.plate ?? "",
      colour: vehicle?.colour ?? VEHICLE_SWATCHES[vehicles.length % VEHICLE_SWATCHES.length].value,
    },
  });
  const colour = useController({ control, name: "colour" }).field;
  const closeScreen = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async (values) => {
      await saveVehicle(stores, { ...values, id: vehicleId });
      closeScreen();
    }),
    `The vehicle could not be saved. ${STORAGE_ADVICE}`,
  );

  return (
    <StackScreen
      title={vehicle ? "Edit vehicle" : "Add vehicle"}
      footer={<ActionButton label="Save vehicle" isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          hint="What you call it at home, such as “Blue hatch”."
          returnKeyType="next"
          onSubmitEditing={() => setFocus("plate")}
        />
        <FormTextField
          control={control}
          name="plate"
          label="Number plate (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ColourSwatches value={colour.value} onChange={colour.onChange} />
      </FormBody>
    </StackScreen>
  );
}
