import type BigNumber from "bignumber.js";
import { convertHexToString } from "xrpl";
import { Decimal, toDrops, toTokenValue, toXrp } from "./amounts";

/** A token is its raw currency code plus its issuer; the code alone names nothing. */
export interface Token {
  currency: string;
  issuer: string;
}
export type Asset = Token | { currency: "XRP"; issuer?: undefined };

/** `value` is an exact decimal in the asset's own unit. */
export interface Amount {
  asset: Asset;
  value: string;
}

/** An amount as transactions spell it: drops in a string, or a token with its value. */
export type LedgerAmount = string | (Token & { value: string });

export const XRP: Asset = { currency: "XRP" };

export const CURRENCY_CODE = /^(?:[A-Za-z0-9?!@#$%^&*<>(){}[\]|]{3}|[0-9A-F]{40})$/;

export function isToken(asset: Asset): asset is Token {
  return asset.issuer !== undefined;
}

/** Identifies an asset, in the app and as the backend's market symbol. */
export function assetKey(asset: Asset): string {
  return isToken(asset) ? `${asset.currency}.${asset.issuer}` : "XRP";
}

export function sameAsset(a: Asset, b: Asset): boolean {
  return a.currency === b.currency && a.issuer === b.issuer;
}

export function xrpAmount(drops: bigint): Amount {
  return { asset: XRP, value: toXrp(drops) };
}

/** The largest amount of `asset` that the ledger can express without exceeding `value`. */
export function amountOf(asset: Asset, value: BigNumber.Value): Amount {
  return { asset, value: isToken(asset) ? toTokenValue(value) : toXrp(toDrops(value)) };
}

export function toLedgerAmount({ asset, value }: Amount): LedgerAmount {
  if (!isToken(asset)) return toDrops(value).toString();
  return { currency: asset.currency, issuer: asset.issuer, value };
}

export function fromLedgerAmount(amount: LedgerAmount): Amount {
  if (typeof amount === "string") return xrpAmount(BigInt(amount));
  const { currency, issuer, value } = amount;
  return { asset: { currency, issuer }, value: new Decimal(value).toFixed() };
}

/** A code as people read it. Only plain ASCII is decoded, so no look-alike letters get through. */
export function currencyText(currency: string): string {
  if (currency.length !== 40) return currency;
  if (currency.startsWith("03")) return `Pool share ${currency.slice(2, 6)}`;
  const text = convertHexToString(currency).replace(/^\0+|\0+$/g, "");
  return /^[ -~]*[!-~][ -~]*$/.test(text)
    ? text.trim()
    : `${currency.slice(0, 4)}…${currency.slice(-4)}`;
}

export function imitatesXrp(currency: string): boolean {
  return currencyText(currency).toUpperCase() === "XRP";
}
