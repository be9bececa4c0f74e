import type { Payment, TrustSet } from "xrpl";
import type { Drops } from "@shared/amounts";
import type { AccountState } from "@shared/ledger/accounts";
import type { LedgerClient } from "@shared/ledger/client";
import type { Result } from "@shared/result";
import type { Funds } from "../account/funds";
import type { MoveQuote } from "../move/quote";
import type { PaymentProblem } from "./problems";
import type { Warning } from "./warnings";

/** Fresh readings of the signing wallet. */
export interface PlanContext {
  ledger: LedgerClient;
  address: string;
  account: AccountState;
  funds: Funds;
}

export interface Draft {
  tx: Payment | TrustSet;
  warnings: Warning[];
  /** Estimates for the review, which the transaction itself cannot express. */
  forecast?: { quote?: MoveQuote; claimAt?: number; returns?: Drops; reserve?: Drops };
}

export type Checked<Value> = Result<Value, PaymentProblem>;

/** Runs one kind of payment's checks and builds it: once for review, and again before signing. */
export type Plan = (context: PlanContext) => Promise<Checked<Draft>>;

/** `tx` is what gets signed, but for Sequence and LastLedgerSequence. */
export interface Prepared extends Draft {
  plan: Plan;
  funds: Funds;
  validatedIndex: number;
  openIndex: number;
}
