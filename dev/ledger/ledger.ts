import { decode, deriveAddress, encodeForSigning, hashes, verifyKeypairSignature } from "xrpl";
import type { Transaction } from "xrpl";
import { MAX_DROPS } from "@shared/amounts";
import { SUCCESS } from "@shared/ledger/transactions";
import { attempt } from "@shared/result";
import { digest } from "../digest";
import { apply, type Applied, type Metadata } from "./engine";
import { listedBy } from "./entries";
import { Archive, BASE_FEE, Refusal, type View } from "./state";

export const GENESIS = "rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh";
export const FIRST_LEDGER = 2;

export interface Submitted {
  hash: string;
  tx: Transaction;
}
export interface Recorded extends Submitted {
  meta: Metadata & { TransactionIndex: number };
  ledger: number;
  time: number;
}

const MAX_MEMO_BYTES = 1_019;
const URL_SAFE = /^[\w\-.~:/?#[\]@!$&'()*+,;=%]*$/;

function passesLocalChecks(tx: Transaction): boolean {
  const memos = (tx.Memos ?? []).map(({ Memo }) => Memo);
  return (
    memos.flatMap(Object.values).join("").length / 2 <= MAX_MEMO_BYTES &&
    memos.every(({ MemoType = "" }) => URL_SAFE.test(Buffer.from(MemoType, "hex").toString())) &&
    verifyKeypairSignature(encodeForSigning(tx), tx.TxnSignature ?? "", tx.SigningPubKey ?? "")
  );
}

function accountsTouched(view: View): Set<string> {
  const entries = [...view.changes].flatMap(([key, entry]) => entry ?? view.before(key) ?? []);
  return new Set(
    entries.flatMap((entry) => ("Account" in entry ? [entry.Account] : listedBy(entry))),
  );
}

/** A one-node XRP Ledger that holds just what the wallet and its tests need. */
export class StandInLedger {
  readonly archive = new Archive();
  readonly closed = new Map<number, { time: number; transactions: Recorded[] }>();
  readonly seen = new Map<string, Submitted | Recorded>();
  readonly histories = new Map<string, Recorded[]>();
  validatedIndex = FIRST_LEDGER;
  openFee = BASE_FEE;
  open: View;
  private queued: Submitted[] = [];
  private held: Submitted[] = [];

  constructor(readonly now: () => number) {
    const view = this.archive.at(0);
    view.createAccount(GENESIS, 1);
    view.addDrops(GENESIS, MAX_DROPS);
    this.archive.commit(FIRST_LEDGER, view);
    this.closed.set(FIRST_LEDGER, { time: now(), transactions: [] });
    this.open = this.archive.at(FIRST_LEDGER);
  }

  submit(blob: string): Submitted & { code: string } {
    const tx = attempt(() => decode(blob) as unknown as Transaction);
    if (!tx || !attempt(() => passesLocalChecks(tx))) {
      throw new Refusal("invalidTransaction", { error_exception: "fails local checks" });
    }
    const submitted = { hash: hashes.hashSignedTx(blob), tx };
    if (!this.seen.has(submitted.hash)) this.seen.set(submitted.hash, submitted);
    const ownKey = deriveAddress(tx.SigningPubKey ?? "") === tx.Account;
    return { ...submitted, code: ownKey ? this.enqueue(submitted, this.openFee) : "tefBAD_AUTH" };
  }

  /** Applies a transaction for an account whose key we do not hold. */
  impersonate(unsigned: Transaction): string {
    const tx = this.autofill(unsigned);
    return this.enqueue({ hash: digest(JSON.stringify(tx)), tx }, BASE_FEE);
  }

  /** As `impersonate`, for building a scene, where a failure is a mistake. */
  arrange(...transactions: Transaction[]): void {
    for (const tx of transactions) {
      const code = this.impersonate(tx);
      if (code !== SUCCESS) throw new Error(`${tx.TransactionType} from ${tx.Account}: ${code}`);
    }
    this.close();
  }

  autofill(tx: Transaction): Transaction {
    const { Sequence } = this.open.account(tx.Account, "srcActNotFound");
    return { Fee: String(BASE_FEE), Sequence, ...tx };
  }

  /** `order` lists hashes as they are finally applied; the network may reorder at the close. */
  close(time = this.now(), order: string[] = []): void {
    const ledger = this.validatedIndex + 1;
    const rank = ({ hash }: Submitted): number => order.indexOf(hash);
    const transactions: Recorded[] = [];

    this.open = this.archive.at(this.validatedIndex);
    for (const { hash, tx } of this.queued.splice(0).sort((a, b) => rank(a) - rank(b))) {
      const { effect } = this.applyToOpen(tx, BASE_FEE);
      if (!effect) continue;
      const meta = { ...effect.meta, TransactionIndex: transactions.length };
      const recorded = { hash, tx, meta, ledger, time: time - (time % 1_000) };
      transactions.push(recorded);
      this.seen.set(hash, recorded);
      for (const address of accountsTouched(effect.view)) {
        if (!this.histories.has(address)) this.histories.set(address, []);
        this.histories.get(address)?.push(recorded);
      }
    }

    this.archive.commit(ledger, this.open);
    this.closed.set(ledger, { time, transactions });
    this.validatedIndex = ledger;
    this.open = this.archive.at(ledger);
    this.held = this.held.filter(({ tx }) => (tx.LastLedgerSequence ?? Infinity) > ledger);
  }

  private applyToOpen(tx: Transaction, leastFee: bigint): Applied {
    const applied = apply(this.open, tx, this.validatedIndex + 1, leastFee);
    applied.effect?.view.changes.forEach((entry, key) => this.open.changes.set(key, entry));
    return applied;
  }

  private enqueue(submitted: Submitted, leastFee: bigint): string {
    const { code, effect } = this.applyToOpen(submitted.tx, leastFee);
    if (code === "terPRE_SEQ") this.held.push(submitted);
    if (effect) {
      this.queued.push(submitted);
      for (const waiting of this.held.splice(0)) this.enqueue(waiting, this.openFee);
    }
    return code;
  }
}
