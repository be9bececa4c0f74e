import { convertHexToString } from "xrpl";
import { Decimal, type Drops } from "@shared/amounts";
import type { StepName } from "@shared/api/staking";
import type { Amount } from "@shared/assets";
import { accountChange, holdingChanges, SUCCESS } from "@shared/ledger/transactions";
import type { LedgerEntry, TransactionFields } from "@shared/ledger/transactions";
import type { BridgePins } from "@shared/staking/pins";
import { intentOf, outlayOf, type Intent } from "../payments/intent";
import { isInFlight, transactionOf, type OutboxEntry } from "../payments/outboxEntry";

export interface ActivityRow {
  hash: string;
  time: number;
  status: "pending" | "validated" | "failed" | "unknown";
  resultCode?: string;
  ledgerIndex?: number;
  kind: "received" | Intent["kind"];
  transactionType: string;
  step?: StepName;
  /** This account's own balance changes, apart from the fee. While pending, what it will pay. */
  changes: Amount[];
  fee: Drops;
  counterparty?: string;
  tag?: number;
  limit?: Amount;
  /** How many more ledger items the account owns afterwards. */
  ownedChange: number;
  memos: string[];
}

export const ACTIVITY_FILTERS = ["All", "Sent", "Received", "Moves", "Staking"] as const;
export type ActivityFilter = (typeof ACTIVITY_FILTERS)[number];

const FILTER_KINDS = {
  Sent: "send",
  Received: "received",
  Moves: "move",
  Staking: "stake",
} as const;
// A hundredth of a token such as BTC is no small sum.
const TINY = { xrp: "0.01", token: "0.0001" };

/** Memos that are text. Marks that could disguise or reorder the words are dropped. */
function memosOf(tx: TransactionFields): string[] {
  return (tx.Memos ?? [])
    .map(({ Memo }) =>
      convertHexToString(Memo.MemoData ?? "")
        .replace(/[\u202A-\u202E\u2066-\u2069]/g, "")
        .trim(),
    )
    .filter((text) => text && !/\uFFFD|(?!\s)\p{Cc}/u.test(text));
}

function describe(tx: TransactionFields, address: string, pins: BridgePins) {
  const own = tx.Account === address;
  const intent: Intent = own ? intentOf(tx, pins) : { kind: "other" };
  const paysUs = !own && tx.TransactionType === "Payment" && tx.Destination === address;
  const counterparty = own ? (tx.Destination ?? tx.LimitAmount?.asset.issuer) : tx.Account;
  const row = {
    kind: paysUs ? ("received" as const) : intent.kind,
    transactionType: tx.TransactionType,
    step: intent.kind === "stake" ? intent.instruction.step : undefined,
    limit: intent.kind === "trust" ? intent.limit : undefined,
    fee: own ? tx.Fee : 0n,
    counterparty: counterparty === address ? undefined : counterparty,
    tag: own || paysUs ? tx.DestinationTag : undefined,
    memos: memosOf(tx),
  };
  return { intent, row };
}

export function ledgerRow(entry: LedgerEntry, address: string, pins: BridgePins): ActivityRow {
  const { hash, time, ledgerIndex, tx, meta } = entry;
  return {
    ...describe(tx, address, pins).row,
    hash,
    time,
    ledgerIndex,
    status: meta.TransactionResult === SUCCESS ? "validated" : "failed",
    resultCode: meta.TransactionResult,
    changes: holdingChanges(entry, address),
    ownedChange: Number(accountChange(meta, address, "OwnerCount")),
  };
}

/** A payment of ours that the node's history does not hold, or not yet. */
export function outboxRow(entry: OutboxEntry, pins: BridgePins): ActivityRow {
  const { intent, row } = describe(transactionOf(entry), entry.address, pins);
  const outlay = outlayOf(intent);
  const intended =
    outlay && entry.status !== "failed" ? [{ ...outlay, value: `-${outlay.value}` }] : [];
  return {
    ...row,
    hash: entry.hash,
    time: entry.signedAt,
    ledgerIndex: entry.effect?.ledgerIndex,
    status: isInFlight(entry) ? "pending" : (entry.status as ActivityRow["status"]),
    resultCode: entry.resultCode,
    changes: entry.effect?.changes ?? intended,
    fee: entry.status === "failed" && !entry.effect ? 0n : row.fee,
    ownedChange: entry.effect?.ownedChange ?? 0,
  };
}

export function matchesFilter(
  row: ActivityRow,
  filter: ActivityFilter,
  payouts: ReadonlySet<string>,
): boolean {
  return (
    filter === "All" ||
    row.kind === FILTER_KINDS[filter] ||
    (filter === "Staking" && payouts.has(row.hash))
  );
}

/** Dust is sent to plant a look-alike address or an advertisement in the history. */
export function isDust(row: ActivityRow, isKnown: (address: string) => boolean): boolean {
  if (row.kind !== "received" || isKnown(row.counterparty ?? "")) return false;
  return row.changes.every(({ asset, value }) =>
    new Decimal(value).lt(asset.issuer ? TINY.token : TINY.xrp),
  );
}
