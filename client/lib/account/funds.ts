import { LedgerEntry } from "xrpl";
import { larger, type Drops } from "@shared/amounts";
import type { AccountState, LedgerObject } from "@shared/ledger/accounts";
import type { NodeStatus } from "@shared/ledger/status";

export interface Funds {
  activated: boolean;
  balance: Drops;
  reserve: Drops;
  spendable: Drops;
  ownerCount: number;
  baseReserve: Drops;
  ownerReserve: Drops;
  fee: Drops;
}

export function fundsOf(
  account: Pick<AccountState, "balance" | "ownerCount"> | undefined,
  { baseReserve, ownerReserve }: NodeStatus,
  fee: Drops,
): Funds {
  const { balance = 0n, ownerCount = 0 } = account ?? {};
  const reserve = baseReserve + BigInt(ownerCount) * ownerReserve;
  const spendable = larger(0n, balance - reserve - fee);
  return {
    activated: Boolean(account),
    balance,
    reserve,
    spendable,
    ownerCount,
    baseReserve,
    ownerReserve,
    fee,
  };
}

const OBJECT_NAMES = new Map([
  ["RippleState", "Trust lines"],
  ["Offer", "Open offers"],
  ["Escrow", "Escrows"],
  ["Check", "Checks"],
  ["Ticket", "Tickets"],
  ["PayChannel", "Payment channels"],
  ["DepositPreauth", "Approved senders"],
]);

function isOwnedBy(object: LedgerObject, address: string): boolean {
  if (!object.LowLimit) return (object.Owner ?? object.Account) === address;
  const { lsfLowReserve, lsfHighReserve } = LedgerEntry.RippleStateFlags;
  return Boolean(
    (object.Flags ?? 0) & (object.LowLimit.issuer === address ? lsfLowReserve : lsfHighReserve),
  );
}

/** What the owner count is made of. The list also holds other people's objects, so the count rules. */
export function reserveHolders(
  objects: LedgerObject[],
  address: string,
  ownerCount: number,
): { name: string; count: number }[] {
  const owned = objects.filter((object) => isOwnedBy(object, address));
  const named = [...OBJECT_NAMES].map(([type, name]) => ({
    name,
    count: owned.filter(({ LedgerEntryType }) => LedgerEntryType === type).length,
  }));
  const others = ownerCount - named.reduce((total, { count }) => total + count, 0);
  return [...named, { name: "Other ledger items", count: others }].filter(({ count }) => count > 0);
}
