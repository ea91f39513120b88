const MAX_REQUEST_BYTES = 16 * 1024;

export type HttpRequest = {
  method: string;
  /** The request target without its query. */
  path: string;
  host: string;
  body: string;
};

export type ParseResult =
  | { status: "incomplete" }
  | { status: "refused"; statusCode: 400 | 411 | 413 | 431 }
  | { status: "complete"; request: HttpRequest };

const HEAD_TERMINATOR = "\r\n\r\n";
const REQUEST_START = /^[A-Z]/;
const REQUEST_LINE = /^([A-Z]+) (\/[^\s?]*)(?:\?\S*)? HTTP\/1\.[01]$/;
const HEADER_LINE = /^[\w!#$%&'*+.^`|~-]+:[^\r\n]*$/;

const INCOMPLETE: ParseResult = { status: "incomplete" };
const MALFORMED: ParseResult = { status: "refused", statusCode: 400 };

/** Parses one HTTP/1 request from chunks that may be split at any byte. */
export class RequestParser {
  /** One character per byte, so that lengths are byte counts. */
  private text = "";

  parseChunk(bytes: Uint8Array): ParseResult {
    this.text += String.fromCharCode(...bytes.subarray(0, MAX_REQUEST_BYTES - this.text.length));
    return parseRequest(this.text);
  }
}

function parseRequest(text: string): ParseResult {
  // A browser that tries HTTPS first falls back to HTTP only after this refusal.
  if (text !== "" && !REQUEST_START.test(text)) return MALFORMED;
  const headLength = text.indexOf(HEAD_TERMINATOR);
  if (headLength === -1) {
    return text.length < MAX_REQUEST_BYTES ? INCOMPLETE : { status: "refused", statusCode: 431 };
  }

  const [requestLine, ...headerLines] = text.slice(0, headLength).split("\r\n");
  const requestMatch = REQUEST_LINE.exec(requestLine);
  if (!requestMatch || !headerLines.every((line) => HEADER_LINE.test(line))) return MALFORMED;

  const host = readHeader(headerLines, "host");
  const contentLength = readHeader(headerLines, "content-length") ?? "0";
  if (host === undefined || !/^\d+$/.test(contentLength)) return MALFORMED;
  if (readHeader(headerLines, "transfer-encoding")) return { status: "refused", statusCode: 411 };

  const bodyStart = headLength + HEAD_TERMINATOR.length;
  const bodyEnd = bodyStart + Number(contentLength);
  if (bodyEnd > MAX_REQUEST_BYTES) return { status: "refused", statusCode: 413 };
  if (bodyEnd > text.length) return INCOMPLETE;

  const [, method, path] = requestMatch;
  return {
    status: "complete",
    request: { method, path, host, body: text.slice(bodyStart, bodyEnd) },
  };
}

/** Joins repeated headers with commas, which makes a repeated Host or Content-Length invalid. */
function readHeader(headerLines: string[], lowercaseName: string): string | undefined {
  const prefix = `${lowercaseName}:`;
  const values = headerLines
    .filter((line) => line.toLowerCase().startsWith(prefix))
    .map((line) => line.slice(prefix.length).trim());
  return values.length > 0 ? values.join(",") : undefined;
}
