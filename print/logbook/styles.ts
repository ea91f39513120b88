import { BRAND_THEME } from "../pages/document";

const { text, textMuted, primary, border, borderStrong } = BRAND_THEME;

/** Structure comes from rules and weights, which print in black and white without backgrounds. */
export function buildLogbookCss(orientation: "portrait" | "landscape"): string {
  return `
  @page { size: ${orientation}; margin: 12mm 11mm 15mm; color: ${textMuted};
    font: 7.5pt Inter, Arial, sans-serif;
    @bottom-left { content: "Practice driving logbook, kept with Kilopost"; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); } }
  nav { position: sticky; top: 0; display: flex; align-items: center; justify-content: space-between;
    padding: 10px 24px; border-bottom: 1px solid ${border}; background: white; }
  main { font-size: 8pt; }
  @media screen { main { width: ${orientation === "portrait" ? 210 : 297}mm; margin: 24px auto;
    padding: 12mm 11mm; border-radius: 8px; background: white; box-shadow: 0 2px 16px #0002; } }
  @media print { body { background: none; } nav { display: none; } }

  header { display: flex; align-items: center; gap: 5mm; }
  header hgroup { flex: 1; overflow-wrap: anywhere; }
  header p { color: ${primary}; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  header .brand { font-size: 11pt; }
  h1 { font-size: 19pt; line-height: 1.2; }
  .avatar { display: grid; width: 18mm; height: 18mm; border: 1.5pt solid ${primary};
    border-radius: 50%; object-fit: cover; place-items: center; color: ${primary};
    font-size: 17pt; font-weight: 700; }
  dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2mm 5mm; margin: 4mm 0;
    padding: 2.5mm 4mm; border: 0.5pt solid ${borderStrong}; border-radius: 2.5mm; }
  dd { font-size: 9.5pt; font-weight: 700; }
  dt, small { color: ${textMuted}; }
  small { display: block; font-size: 7.5pt; white-space: pre-line; }

  table { width: calc(100% - 1px); border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr, footer { break-inside: avoid; }
  th, td { padding: 1.5mm 1.3mm; text-align: left; vertical-align: top; }
  th { border-bottom: 1.2pt solid ${text}; font-size: 7.5pt; vertical-align: bottom; }
  td { border-bottom: 0.5pt solid ${borderStrong}; }
  td.fixed, td.number { white-space: nowrap; }
  td.text { overflow-wrap: anywhere; }
  .number { text-align: right; }
  .count { text-align: center; }
  th.count span { writing-mode: vertical-rl; rotate: 180deg; white-space: nowrap; }
  .total { break-before: avoid; }
  .total td { border-top: 1.2pt solid ${text}; border-bottom: 0; font-weight: 700; }

  .full .number + :is(.text, .words) { padding-left: 3.5mm; }

  .monthly { font-size: 10pt; }
  .monthly :is(th, td) { padding: 2.6mm 2mm; font-size: inherit; vertical-align: middle; }
  .bar { border-top: 3mm solid ${primary}; }

  .official { font-size: 7pt; }
  .official :is(th, td) { padding: 0.8mm; border: 0.5pt solid ${textMuted}; font-size: inherit; }
  .official td { height: 9mm; vertical-align: middle; }
  .official tr:has(mark) td { border-bottom: 1.8pt solid ${text}; }
  mark { display: block; padding: 0 0.6mm; border: 1pt solid; border-radius: 1mm; color: inherit;
    background: none; font-weight: 700; text-align: center; }
  .blanks { display: flex; align-items: end; gap: 8mm; margin: 4mm 0; }
  .blank { flex: 1; padding-top: 5mm; border-bottom: 0.5pt solid ${text}; color: ${textMuted}; }
  .stamp { width: 70mm; height: 30mm; padding: 2mm; border: 0.5pt solid ${text};
    border-radius: 2.5mm; color: ${textMuted}; }
`;
}
