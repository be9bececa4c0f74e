import { decode } from "xrpl";
import * as z from "zod/mini";
import { amountField, countField, hashField, hexField, savedAddressField } from "@shared/fields";
import { transactionFields, type TransactionFields } from "@shared/ledger/transactions";

// A released format.
export const outboxEntryFormat = z.object({
  hash: hashField,
  address: savedAddressField,
  blob: hexField,
  sequence: countField,
  /** The only ledgers that can hold it. */
  firstLedger: countField,
  lastLedger: countField,
  /** `unknown`: its last ledger has passed, and the node cannot say what became of it. */
  status: z.enum(["signed", "submitted", "validated", "failed", "unknown"]),
  /** Provisional while the status is `submitted`. */
  resultCode: z.optional(z.string()),
  signedAt: z.number(),
  submittedAt: z.optional(z.number()),
  settledAt: z.optional(z.number()),
  /** Present once it is in a validated ledger, whether it succeeded there or not. */
  effect: z.optional(
    z.object({ ledgerIndex: countField, changes: z.array(amountField), ownedChange: z.int() }),
  ),
});
export type OutboxEntry = z.infer<typeof outboxEntryFormat>;

export function isInFlight({ status }: OutboxEntry): boolean {
  return status === "signed" || status === "submitted";
}

export function isSettled({ status }: OutboxEntry): boolean {
  return status === "validated" || status === "failed";
}

const decoded = new WeakMap<OutboxEntry, TransactionFields>();

export function transactionOf(entry: OutboxEntry): TransactionFields {
  const tx = decoded.get(entry) ?? transactionFields.parse(decode(entry.blob));
  decoded.set(entry, tx);
  return tx;
}
