// The pages that are served without a correct PIN. They contain no user data.

import { formatCount } from "@/utils/formatNumber";

import { BRAND, BRAND_THEME, renderDocument } from "./document";
import { html, type Markup } from "./markup";

const CSS = `
  body { display: grid; min-height: 100vh; padding: 16px; place-items: center;
    background: linear-gradient(135deg, ${BRAND_THEME.hero.join()}); }
  main { width: 100%; max-width: 420px; padding: 36px 32px; border-radius: 24px; background: white;
    text-align: center; }
  main, form { display: grid; gap: 16px; }
  .brand { justify-self: center; font-size: 22px; }
  h1 { font-size: 24px; }
  p, label { color: ${BRAND_THEME.textMuted}; }
  [role="alert"] { color: ${BRAND_THEME.danger}; font-weight: 600; }
  input { width: 100%; padding: 12px; border: 1px solid ${BRAND_THEME.borderStrong};
    border-radius: 12px; outline-color: ${BRAND_THEME.primary}; font: inherit; font-size: 32px;
    font-weight: 700; letter-spacing: 0.25em; text-align: center; }
`;

function renderCard(heading: string, content: Markup): string {
  return renderDocument(
    "Kilopost",
    CSS,
    html`<main>
      ${BRAND}
      <h1>${heading}</h1>
      ${content}
    </main>`,
  );
}

/** `remainingAttemptCount` is given after a wrong PIN. */
export function renderPinPage(remainingAttemptCount?: number): string {
  const error = remainingAttemptCount
    ? html`<p role="alert">Wrong PIN. ${formatCount(remainingAttemptCount, "attempt")} left.</p>`
    : "";
  return renderCard(
    "Print your logbook",
    html`<form method="post" action="/">
      <label for="pin">Enter the 6-digit PIN that your phone shows</label>
      <input id="pin" name="pin" inputmode="numeric" autocomplete="off" required autofocus />
      ${error}
      <button>Open logbook</button>
    </form>`,
  );
}

export function renderMessagePage(heading: string, message: string): string {
  return renderCard(heading, html`<p>${message}</p>`);
}
