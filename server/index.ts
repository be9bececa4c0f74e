import type { AddressInfo } from "node:net";
import { REQUEST_TIMEOUT } from "@shared/time";
import { createApp } from "./app";
import { readSettings } from "./settings";
import { connectSources } from "./sources";

const read = readSettings(process.env);
if (!read.ok) {
  console.error(["The backend cannot start:", ...read.problem].join("\n  "));
  process.exit(1);
}
const settings = read.value;

const app = createApp({
  ...connectSources(settings),
  proxyHops: settings.PROXY_HOPS,
  requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  log: console.error,
});

const server = app.listen(settings.PORT, settings.HOST, (error) => {
  if (error) {
    console.error(`The backend cannot listen: ${error.message}`);
    process.exit(1);
  }
  const { port } = server.address() as AddressInfo;
  console.log(`Tidemoor backend (${settings.NETWORK}) on http://${settings.HOST}:${port}`);
});

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    server.close(() => process.exit(0));
    setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT);
  });
}
