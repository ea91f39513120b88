import type { ListenOptions, TcpListener, TcpServer } from "@/services/tcpListener";

const PREFERRED_PORT = 8080;
const ANY_FREE_PORT = 0;
const RETRY_DELAY_MS = 200;

export async function listenOnFreePort(
  tcpListener: TcpListener,
  options: Omit<ListenOptions, "port">,
): Promise<TcpServer> {
  const listenOnPort = (port: number): Promise<TcpServer> =>
    tcpListener.listen({ ...options, port });
  try {
    return await listenOnPort(PREFERRED_PORT);
  } catch {
    // Android closes a previous listener asynchronously, so the port may be about to become free.
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return listenOnPort(PREFERRED_PORT).catch(() => listenOnPort(ANY_FREE_PORT));
  }
}
