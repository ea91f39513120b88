import { EventEmitter } from "node:events";

import { createTcpListener } from "./createTcpListener";

const BYTES = Uint8Array.of(1);

async function openConnection() {
  const socket = Object.assign(new EventEmitter(), { end: jest.fn(), destroy: jest.fn() });
  const nativeServer = Object.assign(new EventEmitter(), {
    listen: jest.fn((_, onListening) => onListening()),
    address: () => ({ port: 50_000 }),
    close: jest.fn(),
  });
  const createServer = jest.fn(() => nativeServer);
  const options = { host: "192.168.1.24", port: 0, onConnection: jest.fn(), onError: jest.fn() };
  const server = await createTcpListener(async () => ({ createServer })).listen(options);
  createServer.mock.lastCall[0](socket);
  return { server, nativeServer, socket, connection: options.onConnection.mock.lastCall[0] };
}

test("binds only to the given host", async () => {
  const { nativeServer } = await openConnection();

  expect(nativeServer.listen.mock.lastCall[0]).toEqual({ host: "192.168.1.24", port: 0 });
});

test("reports the port that the system chose", async () => {
  expect((await openConnection()).server.port).toBe(50_000);
});

test("sends a response with a single end call", async () => {
  const { connection, socket } = await openConnection();

  connection.end(BYTES);
  connection.end(BYTES);

  expect(socket.end.mock.calls).toEqual([[BYTES]]);
});

test.each(["end", "close", "error"])(
  "does not write after the socket's %s event",
  async (event) => {
    const { connection, socket } = await openConnection();

    socket.emit(event);
    connection.end(BYTES);

    expect(socket.end).not.toHaveBeenCalled();
  },
);

test("closes the native server only once", async () => {
  const { server, nativeServer } = await openConnection();

  server.close();
  server.close();

  expect(nativeServer.close).toHaveBeenCalledTimes(1);
});

test("does not close a native server that an error has closed", async () => {
  const { server, nativeServer } = await openConnection();

  nativeServer.emit("error", new Error("Socket closed"));
  server.close();

  expect(nativeServer.close).not.toHaveBeenCalled();
});
