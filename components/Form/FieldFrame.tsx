import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type FieldFrameProps = {
  label: string;
  icon?: IconName;
  /** A picture to show in place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
};

/** The bordered box of a form field, with its label inside. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, icon, leading, trailing, isFocused, isInvalid, children } = props;
  const theme = useTheme();
  const validBorderColor = isFocused ? theme.primary : theme.border;
  const borderColor = isInvalid ? theme.danger : validBorderColor;
  return (
    <Row style={[styles.frame, { backgroundColor: theme.surface, borderColor }]}>
      {icon ? <Icon name={icon} color="primary" /> : leading}
      <View style={styles.content}>
        <AppText aria-hidden variant="caption" color={isInvalid ? "danger" : "textMuted"}>
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZE.field,
    gap: 10,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: { flex: 1, paddingVertical: SPACING.sm },
});
