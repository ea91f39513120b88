import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { DriverAvatar } from "@/components/DriverAvatar";
import { Icon } from "@/components/Icon";
import { ListItem } from "@/components/ListItem";
import { NoticeCard } from "@/components/NoticeCard";
import { ProgressRing } from "@/components/ProgressRing";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { AVATAR_SIZE } from "@/constants/layout";
import type { Driver } from "@/domain/schemas";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { LOGBOOK_VARIANTS, type LogbookVariantId } from "@/print/logbook/renderLogbook";
import { type PrintSessionState, SESSION_DURATION_MS } from "@/print/PrintSession";
import { formatTimer } from "@/utils/formatDuration";
import { formatCount } from "@/utils/formatNumber";

import { ConnectionSteps } from "./ConnectionSteps";
import { HOST_CHANGED_NOTICE, WIFI_LOST_NOTICE } from "./notices";

type ServingViewProps = { driver: Driver; variantId: LogbookVariantId; state: PrintSessionState };

export function ServingView({ driver, variantId, state }: ServingViewProps): ReactElement {
  const { host, pin, hasHostChanged } = state;
  const { trips } = useDriverProgress(driver);
  useKeepScreenAwake();

  return (
    <ScrollBody>
      <Card>
        <ListItem
          leading={<DriverAvatar driver={driver} size={AVATAR_SIZE.list} />}
          title={driver.name}
          subtitle={`${LOGBOOK_VARIANTS[variantId].title} · ${formatCount(trips.length, "trip")}`}
        />
      </Card>
      {host !== null && hasHostChanged && <NoticeCard {...HOST_CHANGED_NOTICE} />}
      {host === null ? (
        <NoticeCard {...WIFI_LOST_NOTICE} />
      ) : (
        <ConnectionSteps host={host} pin={pin} />
      )}
      <SessionStatus {...state} />
    </ScrollBody>
  );
}

function SessionStatus({ expiresAtMs, wasLogbookOpened }: PrintSessionState): ReactElement {
  const remainingMs = Math.max(0, expiresAtMs - useCurrentTimeMs(1000));
  const ring = (
    <ProgressRing
      percent={(remainingMs / SESSION_DURATION_MS) * 100}
      size={AVATAR_SIZE.list}
      strokeWidth={5}
    >
      <Icon name={wasLogbookOpened ? "check-bold" : "laptop"} color="primary" />
    </ProgressRing>
  );
  return (
    <Card accessible>
      <ListItem
        leading={ring}
        title={wasLogbookOpened ? "Opened on a computer" : "Waiting for your computer"}
        subtitle={`Ends in ${formatTimer(remainingMs)}. Keep this screen open.`}
      />
    </Card>
  );
}
