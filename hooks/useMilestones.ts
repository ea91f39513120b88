import { useTripLog } from "@/context/StoresContext";
import { listMilestones, type Milestone } from "@/domain/badges";
import type { Driver } from "@/domain/schemas";

import { useDriverProgress } from "./useDriverProgress";

/** The milestones are in ascending order, so the first `earnedCount` are the earned ones. */
export function useMilestones(driver: Driver): { milestones: Milestone[]; earnedCount: number } {
  const badges = useTripLog((log) => log.badges);
  const { totalKm } = useDriverProgress(driver);
  const milestones = listMilestones(driver, totalKm, badges);
  return { milestones, earnedCount: milestones.filter(({ earnedAt }) => earnedAt).length };
}
