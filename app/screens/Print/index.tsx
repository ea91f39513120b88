import { type ReactElement, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { DriverField } from "@/components/Form/DriverField";
import { NoticeCard } from "@/components/NoticeCard";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { useStores, useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import type { Driver } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import type { LogbookVariantId } from "@/print/logbook/renderLogbook";
import { renderDriverLogbook } from "@/store/logbook";

import { END_NOTICES, NO_TRIPS_NOTICE, NO_WIFI_NOTICE } from "./notices";
import { ServingView } from "./ServingView";
import { usePrintSession } from "./usePrintSession";
import { VariantPicker } from "./VariantPicker";

type DriverPrintViewProps = { driver: Driver; onChangeDriver(driverId: string | null): void };

const TITLE = "Print logbook";

export function PrintScreen(): ReactElement | null {
  const [driverId, setDriverId] = useState(useTripLog((log) => log.settings.activeDriverId));
  const driver = useTripLog((log) => findById(log.drivers, driverId));
  return driver ? <DriverPrintView driver={driver} onChangeDriver={setDriverId} /> : null;
}

function DriverPrintView({ driver, onChangeDriver }: DriverPrintViewProps): ReactElement {
  const stores = useStores();
  const hasTrips = useDriverProgress(driver).trips.length > 0;
  const [variantId, setVariantId] = useState<LogbookVariantId>("A");
  const { wifiAddress, state, isStarting, startSession, stopSession } = usePrintSession();
  const start = useAsyncAction(
    async () => startSession(await renderDriverLogbook(stores, driver, variantId)),
    "The logbook could not be prepared. Try again.",
  );

  if (state && !state.endReason) {
    return (
      <StackScreen
        title={TITLE}
        footer={<ActionButton label="Stop" icon="stop" variant="outlined" onPress={stopSession} />}
      >
        <ServingView driver={driver} variantId={variantId} state={state} />
      </StackScreen>
    );
  }

  const isBusy = start.isRunning || isStarting;
  const endNotice = state?.endReason && END_NOTICES[state.endReason];
  const startButton = (
    <ActionButton
      label={isBusy ? "Starting…" : "Start"}
      icon="printer-outline"
      isBusy={isBusy}
      isDisabled={isBusy || !hasTrips || !wifiAddress}
      onPress={start.run}
    />
  );
  return (
    <StackScreen title={TITLE} footer={startButton}>
      <ScrollBody>
        {endNotice && <NoticeCard {...endNotice} />}
        {wifiAddress === null && <NoticeCard {...NO_WIFI_NOTICE} />}
        <DriverField driverId={driver.id} onChange={onChangeDriver} />
        {!hasTrips && <NoticeCard {...NO_TRIPS_NOTICE} />}
        <VariantPicker value={variantId} onChange={setVariantId} />
      </ScrollBody>
    </StackScreen>
  );
}
