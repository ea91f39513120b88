import type { HttpRequest } from "./http/request";
import { type HttpResponse, STATUS_TEXTS, type StatusCode } from "./http/response";
import { renderMessagePage, renderPinPage } from "./pages/accessPages";

export const MAX_WRONG_PIN_COUNT = 5;

type PrintContext = {
  /** The address and port that the phone shows, or null while it shows none. */
  host: string | null;
  pin: string;
  isExpired: boolean;
  wrongPinCount: number;
  logbookHtml: string;
};

type PrintResponse = HttpResponse & {
  /** Present if the request contained a PIN attempt. */
  isPinCorrect?: boolean;
};

const RESTART_ADVICE = "Press Start in Kilopost on your phone to get a new PIN.";

export function createRefusal(statusCode: StatusCode): HttpResponse {
  const advice = "Open the address exactly as your phone shows it.";
  return { statusCode, html: renderMessagePage(STATUS_TEXTS[statusCode], advice) };
}

export function handlePrintRequest(request: HttpRequest, context: PrintContext): PrintResponse {
  // Another Host means that a web page reached the phone through its own domain name.
  if (request.host !== context.host) return createRefusal(421);
  if (context.isExpired) {
    return { statusCode: 410, html: renderMessagePage("The time is up", RESTART_ADVICE) };
  }
  if (context.wrongPinCount >= MAX_WRONG_PIN_COUNT) return createLockoutResponse();
  if (request.method !== "GET" && request.method !== "POST") return createRefusal(405);
  if (request.path !== "/") return createRefusal(404);
  if (request.method === "GET") return { statusCode: 200, html: renderPinPage() };
  return checkPin(request.body, context);
}

function checkPin(formBody: string, context: PrintContext): PrintResponse {
  const pin = new URLSearchParams(formBody).get("pin")?.replace(/\s/g, "");
  if (pin === context.pin)
    return { statusCode: 200, html: context.logbookHtml, isPinCorrect: true };

  const remainingCount = MAX_WRONG_PIN_COUNT - context.wrongPinCount - 1;
  if (remainingCount === 0) return { ...createLockoutResponse(), isPinCorrect: false };
  return { statusCode: 403, html: renderPinPage(remainingCount), isPinCorrect: false };
}

function createLockoutResponse(): HttpResponse {
  return { statusCode: 429, html: renderMessagePage("Too many wrong PINs", RESTART_ADVICE) };
}
