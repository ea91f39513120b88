import { tcpListener } from "./tcpListener";

jest.mock("react-native", () => ({ NativeModules: {} }));

test("rejects without importing the library if its native module is missing", async () => {
  await expect(tcpListener.listen({ host: "192.168.1.24", port: 8080 })).rejects.toThrow(
    "name=TcpSockets",
  );
});
