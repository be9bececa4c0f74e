import axios, { type AxiosRequestConfig } from "axios";
import type * as z from "zod/mini";
import { ApiError, apiErrorBody } from "@shared/api/errors";
import { currenciesBody, quotesBody, seriesBody } from "@shared/api/market";
import type { ChartRange, MarketQuote, Series } from "@shared/api/market";
import { overviewBody, positionBody, registrationBody, unstakeBody } from "@shared/api/staking";
import type { Position, Registration, StakeOverview, UnstakeAnswer } from "@shared/api/staking";
import { LIMITS } from "@shared/limits";
import { REQUEST_TIMEOUT } from "@shared/time";

/** Our own server. Every failure is an ApiError whose message can be shown. */
export class Backend {
  constructor(private readonly url: string | undefined) {}

  async quotes(symbols: string[], currency: string): Promise<MarketQuote[]> {
    const quotes: MarketQuote[] = [];
    for (let start = 0; start < symbols.length; start += LIMITS.symbolsPerRequest) {
      const params = {
        symbols: symbols.slice(start, start + LIMITS.symbolsPerRequest).join(),
        currency,
      };
      quotes.push(...(await this.request({ url: "/v1/quotes", params }, quotesBody)));
    }
    return quotes;
  }

  chart(symbol: string, range: ChartRange, currency: string): Promise<Series> {
    return this.request({ url: "/v1/chart", params: { symbol, range, currency } }, seriesBody);
  }

  currencies(): Promise<string[]> {
    return this.request({ url: "/v1/currencies" }, currenciesBody);
  }

  overview(account: string): Promise<StakeOverview> {
    return this.request({ url: "/v1/stake/params", params: { account } }, overviewBody);
  }

  register(depositTxHash: string): Promise<Registration> {
    return this.request(
      { method: "POST", url: "/v1/stake/positions", data: { depositTxHash } },
      registrationBody,
    );
  }

  position(id: string): Promise<Position> {
    return this.request({ url: `/v1/stake/positions/${id}` }, positionBody);
  }

  unstake(id: string): Promise<UnstakeAnswer> {
    return this.request({ method: "POST", url: `/v1/stake/positions/${id}/unstake` }, unstakeBody);
  }

  private async request<Value>(
    config: AxiosRequestConfig,
    body: z.ZodMiniType<Value>,
  ): Promise<Value> {
    if (!this.url)
      throw new ApiError("unavailable", "This build of Tidemoor has no server to ask.");
    const reply = await axios
      .request({ ...config, baseURL: this.url, timeout: REQUEST_TIMEOUT, validateStatus: null })
      .catch(() => undefined);
    const parsed = body.safeParse(reply?.data);
    if (reply?.status === 200 && parsed.success) return parsed.data;
    const refusal = apiErrorBody.safeParse(reply?.data).data;
    throw new ApiError(
      refusal?.error ?? "unavailable",
      refusal?.message ?? "The Tidemoor server did not answer. Try again.",
    );
  }
}
