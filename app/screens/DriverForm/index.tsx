import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { GoalFields, NameField } from "@/components/DriverForm/DriverFields";
import { PhotoField } from "@/components/DriverForm/PhotoField";
import { useDriverForm } from "@/components/DriverForm/useDriverForm";
import { useDiscardGuard } from "@/components/Form/useDiscardGuard";
import { FormBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";

export function DriverFormScreen({ route }: ScreenProps<"DriverForm">): ReactElement {
  const driver = useTripLog((log) => findById(log.drivers, route.params.driverId));
  const driverForm = useDriverForm(driver);
  const { form, hasChanges, save } = driverForm;
  const closeScreen = useDiscardGuard(hasChanges);

  return (
    <StackScreen
      title={driver ? "Edit driver" : "Add driver"}
      footer={
        <ActionButton
          label="Save driver"
          isBusy={save.isRunning}
          onPress={() => save.run(closeScreen)}
        />
      }
    >
      <FormBody>
        <PhotoField driverForm={driverForm} />
        <NameField form={form} />
        <GoalFields form={form} />
      </FormBody>
    </StackScreen>
  );
}
