import { handlePrintRequest } from "./handlePrintRequest";

const LOGBOOK_HTML = "<h1>Léa Martin</h1>";

function sendRequest(requestFields, contextFields = {}) {
  return handlePrintRequest(
    { method: "POST", path: "/", host: "phone:8080", body: "pin=012345", ...requestFields },
    {
      host: "phone:8080",
      pin: "012345",
      isExpired: false,
      wrongPinCount: 0,
      logbookHtml: LOGBOOK_HTML,
      ...contextFields,
    },
  );
}

test.each(["pin=012345", "pin=+012+345%20"])("serves the logbook for the body %s", (body) => {
  expect(sendRequest({ body })).toMatchObject({ statusCode: 200, html: LOGBOOK_HTML });
});

test.each([
  ["a GET", { method: "GET" }, {}, 200],
  ["a wrong PIN", { body: "pin=12345" }, {}, 403],
  ["a missing PIN", { body: "%" }, {}, 403],
  ["an unknown path", { path: "/favicon.ico" }, {}, 404],
  ["an unknown method", { method: "PUT" }, {}, 405],
  ["an expired session", {}, { isExpired: true }, 410],
  ["a foreign Host", { host: "other.example:8080" }, {}, 421],
  ["the fifth wrong PIN", { body: "pin=000000" }, { wrongPinCount: 4 }, 429],
  ["the right PIN after five wrong ones", {}, { wrongPinCount: 5 }, 429],
])("reveals nothing for %s", (_, requestFields, contextFields, statusCode) => {
  expect(sendRequest(requestFields, contextFields)).toMatchObject({
    statusCode,
    html: expect.not.stringContaining("Léa"),
  });
});
