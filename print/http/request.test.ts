import * as fc from "fast-check";

import { RequestParser } from "./request";

const HEAD = "POST /?a=1 HTTP/1.1\r\nHost: phone:8080\r\n";
const VALID_REQUEST = `${HEAD}content-length: 10\r\n\r\npin=123456`;

/** Returns the first result that is not "incomplete", as the server would act on it. */
function parseChunks(chunks) {
  const parser = new RequestParser();
  return chunks
    .map((chunk) => parser.parseChunk(chunk))
    .find((result) => result.status !== "incomplete");
}

function splitBytes(bytes, offsets) {
  const boundaries = [0, ...offsets.map((offset) => offset % (bytes.length + 1))].sort(
    (left, right) => left - right,
  );
  return boundaries.map((start, index) => bytes.subarray(start, boundaries[index + 1]));
}

test("parses a request that arrives one byte at a time", () => {
  const chunks = [...Buffer.from(VALID_REQUEST)].map((byte) => Uint8Array.of(byte));

  expect(parseChunks(chunks).request).toEqual({
    method: "POST",
    path: "/",
    host: "phone:8080",
    body: "pin=123456",
  });
});

test.each([
  ["a TLS handshake", "\x16\x03\x01", 400],
  ["a malformed request line", "GET /\r\nHost: phone\r\n\r\n", 400],
  ["a malformed header", `${HEAD}no colon\r\n\r\n`, 400],
  ["a missing Host", "GET / HTTP/1.1\r\n\r\n", 400],
  ["a negative length", `${HEAD}Content-Length: -1\r\n\r\n`, 400],
  ["two lengths", `${HEAD}Content-Length: 1\r\nContent-Length: 2\r\n\r\nab`, 400],
  ["a chunked body", `${HEAD}Transfer-Encoding: chunked\r\n\r\n`, 411],
  ["a body over 16 KB", `${HEAD}Content-Length: 16384\r\n\r\n`, 413],
  ["headers over 16 KB", `${HEAD}Cookie: ${"a".repeat(16_384)}\r\n\r\n`, 431],
])("refuses %s", (_, text, statusCode) => {
  expect(parseChunks([Buffer.from(text)])).toEqual({ status: "refused", statusCode });
});

test("the result for any bytes does not depend on where they are split", () => {
  const corruptedRequestArbitrary = fc
    .tuple(fc.nat(VALID_REQUEST.length), fc.uint8Array({ maxLength: 3 }))
    .map(([offset, bytes]) =>
      Buffer.concat([
        Buffer.from(VALID_REQUEST.slice(0, offset)),
        bytes,
        Buffer.from(VALID_REQUEST.slice(offset)),
      ]),
    );
  const bytesArbitrary = fc.oneof(fc.uint8Array({ size: "large" }), corruptedRequestArbitrary);
  const property = fc.property(bytesArbitrary, fc.array(fc.nat()), (bytes, offsets) => {
    expect(parseChunks(splitBytes(bytes, offsets))).toEqual(parseChunks([bytes]));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
