import {
  Decimal,
  MAX_DROPS,
  MAX_TOKEN_VALUE,
  MIN_TOKEN_VALUE,
  TOKEN_DIGITS,
  toXrp,
  XRP_DECIMALS,
} from "@shared/amounts";
import { currencyText, isToken, type Amount, type Asset } from "@shared/assets";
import { accept, refuse } from "@shared/result";
import { asciiDigits, readText, type Reading } from "./text";

/** Groups of three, or the Indian twos and a three, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const MARKS: [RegExp, string][] = [
  [/[．。]/g, "."],
  [/，/g, ","],
  [/[’‘٬]/g, "'"],
  [/\s+/g, " "],
];

function plainNumber(text: string, decimalMark: string): Reading<string> {
  const marks: string[] = text.match(/[.,٫]/g) ?? [];
  const last = marks.at(-1);
  const point = last && marks.indexOf(last) === marks.length - 1 ? last : undefined;
  const [whole = "", fraction = ""] = point ? text.split(point) : [text];

  if (point && point !== decimalMark && GROUPED.test(text)) {
    const small = new Decimal(`${whole}.${fraction}`).toFixed().replace(".", decimalMark);
    return refuse({ kind: "ambiguous-separator", whole: whole + fraction, fraction: small });
  }
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (!wellFormed || !(whole || fraction)) return refuse({ kind: "not-a-number" });
  return accept(`0${whole.replace(/\D/g, "")}.${fraction}0`);
}

/** Checks that the ledger can hold a plain decimal exactly. Nothing is ever rounded. */
export function exactAmount(plain: string, asset: Asset): Reading<Amount> {
  const value = new Decimal(plain);
  if (value.isZero()) return refuse({ kind: "not-positive" });
  if (isToken(asset)) {
    if (value.gt(MAX_TOKEN_VALUE)) return refuse({ kind: "out-of-range", limit: "96 digits" });
    if (value.lt(MIN_TOKEN_VALUE)) return refuse({ kind: "too-precise", limit: "81 decimals" });
    if ((value.precision() ?? 0) > TOKEN_DIGITS) {
      return refuse({ kind: "too-precise", limit: `${TOKEN_DIGITS} significant digits` });
    }
  } else {
    if (value.gt(toXrp(MAX_DROPS))) return refuse({ kind: "out-of-range", limit: "100 billion" });
    if ((value.decimalPlaces() ?? 0) > XRP_DECIMALS) {
      return refuse({ kind: "too-precise", limit: `${XRP_DECIMALS} decimals` });
    }
  }
  return accept({ asset, value: value.toFixed() });
}

export function readAmount(text: string, asset: Asset, decimalMark: string): Reading<Amount> {
  return readText(text, (clean) => {
    if (!clean) return refuse({ kind: "empty" });
    const unit = currencyText(asset.currency);
    let number = MARKS.reduce((all, [marks, mark]) => all.replace(marks, mark), asciiDigits(clean));
    // A code such as "100" is legal, and must not be taken off the end of a number.
    if (/^[A-Za-z]/.test(unit) && number.toLowerCase().endsWith(unit.toLowerCase())) {
      number = number.slice(0, -unit.length).trim();
    }
    if (/\p{Sc}|\d ?\p{L}+$/u.test(number)) return refuse({ kind: "wrong-unit", unit });
    if (/^[-−–] ?[\d.,]/.test(number)) return refuse({ kind: "not-positive" });
    const plain = plainNumber(number, decimalMark);
    return plain.ok ? exactAmount(plain.value, asset) : plain;
  });
}
