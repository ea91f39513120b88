import { THEMES } from "@/constants/themes";

import { html, Markup } from "./markup";

/** The pages ignore the theme that is chosen in the app. */
export const BRAND_THEME = THEMES.lagoon;

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  body { color: ${BRAND_THEME.text}; background: ${BRAND_THEME.surfaceMuted};
    font: 16px/1.35 Inter, "Segoe UI", "Helvetica Neue", Arial, sans-serif; }
  button { padding: 14px 24px; border: 0; border-radius: 12px; font: inherit; font-weight: 600;
    color: white; background: linear-gradient(120deg, ${BRAND_THEME.gradient.join()}); cursor: pointer; }
  button:hover { filter: brightness(1.1); }
  .brand { display: inline-flex; align-items: center; gap: 0.5em; font-weight: 800; }
  .brand svg { height: 1.8em; }
`;

export const BRAND = html`<span class="brand">
  <svg viewBox="0 0 64 78" aria-hidden="true" fill="${BRAND_THEME.primary}">
    <path d="M5 72V27a27 27 0 0 1 54 0v45z" />
    <rect x="9" y="30" width="46" height="40" fill="white" />
    <rect y="70" width="64" height="8" rx="4" />
    <path d="M22 38h6v10l8-10h7l-9 11 10 13h-7l-7-9-2 2v7h-6z" />
  </svg>
  Kilopost
</span>`;

/** `css` is inserted unescaped, so it must not contain user text. */
export function renderDocument(title: string, css: string, body: Markup): string {
  const document = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Markup(`<style>${BASE_CSS}${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return document.html;
}
