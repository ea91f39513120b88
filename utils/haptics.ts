import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function triggerLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
