import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";

import { PressableCard } from "@/components/Card";
import { CircleButton } from "@/components/CircleButton";
import { useChoiceSheet } from "@/components/Sheet/useChoiceSheet";
import { SIZE, SPACING } from "@/constants/layout";

import { type RowAction, SwipeActions } from "./SwipeActions";
import { useSwipeState } from "./useSwipeState";

type RowHandlers = { onEdit(): void; onDuplicate?(): void; onDelete(): void };

type SwipeRowProps = RowHandlers & {
  /** A change closes the row, because a list can recycle it for another item. */
  itemId: string;
  /** Adds a button that offers the actions in a sheet with this title. */
  menuTitle?: string;
  isHighlighted?: boolean;
  children: ReactNode;
};

/** A list card. A tap or a swipe to the right edits; a swipe to the left reveals the other actions. */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  const { itemId, menuTitle, isHighlighted, onEdit, children } = props;
  const requestChoice = useChoiceSheet();
  const { swipeableRef, isDisplaced, handleDragStart, handleClose, closeRow } =
    useSwipeState(itemId);
  const actions = listRowActions(props);
  const [editAction, ...revealedActions] = actions;

  function performAction(action: RowAction | undefined): void {
    closeRow();
    action?.onPress();
  }

  async function openMenu(title: string): Promise<void> {
    performAction(
      await requestChoice({
        title,
        choices: actions.map((action) => ({ ...action, value: action })),
      }),
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderLeftActions={() => (
        <SwipeActions
          side="left"
          actions={[editAction]}
          isVisible={isDisplaced}
          onSelect={performAction}
        />
      )}
      renderRightActions={() => (
        <SwipeActions
          side="right"
          actions={revealedActions}
          isVisible={isDisplaced}
          onSelect={performAction}
        />
      )}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableWillOpen={(direction) =>
        direction === SwipeDirection.RIGHT && performAction(editAction)
      }
      onSwipeableClose={handleClose}
    >
      <PressableCard
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        isHighlighted={isHighlighted}
        style={menuTitle !== undefined && styles.cardWithMenu}
        onAccessibilityAction={({ nativeEvent }) =>
          performAction(actions.find(({ label }) => label === nativeEvent.actionName))
        }
        // The end of a drag can also be reported as a press.
        onPress={() => !isDisplaced && onEdit()}
      >
        {children}
      </PressableCard>
      {menuTitle !== undefined && (
        <View style={styles.menu}>
          <CircleButton
            icon="dots-vertical"
            label={`Actions for ${menuTitle}`}
            color="textMuted"
            onPress={() => openMenu(menuTitle)}
          />
        </View>
      )}
    </Swipeable>
  );
}

function listRowActions({ onEdit, onDuplicate, onDelete }: RowHandlers): RowAction[] {
  const actions: RowAction[] = [{ label: "Edit", icon: "pencil-outline", onPress: onEdit }];
  if (onDuplicate) actions.push({ label: "Duplicate", icon: "content-copy", onPress: onDuplicate });
  actions.push({
    label: "Delete",
    icon: "trash-can-outline",
    isDestructive: true,
    onPress: onDelete,
  });
  return actions;
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  content: { marginHorizontal: SPACING.lg, justifyContent: "center" },
  cardWithMenu: { paddingRight: SIZE.touchTarget },
  menu: { position: "absolute", right: 0 },
});
