import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RADIUS } from "@/constants/layout";
import { AVATAR_COLORS } from "@/constants/palette";
import { getInitials } from "@/domain/drivers";
import type { Driver } from "@/domain/schemas";

type DriverAvatarProps = { driver: Driver; size: number };

export function DriverAvatar({ driver, size }: DriverAvatarProps): ReactElement {
  const initials = getInitials(driver.name);
  const backgroundColor = AVATAR_COLORS[driver.avatarColorIndex % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <AppText allowFontScaling={false} fontSize={size * 0.38} weight={700} color="onHero">
          {initials}
        </AppText>
      ) : (
        <Icon name="account" color="onHero" size={size * 0.6} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
});
