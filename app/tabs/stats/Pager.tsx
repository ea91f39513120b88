import { type ReactElement, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Row } from "@/components/Row";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { PageChips } from "./PageChips";

type PagerProps = { pages: { title: string; content: ReactElement }[] };

/** Swipeable pages with chips and dots. Only the current page and its neighbours are rendered. */
export function Pager({ pages }: PagerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { width, height, onLayout } = useLayoutSize();
  const [currentIndex, setCurrentIndex] = useState(0);

  function selectPage(index: number): void {
    setCurrentIndex(index);
    scrollRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <>
      <PageChips
        titles={pages.map((page) => page.title)}
        currentIndex={currentIndex}
        onSelect={selectPage}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        style={styles.pages}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pages.map(({ title, content }, index) => (
          <View
            key={title}
            role="tabpanel"
            aria-label={title}
            aria-hidden={index !== currentIndex}
            style={{ width, height }}
          >
            <ScrollView
              tabIndex={index === currentIndex ? 0 : -1}
              contentContainerStyle={styles.page}
            >
              {Math.abs(index - currentIndex) <= 1 && content}
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <PageDots pageCount={pages.length} currentIndex={currentIndex} />
    </>
  );
}

function PageDots({
  pageCount,
  currentIndex,
}: {
  pageCount: number;
  currentIndex: number;
}): ReactElement {
  const theme = useTheme();
  const currentStyle = { width: 20, backgroundColor: theme.primary };
  return (
    <Row style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === currentIndex ? currentStyle : { backgroundColor: theme.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, marginTop: SPACING.sm },
  page: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  dots: { justifyContent: "center", gap: 6, paddingVertical: SPACING.md },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
