import { NativeModules } from "react-native";

import { createTcpListener } from "./createTcpListener";

// The library is a legacy native module. Importing it on first use confines a failure to printing.
export const tcpListener = createTcpListener(async () => {
  // Without its native part the library throws on import, which Metro treats as a fatal error.
  if (!NativeModules.TcpSockets) throw new Error("Missing native module: name=TcpSockets");
  return (await import("react-native-tcp-socket")).default;
});
