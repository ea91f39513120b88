import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import { useStores } from "@/context/StoresContext";
import { getFirstName } from "@/domain/drivers";
import type { Driver } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { startRecording } from "@/store/recorder/controls";
import { triggerLightHaptic } from "@/utils/haptics";

import { NextBadgeCard } from "./NextBadgeCard";
import { StartButton } from "./StartButton";
import { useLocationProblem } from "./useLocationProblem";

export function IdleView({ driver }: { driver: Driver }): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const problem = useLocationProblem();
  const start = useAsyncAction(() => {
    triggerLightHaptic();
    return startRecording(stores, driver.id);
  }, "Recording could not start. Check location and free space, then try again.");

  const manualEntryButton = (
    <ActionButton
      label="Add a trip manually"
      icon="pencil-outline"
      variant="outlined"
      onPress={() => navigation.navigate("TripForm", { mode: "create" })}
    />
  );

  if (problem) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={problem.icon} color="warning" />}
        title={problem.title}
        message={problem.message}
      >
        <ActionButton label="Open settings" icon="cog-outline" onPress={problem.openSettings} />
        {manualEntryButton}
        <ActionButton
          label="Try again"
          variant="text"
          isBusy={start.isRunning}
          onPress={start.run}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <EmptyState
        illustration={<StartButton isBusy={start.isRunning} onPress={start.run} />}
        title={`Ready when you are, ${getFirstName(driver.name)}`}
        message={
          "Start, then lock the phone and put it away.\nRecording works without mobile data."
        }
      />
      <NextBadgeCard driver={driver} />
      {manualEntryButton}
    </>
  );
}
