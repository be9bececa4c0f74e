import type BigNumber from "bignumber.js";
import { Decimal } from "@shared/amounts";
import { ApiError } from "@shared/api/errors";
import type { ChartRange, MarketQuote, Series } from "@shared/api/market";
import { assetKey, type Token } from "@shared/assets";
import type { Pool } from "@shared/ledger/exchange";
import { NETWORKS, type NetworkName } from "@shared/networks";
import { boundaries, DAY, HOUR, MINUTE, toSeconds } from "@shared/time";
import { createCache, type Cache } from "../cache";
import { within } from "../within";
import type { Rates } from "./rates";

export interface PoolSource {
  current(token: Token): Promise<Pool | undefined>;
  past(token: Token, time: number): Promise<Pool | undefined>;
}

/** XRP, a display currency, or a token. */
export type MarketSymbol = string | Token;

type Moment = number | "now";
type DayFigures = Pick<MarketQuote, "change24hPct" | "high" | "low">;

const SAMPLING: Record<ChartRange, [step: number, count: number]> = {
  "24h": [HOUR, 24],
  "7d": [6 * HOUR, 28],
  "30d": [DAY, 30],
};
const MIN_POOL_XRP = 5_000;
const MAX_DOLLAR_SPREAD = 0.02;
/** How long a quote waits for the past day's figures before it goes out without them. */
const HISTORY_WAIT = 250;
const NO_FIGURES: DayFigures = { change24hPct: null, high: null, low: null };

const nameOf = (symbol: MarketSymbol): string =>
  typeof symbol === "string" ? symbol : assetKey(symbol);
const text = (price: BigNumber): string => price.precision(8, Decimal.ROUND_HALF_UP).toFixed();

/** Prices from the ledger's own pools. Everything is valued in XRP first. */
export class Market {
  private readonly currentPools: Cache<Pool | undefined>;
  private readonly pastPools = createCache<Pool | undefined>(20_000);
  private readonly dayFigures: Cache<DayFigures>;

  constructor(
    private readonly pools: PoolSource,
    private readonly rates: Rates,
    private readonly network: NetworkName,
    private readonly now: () => number,
  ) {
    this.currentPools = createCache(20_000, { now, ttl: MINUTE });
    this.dayFigures = createCache(2_000, { now, ttl: MINUTE });
  }

  async currencies(): Promise<string[]> {
    const others = [...((await this.rates())?.keys() ?? [])].sort();
    return [...new Set(["USD", "XRP", ...others])];
  }

  async quotes(symbols: MarketSymbol[], currency: string): Promise<MarketQuote[]> {
    await this.requireCurrency(currency);
    const quotes = await Promise.all(symbols.map((symbol) => this.quote(symbol, currency)));
    return quotes.filter((quote) => quote !== undefined);
  }

  async chart(symbol: MarketSymbol, range: ChartRange, currency: string): Promise<Series> {
    await this.requireCurrency(currency);
    const price = await this.price(symbol, currency, "now");
    if (!price) return [];
    const points = [...(await this.samples(symbol, currency, range)), { time: this.now(), price }];
    return points.map((point) => [toSeconds(point.time), text(point.price)]);
  }

  private async requireCurrency(currency: string): Promise<void> {
    if (currency === "USD" || currency === "XRP") return;
    const rates = await this.rates();
    if (!rates) throw new ApiError("unavailable", "Currency rates are unavailable just now.");
    if (!rates.has(currency)) throw new ApiError("bad-request", "That currency is not offered.");
  }

  private async quote(symbol: MarketSymbol, currency: string): Promise<MarketQuote | undefined> {
    const price = await this.price(symbol, currency, "now");
    if (!price) return undefined;
    const figures = this.dayFigures(`${nameOf(symbol)} ${currency} ${text(price)}`, () =>
      this.pastDay(symbol, currency, price),
    );
    return {
      symbol: nameOf(symbol),
      price: text(price),
      ...((await within(HISTORY_WAIT, figures).catch(() => undefined)) ?? NO_FIGURES),
      fetchedAt: this.now(),
      pool: typeof symbol === "string" ? undefined : await this.pool(symbol, "now"),
    };
  }

  private async pastDay(
    symbol: MarketSymbol,
    currency: string,
    now: BigNumber,
  ): Promise<DayFigures> {
    const samples = await this.samples(symbol, currency, "24h");
    const [first] = samples;
    if (!first || this.now() - first.time < DAY - 2 * HOUR) return NO_FIGURES;
    const prices = [now, ...samples.map(({ price }) => price)];
    const change = now.div(first.price).minus(1).times(100);
    return {
      change24hPct: change.decimalPlaces(2, Decimal.ROUND_HALF_UP).toFixed(),
      high: text(Decimal.max(...prices)),
      low: text(Decimal.min(...prices)),
    };
  }

  private async samples(
    symbol: MarketSymbol,
    currency: string,
    range: ChartRange,
  ): Promise<{ time: number; price: BigNumber }[]> {
    const points = await Promise.all(
      boundaries(this.now(), ...SAMPLING[range]).map(async (time) => {
        const price = await this.price(symbol, currency, time);
        return price ? [{ time, price }] : [];
      }),
    );
    return points.flat();
  }

  private async price(
    symbol: MarketSymbol,
    unit: string,
    at: Moment,
  ): Promise<BigNumber | undefined> {
    const [value, unitValue] = await Promise.all([this.inXrp(symbol, at), this.inXrp(unit, at)]);
    return value && unitValue && value.div(unitValue);
  }

  private async inXrp(symbol: MarketSymbol, at: Moment): Promise<BigNumber | undefined> {
    if (typeof symbol !== "string") {
      const pool = await this.pool(symbol, at);
      const usable = pool && !pool.frozen && new Decimal(pool.xrp).gte(MIN_POOL_XRP);
      return usable ? new Decimal(pool.xrp).div(pool.tokens).precision(20) : undefined;
    }
    if (symbol === "XRP") return new Decimal(1);
    const perDollar = symbol === "USD" ? "1" : (await this.rates())?.get(symbol);
    return perDollar ? (await this.dollarInXrp(at))?.div(perDollar) : undefined;
  }

  /** A stablecoin that has left its peg would misprice everything, so a second must agree. */
  private async dollarInXrp(at: Moment): Promise<BigNumber | undefined> {
    const tokens = NETWORKS[this.network].dollarTokens.slice(0, at === "now" ? undefined : 1);
    const [dollar, ...checks] = await Promise.all(tokens.map((token) => this.inXrp(token, at)));
    if (!dollar) return undefined;
    const agreed = checks.every((check) =>
      check?.div(dollar).minus(1).abs().lte(MAX_DOLLAR_SPREAD),
    );
    return agreed ? dollar : undefined;
  }

  private pool(token: Token, at: Moment): Promise<Pool | undefined> {
    return at === "now"
      ? this.currentPools(assetKey(token), () => this.pools.current(token))
      : this.pastPools(`${assetKey(token)} ${at}`, () => this.pools.past(token, at));
  }
}
