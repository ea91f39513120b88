import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/layout";

// Reanimated skips the animation if the system asks for reduced motion.
const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

export function FadeInView(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTERING_ANIMATION} {...props} />;
}
