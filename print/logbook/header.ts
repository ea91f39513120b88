import { SCHEME_LABELS } from "@/constants/labels";
import { sumDistanceKm } from "@/domain/distance";
import { getInitials } from "@/domain/drivers";
import { formatDate } from "@/utils/formatDate";
import { formatCompactKm, formatKm } from "@/utils/formatNumber";

import { BRAND } from "../pages/document";
import { html, type Markup } from "../pages/markup";
import type { LogbookData } from "./logbookData";

export function renderHeader({ driver, photoDataUri, trips, printedAt }: LogbookData): Markup {
  const avatar = photoDataUri
    ? html`<img class="avatar" alt="" src="${photoDataUri}" />`
    : html`<span class="avatar">${getInitials(driver.name)}</span>`;
  const facts = Object.entries({
    Scheme: SCHEME_LABELS[driver.scheme],
    Goal: formatCompactKm(driver.goalKm),
    Total: formatKm(sumDistanceKm(trips)),
    Period: `${formatDate(trips[0].startAt)} – ${formatDate(trips[trips.length - 1].startAt)}`,
    Printed: formatDate(printedAt),
  });

  return html`<header>
      ${avatar}
      <hgroup>
        <p>Practice driving logbook</p>
        <h1>${driver.name}</h1>
      </hgroup>
      ${BRAND}
    </header>
    <dl>
      ${facts.map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>`;
}
