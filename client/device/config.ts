import type { BuildConfig } from "@/ports";
import { NETWORKS } from "@shared/networks";
import { version } from "../../package.json";

/** app.config.ts has already refused to build with any other values. */
export function releaseConfig(
  networkName: string | undefined,
  backendUrl: string | undefined,
): BuildConfig {
  const network = networkName === "test" ? "test" : "main";
  return {
    version,
    network,
    defaultNodeUrl: NETWORKS[network].defaultNodeUrl,
    backendUrl: backendUrl || undefined,
    allowsPlainHttp: false,
    passcodeRounds: 310_000,
  };
}
