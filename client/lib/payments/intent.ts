import { isToken, type Amount, type Asset } from "@shared/assets";
import type { Paths, TransactionFields } from "@shared/ledger/transactions";
import type { Instruction } from "@shared/staking/memo";
import { bridgeMemo } from "@shared/staking/payments";
import type { BridgePins } from "@shared/staking/pins";

/** What one of our own transactions is for, read from the transaction and nothing else. */
export type Intent =
  | { kind: "send"; to: string; tag?: number; amount: Amount; costsUpTo?: Amount }
  | { kind: "move"; spend: Amount; target: Asset; minimum?: Amount; paths?: Paths }
  | { kind: "stake"; to: string; amount: Amount; instruction: Instruction }
  | { kind: "trust"; limit: Amount }
  | { kind: "other" };

export function intentOf(tx: TransactionFields, pins: BridgePins): Intent {
  const { Destination: to, Amount: amount, SendMax, LimitAmount: limit } = tx;
  if (tx.TransactionType === "TrustSet" && limit && isToken(limit.asset))
    return { kind: "trust", limit };
  if (tx.TransactionType !== "Payment" || !to || !amount) return { kind: "other" };
  if (to === tx.Account) {
    return {
      kind: "move",
      spend: SendMax ?? amount,
      target: amount.asset,
      minimum: tx.DeliverMin,
      paths: tx.Paths,
    };
  }
  const memo = bridgeMemo(tx, pins);
  if (memo) return { kind: "stake", to, amount, instruction: memo.instruction };
  return { kind: "send", to, tag: tx.DestinationTag, amount, costsUpTo: SendMax };
}

/** The most that leaves the wallet, apart from the network fee. */
export function outlayOf(intent: Intent): Amount | undefined {
  if (intent.kind === "send") return intent.costsUpTo ?? intent.amount;
  if (intent.kind === "move") return intent.spend;
  return intent.kind === "stake" ? intent.amount : undefined;
}
