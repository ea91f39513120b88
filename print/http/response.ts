import { PRINT_SCRIPT_HASH } from "../pages/printScript";

export const STATUS_TEXTS = {
  200: "OK",
  400: "Bad Request",
  403: "Forbidden",
  404: "Not Found",
  405: "Method Not Allowed",
  410: "Gone",
  411: "Length Required",
  413: "Content Too Large",
  421: "Misdirected Request",
  429: "Too Many Requests",
  431: "Request Header Fields Too Large",
};

export type StatusCode = keyof typeof STATUS_TEXTS;
export type HttpResponse = { statusCode: StatusCode; html: string };

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src data:",
  "style-src 'unsafe-inline'",
  `script-src '${PRINT_SCRIPT_HASH}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

export function serializeResponse({ statusCode, html }: HttpResponse): Uint8Array {
  const encoder = new TextEncoder();
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_TEXTS[statusCode]}`,
    "Content-Type: text/html; charset=utf-8",
    `Content-Length: ${encoder.encode(html).length}`,
    "Allow: GET, POST",
    "Cache-Control: no-store",
    "X-Content-Type-Options: nosniff",
    `Content-Security-Policy: ${CONTENT_SECURITY_POLICY}`,
    "Connection: close",
  ].join("\r\n");
  return encoder.encode(`${head}\r\n\r\n${html}`);
}
