import type { ListenOptions, TcpConnection, TcpListener, TcpServer } from "@/services/tcpListener";

const EPHEMERAL_PORT = 49_152;

class FakeConnection implements TcpConnection {
  responseText = "";
  isClosed = false;
  private dataListener?: (bytes: Uint8Array) => void;
  private closeListener?: () => void;

  onData(listener: (bytes: Uint8Array) => void): void {
    this.dataListener = listener;
  }

  onClose(listener: () => void): void {
    this.closeListener = listener;
  }

  end(bytes: Uint8Array): void {
    if (!this.isClosed) this.responseText = new TextDecoder().decode(bytes);
    this.destroy();
  }

  destroy(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closeListener?.();
  }

  /** Sends `text` from the client, and returns the response so far. */
  sendText(text: string): string {
    this.dataListener?.(new TextEncoder().encode(text));
    return this.responseText;
  }
}

export class FakeTcpListener implements TcpListener {
  readonly servers = new Set<ListenOptions>();
  unavailablePorts: number[] = [];

  async listen(options: ListenOptions): Promise<TcpServer> {
    if (this.unavailablePorts.includes(options.port))
      throw new Error(`Address in use: port=${options.port}`);
    const server = { ...options, port: options.port || EPHEMERAL_PORT };
    this.servers.add(server);
    return { port: server.port, close: () => this.servers.delete(server) };
  }

  openConnection(): FakeConnection {
    const [server] = this.servers;
    const connection = new FakeConnection();
    if (server) server.onConnection(connection);
    else connection.destroy();
    return connection;
  }

  /** Requests "/" as a browser would, and returns the response, or "" if nothing is listening. */
  sendRequest(method: "GET" | "POST", body = ""): string {
    const [server] = this.servers;
    const head = `${method} / HTTP/1.1\r\nHost: ${server?.host}:${server?.port}`;
    return this.openConnection().sendText(
      `${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
}
