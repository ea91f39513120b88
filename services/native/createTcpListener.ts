import type { TcpConnection, TcpListener } from "../tcpListener";

// The part of the socket API that react-native-tcp-socket and node:net have in common.

type Socket = {
  on(event: "data", listener: (data: string | Uint8Array) => void): unknown;
  once(event: "end" | "error" | "close", listener: () => void): unknown;
  end(bytes: Uint8Array): unknown;
  destroy(): unknown;
};

type Server = {
  on(event: "error", listener: (error: Error) => void): unknown;
  listen(options: { host: string; port: number }, onListening: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
};

type SocketModule = { createServer(onSocket: (socket: Socket) => void): Server };

/** Writing to a closed socket crashes Android, and its `destroyed` flag misses a close by the peer. */
function wrapSocket(socket: Socket): TcpConnection {
  let isWritable = true;
  for (const event of ["end", "error", "close"] as const) {
    socket.once(event, () => (isWritable = false));
  }
  return {
    // Data is a string only after setEncoding, which is never called.
    onData: (listener) => socket.on("data", (data) => typeof data !== "string" && listener(data)),
    onClose: (listener) => socket.once("close", listener),
    end(bytes) {
      // A separate write followed by end can truncate the data on Android.
      if (isWritable) socket.end(bytes);
      isWritable = false;
    },
    destroy() {
      isWritable = false;
      socket.destroy();
    },
  };
}

export function createTcpListener(loadModule: () => Promise<SocketModule>): TcpListener {
  return {
    async listen({ host, port, onConnection, onError }) {
      const server = (await loadModule()).createServer((socket) =>
        onConnection(wrapSocket(socket)),
      );
      // Closing a server twice crashes Android, and the library closes it itself on an error.
      let isOpen = false;
      function closeServer(): void {
        if (isOpen) server.close();
        isOpen = false;
      }

      await new Promise<void>((resolve, reject) => {
        server.on("error", (error) => {
          const wasOpen = isOpen;
          isOpen = false;
          if (wasOpen) onError();
          else reject(error);
        });
        server.listen({ host, port }, () => {
          isOpen = true;
          resolve();
        });
      });
      const address = server.address();
      return {
        port: address && typeof address === "object" ? address.port : port,
        close: closeServer,
      };
    },
  };
}
