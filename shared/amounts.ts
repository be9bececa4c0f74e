import BigNumber from "bignumber.js";

/** A whole number of millionths of an XRP. */
export type Drops = bigint;

/** Wide enough for the ledger's smallest token value, 1e-81, at its full 16 digits. */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES: 100,
  ROUNDING_MODE: BigNumber.ROUND_DOWN,
  EXPONENTIAL_AT: 1_000,
});

export const XRP_DECIMALS = 6;
export const TOKEN_DIGITS = 16;
export const MAX_DROPS: Drops = 10n ** 17n;
export const MAX_TOKEN_VALUE = new Decimal("9999999999999999e80");
export const MIN_TOKEN_VALUE = new Decimal("1e-81");

export function toXrp(drops: Drops): string {
  return new Decimal(drops.toString()).shiftedBy(-XRP_DECIMALS).toFixed();
}

/** Rounds toward zero. */
export function toDrops(xrp: BigNumber.Value): Drops {
  return BigInt(new Decimal(xrp).shiftedBy(XRP_DECIMALS).toFixed(0));
}

/** Cuts a value to the digits that the ledger keeps for a token. */
export function toTokenValue(value: BigNumber.Value, round: "down" | "up" = "down"): string {
  const mode = round === "up" ? Decimal.ROUND_UP : Decimal.ROUND_DOWN;
  return new Decimal(value).precision(TOKEN_DIGITS, mode).toFixed();
}

export function larger(a: bigint, b: bigint): bigint {
  return a > b ? a : b;
}

export function smaller(a: bigint, b: bigint): bigint {
  return a < b ? a : b;
}

export function sum(values: readonly bigint[]): bigint {
  return values.reduce((total, value) => total + value, 0n);
}
