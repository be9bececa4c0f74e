import type { NetworkName } from "../networks";

export type FlareAddress = `0x${string}`;

export interface BridgePins {
  chainId: number;
  /** The ledger address that every staking payment goes to. */
  coreVault: string;
  contracts: Record<
    "controller" | "assetManager" | "fxrp" | "vault" | "redemptionExecutor",
    FlareAddress
  >;
}

export const MEMO_FORMAT = "fsa-ff-v1";

/** Built into the app, so that no server can redirect a stake. A change takes a release. */
export const PINS: Record<NetworkName, BridgePins> = {
  main: {
    chainId: 14,
    coreVault: "rfkXSaCZKTg1EZzec2rLDyrWHxRVJdtVXj",
    contracts: {
      controller: "0x434936d47503353f06750Db1A444DBDC5F0AD37c",
      assetManager: "0x2a3Fe068cD92178554cabcf7c95ADf49B4B0B6A8",
      fxrp: "0xAd552A648C74D49E10027AB8a618A3ad4901c5bE",
      vault: "0x4C18Ff3C89632c3Dd62E796c0aFA5c07c4c1B2b3",
      redemptionExecutor: "0x02954e158Be2b477E1C26F31e8AA0c21b378445C",
    },
  },
  test: {
    chainId: 114,
    coreVault: "rDhpmiPq4BVBDWMVdSrmkgt8thKyRzGV1p",
    contracts: {
      controller: "0x434936d47503353f06750Db1A444DBDC5F0AD37c",
      assetManager: "0xc1Ca88b937d0b528842F95d5731ffB586f4fbDFA",
      fxrp: "0x0b6A3645c240605887a5532109323A3E12273dc7",
      vault: "0xC90D6847747b85d1fa2E07859869fb9fB72c0361",
      redemptionExecutor: "0x103b384064ae85577127097A7cCadfd6fb13f437",
    },
  },
};

export function sameFlareAddress(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}
