import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import { NoticeCard } from "@/components/NoticeCard";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { TaskProgressView } from "@/components/TaskProgressView";
import { useBackupStatus } from "@/hooks/useBackupStatus";
import { formatCount } from "@/utils/formatNumber";

import { useCreateBackup } from "./useCreateBackup";

// Android 11 and later do not allow the Download directory itself.
const DESTINATION_HINT = Platform.select({
  android: "Choose a folder such as Documents, then copy the file off this phone.",
  default: "Keep it somewhere private, away from this phone.",
});

export function BackupScreen({ navigation }: ScreenProps<"Backup">): ReactElement {
  const { label, isOverdue } = useBackupStatus();
  const { createBackup, progress, unreadableTrackCount } = useCreateBackup();

  const overview = (
    <>
      <EmptyState
        illustration={
          <IconIllustration
            icon={isOverdue ? "shield-alert-outline" : "shield-outline"}
            color={isOverdue ? "warning" : "primary"}
          />
        }
        title={label}
        message={
          isOverdue
            ? "It is time for a backup. If this phone is lost, your trips go with it."
            : "Your log lives only on this phone. A backup every month keeps it safe."
        }
      />
      {unreadableTrackCount > 0 && (
        <NoticeCard
          icon="map-marker-alert-outline"
          title={`${formatCount(unreadableTrackCount, "route")} could not be read`}
          message="The file contains every trip, and all the other routes."
        />
      )}
      <NoticeCard
        icon="content-save-outline"
        color="primary"
        title="Back up"
        message={`One file holds all trips, with their routes and the drivers’ photos. ${DESTINATION_HINT}`}
      >
        <ActionButton label="Create backup" onPress={createBackup} />
      </NoticeCard>
      <NoticeCard
        icon="backup-restore"
        color="primary"
        title="Restore"
        message="Replace what is on this phone with a backup, also one from another phone."
      >
        <ActionButton
          label="Restore from a backup"
          variant="outlined"
          onPress={() => navigation.navigate("Restore")}
        />
      </NoticeCard>
    </>
  );

  return (
    <StackScreen title="Backup and restore">
      <ScrollBody>{progress ? <TaskProgressView {...progress} /> : overview}</ScrollBody>
    </StackScreen>
  );
}
