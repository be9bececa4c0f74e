import { AccountSetAsfFlags, convertStringToHex, PaymentFlags, TrustSetFlags } from "xrpl";
import type { AccountSet, Payment, TrustSet } from "xrpl";
import { toDrops } from "@shared/amounts";
import type { Token } from "@shared/assets";
import { RLUSD, USDC } from "@shared/networks";
import { addressFor, type World } from "./world";

/** Its issuer charges a transfer fee, and its pool is thin. */
export const KELP: Token = {
  currency: convertStringToHex("KELP").padEnd(40, "0"),
  issuer: addressFor("kelp"),
};
/** It has no pool, and so no price. */
export const GEM: Token = { currency: "GEM", issuer: addressFor("gem") };

const TRADER = addressFor("trader");

export function trustLine(holder: string, token: Token, value = "1000000000"): TrustSet {
  return {
    TransactionType: "TrustSet",
    Account: holder,
    LimitAmount: { ...token, value },
    Flags: TrustSetFlags.tfSetNoRipple,
  };
}

export function issue(token: Token, holder: string, value: string): Payment {
  return {
    TransactionType: "Payment",
    Account: token.issuer,
    Destination: holder,
    Amount: { ...token, value },
  };
}

export function purchase(buyer: string, token: Token, xrp: string | number): Payment {
  return {
    ...issue(token, buyer, "1000000000"),
    Account: buyer,
    SendMax: String(toDrops(xrp)),
    Flags: PaymentFlags.tfPartialPayment,
  };
}

export function addIssuer(world: World, Account: string, ...settings: Partial<AccountSet>[]): void {
  world.fund(Account, 3_000_000);
  const all = [{ SetFlag: AccountSetAsfFlags.asfDefaultRipple }, ...settings];
  world.ledger.arrange(
    ...all.map((fields): AccountSet => ({ ...fields, TransactionType: "AccountSet", Account })),
  );
}

export function addPool(world: World, token: Token, xrp: number, tokens: number): void {
  world.ledger.arrange({
    TransactionType: "AMMCreate",
    Account: token.issuer,
    Amount: String(toDrops(xrp)),
    Amount2: { ...token, value: String(tokens) },
    TradingFee: 300,
  });
}

/** Issuers and pools that price XRP at two dollars. */
export function addMarket(world: World): void {
  const domain = (name: string) => ({ Domain: convertStringToHex(name) });
  addIssuer(world, RLUSD.issuer, { SetFlag: AccountSetAsfFlags.asfAllowTrustLineClawback });
  addIssuer(world, USDC.issuer);
  addIssuer(world, KELP.issuer, { ...domain("kelp.example"), TransferRate: 1_002_000_000 });
  addIssuer(world, GEM.issuer, { SetFlag: AccountSetAsfFlags.asfNoFreeze });
  addPool(world, RLUSD, 2_000_000, 4_000_000);
  addPool(world, USDC, 300_000, 600_000);
  addPool(world, KELP, 6_000, 24_000);
  world.fund(TRADER, 50_000_000);
  world.ledger.arrange(trustLine(TRADER, RLUSD), trustLine(TRADER, USDC));
}

/** Someone else sells enough XRP to take about 4% off its price. */
export function movePrice(world: World): void {
  world.ledger.arrange(purchase(TRADER, RLUSD, 40_000), purchase(TRADER, USDC, 6_000));
}
