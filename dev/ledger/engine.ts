import { isDeepStrictEqual } from "node:util";
import type { Transaction } from "xrpl";
import type { LedgerAmount } from "@shared/assets";
import { SUCCESS } from "@shared/ledger/transactions";
import { digest } from "../digest";
import type { Entry } from "./entries";
import { applyPayment, checkPayment } from "./payment";
import {
  applyAccountSet,
  applyAmmCreate,
  applyPreauth,
  applyTrustSet,
  checkTrustSet,
} from "./setup";
import { Refusal, View } from "./state";

export interface Metadata {
  TransactionResult: string;
  AffectedNodes: object[];
  delivered_amount?: LedgerAmount;
}

export interface Applied {
  code: string;
  /** Absent unless the transaction goes into the ledger. */
  effect?: { meta: Metadata; view: View };
}

function codeOf(work: () => void): string {
  try {
    work();
    return SUCCESS;
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}

function admit(view: View, tx: Transaction, ledger: number, leastFee: bigint): void {
  if (tx.TransactionType === "Payment") checkPayment(tx);
  if (tx.TransactionType === "TrustSet") checkTrustSet(tx);
  const account = view.account(tx.Account, "terNO_ACCOUNT");
  const [sequence, fee] = [tx.Sequence ?? 0, BigInt(tx.Fee ?? 0)];
  if (sequence < account.Sequence) throw new Refusal("tefPAST_SEQ");
  if (sequence > account.Sequence) throw new Refusal("terPRE_SEQ");
  if ((tx.LastLedgerSequence ?? ledger) < ledger) throw new Refusal("tefMAX_LEDGER");
  if (fee < leastFee) throw new Refusal("telINSUF_FEE_P");
  if (fee > BigInt(account.Balance)) throw new Refusal("terINSUF_FEE_B");
  view.put({ ...account, Sequence: sequence + 1, Balance: String(BigInt(account.Balance) - fee) });
}

function perform(view: View, tx: Transaction, ledger: number): LedgerAmount | void {
  switch (tx.TransactionType) {
    case "Payment":
      return applyPayment(view, tx, ledger);
    case "TrustSet":
      return applyTrustSet(view, tx);
    case "AccountSet":
      return applyAccountSet(view, tx);
    case "DepositPreauth":
      return applyPreauth(view, tx);
    case "AMMCreate":
      return applyAmmCreate(view, tx, ledger);
    default:
      throw new Refusal("temDISABLED");
  }
}

function affectedNode(key: string, before: Entry | undefined, after: Entry | undefined): object[] {
  // A line is deleted only once it is empty.
  const emptied =
    before?.LedgerEntryType === "RippleState"
      ? { ...before, Balance: { ...before.Balance, value: "0" } }
      : before;
  const final = after ?? emptied;
  if (!final) return [];
  const { LedgerEntryType, ...fields } = final;
  const node = { LedgerEntryType, LedgerIndex: digest(key) };
  if (!before) return [{ CreatedNode: { ...node, NewFields: fields } }];

  const changed = Object.entries(before).filter(
    ([name, value]) => !isDeepStrictEqual(value, final[name as keyof Entry]),
  );
  const change = { ...node, FinalFields: fields, PreviousFields: Object.fromEntries(changed) };
  return [after ? { ModifiedNode: change } : { DeletedNode: change }];
}

/** Tries a transaction on top of `base`, without changing it. */
export function apply(base: View, tx: Transaction, ledger: number, leastFee: bigint): Applied {
  const view = new View(base.get);
  const admitted = codeOf(() => admit(view, tx, ledger, leastFee));
  if (admitted !== SUCCESS) return { code: admitted };

  const attempt = new View(view.get);
  let delivered: LedgerAmount | undefined;
  const code = codeOf(() => (delivered = perform(attempt, tx, ledger) ?? undefined));
  if (code === SUCCESS) attempt.changes.forEach((entry, key) => view.changes.set(key, entry));
  else if (!code.startsWith("tec")) return { code };

  const nodes = [...view.changes].flatMap(([key, entry]) =>
    affectedNode(key, base.get(key), entry),
  );
  const meta = { TransactionResult: code, AffectedNodes: nodes, delivered_amount: delivered };
  return { code, effect: { meta, view } };
}
