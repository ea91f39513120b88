import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListItem } from "@/components/ListItem";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/layout";

export type Notice = { icon: IconName; title: string; message: string };

type NoticeCardProps = Notice & {
  color?: "primary" | "success" | "warning" | "danger";
  /** Buttons below the message. */
  children?: ReactNode;
};

export function NoticeCard(props: NoticeCardProps): ReactElement {
  const { icon, title, message, color = "warning", children } = props;
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite">
        <ListItem
          leading={<IconTile icon={icon} color={color} />}
          title={title}
          subtitle={message}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
