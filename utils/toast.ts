import { AccessibilityInfo, Keyboard } from "react-native";
import { Toast } from "toastify-react-native";

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

function displayToast(
  type: "success" | "error" | "info",
  message: string,
  durationMs: number,
): void {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  displayToast("success", message, SUCCESS_DURATION_MS);
}

export function showErrorToast(message: string): void {
  // An open keyboard would cover the toast.
  Keyboard.dismiss();
  displayToast("error", message, ERROR_DURATION_MS);
}

export function showUndoToast(message: string, durationMs: number): void {
  displayToast("info", message, durationMs);
}
