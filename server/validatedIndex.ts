import { ApiError } from "@shared/api/errors";
import type { LedgerClient } from "@shared/ledger/client";
import { SECOND } from "@shared/time";
import { createCache } from "./cache";

/** Reads the newest final ledger, from a node that is fit to be believed, at most every 10 seconds. */
export function validatedIndexOf(ledger: LedgerClient, now: () => number): () => Promise<number> {
  const recent = createCache<number>(1, { now, ttl: 10 * SECOND });
  return () =>
    recent("index", async () => {
      const status = await ledger.status();
      if (status.ok) return status.value.validatedIndex;
      throw new ApiError("unavailable", "Our ledger node is out of step with the network.");
    });
}
