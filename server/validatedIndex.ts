import { ApiError } from "@shared/api/errors";
import type { LedgerClient } from "@shared/ledger/client";

/** The newest final ledger, from a node that is fit to be believed. */
export async function validatedIndex(ledger: LedgerClient): Promise<number> {
  const status = await ledger.status();
  if (status.ok) return status.value.validatedIndex;
  throw new ApiError("unavailable", "Our ledger node is out of step with the network.");
}
