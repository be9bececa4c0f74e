import type { Clock } from "@/ports";
import { Decimal, toDrops } from "@shared/amounts";
import { amountOf, currencyText, isToken, toLedgerAmount, type Amount } from "@shared/assets";
import type { Paths } from "@shared/ledger/transactions";
import { accept, refuse } from "@shared/result";
import { SECOND } from "@shared/time";
import type { Plan } from "../payments/plan";
import { lineOf } from "../tokens/transfer";
import { ceilingFor, conversion, quoteMove, type MoveOrder, type MoveQuote } from "./quote";

export const QUOTE_LIFETIME = 30 * SECOND;
export const SLIPPAGE_CHOICES = ["0.1", "0.5", "1", "2", "3", "5"];
export const HIGH_IMPACT_PERCENT = 5;

/** With Amount at the quote, a better price would spend less and leave dust behind. */
const HEADROOM = 10;

export function minimumReceived({ output }: MoveQuote, slippagePercent: string): Amount {
  const kept = new Decimal(100).minus(slippagePercent).div(100);
  const minimum = amountOf(output.asset, kept.times(output.value));
  return minimum.value === "0" ? output : minimum;
}

/** The currencies that a route passes through between its two ends. */
export function stopsOn(paths: Paths | undefined, { spend, target }: MoveOrder): string[] {
  const codes = (paths ?? []).flat().flatMap(({ currency }) => currency ?? []);
  const between = codes.filter((code) => code !== spend.asset.currency && code !== target.currency);
  return [...new Set(between)].map(currencyText);
}

/** Spends no more than was typed, and accepts no less than was shown. */
export function movePlan(shown: MoveQuote, slippagePercent: string, clock: Clock): Plan {
  let quote = shown;
  return async ({ ledger, address, funds }) => {
    const { spend, target } = quote;
    if (isToken(spend.asset)) {
      const line = await lineOf(ledger, address, spend.asset);
      if (new Decimal(spend.value).gt(line?.balance ?? 0))
        return refuse({ kind: "exceeds-balance" });
    } else if (toDrops(spend.value) > funds.spendable) {
      return refuse({ kind: "exceeds-spendable" });
    }

    if (Math.abs(clock.now() - quote.quotedAt) > QUOTE_LIFETIME) {
      const fresh = await quoteMove(ledger, address, { spend, target }, clock.now());
      if (!fresh.ok) return fresh;
      quote = fresh.value;
    }

    const upTo = Decimal.min(new Decimal(quote.output.value).times(HEADROOM), ceilingFor(target));
    const percent = quote.impactPercent ?? "0";
    return accept({
      tx: {
        ...conversion(address, spend, amountOf(target, upTo), quote.paths),
        DeliverMin: toLedgerAmount(minimumReceived(quote, slippagePercent)),
      },
      warnings: new Decimal(percent).gt(HIGH_IMPACT_PERCENT)
        ? [{ kind: "price-impact", percent }]
        : [],
      forecast: { quote },
    });
  };
}
