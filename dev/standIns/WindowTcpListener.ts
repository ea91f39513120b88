import type { ListenOptions, TcpServer } from "@/services/tcpListener";
import { FakeTcpListener } from "@/test/fakes/tcpListener";

import { options } from "../options";

/** A pop-up window stands in for the computer's browser. Its requests go to the real server code. */
export class WindowTcpListener extends FakeTcpListener {
  override unavailablePorts = options.network === "noPorts" ? [8080, 0] : [];
  private popup: Window | null = null;

  override async listen(listenOptions: ListenOptions): Promise<TcpServer> {
    const server = await super.listen(listenOptions);
    if (!this.popup || this.popup.closed) {
      this.popup = window.open("", "_blank", "width=1100,height=800");
      // The caller accepts requests only after this promise has resolved.
      setTimeout(() => this.showResponse(this.sendRequest("GET")), 0);
    }
    return server;
  }

  private showResponse(response: string): void {
    if (!this.popup) return;
    const { document } = this.popup;
    document.open();
    document.write(response ? response.slice(response.indexOf("\r\n\r\n")) : "Connection refused.");
    document.close();
    document.addEventListener("submit", (event) => {
      event.preventDefault();
      const body = new URLSearchParams({ pin: document.querySelector("input")?.value ?? "" });
      this.showResponse(this.sendRequest("POST", body.toString()));
    });
  }
}
