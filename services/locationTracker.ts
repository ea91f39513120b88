import type { LocationFix } from "@/domain/track/fixRules";

export type LocationAccess =
  | "granted"
  /** Not granted, and the system can still show its prompt. */
  | "denied"
  /** Not granted, and only the system settings can change that. */
  | "blocked"
  | "approximate"
  | "servicesOff";

export type LocationTaskHandlers = {
  /** The task stays alive until the returned promise settles. Calls can overlap. */
  onFixes(fixes: LocationFix[]): Promise<void>;
  onError(): Promise<void>;
};

export type LocationTracker = {
  /** Must run while the entry module is evaluated: an event for an undefined task unregisters it. */
  defineTask(handlers: LocationTaskHandlers): void;
  getAccess(): Promise<LocationAccess>;
  /** Like `getAccess`, but shows the system prompts that are still possible. */
  requestAccess(): Promise<LocationAccess>;
  /** Starts or restarts the background task. The app must be in the foreground. */
  startTask(): Promise<void>;
  /** Has no effect if the task is not registered. */
  stopTask(): Promise<void>;
  /** Registration survives a process kill, so true does not imply that fixes are delivered. */
  isTaskRegistered(): Promise<boolean>;
};
