/** After the connection has closed, `end` and `destroy` have no effect. */
export type TcpConnection = {
  onData(listener: (bytes: Uint8Array) => void): void;
  onClose(listener: () => void): void;
  /** Sends `bytes` and then closes the connection. */
  end(bytes: Uint8Array): void;
  destroy(): void;
};

export type TcpServer = {
  port: number;
  /** Stops accepting connections and leaves open ones open. It can be called repeatedly. */
  close(): void;
};

export type ListenOptions = {
  host: string;
  /** 0 selects any free port. */
  port: number;
  onConnection(connection: TcpConnection): void;
  /** Called if the server fails after it has started listening. */
  onError(): void;
};

export type TcpListener = {
  /** Rejects if the address cannot be bound. */
  listen(options: ListenOptions): Promise<TcpServer>;
};
