import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { IconTile } from "@/components/IconTile";
import { ListItem } from "@/components/ListItem";
import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { SwipeRow } from "@/components/SwipeRow";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import type { Tag } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { deleteTag } from "@/store/tags";
import { formatCount } from "@/utils/formatNumber";
import { showSuccessToast } from "@/utils/toast";

export function TagRow({ item: tag }: { item: Tag }): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmSheet();
  const tripCount = useTripLog(
    (log) => log.trips.filter((trip) => trip.tagIds.includes(tag.id)).length,
  );
  const usage = formatCount(tripCount, "trip");

  const confirmAndDelete = useAsyncAction(async () => {
    const message =
      tripCount > 0 ? `${usage} will stay in the log, without this tag.` : "No trip uses this tag.";
    if (
      !(await requestConfirmation({
        title: `Delete “${tag.name}”?`,
        message,
        confirmLabel: "Delete tag",
      }))
    )
      return;
    await deleteTag(stores, tag.id);
    showSuccessToast("Tag deleted");
  }, `The tag could not be deleted. ${STORAGE_ADVICE}`);

  return (
    <SwipeRow
      itemId={tag.id}
      menuTitle={tag.name}
      onEdit={() => navigation.navigate("TagForm", { tagId: tag.id })}
      onDelete={confirmAndDelete.run}
    >
      <ListItem leading={<IconTile icon="tag-outline" />} title={tag.name} subtitle={usage} />
    </SwipeRow>
  );
}
