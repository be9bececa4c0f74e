import type BigNumber from "bignumber.js";
import { Decimal } from "@shared/amounts";
import type { MarketQuote } from "@shared/api/market";

const DEEP_POOL_XRP = 100_000;

/**
 * What a holding is worth in the quote's currency. Unless a token is listed and its pool deep,
 * that is what selling all of it would bring.
 */
export function holdingValue(
  balance: string,
  { price, pool }: MarketQuote,
  listed: boolean,
): BigNumber {
  const held = Decimal.max(0, balance);
  if (!pool || (listed && new Decimal(pool.xrp).gte(DEEP_POOL_XRP))) return held.times(price);
  const sold = held.times(new Decimal(100).minus(pool.feePct)).div(100);
  return sold.times(price).times(pool.tokens).div(sold.plus(pool.tokens));
}
