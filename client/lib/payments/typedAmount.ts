import { Decimal } from "@shared/amounts";
import { isToken, type Amount, type Asset } from "@shared/assets";
import type { Format } from "../format";
import { readAmount } from "../input/amount";
import { errorOf } from "../input/problems";
import { describeProblem } from "./problems";

/** An amount field's text as an amount that the wallet can pay, or the words for why it is not. */
export function payableAmount(
  text: string,
  asset: Asset,
  most: string | undefined,
  format: Format,
): { amount?: Amount; error?: string } {
  const reading = readAmount(text, asset, format.decimalMark);
  if (!reading.ok) return { error: errorOf(reading) };
  if (most === undefined || new Decimal(reading.value.value).lte(most))
    return { amount: reading.value };
  return {
    error: describeProblem(
      { kind: isToken(asset) ? "exceeds-balance" : "exceeds-spendable" },
      format,
    ),
  };
}
