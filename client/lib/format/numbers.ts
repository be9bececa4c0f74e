import type BigNumber from "bignumber.js";
import type { Locale } from "@/ports";
import { Decimal } from "@shared/amounts";

type Value = BigNumber.Value;

export interface NumberFormat {
  decimalMark: string;
  /** Every digit. */
  exact(value: Value): string;
  /** Rounded down to fit a row, but never to zero. */
  brief(value: Value, decimals?: number): string;
  /** As the user would type it. */
  editable(value: Value): string;
  money(value: Value, currency: string): string;
  /** As `money`, with more digits for a small price. */
  price(value: Value, currency: string): string;
  percent(value: Value): string;
  signed(value: Value, show: (size: string) => string): string;
}

const FIGURE = /\p{Nd}(?:[.,٫](\p{Nd}+))?/u;

/** Intl only places a currency's sign around a zero: given an amount, it would make it a float. */
export function numberFormat(locale: Locale): NumberFormat {
  const decimalMark = locale.decimalSeparator === "," ? "," : ".";
  const groupSeparator = (locale.digitGroupingSeparator ?? "")
    .replace(/[^.'’\s]/g, ",")
    .replace(decimalMark, "");
  const style = { decimalSeparator: decimalMark, groupSeparator, groupSize: 3 };
  const zeroIn = new Map<string, string>();

  const write = (value: BigNumber, widest: number, decimals?: number): string =>
    Math.abs(value.e ?? 0) > widest
      ? value.toExponential().replace(".", decimalMark).replace("+", "")
      : value.toFormat(decimals ?? value.decimalPlaces() ?? 0, Decimal.ROUND_DOWN, style);

  const brief: NumberFormat["brief"] = (value, decimals = 6) => {
    const full = new Decimal(value);
    const digits = (full.e ?? 0) + 1;
    const cut = full.decimalPlaces(Math.max(0, Math.min(decimals, 10 - digits)));
    return write(cut.isZero() || digits > 13 ? full.precision(4) : cut, 12);
  };

  const inCurrency = (value: BigNumber, currency: string, leastDecimals: number): string => {
    if (currency === "XRP") return `${brief(value, Math.max(2, leastDecimals))} XRP`;
    const zero =
      zeroIn.get(currency) ??
      new Intl.NumberFormat(locale.languageTag, { style: "currency", currency }).format(0);
    zeroIn.set(currency, zero);
    const decimals = Math.max(FIGURE.exec(zero)?.[1]?.length ?? 0, leastDecimals);
    const smallest = new Decimal(1).shiftedBy(-decimals);
    const tiny = value.gt(0) && value.lt(smallest);
    const figure = write(tiny ? smallest : value.precision(16), 15, decimals);
    return `${tiny ? "< " : ""}${zero.replace(FIGURE, () => figure)}`;
  };

  return {
    decimalMark,
    brief,
    exact: (value) => write(new Decimal(value), 20),
    editable: (value) => new Decimal(value).toFixed().replace(".", decimalMark),
    money: (value, currency) => inCurrency(new Decimal(value), currency, 0),
    price(value, currency) {
      const full = new Decimal(value);
      const rounded = full.gte(100) ? full : full.precision(4, Decimal.ROUND_HALF_UP);
      return inCurrency(rounded, currency, full.gte(100) ? 0 : (rounded.decimalPlaces() ?? 0));
    },
    percent: (value) => `${write(new Decimal(value).decimalPlaces(2, Decimal.ROUND_HALF_UP), 12)}%`,
    signed(value, show) {
      const number = new Decimal(value);
      return `${number.lt(0) ? "−" : number.gt(0) ? "+" : ""}${show(number.abs().toFixed())}`;
    },
  };
}
