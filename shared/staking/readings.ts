import { larger, type Drops } from "../amounts";
import type { BridgeFees } from "../api/staking";
import { DAY, MINUTE } from "../time";
import { bridged } from "./fees";
import type { BridgePayment, ClaimedPayout } from "./payments";
import type { SharePrice } from "./vault";

/** A step usually runs within three minutes. After this long we offer its remedy. */
const STALL_TIME = 30 * MINUTE;

/** A payment can be proven to Flare for only this long. */
export const PROOF_WINDOW = 14 * DAY;

/** One agent's part of a redemption. */
export interface AgentRequest {
  id: bigint;
  state: "open" | "defaulted" | "blocked";
  value: Drops;
  deadline: number;
}

/** What Flare did with a payment. `ran` alone means that no more is known or needed. */
export type Outcome =
  | { kind: "waiting"; delayedUntil?: number }
  | { kind: "ran" }
  | { kind: "rescued" }
  | { kind: "deposited"; shares: bigint; sharesBefore: bigint }
  | { kind: "requested"; period: bigint; assets: Drops; sharesBefore: bigint }
  | { kind: "redeemed"; requests: AgentRequest[]; unredeemed: Drops };

export interface Withdrawal {
  period: bigint;
  amount: Drops;
  claimed: boolean;
  availableAt: number;
}

/** A payout that matches its redemption request on Flare. */
export interface Payout extends ClaimedPayout {
  value: Drops;
  requestedAt: number;
}

/** One wallet's state on Flare, read at one block. */
export interface Readings {
  now: number;
  fees: BridgeFees;
  price: SharePrice;
  nonce: bigint;
  shares: bigint;
  idleFxrp: Drops;
  outcomes: ReadonlyMap<string, Outcome>;
  withdrawals: readonly Withdrawal[];
  payouts: readonly Payout[];
}

export function outcomeOf(payment: BridgePayment, readings: Readings): Outcome {
  return readings.outcomes.get(payment.hash) ?? { kind: "waiting" };
}

export function hasRun(payment: BridgePayment, readings: Readings): boolean {
  return outcomeOf(payment, readings).kind !== "waiting";
}

/** Another step has taken this one's turn, so its calls can never run. */
export function isOvertaken({ instruction }: BridgePayment, nonce: bigint): boolean {
  return "nonce" in instruction && instruction.nonce < nonce;
}

export function isExpired(payment: BridgePayment, readings: Readings): boolean {
  return readings.now >= payment.time + PROOF_WINDOW;
}

/** The bridge holds the payment and can still act on it. An overtaken deposit can be rescued. */
export function isLive(payment: BridgePayment, readings: Readings): boolean {
  if (!payment.succeeded || hasRun(payment, readings) || isExpired(payment, readings)) return false;
  return payment.instruction.step === "deposit" || !isOvertaken(payment, readings.nonce);
}

/** What a "send back" payment carries to bring a small balance up to the bridge's minimum. */
export function topUpIn({ instruction, paid }: BridgePayment, { fees }: Readings): Drops {
  const topped = instruction.step === "redeem" && instruction.amount <= fees.minRedemption;
  return topped ? larger(0n, bridged(paid, fees)) : 0n;
}

export function delayOf(payment: BridgePayment, readings: Readings): number | undefined {
  const outcome = outcomeOf(payment, readings);
  return outcome.kind === "waiting" ? outcome.delayedUntil : undefined;
}

export function isStalled(payment: BridgePayment, readings: Readings): boolean {
  return readings.now >= (delayOf(payment, readings) ?? payment.time) + STALL_TIME;
}
