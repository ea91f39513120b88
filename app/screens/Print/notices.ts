import type { Notice } from "@/components/NoticeCard";
import type { EndReason } from "@/print/PrintSession";

export const NO_WIFI_NOTICE: Notice = {
  icon: "wifi-off",
  title: "Connect phone and computer to the same Wi-Fi",
  message: "It does not need internet access.",
};

export const WIFI_LOST_NOTICE: Notice = {
  icon: "wifi-off",
  title: "Wi-Fi was lost",
  message: "Reconnect this phone, and printing carries on with the same PIN.",
};

export const HOST_CHANGED_NOTICE: Notice = {
  icon: "swap-horizontal",
  title: "The address has changed",
  message: "Open the new address on your computer. The PIN is the same.",
};

export const NO_TRIPS_NOTICE: Notice = {
  icon: "road-variant",
  title: "No trips to print",
  message: "Record or add a trip for this driver first.",
};

export const END_NOTICES: Record<EndReason, Notice | null> = {
  stopped: null,
  expired: {
    icon: "timer-sand-complete",
    title: "The time is up",
    message: "Printing ends by itself after 15 minutes. Start again for a new PIN.",
  },
  locked: {
    icon: "lock-alert-outline",
    title: "Too many wrong PINs",
    message: "Printing was stopped to protect your logbook. Start again for a new PIN.",
  },
  failed: {
    icon: "printer-alert",
    title: "Printing could not start",
    message: "Check your Wi-Fi, switch off any VPN, and start again.",
  },
};
