import { LedgerClient } from "@shared/ledger/client";
import { httpTransport } from "@shared/ledger/rpc";
import { LedgerPools } from "./market/ledgerPools";
import { Market } from "./market/market";
import { ratesFrom } from "./market/rates";
import { gated } from "./nodeGate";
import type { Settings } from "./settings";
import { connectFlare } from "./staking/flare";
import { Staking } from "./staking/staking";

export interface Sources {
  market: Market;
  staking: Staking;
}

type Addresses = Pick<Settings, "LEDGER_NODE_URL" | "FLARE_NODE_URL" | "RATES_URL" | "NETWORK">;

export function connectSources(settings: Addresses, now: () => number = Date.now): Sources {
  // A gate each, so that reading price history never holds up a price or a staking status.
  const ledger = (): LedgerClient =>
    new LedgerClient(
      gated(
        httpTransport(() => settings.LEDGER_NODE_URL),
        now,
      ),
      settings.NETWORK,
    );

  const pools = new LedgerPools(ledger(), ledger(), now);
  return {
    market: new Market(pools, ratesFrom(settings.RATES_URL, now), settings.NETWORK, now),
    staking: new Staking(ledger(), connectFlare(settings.FLARE_NODE_URL, settings.NETWORK), now),
  };
}
