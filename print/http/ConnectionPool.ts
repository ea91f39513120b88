import type { TcpConnection } from "@/services/tcpListener";

import { type ParseResult, RequestParser } from "./request";
import { type HttpResponse, serializeResponse } from "./response";

export type ReceivedRequest = Exclude<ParseResult, { status: "incomplete" }>;

export type Reply = {
  response: HttpResponse;
  /** Called once the connection has closed after the response. */
  onSent?(): void;
};

const MAX_CONNECTION_COUNT = 16;
const IDLE_TIMEOUT_MS = 10_000;
/** Extends the timeout for a large response on a slow network. */
const MIN_SEND_BYTES_PER_MS = 20;

/** Answers one request per connection, and limits the number and lifetime of connections. */
export class ConnectionPool {
  /** In the order of acceptance. */
  private readonly timers = new Map<TcpConnection, ReturnType<typeof setTimeout>>();
  private readonly respondingConnections = new WeakSet<TcpConnection>();

  constructor(private readonly createReply: (received: ReceivedRequest) => Reply) {}

  acceptConnection(connection: TcpConnection): void {
    const parser = new RequestParser();
    let reply: Reply | undefined;
    connection.onClose(() => {
      this.releaseConnection(connection);
      reply?.onSent?.();
    });
    connection.onData((bytes) => {
      if (reply || !this.timers.has(connection)) return;
      const result = parser.parseChunk(bytes);
      if (result.status === "incomplete") return;
      reply = this.createReply(result);
      this.sendResponse(connection, reply.response);
    });
    this.restartTimer(connection, IDLE_TIMEOUT_MS);
    if (this.timers.size > MAX_CONNECTION_COUNT) this.destroyOldestIdleConnection();
  }

  destroyAllConnections(): void {
    [...this.timers.keys()].forEach((connection) => this.destroyConnection(connection));
  }

  private sendResponse(connection: TcpConnection, response: HttpResponse): void {
    const bytes = serializeResponse(response);
    this.respondingConnections.add(connection);
    this.restartTimer(connection, IDLE_TIMEOUT_MS + bytes.length / MIN_SEND_BYTES_PER_MS);
    connection.end(bytes);
  }

  /** Refusing the newest instead would let a browser's spare connections block its request. */
  private destroyOldestIdleConnection(): void {
    const idleConnection = [...this.timers.keys()].find(
      (connection) => !this.respondingConnections.has(connection),
    );
    if (idleConnection) this.destroyConnection(idleConnection);
  }

  private restartTimer(connection: TcpConnection, timeoutMs: number): void {
    clearTimeout(this.timers.get(connection));
    const timer = setTimeout(() => this.destroyConnection(connection), timeoutMs);
    this.timers.set(connection, timer);
  }

  private destroyConnection(connection: TcpConnection): void {
    this.releaseConnection(connection);
    connection.destroy();
  }

  private releaseConnection(connection: TcpConnection): void {
    clearTimeout(this.timers.get(connection));
    this.timers.delete(connection);
  }
}
