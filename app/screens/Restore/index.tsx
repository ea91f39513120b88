import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { TaskProgressView } from "@/components/TaskProgressView";
import { describeTripTotals } from "@/domain/tripText";

import { BackupComparison } from "./BackupComparison";
import { type RestoreFlow, useRestoreFlow } from "./useRestoreFlow";

export function RestoreScreen(): ReactElement {
  const flow = useRestoreFlow();
  return (
    <StackScreen title="Restore" footer={flow.progress ? undefined : <MainAction {...flow} />}>
      <ScrollBody>
        {flow.progress ? <TaskProgressView {...flow.progress} /> : <StepContent {...flow} />}
      </ScrollBody>
    </StackScreen>
  );
}

function StepContent({ step, chooseFile }: RestoreFlow): ReactElement {
  switch (step.name) {
    case "start":
      return (
        <EmptyState
          illustration={<IconIllustration icon="backup-restore" />}
          title="Bring your log back"
          message="Choose a Kilopost backup file. You will see what is in it before anything changes."
        />
      );
    case "failed":
      return (
        <EmptyState
          illustration={<IconIllustration icon="file-alert-outline" color="danger" />}
          title="Nothing was changed"
          message={step.message}
        />
      );
    case "review":
      return (
        <>
          <BackupComparison backup={step.backup} />
          <ActionButton label="Choose another file" variant="text" onPress={chooseFile} />
        </>
      );
    case "done":
      return (
        <EmptyState
          illustration={<IconIllustration icon="check-bold" color="success" />}
          title="Your log is back"
          message={`Restored ${describeTripTotals(step.trips)}.`}
        />
      );
  }
}

function MainAction({ step, chooseFile, confirmAndRestore }: RestoreFlow): ReactElement {
  const navigation = useAppNavigation();
  if (step.name === "review") {
    return (
      <ActionButton label="Restore this backup" onPress={() => confirmAndRestore(step.backup)} />
    );
  }
  if (step.name === "done") {
    return (
      <ActionButton
        label="Go to trips"
        onPress={() => navigation.popTo("Tabs", { screen: "Trips" })}
      />
    );
  }
  return <ActionButton label="Choose a file" icon="folder-open-outline" onPress={chooseFile} />;
}
