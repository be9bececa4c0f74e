import type { Token } from "./assets";

export type NetworkName = "main" | "test";

export interface Network {
  /** What a node reports as `network_id`; main-network nodes may report none. */
  id: number;
  defaultNodeUrl: string;
  /** The first token's XRP pool gives the dollar price; the others must agree with it. */
  dollarTokens: readonly Token[];
}

export const RLUSD: Token = {
  currency: "524C555344000000000000000000000000000000",
  issuer: "rMxCKbEDwqr76QuheSUMdEGf4B9xJ8m5De",
};

export const USDC: Token = {
  currency: "5553444300000000000000000000000000000000",
  issuer: "rGm7WCVp9gb4jZHWTEtGUr4dd74z2XuWhE",
};

export const NETWORKS: Record<NetworkName, Network> = {
  main: { id: 0, defaultNodeUrl: "https://xrplcluster.com", dollarTokens: [RLUSD, USDC] },
  // Test XRP is worth nothing, so it has no dollar price.
  test: { id: 1, defaultNodeUrl: "https://s.altnet.rippletest.net:51234", dollarTokens: [] },
};
