import { useAppNavigation } from "@/app/navigation/routes";
import { useChoiceSheet } from "@/components/Sheet/useChoiceSheet";
import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores } from "@/context/StoresContext";
import { MIN_DISTANCE_KM } from "@/domain/schemas";
import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  stopRecording,
} from "@/store/recorder/controls";
import { triggerLightHaptic } from "@/utils/haptics";

type RecordingControls = Record<"pause" | "resume" | "stop" | "confirmStop", AsyncAction>;

const STOP_ERROR_MESSAGE = `The recording could not be stopped. ${STORAGE_ADVICE}`;

export function useRecordingControls(): RecordingControls {
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmSheet();
  const requestChoice = useChoiceSheet();
  const openForm = (): void => navigation.navigate("TripForm", { mode: "recorded" });

  async function offerToDiscard(): Promise<void> {
    const choice = await requestChoice({
      title: "That was a very short drive",
      message: `Less than ${MIN_DISTANCE_KM} km was recorded.`,
      choices: [
        { value: "keep", label: "Keep it and enter the distance", icon: "pencil-outline" },
        {
          value: "discard",
          label: "Discard drive",
          icon: "trash-can-outline",
          isDestructive: true,
        },
      ],
    });
    if (choice === "keep") openForm();
    if (choice === "discard") await discardRecording(stores);
  }

  const pause = useAsyncAction(
    () => pauseRecording(stores),
    `The recording could not be paused. ${STORAGE_ADVICE}`,
  );

  const resume = useAsyncAction(
    () => resumeRecording(stores),
    "Recording could not resume. Check location and free space, then try again.",
  );

  const stop = useAsyncAction(async () => {
    triggerLightHaptic();
    const { distanceKm } = await stopRecording(stores);
    if (distanceKm < MIN_DISTANCE_KM) await offerToDiscard();
    else openForm();
  }, STOP_ERROR_MESSAGE);

  const confirmStop = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Stop recording?",
      message: "You can check the details before you save the trip.",
      confirmLabel: "Stop and review",
      confirmVariant: "primary",
      cancelLabel: "Keep recording",
    });
    if (isConfirmed) await stop.run();
  }, STOP_ERROR_MESSAGE);

  return { pause, resume, stop, confirmStop };
}
