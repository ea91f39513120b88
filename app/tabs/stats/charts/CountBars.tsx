import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/layout";
import type { CategoryCount } from "@/domain/statistics";
import { formatCount } from "@/utils/formatNumber";

type CountBarsProps<Type extends string> = {
  counts: CategoryCount<Type>[];
  labels: Record<Type, string>;
  icons: Record<Type, IconName>;
  /** The singular of what is counted. */
  noun: string;
};

/** Horizontal bars, largest first. Each is relative to the largest count, not to their sum. */
export function CountBars<Type extends string>(props: CountBarsProps<Type>): ReactElement {
  const { counts, labels, icons, noun } = props;
  const sortedCounts = [...counts].sort((left, right) => right.count - left.count);
  const maxCount = sortedCounts[0].count || 1;

  return (
    <View style={styles.list}>
      {sortedCounts.map(({ type, count }) => (
        <Row key={type} accessible>
          <Icon name={icons[type]} color={count > 0 ? "primary" : "textMuted"} size={24} />
          <View style={styles.content}>
            <Row>
              <AppText variant="small" weight={500} style={styles.label}>
                {labels[type]}
              </AppText>
              <AppText
                variant="small"
                weight={count > 0 ? 600 : 400}
                color={count > 0 ? "text" : "textMuted"}
              >
                {count > 0 ? formatCount(count, noun) : "Not yet"}
              </AppText>
            </Row>
            <View aria-hidden>
              <ProgressBar label={labels[type]} percent={(count / maxCount) * 100} />
            </View>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  label: { flex: 1 },
});
