import { isValidClassicAddress, type Transaction } from "xrpl";
import type { Asset, LedgerAmount } from "@shared/assets";
import type { StandInLedger } from "./ledger";
import { Refusal, type View } from "./state";

export interface Params {
  account: string;
  peer?: string;
  source_account: string;
  destination_account: string;
  ledger_index?: number | "validated" | "current";
  ledger_index_min?: number;
  ledger_index_max?: number;
  min_ledger?: number;
  max_ledger?: number;
  limit?: number;
  marker?: unknown;
  ignore_default?: boolean;
  transaction: string;
  tx_blob: string;
  tx_json: Transaction;
  asset: Asset;
  asset2: Asset;
  send_max: LedgerAmount;
  destination_amount: LedgerAmount;
}

/** One request, as seen by a node that has validated up to `newest`. */
export interface Call {
  ledger: StandInLedger;
  newest: number;
  params: Params;
}
export type Method = (call: Call) => object;

/** The state that a request names, and the fields by which a reply names it back. */
export function ledgerOf({ ledger, newest, params }: Call): {
  view: View;
  stamp: object;
  index: number;
} {
  const named = params.ledger_index ?? "current";
  if (named === "current") {
    const view = newest === ledger.validatedIndex ? ledger.open : ledger.archive.at(newest);
    return {
      view,
      index: newest + 1,
      stamp: { ledger_current_index: newest + 1, validated: false },
    };
  }
  const index = named === "validated" ? newest : named;
  if (index > newest || !ledger.closed.has(index)) throw new Refusal("lgrNotFound");
  return { view: ledger.archive.at(index), index, stamp: { ledger_index: index, validated: true } };
}

export function accountIn({ params }: Call): string {
  if (!isValidClassicAddress(params.account)) throw new Refusal("actMalformed");
  return params.account;
}

export function limitIn({ params }: Call): number {
  return Math.min(400, Math.max(10, params.limit ?? 200));
}
