import { Mutex } from "async-mutex";
import { millisecondsInMinute } from "date-fns/constants";

import type { Services } from "@/services";
import type { ListenOptions, TcpServer } from "@/services/tcpListener";

import { createRefusal, handlePrintRequest, MAX_WRONG_PIN_COUNT } from "./handlePrintRequest";
import { ConnectionPool, type ReceivedRequest, type Reply } from "./http/ConnectionPool";
import { listenOnFreePort } from "./listenOnFreePort";
import { generatePin } from "./pin";

export const SESSION_DURATION_MS = 15 * millisecondsInMinute;

export type EndReason = "stopped" | "expired" | "locked" | "failed";

export type PrintSessionState = {
  pin: string;
  expiresAtMs: number;
  /** The address and port, or null while the session is not listening. */
  host: string | null;
  hasHostChanged: boolean;
  wasLogbookOpened: boolean;
  endReason: EndReason | null;
};

type SessionServices = Pick<Services, "clock" | "randomGenerator" | "tcpListener">;

/** Serves one logbook under one PIN. It listens after `bindAddress`, and cannot be restarted. */
export class PrintSession {
  private state: PrintSessionState;
  private server: TcpServer | null = null;
  private firstHost?: string;
  private wrongPinCount = 0;
  private readonly connections = new ConnectionPool((received) => this.createReply(received));
  private readonly bindMutex = new Mutex();
  private readonly expiryTimer = setTimeout(() => this.end("expired"), SESSION_DURATION_MS);

  constructor(
    private readonly services: SessionServices,
    private readonly logbookHtml: string,
    private readonly onChange: (state: PrintSessionState) => void,
  ) {
    this.state = {
      pin: generatePin(services.randomGenerator),
      expiresAtMs: services.clock.getTimeMs() + SESSION_DURATION_MS,
      host: null,
      hasHostChanged: false,
      wasLogbookOpened: false,
      endReason: null,
    };
  }

  /** Replaces the listener with one on `ipAddress`. Null only closes it, until the next call. */
  bindAddress(ipAddress: string | null): Promise<void> {
    return this.bindMutex.runExclusive(async () => {
      // Timers do not run while the app is suspended.
      if (this.isExpired()) this.end("expired");
      if (this.state.endReason) return;
      this.closeSockets();
      if (ipAddress === null) return this.updateState({ host: null });
      await this.openServer(ipAddress).catch(() => this.end("failed"));
    });
  }

  /** Closes the listener and every connection. Only the first call has an effect. */
  end(endReason: EndReason): void {
    if (this.state.endReason) return;
    this.updateState({ host: null, endReason });
    clearTimeout(this.expiryTimer);
    this.closeSockets();
  }

  private async openServer(ipAddress: string): Promise<void> {
    const options: Omit<ListenOptions, "port"> = {
      host: ipAddress,
      onConnection: (connection) =>
        this.state.endReason ? connection.destroy() : this.connections.acceptConnection(connection),
      onError: () => this.end("failed"),
    };
    this.server = await listenOnFreePort(this.services.tcpListener, options);
    // The session can end while the listener is starting.
    if (this.state.endReason) return this.closeSockets();

    const host = `${ipAddress}:${this.server.port}`;
    this.firstHost ??= host;
    this.updateState({ host, hasHostChanged: host !== this.firstHost });
  }

  private createReply(received: ReceivedRequest): Reply {
    if (received.status === "refused") return { response: createRefusal(received.statusCode) };
    const isExpired = this.isExpired();
    const response = handlePrintRequest(received.request, {
      host: this.state.host,
      pin: this.state.pin,
      isExpired,
      wrongPinCount: this.wrongPinCount,
      logbookHtml: this.logbookHtml,
    });
    if (response.isPinCorrect === true) this.updateState({ wasLogbookOpened: true });
    if (response.isPinCorrect === false) this.wrongPinCount += 1;

    if (isExpired) return { response, onSent: () => this.end("expired") };
    if (this.wrongPinCount >= MAX_WRONG_PIN_COUNT)
      return { response, onSent: () => this.end("locked") };
    return { response };
  }

  private isExpired(): boolean {
    return this.services.clock.getTimeMs() >= this.state.expiresAtMs;
  }

  private closeSockets(): void {
    this.server?.close();
    this.server = null;
    this.connections.destroyAllConnections();
  }

  private updateState(change: Partial<PrintSessionState>): void {
    this.state = { ...this.state, ...change };
    this.onChange(this.state);
  }
}
