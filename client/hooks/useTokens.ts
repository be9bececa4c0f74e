import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { holdingValue } from "@/lib/tokens/value";
import { Decimal, toXrp } from "@shared/amounts";
import type { ChartRange, MarketQuote, Series } from "@shared/api/market";
import { assetKey, isToken, sameAsset, type Amount, type Asset } from "@shared/assets";
import type { TrustLine } from "@shared/ledger/accounts";
import type { Listing } from "@shared/ledger/client";
import { MINUTE, SECOND } from "@shared/time";
import { isFailing, KEPT, walletKey } from "./snapshots";
import { useUi } from "./ui/useUi";
import { useFunds } from "./useAccount";
import { useActiveWallet, useApp, useSettings } from "./useApp";

/** Read again whenever the wallet's history grows. */
export function useLines(): UseQueryResult<Listing<TrustLine>> {
  const { ledger } = useApp();
  const { address } = useActiveWallet();
  return useQuery({
    ...KEPT,
    queryKey: walletKey(address, "lines"),
    queryFn: () => ledger.lines(address),
    staleTime: 5 * MINUTE,
  });
}

export function useLine(asset: Asset): TrustLine | undefined {
  return useLines().data?.items.find(({ token }) => sameAsset(token, asset));
}

/** How much of an asset can be spent, once that is known. */
export function useAvailable(asset: Asset): string | undefined {
  const funds = useFunds();
  const lines = useLines().data;
  const line = useLine(asset);
  if (!isToken(asset)) return funds && toXrp(funds.spendable);
  return lines && Decimal.max(0, line?.balance ?? 0).toFixed();
}

export interface Prices {
  currency: string;
  loading: boolean;
  quoteOf(asset: Asset): MarketQuote | undefined;
  /** In the display currency. */
  worthOf(amount: Amount): string | undefined;
}

/** With no assets, nothing is asked. A price that cannot be refreshed is dropped, not shown stale. */
export function usePrices(assets: Asset[]): Prices {
  const { backend } = useApp();
  const { format } = useUi();
  const [{ displayCurrency: currency }] = useSettings();
  const symbols = assets.map(assetKey);
  const query = useQuery({
    queryKey: ["quotes", currency, symbols.join()],
    queryFn: async () => ({ currency, quotes: await backend.quotes(symbols, currency) }),
    enabled: symbols.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 30 * SECOND,
    refetchInterval: MINUTE,
  });
  const failing = isFailing(query);
  const quotes = !failing && query.data?.currency === currency ? query.data.quotes : undefined;
  const loading = !quotes && !failing && symbols.length > 0;

  return useMemo(() => {
    const bySymbol = new Map(quotes?.map((quote) => [quote.symbol, quote]));
    const quoteOf = (asset: Asset): MarketQuote | undefined => bySymbol.get(assetKey(asset));
    const worthOf = ({ asset, value }: Amount): string | undefined => {
      const quote = quoteOf(asset);
      if (value === "0") return "0";
      return (
        quote && holdingValue(value, quote, format.identify(asset).standing === "listed").toFixed()
      );
    };
    return { currency, loading, quoteOf, worthOf };
  }, [quotes, currency, loading, format]);
}

/** An amount's worth, written in the display currency. */
export function useWorth(amount: Amount | undefined): string | undefined {
  const { format } = useUi();
  const { worthOf, currency } = usePrices(amount && amount.value !== "0" ? [amount.asset] : []);
  const worth = amount && worthOf(amount);
  return worth && format.money(worth, currency);
}

export function usePriceChart(asset: Asset, range: ChartRange): UseQueryResult<Series> {
  const { backend } = useApp();
  const [{ displayCurrency }] = useSettings();
  return useQuery({
    queryKey: ["chart", assetKey(asset), range, displayCurrency],
    queryFn: () => backend.chart(assetKey(asset), range, displayCurrency),
    staleTime: MINUTE,
  });
}

export function useCurrencies(): UseQueryResult<string[]> {
  const { backend } = useApp();
  return useQuery({ queryKey: ["currencies"], queryFn: () => backend.currencies() });
}
