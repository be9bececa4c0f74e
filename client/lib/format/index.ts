import type { Locale } from "@/ports";
import { toXrp, type Drops } from "@shared/amounts";
import type { Amount, Asset } from "@shared/assets";
import type { NetworkName } from "@shared/networks";
import { assetIdentifier, type AssetIdentity } from "./assets";
import { dateFormat, type DateFormat } from "./dates";
import { numberFormat, type NumberFormat } from "./numbers";

export { inGroups, shorten } from "./addresses";
export { count, duration } from "./dates";

export const UNKNOWN = "—";

export interface Format extends NumberFormat, DateFormat {
  identify(asset: Asset): AssetIdentity;
  /** Exact, with its unit. */
  amount(amount: Amount): string;
  briefAmount(amount: Amount, decimals?: number): string;
  xrp(drops: Drops): string;
  /** For estimates, where drops would be false precision. */
  roughXrp(drops: Drops): string;
}

export function createFormat(locale: Locale, network: NetworkName, now: () => number): Format {
  const numbers = numberFormat(locale);
  const identify = assetIdentifier(network);
  return {
    ...numbers,
    ...dateFormat(locale.languageTag, now),
    identify,
    amount: ({ asset, value }) => `${numbers.exact(value)} ${identify(asset).label}`,
    briefAmount: ({ asset, value }, decimals) =>
      `${numbers.brief(value, decimals)} ${identify(asset).label}`,
    xrp: (drops) => `${numbers.exact(toXrp(drops))} XRP`,
    roughXrp: (drops) => `${numbers.brief(toXrp(drops), 2)} XRP`,
  };
}
