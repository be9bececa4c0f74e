import { Router, type Request } from "express";
import * as z from "zod/mini";
import { ApiError } from "@shared/api/errors";
import {
  CHART_RANGES,
  currenciesBody,
  displayCurrencyField,
  quotesBody,
  seriesBody,
} from "@shared/api/market";
import { addressField, currencyField } from "@shared/fields";
import { LIMITS } from "@shared/limits";
import { checked, endpoint } from "../http/endpoint";
import type { Market, MarketSymbol } from "./market";

const tokenSymbol = z.pipe(
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((text: string): unknown => text.split(".")),
    ),
    z.tuple([currencyField, addressField]) as z.ZodMiniType<[string, string]>,
  ),
  z.transform(([currency, issuer]) => ({ currency, issuer })),
);
const marketSymbol = z.union([displayCurrencyField, tokenSymbol]);

function symbolIn(text: unknown): MarketSymbol {
  const fix = "A symbol is XRP, a currency such as USD, or CURRENCY.issuer for a token.";
  return checked<MarketSymbol>(marketSymbol, text, fix);
}

function symbolsIn(list: unknown): MarketSymbol[] {
  const fix = "Give symbols, separated by commas.";
  const names = checked(z.string(), list, fix)
    .split(",")
    .map((name) => name.trim());
  const distinct = checked(
    z.array(z.string()).check(z.minLength(1)),
    [...new Set(names)].filter(Boolean),
    fix,
  );
  if (distinct.length > LIMITS.symbolsPerRequest) {
    throw new ApiError("bad-request", `Ask for at most ${LIMITS.symbolsPerRequest} symbols.`);
  }
  return distinct.map(symbolIn);
}

const keepFor = (seconds: number): string => `public, max-age=${seconds}`;

export function marketRoutes(market: Market): Router {
  const currencyIn = ({ query }: Request): string =>
    checked(displayCurrencyField, query.currency ?? "USD", "A currency is three capital letters.");

  const quotes = endpoint(
    quotesBody,
    (request) => market.quotes(symbolsIn(request.query.symbols), currencyIn(request)),
    (found) => keepFor(found.every(({ high }) => high !== null) ? 30 : 2),
  );
  const chart = endpoint(
    seriesBody,
    (request) => {
      const range = checked(z.enum(CHART_RANGES), request.query.range, "Range is 24h, 7d or 30d.");
      return market.chart(symbolIn(request.query.symbol), range, currencyIn(request));
    },
    () => keepFor(60),
  );
  const currencies = endpoint(
    currenciesBody,
    () => market.currencies(),
    () => keepFor(600),
  );

  return Router().get("/quotes", quotes).get("/chart", chart).get("/currencies", currencies);
}
