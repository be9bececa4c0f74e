import type { LedgerClient } from "@shared/ledger/client";
import { accountChange, holdingChanges, SUCCESS } from "@shared/ledger/transactions";
import type { OutboxEntry } from "./outboxEntry";

export type Verdict = Pick<OutboxEntry, "status" | "resultCode" | "effect">;

const EXPIRED: Verdict = { status: "failed", resultCode: "tefMAX_LEDGER" };

async function lookUp(ledger: LedgerClient, sent: OutboxEntry): Promise<Verdict | undefined> {
  const lookup = await ledger.transaction(sent.hash, {
    from: sent.firstLedger,
    to: sent.lastLedger,
  });
  if (lookup.state === "absent" && lookup.searchedAll) return EXPIRED;
  if (lookup.state !== "validated") return undefined;
  const { meta, ledgerIndex } = lookup.entry;
  return {
    status: meta.TransactionResult === SUCCESS ? "validated" : "failed",
    resultCode: meta.TransactionResult,
    effect: {
      ledgerIndex,
      changes: holdingChanges(lookup.entry, sent.address),
      ownedChange: Number(accountChange(meta, sent.address, "OwnerCount")),
    },
  };
}

/**
 * What became of a payment, or undefined while it can still go through. Each proof of failure
 * lies within one reply, because the next may come from a lagging member of the same cluster.
 */
export async function verdictOn(
  ledger: LedgerClient,
  sent: OutboxEntry,
): Promise<Verdict | undefined> {
  const found = await lookUp(ledger, sent);
  if (found) return found;

  const account = await ledger.account(sent.address);
  if (!account) {
    // The account was deleted, or this node has yet to see it.
    const status = await ledger.status();
    return status.ok && status.value.validatedIndex >= sent.lastLedger
      ? { status: "unknown" }
      : undefined;
  }
  if ((account.validatedIndex ?? 0) < sent.lastLedger) return undefined;
  if (account.sequence <= sent.sequence) return EXPIRED;
  return (await lookUp(ledger, sent)) ?? { status: "unknown" };
}
