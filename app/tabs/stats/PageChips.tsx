import { type ReactElement, useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";

type PageChipsProps = { titles: string[]; currentIndex: number; onSelect(index: number): void };

/** The width that stays visible before the current chip. */
const LEADING_WIDTH = 110;

export function PageChips({ titles, currentIndex, onSelect }: PageChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (chipOffsetsRef.current[currentIndex] ?? 0) - LEADING_WIDTH);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentIndex, isMotionReduced]);

  return (
    <ChipScroller ref={scrollRef} role="tablist">
      {titles.map((title, index) => (
        <Chip
          key={title}
          role="tab"
          label={title}
          isSelected={index === currentIndex}
          onLayout={(event) => (chipOffsetsRef.current[index] = event.nativeEvent.layout.x)}
          onPress={() => onSelect(index)}
        />
      ))}
    </ChipScroller>
  );
}
