import { isValidClassicAddress, xAddressToClassicAddress } from "xrpl";
import { XRP, type Asset } from "@shared/assets";
import type { NetworkName } from "@shared/networks";
import { accept, attempt, refuse } from "@shared/result";
import { exactAmount } from "./amount";
import { readCurrencyCode } from "./currency";
import { guessKind } from "./secrets";
import { readTag } from "./tag";
import { readText, withoutSpaces, type Reading } from "./text";

export interface PaymentRequest {
  address: string;
  tag?: number;
  /** Present if the request names an amount or a token. */
  asset?: Asset;
  amount?: string;
}

const PARAMETER = /\b([a-z_]{1,20})=([^&#?\s]*)/gi;
const ADDRESS_NAMES = ["to", "address", "account"];
const TAG_NAMES = ["dt", "tag", "dtag", "memo", "destinationtag", "destination_tag"];
const TAG_LABEL = /\b(?:tag|memo)\s{0,3}:\s*(\d[\d ]*(?![^\s,;])|\S*)/gi;
const OTHER_CHAIN = /^(?:xahau|bitcoin|ethereum|solana|stellar|tron):|^0x[0-9a-f]{40}$/i;
const NETWORK_NAMES: Record<NetworkName, string[]> = {
  main: ["mainnet", "xrpl", "0"],
  test: ["testnet", "1"],
};

interface Account {
  address: string;
  tag?: number;
  network?: NetworkName;
}

function accountIn(word: string): Account | undefined {
  if (word.length > 50) return undefined;
  if (isValidClassicAddress(word)) return { address: word };
  const decoded = attempt(() => xAddressToClassicAddress(word));
  if (!decoded) return undefined;
  const tag = decoded.tag === false ? undefined : decoded.tag;
  return { address: decoded.classicAddress, tag, network: decoded.test ? "test" : "main" };
}

/** Takes the `name=value` pairs and labelled tags out of the text, leaving the address in it. */
function split(text: string): { rest: string; valuesOf: (...names: string[]) => string[] } {
  const found: [name: string, value: string][] = [];
  const take = (name: string, value: string): string => {
    if (ADDRESS_NAMES.includes(name)) return value;
    if (value) found.push([name, attempt(() => decodeURIComponent(value)) ?? value]);
    return "";
  };
  const rest = text
    .replace(PARAMETER, (_, name: string, value: string) => take(name.toLowerCase(), value))
    .replace(TAG_LABEL, (_, value: string) => take("tag", value))
    .replace(
      /([A-Za-z0-9]{25})[:|-](\S+)/,
      (_, end: string, value: string) => end + take("tag", value.replace(/[?&]+$/, "")),
    );
  return {
    rest,
    valuesOf: (...names) => [
      ...new Set(found.flatMap(([name, value]) => (names.includes(name) ? [value] : []))),
    ],
  };
}

function requestedAmount(
  valuesOf: (name: string) => string[],
): Reading<Pick<PaymentRequest, "asset" | "amount">> {
  const fields = ["amount", "currency", "issuer"].map((name) => valuesOf(name));
  if (fields.some(({ length }) => length > 1)) return refuse({ kind: "ambiguous", what: "amount" });
  const [value, code, issuer] = fields.map(([first]) => first);

  let asset: Asset | undefined;
  if (issuer !== undefined || (code !== undefined && code.toUpperCase() !== "XRP")) {
    if (!issuer || !isValidClassicAddress(issuer)) return refuse({ kind: "missing-issuer" });
    const currency = readCurrencyCode(code ?? "?");
    if (!currency.ok) return currency;
    asset = { currency: currency.value, issuer };
  }
  if (value === undefined || /^0+\.?0*$/.test(value)) return accept({ asset });
  const amount = /^\d+(?:\.\d+)?$/.test(value) ? exactAmount(value, asset ?? XRP) : undefined;
  return amount?.ok
    ? accept({ asset: amount.value.asset, amount: amount.value.value })
    : refuse({ kind: "bad-amount" });
}

/** One grammar for typed, pasted and scanned recipients. */
export function readRecipient(text: string, network: NetworkName): Reading<PaymentRequest> {
  return readText<PaymentRequest>(text, (clean) => {
    if (!clean) return refuse({ kind: "empty" });
    const bare = clean.replace(/^["'“‘<(]{1,3}|["'”’>).,]{1,3}$/g, "");
    if ((guessKind(bare) ?? "address") !== "address") return refuse({ kind: "secret" });

    const { rest, valuesOf } = split(bare);
    const elsewhere = valuesOf("network").some(
      (name) => !NETWORK_NAMES[network].includes(name.toLowerCase()),
    );
    if (elsewhere || OTHER_CHAIN.test(bare)) return refuse({ kind: "wrong-network" });

    const words = accountIn(withoutSpaces(rest))
      ? [withoutSpaces(rest)]
      : (rest.replace(/^https?:\/\/[^/?]*/i, "").match(/[\p{L}\p{Nd}]+/gu) ?? []);
    const accounts = words.flatMap((word) => accountIn(word) ?? []);
    const [account] = accounts;
    if (!account) return refuse({ kind: "bad-address" });
    if (accounts.some((one) => (one.network ?? network) !== network))
      return refuse({ kind: "wrong-network" });
    if (accounts.some((one) => one.address !== account.address))
      return refuse({ kind: "ambiguous", what: "address" });
    if (words.some((word) => /^\p{Nd}+$/u.test(word)))
      return refuse({ kind: "ambiguous", what: "number" });

    const tags = new Set(accounts.flatMap(({ tag }) => tag ?? []));
    for (const tag of valuesOf(...TAG_NAMES).map(readTag)) {
      if (!tag.ok) return refuse({ kind: "bad-tag" });
      if (tag.value !== undefined) tags.add(tag.value);
    }
    if (tags.size > 1) return refuse({ kind: "ambiguous", what: "tag" });

    const amount = requestedAmount(valuesOf);
    return amount.ok
      ? accept({ address: account.address, tag: [...tags][0], ...amount.value })
      : amount;
  });
}

/** The text of the Receive code: the bare address unless there is more to say. */
export function requestText({ address, tag, amount }: PaymentRequest): string {
  const query = [amount && `amount=${amount}`, tag !== undefined && `dt=${tag}`].filter(Boolean);
  return query.length > 0 ? `ripple:${address}?${query.join("&")}` : address;
}
