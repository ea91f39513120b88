import { BRAND, renderDocument } from "../pages/document";
import { html } from "../pages/markup";
import { PRINT_SCRIPT } from "../pages/printScript";
import { renderFullTable } from "./fullTable";
import { renderHeader } from "./header";
import type { LogbookData } from "./logbookData";
import { renderMonthlySummary } from "./monthlySummary";
import { renderOfficialSheet } from "./officialSheet";
import { buildLogbookCss } from "./styles";

export const LOGBOOK_VARIANT_IDS = ["A", "B", "C"] as const;

export type LogbookVariantId = (typeof LOGBOOK_VARIANT_IDS)[number];

export const LOGBOOK_VARIANTS = {
  A: { title: "Full table", orientation: "portrait", renderContent: renderFullTable },
  B: { title: "Summary per month", orientation: "portrait", renderContent: renderMonthlySummary },
  C: {
    title: "Official-style sheet",
    orientation: "landscape",
    renderContent: renderOfficialSheet,
  },
} as const;

/** Returns a page that loads nothing, so that it still prints after the server has stopped. */
export function renderLogbook(variantId: LogbookVariantId, data: LogbookData): string {
  const { orientation, renderContent } = LOGBOOK_VARIANTS[variantId];
  return renderDocument(
    `Practice driving logbook, ${data.driver.name}`,
    buildLogbookCss(orientation),
    html`<nav>${BRAND}<button>Save as PDF / Print</button></nav>
      <main>${renderHeader(data)}${renderContent(data)}</main>
      ${PRINT_SCRIPT}`,
  );
}
