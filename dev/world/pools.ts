import { Decimal } from "@shared/amounts";
import { assetKey } from "@shared/assets";
import type { LedgerClient } from "@shared/ledger/client";
import { NETWORKS } from "@shared/networks";
import { HOUR } from "@shared/time";
import type { PoolSource } from "../../server/market/market";

/** A fixed, wandering curve close to 1. */
function wander(time: number, phase: number): number {
  const hours = time / HOUR + phase;
  return (
    1 + 0.05 * Math.sin(hours / 131) + 0.018 * Math.sin(hours / 17) + 0.005 * Math.sin(hours / 2.3)
  );
}

/** Today's pools are the stand-in ledger's own; their past follows a fixed curve that ends there. */
export function poolsWithPast(ledger: LedgerClient, now: () => number): PoolSource {
  const dollars = NETWORKS.main.dollarTokens.map(assetKey);
  return {
    current: (token) => ledger.pool(token, "validated"),
    async past(token, time) {
      const pool = await ledger.pool(token, "validated");
      const phase = dollars.includes(assetKey(token)) ? 0 : token.issuer.charCodeAt(5);
      const drift = wander(time, phase) / wander(now(), phase);
      return pool && { ...pool, tokens: new Decimal(pool.tokens).times(drift).toFixed(6) };
    },
  };
}
