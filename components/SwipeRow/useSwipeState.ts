import { type RefObject, useEffect, useRef, useState } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

type SwipeState = {
  swipeableRef: RefObject<SwipeableMethods | null>;
  /** True from the start of a drag until the row has closed again. */
  isDisplaced: boolean;
  handleDragStart(): void;
  handleClose(): void;
  closeRow(): void;
};

/** The displaced rows of all lists. Starting a drag closes the others. */
const displacedRows = new Set<SwipeState["swipeableRef"]>();

export function useSwipeState(itemId: string): SwipeState {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [displacedItemId, setDisplacedItemId] = useState<string | null>(null);
  const isDisplaced = displacedItemId === itemId;

  useEffect(() => {
    if (!isDisplaced) return;
    const swipeable = swipeableRef.current;
    displacedRows.forEach((otherRef) => otherRef.current?.close());
    displacedRows.add(swipeableRef);
    // The cleanup also runs when an open row is recycled for another item.
    return () => {
      displacedRows.delete(swipeableRef);
      swipeable?.reset();
      setDisplacedItemId(null);
    };
  }, [isDisplaced]);

  return {
    swipeableRef,
    isDisplaced,
    handleDragStart: () => setDisplacedItemId(itemId),
    handleClose: () => setDisplacedItemId(null),
    closeRow: () => isDisplaced && swipeableRef.current?.close(),
  };
}
