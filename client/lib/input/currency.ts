import { convertStringToHex } from "xrpl";
import { CURRENCY_CODE, currencyText, imitatesXrp } from "@shared/assets";
import { accept, refuse } from "@shared/result";
import { readText, type Reading } from "./text";

function ledgerCode(text: string): string | undefined {
  if (/^[0-9a-f]{40}$/i.test(text)) {
    // A leading zero byte marks a three-letter code, which nodes report as its letters.
    if (!text.startsWith("00")) return text.toUpperCase();
    return /^0{24}.{6}0{10}$/.test(text) ? currencyText(text) : undefined;
  }
  if (text.length === 3) return text;
  return /^[ -~]{4,20}$/.test(text) ? convertStringToHex(text).padEnd(40, "0") : undefined;
}

/** Gives the code as the ledger spells it. Case matters: `USD` and `usd` are two tokens. */
export function readCurrencyCode(text: string): Reading<string> {
  return readText(text, (clean) => {
    if (!clean) return refuse({ kind: "empty" });
    const code = ledgerCode(clean);
    if (!code || !CURRENCY_CODE.test(code)) return refuse({ kind: "bad-currency" });
    return imitatesXrp(code) ? refuse({ kind: "imitates-xrp" }) : accept(code);
  });
}
