import { FakeServices } from "@/test/fakes";

import { PrintSession } from "./PrintSession";

beforeEach(() => jest.useFakeTimers());

function createSession(services = new FakeServices()) {
  const state = {};
  const session = new PrintSession(services, "Logbook", (next) => Object.assign(state, next));
  return { session, state, services, listener: services.tcpListener };
}

async function startSession() {
  const context = createSession();
  await context.session.bindAddress("192.168.1.24");
  return context;
}

function sendWrongPins(listener, count) {
  return Array.from({ length: count }, () => listener.sendRequest("POST", "pin=wrong"));
}

test.each([
  [[], { host: "192.168.1.24:8080" }],
  [[8080], { host: "192.168.1.24:49152" }],
  [[8080, 0], { endReason: "failed" }],
])("with the ports %j unavailable, the state is %j", async (ports, expected) => {
  const { session, state, listener } = createSession();
  listener.unavailablePorts = ports;

  await Promise.all([session.bindAddress("192.168.1.24"), jest.advanceTimersByTimeAsync(1000)]);

  expect(state).toMatchObject(expected);
});

test.each([
  "Cache-Control: no-store",
  "X-Content-Type-Options: nosniff",
  "Content-Security-Policy: default-src 'none'",
])("sends %s", async (header) => {
  const { listener } = await startSession();

  expect(listener.sendRequest("GET")).toContain(header);
});

test("each session has a new PIN", async () => {
  const first = await startSession();
  const second = createSession(first.services);

  await second.session.bindAddress("192.168.1.24");

  expect(second.state.pin).not.toBe(first.state.pin);
});

test("accepts the right PIN after four wrong ones", async () => {
  const { listener, state } = await startSession();
  sendWrongPins(listener, 4);

  expect(listener.sendRequest("POST", `pin=${state.pin}`)).toMatch(/Logbook$/);
});

test("answers the fifth wrong PIN and then stops listening", async () => {
  const { listener } = await startSession();

  const responses = sendWrongPins(listener, 6);

  expect(responses.slice(4)).toEqual([expect.stringContaining("Too many wrong PINs"), ""]);
});

test("stops listening after 15 minutes", async () => {
  const { listener } = await startSession();

  jest.advanceTimersByTime(15 * 60_000);

  expect(listener.servers.size).toBe(0);
});

test("refuses the right PIN after 15 minutes although no timer has run", async () => {
  const { listener, state, services } = await startSession();

  services.clock.timeMs += 15 * 60_000;

  expect(listener.sendRequest("POST", `pin=${state.pin}`)).toMatch(/^HTTP\/1.1 410/);
});

test("ending closes open connections", async () => {
  const { session, listener } = await startSession();
  const connection = listener.openConnection();

  session.end("stopped");

  expect(connection.isClosed).toBe(true);
});

test("ending while the listener starts closes it", async () => {
  const { session, listener } = createSession();
  const server = { port: 8080, close: jest.fn() };
  jest.spyOn(listener, "listen").mockImplementation(async () => {
    session.end("stopped");
    return server;
  });

  await session.bindAddress("192.168.1.24");

  expect(server.close).toHaveBeenCalledTimes(1);
});

test("a new address replaces the previous listener", async () => {
  const { session, listener } = await startSession();

  await session.bindAddress("192.168.1.99");

  expect([...listener.servers]).toMatchObject([{ host: "192.168.1.99" }]);
});

test("closes a connection whose request is incomplete after 10 s", async () => {
  const { listener } = await startSession();
  const connection = listener.openConnection();
  connection.sendText("GET / HT");

  jest.advanceTimersByTime(10_000);

  expect(connection.isClosed).toBe(true);
});

test("a seventeenth connection evicts only the oldest idle one", async () => {
  const { listener } = await startSession();

  const connections = Array.from({ length: 17 }, () => listener.openConnection());

  expect(connections.map((connection) => connection.isClosed)).toEqual([
    true,
    ...Array(16).fill(false),
  ]);
});
