import { useRoute } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";

import { TitleBar } from "@/components/Screen/TitleBar";
import type { Driver } from "@/domain/schemas";
import { useActiveDriver } from "@/hooks/useActiveDriver";

import { DriverSelector } from "./DriverSelector";
import { FirstDriverForm } from "./FirstDriverForm";
import { RecordingBanner } from "./RecordingBanner";

export type TabContentProps = { driver: Driver };

type TabFrameProps = { Content: ComponentType<TabContentProps> };

/** Shows a tab's `Content` for the active driver, or the first-launch form while there is none. */
export function TabFrame({ Content }: TabFrameProps): ReactElement {
  const driver = useActiveDriver();
  const route = useRoute();
  if (!driver) return <FirstDriverForm />;

  return (
    <>
      <TitleBar title={route.name} leading={<DriverSelector driver={driver} />} />
      {route.name !== "Record" && <RecordingBanner />}
      <Content key={driver.id} driver={driver} />
    </>
  );
}
