import { larger, sum, type Drops } from "../amounts";
import { HOUR } from "../time";
import { systemFee } from "./fees";
import type { BridgePayment } from "./payments";
import type { AgentRequest, Payout, Readings } from "./readings";

/** How far one "send back" step has got. */
export interface Redemption {
  state: "paying" | "late" | "settled" | "defaulted" | "blocked";
  amount: Drops;
  payouts: Payout[];
  /** Owed by agents that have yet to pay. */
  owed: Drops;
  /** Left on Flare because the bridge could not take it all. */
  unredeemed: Drops;
}

type Facts = Pick<Readings, "now" | "fees" | "outcomes" | "payouts">;

/** Fees are rounded for each agent, of which there are at most twenty. */
const ROUNDING: Drops = 20n;
/** When to call a payout late if the agents' own deadlines cannot be read. */
const ASSUMED_DEADLINE = HOUR;

function fromRequests(unpaid: AgentRequest[], now: number): Pick<Redemption, "state" | "owed"> {
  const open = unpaid.filter(({ state }) => state === "open");
  const owed = sum(open.map(({ value }) => value));
  if (open.length > 0) {
    return { owed, state: open.some(({ deadline }) => now > deadline) ? "late" : "paying" };
  }
  if (unpaid.length === 0) return { owed, state: "settled" };
  return { owed, state: unpaid.some(({ state }) => state === "blocked") ? "blocked" : "defaulted" };
}

function follow(payment: BridgePayment, amount: Drops, later: Payout[], facts: Facts): Redemption {
  const outcome = facts.outcomes.get(payment.hash);
  if (outcome?.kind === "redeemed") {
    const { requests, unredeemed } = outcome;
    const payouts = facts.payouts.filter((paid) =>
      requests.some(({ id }) => id === paid.requestId),
    );
    const unpaid = requests.filter(({ id }) => !payouts.some((paid) => paid.requestId === id));
    return { amount, payouts, unredeemed, ...fromRequests(unpaid, facts.now) };
  }

  // Without the receipt, the payouts themselves must add up.
  let rest = amount - systemFee(amount, facts.fees);
  const payouts = later.filter(({ value }) => {
    const fits = value <= rest + ROUNDING;
    if (fits) rest = larger(0n, rest - value);
    return fits;
  });
  if (payouts.length > 0 && rest < facts.fees.minRedemption) {
    return { state: "settled", amount, payouts, owed: 0n, unredeemed: rest > ROUNDING ? rest : 0n };
  }
  const state = facts.now > payment.time + ASSUMED_DEADLINE ? "late" : "paying";
  return { state, amount, payouts, owed: rest, unredeemed: 0n };
}

/** Every redemption that has run, by the hash of its payment. */
export function redemptionsOf(
  payments: readonly BridgePayment[],
  facts: Facts,
): Map<string, Redemption> {
  const ran = payments.flatMap((payment) => {
    const { instruction, hash } = payment;
    const waiting = (facts.outcomes.get(hash)?.kind ?? "waiting") === "waiting";
    return instruction.step === "redeem" && !waiting ? [{ payment, ...instruction }] : [];
  });
  return new Map(
    ran.map(({ payment, amount }, index) => {
      const until = ran[index + 1]?.payment.time ?? Infinity;
      const later = facts.payouts.filter(
        ({ requestedAt }) => requestedAt > payment.time && requestedAt <= until,
      );
      return [payment.hash, follow(payment, amount, later, facts)];
    }),
  );
}
