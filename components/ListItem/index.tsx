import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { SIZE } from "@/constants/layout";
import type { ColorToken } from "@/constants/themes";

type ListItemProps = {
  leading?: ReactNode;
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  trailing?: ReactNode;
};

/** The content of a list row or notice: a picture, up to two texts and an accessory. */
export function ListItem(props: ListItemProps): ReactElement {
  const { leading, title, titleColor, subtitle, trailing } = props;
  return (
    <Row style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText weight={600} color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget },
  texts: { flex: 1, gap: 2 },
});
