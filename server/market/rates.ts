import axios from "axios";
import * as z from "zod/mini";
import { Decimal } from "@shared/amounts";
import { displayCurrencyField } from "@shared/api/market";
import { DAY, HOUR, MINUTE, REQUEST_TIMEOUT } from "@shared/time";
import { createCache } from "../cache";

/** Units of each currency per dollar. Undefined while the operator's document is unusable. */
export type Rates = () => Promise<ReadonlyMap<string, string> | undefined>;

const MAX_AGE = 7 * DAY;
const MAX_BYTES = 200_000;

const ratesDocument = z.object({
  base: displayCurrencyField,
  date: z.coerce.date(),
  rates: z.record(z.string(), z.coerce.number()),
});
type RatesDocument = z.infer<typeof ratesDocument>;

function perDollar({ base, rates }: RatesDocument): Map<string, string> | undefined {
  const all = new Map(Object.entries({ ...rates, [base]: 1 }).filter(([, rate]) => rate > 0));
  const dollar = all.get("USD");
  if (!dollar) return undefined;
  const named = [...all].filter(([code]) => displayCurrencyField.safeParse(code).success);
  return new Map(named.map(([code, rate]) => [code, new Decimal(rate).div(dollar).toFixed()]));
}

export function ratesFrom(url: string | undefined, now: () => number): Rates {
  if (!url) return async () => new Map();

  let latest: { date: number; rates: Map<string, string> | undefined } | undefined;
  const refreshed = createCache<boolean>(1, { now, ttl: (worked) => (worked ? HOUR : MINUTE) });
  const download = async (): Promise<boolean> => {
    const reply = await axios.get(url, { timeout: REQUEST_TIMEOUT, maxContentLength: MAX_BYTES });
    const document = ratesDocument.parse(reply.data);
    latest = { date: document.date.getTime(), rates: perDollar(document) };
    return true;
  };

  return async () => {
    await refreshed("rates", () => download().catch(() => false));
    return latest && now() - latest.date <= MAX_AGE ? latest.rates : undefined;
  };
}
