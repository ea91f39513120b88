import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import { ProgressBar } from "@/components/ProgressBar";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import type { TaskProgress } from "@/hooks/useProgressTask";

export function TaskProgressView({ title, percent }: TaskProgress): ReactElement {
  useKeepScreenAwake();
  return (
    <EmptyState
      illustration={<IconIllustration icon="database-sync-outline" />}
      title={title}
      message="Keep Kilopost open until this has finished."
    >
      <ProgressBar label={title} percent={percent} />
      <AppText weight={600} color="primary" isCentered isTabular>
        {percent} %
      </AppText>
    </EmptyState>
  );
}
