import type { LedgerAmount, Token } from "@shared/assets";

export type TokenAmount = Exclude<LedgerAmount, string>;

export interface AccountRoot {
  LedgerEntryType: "AccountRoot";
  Account: string;
  Balance: string;
  Flags: number;
  OwnerCount: number;
  Sequence: number;
  Domain?: string;
  TransferRate?: number;
}

export interface RippleState {
  LedgerEntryType: "RippleState";
  /** Positive when the low account holds the token. */
  Balance: TokenAmount;
  LowLimit: TokenAmount;
  HighLimit: TokenAmount;
  Flags: number;
}

export interface Amm {
  LedgerEntryType: "AMM";
  Account: string;
  Asset2: Token;
  TradingFee: number;
}

export interface DepositPreauth {
  LedgerEntryType: "DepositPreauth";
  Account: string;
  Authorize: string;
}

export type Entry = AccountRoot | RippleState | Amm | DepositPreauth;

export const keys = {
  account: (address: string): string => `account ${address}`,
  line: (holder: string, { currency, issuer }: Token): string =>
    `line ${currency} ${[holder, issuer].sort().join(" ")}`,
  pool: ({ currency, issuer }: Token): string => `pool ${currency} ${issuer}`,
  approval: (owner: string, sender: string): string => `approval ${owner} ${sender}`,
};

export function keyOf(entry: Entry): string {
  switch (entry.LedgerEntryType) {
    case "AccountRoot":
      return keys.account(entry.Account);
    case "RippleState":
      return keys.line(entry.LowLimit.issuer, entry.HighLimit);
    case "AMM":
      return keys.pool(entry.Asset2);
    case "DepositPreauth":
      return keys.approval(entry.Account, entry.Authorize);
  }
}

/** The accounts whose `account_objects` list an entry. */
export function listedBy(entry: Entry): string[] {
  if (entry.LedgerEntryType === "DepositPreauth") return [entry.Account];
  return entry.LedgerEntryType === "RippleState"
    ? [entry.LowLimit.issuer, entry.HighLimit.issuer]
    : [];
}

export function withFlag(flags: number, flag: number, on: boolean): number {
  return (on ? flags | flag : flags & ~flag) >>> 0;
}
