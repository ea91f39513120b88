import type { ComponentType, ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import type { Notice } from "@/components/NoticeCard";
import { SPACING } from "@/constants/layout";

import { ScrollBody } from "./ScrollBody";
import { StackScreen } from "./StackScreen";

type CollectionScreenProps<Item> = {
  title: string;
  items: Item[];
  ItemRow: ComponentType<{ item: Item }>;
  emptyNotice: Notice;
  addLabel: string;
  onAdd(): void;
};

/** A screen with a list of swipe rows, its empty state and a button that adds an item. */
export function CollectionScreen<Item extends { id: string }>(
  props: CollectionScreenProps<Item>,
): ReactElement {
  const { title, items, ItemRow, emptyNotice, addLabel, onAdd } = props;
  return (
    <StackScreen
      title={title}
      footer={<ActionButton label={addLabel} icon="plus" onPress={onAdd} />}
    >
      {items.length > 0 ? (
        <FlatList
          data={items}
          renderItem={({ item }) => <ItemRow item={item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={<IconIllustration icon={emptyNotice.icon} />}
            title={emptyNotice.title}
            message={emptyNotice.message}
          />
        </ScrollBody>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.lg },
});
