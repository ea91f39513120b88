import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import type { Notice } from "@/components/NoticeCard";
import { CollectionScreen } from "@/components/Screen/CollectionScreen";
import { useTripLog } from "@/context/StoresContext";

import { TagRow } from "./TagRow";

const EMPTY_NOTICE: Notice = {
  icon: "tag-outline",
  title: "No tags yet",
  message: "Tags such as “school” or “holiday” make trips easy to find.",
};

export function TagsScreen({ navigation }: ScreenProps<"Tags">): ReactElement {
  const tags = useTripLog((log) => log.tags);
  return (
    <CollectionScreen
      title="Tags"
      items={tags}
      ItemRow={TagRow}
      emptyNotice={EMPTY_NOTICE}
      addLabel="Add tag"
      onAdd={() => navigation.navigate("TagForm", {})}
    />
  );
}
