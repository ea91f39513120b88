import { Image } from "expo-image";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ProgressRing } from "@/components/ProgressRing";
import { RADIUS } from "@/constants/layout";
import { AVATAR_COLORS, PHOTO_BACKGROUND_COLOR } from "@/constants/palette";
import { useServices } from "@/context/StoresContext";
import { getInitials } from "@/domain/drivers";
import type { Driver } from "@/domain/schemas";

export type AvatarSubject = Pick<Driver, "name" | "photoUri" | "avatarColorIndex"> & {
  /** The absolute URI of a photo that is not saved yet. It takes precedence over `photoUri`. */
  unsavedPhotoUri?: string;
};

type AvatarCircleProps = { driver: AvatarSubject; size: number };

type DriverAvatarProps = AvatarCircleProps & {
  /** Adds a progress ring around the circle of diameter `size`. */
  progressPercent?: number;
  isOnHero?: boolean;
};

const RING_WIDTH = 4;
const RING_GAP = 3;

export function DriverAvatar(props: DriverAvatarProps): ReactElement {
  const { driver, size, progressPercent, isOnHero } = props;
  const circle = <AvatarCircle driver={driver} size={size} />;
  if (progressPercent === undefined) return circle;

  const ringSize = size + 2 * (RING_WIDTH + RING_GAP);
  return (
    <ProgressRing
      percent={progressPercent}
      size={ringSize}
      strokeWidth={RING_WIDTH}
      isOnHero={isOnHero}
    >
      {circle}
    </ProgressRing>
  );
}

/** Shows the photo or, if there is none or it is missing or unreadable, the initials. */
function AvatarCircle({ driver, size }: AvatarCircleProps): ReactElement {
  const { photoUri, unsavedPhotoUri } = driver;
  const { photoStorage } = useServices();
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const uri = useMemo(
    () => unsavedPhotoUri ?? (photoUri ? photoStorage.resolveUri(photoUri) : null),
    [photoStorage, photoUri, unsavedPhotoUri],
  );
  const hasPhoto = uri !== null && uri !== unreadableUri;
  const initialsColor = AVATAR_COLORS[driver.avatarColorIndex % AVATAR_COLORS.length];
  const backgroundColor = hasPhoto ? PHOTO_BACKGROUND_COLOR : initialsColor;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {hasPhoto ? (
        <Image
          testID="driver-photo"
          accessibilityLabel=""
          source={{ uri }}
          // The default disk cache would keep a copy of a removed photo.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setUnreadableUri(uri)}
        />
      ) : (
        <Initials driver={driver} size={size} />
      )}
    </View>
  );
}

function Initials({ driver, size }: AvatarCircleProps): ReactElement {
  const initials = getInitials(driver.name);
  if (!initials) return <Icon name="account" color="onHero" size={size * 0.6} />;
  return (
    <AppText allowFontScaling={false} fontSize={size * 0.38} weight={700} color="onHero">
      {initials}
    </AppText>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    overflow: "hidden",
  },
});
