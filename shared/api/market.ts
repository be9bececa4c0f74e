import * as z from "zod/mini";
import { countField, decimalField, timeField } from "../fields";

export const CHART_RANGES = ["24h", "7d", "30d"] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const displayCurrencyField = z.string().check(z.regex(/^[A-Z]{3}$/));

const quote = z.object({
  symbol: z.string(),
  price: decimalField,
  // Null until the backend has read the past day.
  change24hPct: z.nullable(decimalField),
  high: z.nullable(decimalField),
  low: z.nullable(decimalField),
  fetchedAt: timeField,
  /** A token's reserves, from which the phone works out what a holding would sell for. */
  pool: z.optional(z.object({ xrp: decimalField, tokens: decimalField, feePct: decimalField })),
});
export type MarketQuote = z.infer<typeof quote>;

export const quotesBody = z.array(quote);

/** `[unixSeconds, value]`, oldest first. */
export const seriesBody = z.array(z.tuple([countField.check(z.lte(2 ** 36)), decimalField]));
export type Series = z.infer<typeof seriesBody>;

export const currenciesBody = z.array(displayCurrencyField);
