import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { type AvatarSubject, DriverAvatar } from "@/components/DriverAvatar";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type AvatarButtonProps = {
  driver: AvatarSubject;
  hasPhoto: boolean;
  /** Fits beside a form field, and has no visible label. */
  isCompact?: boolean;
  isBusy: boolean;
  onPress(): void;
};

const REGULAR_SIZES = { avatar: 132, badge: 42 };
const COMPACT_SIZES = { avatar: SIZE.field, badge: 26 };

export function AvatarButton(props: AvatarButtonProps): ReactElement {
  const { driver, hasPhoto, isCompact, isBusy, onPress } = props;
  const theme = useTheme();
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const label = hasPhoto ? "Change photo" : "Add photo";
  const showsAvatar = !isBusy && (hasPhoto || driver.name.trim() !== "");
  const circleStyle = {
    width: sizes.avatar,
    height: sizes.avatar,
    backgroundColor: theme.primarySoft,
  };
  const badgeStyle = {
    width: sizes.badge,
    height: sizes.badge,
    backgroundColor: theme.primary,
    borderColor: theme.background,
  };

  return (
    <PressableOpacity
      aria-label={label}
      aria-busy={isBusy}
      style={!isCompact && styles.regular}
      onPress={onPress}
    >
      <View style={[styles.circle, circleStyle]}>
        {isBusy && <ActivityIndicator aria-hidden color={theme.primary} />}
        {!isBusy && !showsAvatar && (
          <Icon name="camera-plus-outline" color="primary" size={sizes.avatar * 0.42} />
        )}
        {showsAvatar && (
          <>
            <DriverAvatar driver={driver} size={sizes.avatar} />
            <View style={[styles.circle, styles.badge, badgeStyle]}>
              <Icon name="camera" color="onPrimary" size={sizes.badge / 2} />
            </View>
          </>
        )}
      </View>
      {!isCompact && (
        <AppText variant="small" weight={600} color="primary">
          {isBusy ? "Preparing photo…" : label}
        </AppText>
      )}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  regular: {
    alignSelf: "center",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
  badge: { position: "absolute", right: -3, bottom: -3, borderWidth: 2.5 },
});
