import { AccessibilityInfo, Keyboard } from "react-native";
import { Toast } from "toastify-react-native";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: "success", text1: message, visibilityTime: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  // An open keyboard would cover the toast.
  Keyboard.dismiss();
  Toast.show({ type: "error", text1: message, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
