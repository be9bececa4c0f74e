import type { Drops } from "@shared/amounts";
import type { Format } from "../format";

export type Warning =
  | { kind: "refuses-xrp" | "first-payment" | "no-tag" | "to-issuer" | "imitation" | "unlisted" }
  | { kind: "high-fee" | "creates-account" | "starves-stake"; drops: Drops }
  | { kind: "tag-used-before"; tag: number }
  | { kind: "look-alike"; known: string }
  | { kind: "transfer-fee" | "price-impact"; percent: string };

const NEEDING_CONSENT: Warning["kind"][] = [
  "high-fee",
  "tag-used-before",
  "look-alike",
  "refuses-xrp",
  "price-impact",
  "imitation",
];

/** These must be ticked before the payment can be confirmed. */
export function needsConsent({ kind }: Warning): boolean {
  return NEEDING_CONSENT.includes(kind);
}

export function describeWarning(warning: Warning, format: Format): [title: string, detail: string] {
  switch (warning.kind) {
    case "high-fee":
      return [
        "The network is busy.",
        `The fee is ${format.xrp(warning.drops)}, far above the usual.`,
      ];
    case "tag-used-before":
      return [
        "No destination tag.",
        `You used tag ${warning.tag} for this address. Without it the payment may not be credited.`,
      ];
    case "look-alike":
      return [
        "This is not the address you know.",
        `It starts and ends like ${warning.known}, a trick that thieves use.`,
      ];
    case "refuses-xrp":
      return [
        "This recipient asks not to be sent XRP.",
        "It may not credit or return the payment.",
      ];
    case "first-payment":
      return ["First payment to this address", "Check every character."];
    case "no-tag":
      return [
        "Sending to an exchange?",
        "Most need a destination tag to credit you. Go back to add one.",
      ];
    case "creates-account":
      return [
        "This payment creates the account.",
        `The ledger keeps ${format.xrp(warning.drops)} of it in reserve.`,
      ];
    case "starves-stake":
      return [
        "This leaves too little to unstake.",
        `Bringing your stakes home takes about ${format.xrp(warning.drops)} from this wallet.`,
      ];
    case "transfer-fee":
      return [
        `The issuer charges ${format.percent(warning.percent)}.`,
        "You pay it on top of the amount.",
      ];
    case "to-issuer":
      return [
        "This returns the token to its issuer.",
        "You get nothing for it unless you have arranged that with them.",
      ];
    case "price-impact":
      return [
        `Price impact is ${format.percent(warning.percent)}.`,
        "This amount moves the market against you. A smaller one gets a better rate.",
      ];
    case "imitation":
      return [
        "This token borrows a known name.",
        "Its issuer is not the one Tidemoor lists, and it may be worthless.",
      ];
    case "unlisted":
      return [
        "Unlisted issuer.",
        "Anyone can issue a token under any name. Check the issuer's address.",
      ];
  }
}
