import { toDrops, type Drops } from "../amounts";
import { isToken, type Amount } from "../assets";
import { SUCCESS, type LedgerEntry, type TransactionFields } from "../ledger/transactions";
import { decodeMemo, decodePayoutMemo, type DecodedMemo } from "./memo";
import type { BridgePins } from "./pins";

/** A validated payment from a wallet to the bridge. */
export interface BridgePayment extends DecodedMemo {
  hash: string;
  time: number;
  succeeded: boolean;
  paid: Drops;
}

/** A payment to a wallet that claims to settle a redemption. */
export interface ClaimedPayout {
  hash: string;
  time: number;
  requestId: bigint;
  paid: Drops;
}

const firstMemo = (tx: TransactionFields): string => tx.Memos?.[0]?.Memo.MemoData ?? "";

function dropsIn(amount: Amount | undefined): Drops | undefined {
  return amount && !isToken(amount.asset) ? toDrops(amount.value) : undefined;
}

/** The staking step that a transaction carries. With a tag, the bridge ignores the memo. */
export function bridgeMemo(tx: TransactionFields, pins: BridgePins): DecodedMemo | undefined {
  const toBridge =
    tx.TransactionType === "Payment" &&
    tx.Destination === pins.coreVault &&
    tx.DestinationTag === undefined &&
    dropsIn(tx.Amount) !== undefined;
  return toBridge ? decodeMemo(firstMemo(tx), pins, tx.Account) : undefined;
}

export function bridgePayment(
  { hash, time, tx, meta }: LedgerEntry,
  address: string,
  pins: BridgePins,
): BridgePayment | undefined {
  const memo = tx.Account === address ? bridgeMemo(tx, pins) : undefined;
  if (!memo) return undefined;
  const paid = dropsIn(meta.delivered_amount ?? tx.Amount) ?? 0n;
  return { ...memo, hash, time, paid, succeeded: meta.TransactionResult === SUCCESS };
}

export function claimedPayout(
  { hash, time, tx, meta }: LedgerEntry,
  address: string,
): ClaimedPayout | undefined {
  if (tx.TransactionType !== "Payment" || tx.Destination !== address) return undefined;
  const requestId = decodePayoutMemo(firstMemo(tx));
  if (requestId === undefined) return undefined;
  const paid = dropsIn(meta.delivered_amount);
  return paid === undefined ? undefined : { hash, time, requestId, paid };
}
