import type { ReactElement } from "react";

import { NoticeCard } from "@/components/NoticeCard";
import { useRecorder } from "@/context/StoresContext";

export function WriteErrorNotice(): ReactElement | null {
  const hasWriteError = useRecorder((state) => state.hasWriteError);
  if (!hasWriteError) return null;
  return (
    <NoticeCard
      icon="content-save-alert-outline"
      color="danger"
      title="This drive is not being saved"
      message="Free up some space. Nothing is lost as long as Kilopost keeps running."
    />
  );
}
