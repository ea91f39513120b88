import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

type LayoutSize = { width: number; height: number; onLayout(event: LayoutChangeEvent): void };

/** Measures the view that receives `onLayout`. The size is 0 × 0 before the first layout. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout. Ignoring it keeps the content mounted.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, onLayout };
}
