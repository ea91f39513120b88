import { type ReactElement, useMemo, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/Form/ChipGroup";
import { DateTimeField } from "@/components/Form/DateTimeField";
import { DriverField } from "@/components/Form/DriverField";
import { NoticeCard } from "@/components/NoticeCard";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { Section } from "@/components/Section";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import {
  type DateRange,
  filterTripsByRange,
  isRangeReversed,
  RANGE_PRESETS,
  type RangePreset,
  resolveRangePreset,
} from "@/domain/export/dateRange";
import type { Trip } from "@/domain/schemas";
import { filterTripsByDriver } from "@/domain/trips";
import { describeTripTotals } from "@/domain/tripText";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { exportCsv } from "@/store/exportCsv";
import { getCurrentDate } from "@/store/state";

export function ExportScreen(): ReactElement {
  const stores = useStores();
  const allTrips = useTripLog((log) => log.trips);
  const [driverId, setDriverId] = useState(useTripLog((log) => log.settings.activeDriverId));
  const [period, setPeriod] = useState<RangePreset | DateRange>("All time");

  const { range, trips } = useMemo(() => {
    const driverTrips = driverId === null ? allTrips : filterTripsByDriver(allTrips, driverId);
    const range =
      typeof period === "string"
        ? resolveRangePreset(period, driverTrips, getCurrentDate(stores))
        : period;
    return { range, trips: filterTripsByRange(driverTrips, range) };
  }, [stores, allTrips, driverId, period]);

  const share = useAsyncAction(
    () => exportCsv(stores, trips),
    `The spreadsheet could not be created. ${STORAGE_ADVICE}`,
  );

  return (
    <StackScreen
      title="Export"
      footer={
        <ActionButton
          label="Share spreadsheet"
          icon="export-variant"
          isDisabled={trips.length === 0}
          isBusy={share.isRunning}
          onPress={share.run}
        />
      }
    >
      <ScrollBody>
        <DriverField driverId={driverId} allowsAllDrivers onChange={setDriverId} />
        <Section title="Period">
          <ChipGroup>
            {RANGE_PRESETS.map((preset) => (
              <Chip
                key={preset}
                role="radio"
                label={preset}
                isSelected={preset === period}
                onPress={() => setPeriod(preset)}
              />
            ))}
          </ChipGroup>

          <DateTimeField
            label="First day"
            mode="date"
            value={range.start}
            onChange={(start) => setPeriod({ ...range, start })}
          />
          <DateTimeField
            label="Last day"
            mode="date"
            value={range.end}
            isInvalid={isRangeReversed(range)}
            onChange={(end) => setPeriod({ ...range, end })}
          />
        </Section>
        <Section title="In the file">
          <ExportSummary trips={trips} range={range} />
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}

function ExportSummary({ trips, range }: { trips: Trip[]; range: DateRange }): ReactElement {
  if (isRangeReversed(range)) {
    return (
      <NoticeCard
        icon="calendar-alert"
        color="danger"
        title="The last day is before the first"
        message="Change one of the two dates."
      />
    );
  }
  if (trips.length === 0) {
    return (
      <NoticeCard
        icon="table-off"
        title="No trips to export"
        message="There are none in this period. Choose a longer one, or another driver."
      />
    );
  }
  return (
    <NoticeCard
      icon="table-large"
      color="primary"
      title={describeTripTotals(trips)}
      message="A CSV file with one row per trip, for Excel, Numbers or LibreOffice."
    />
  );
}
