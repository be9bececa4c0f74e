import { larger, smaller, sum, type Drops } from "../amounts";
import type { BridgePayment } from "./payments";
import { hasRun, isLive, outcomeOf, type Readings, type Withdrawal } from "./readings";
import type { Redemption } from "./redemption";

/** One deposit, and where its money is now. */
export interface Stake {
  deposit: BridgePayment;
  deposited: Drops;
  place: "bridge" | "vault" | "queue" | "idle" | "redeemed" | "elsewhere";
  /** Shares while in the vault; drops anywhere else. */
  held: bigint;
  rescued: boolean;
  withdrawal?: Withdrawal;
  /** Later payments about this stake that ran or still can. */
  steps: BridgePayment[];
  /** Each redemption that took from this stake, and the span of its amount that was ours. */
  exits: { redemption: Redemption; from: Drops; to: Drops }[];
}

/**
 * Flare keeps one balance per wallet, not one per deposit. This replays a wallet's payments in
 * order, to say which part of each balance belongs to which deposit.
 */
class Trace {
  readonly stakes: Stake[] = [];

  constructor(
    private readonly payments: readonly BridgePayment[],
    private readonly readings: Readings,
    private readonly redemptions: ReadonlyMap<string, Redemption>,
  ) {
    for (const payment of payments) this.apply(payment);
    this.limit("vault", readings.shares);
    this.noteOutsideClaims(readings.now);
    this.limit("idle", readings.idleFxrp);
  }

  private apply(payment: BridgePayment): void {
    const { instruction } = payment;
    if (instruction.step === "deposit") return this.deposit(payment, instruction.amount);
    if (!hasRun(payment, this.readings) && !isLive(payment, this.readings)) return;
    if (instruction.step === "request") this.request(payment, instruction.shares);
    if (instruction.step === "claim") this.claim(payment, instruction.period);
    if (instruction.step === "redeem") this.redeem(payment, instruction.amount);
    if (instruction.step === "recover") this.recover(payment, instruction.depositHash);
  }

  private at(place: Stake["place"]): Stake[] {
    return this.stakes.filter((stake) => stake.place === place);
  }

  /** Whatever another app took out of a balance comes off the oldest stakes first. */
  private limit(place: "vault" | "idle", balance: bigint): void {
    let missing = sum(this.at(place).map(({ held }) => held)) - balance;
    for (const stake of this.at(place)) {
      if (missing <= 0n) return;
      const taken = smaller(missing, stake.held);
      missing -= taken;
      stake.held -= taken;
      if (stake.held === 0n) stake.place = "elsewhere";
    }
  }

  private deposit(deposit: BridgePayment, deposited: Drops): void {
    const outcome = outcomeOf(deposit, this.readings);
    const stake = { deposit, deposited, rescued: outcome.kind === "rescued", steps: [], exits: [] };
    if (outcome.kind === "deposited") {
      this.limit("vault", outcome.sharesBefore);
      this.stakes.push({ ...stake, place: "vault", held: outcome.shares });
    } else if (outcome.kind !== "ran") {
      this.stakes.push({ ...stake, place: "bridge", held: deposited });
    }
    // A deposit that ran without a trace of its shares leaves them to be listed as strays.
  }

  private request(payment: BridgePayment, shares: bigint): void {
    const outcome = outcomeOf(payment, this.readings);
    this.limit("vault", outcome.kind === "requested" ? outcome.sharesBefore : this.readings.shares);
    const stake = this.at("vault").find(({ held }) => held === shares);
    stake?.steps.push(payment);
    if (!stake || outcome.kind !== "requested") return;

    // A loss after the request is shared by all who leave in that period.
    const asked = sum(
      [...this.readings.outcomes.values()].map((other) =>
        other.kind === "requested" && other.period === outcome.period ? other.assets : 0n,
      ),
    );
    stake.withdrawal = this.readings.withdrawals.find(({ period }) => period === outcome.period);
    const left = smaller(asked, stake.withdrawal?.amount ?? 0n);
    stake.held = (outcome.assets * left) / larger(asked, 1n);
    stake.place = stake.held === 0n ? "redeemed" : "queue";
  }

  private claim(payment: BridgePayment, period: bigint): void {
    for (const stake of this.at("queue")) {
      if (stake.withdrawal?.period !== period) continue;
      stake.steps.push(payment);
      if (hasRun(payment, this.readings)) stake.place = "idle";
    }
  }

  private noteOutsideClaims(time: number): void {
    for (const stake of this.at("queue")) {
      const { withdrawal } = stake;
      if (!withdrawal?.claimed || withdrawal.availableAt > time) continue;
      const claimedHere = this.payments.some(
        (payment) =>
          payment.instruction.step === "claim" &&
          payment.instruction.period === withdrawal.period &&
          hasRun(payment, this.readings),
      );
      if (!claimedHere) stake.place = "idle";
    }
  }

  private redeem(payment: BridgePayment, amount: Drops): void {
    this.noteOutsideClaims(payment.time);
    const redemption = this.redemptions.get(payment.hash);
    // A rescue can run long after it was asked for, so a rescued stake joins only if it fits.
    const idle = this.at("idle").sort((a, b) => Number(a.rescued) - Number(b.rescued));
    let from = 0n;
    for (const stake of idle) {
      if (2n * (amount - from) <= stake.held) continue;
      const to = smaller(amount, from + stake.held);
      stake.steps.push(payment);
      if (redemption) {
        const exit = { redemption, from, to };
        const again = redemption.unredeemed >= this.readings.fees.minRedemption;
        stake.exits.push(exit);
        stake.held = again ? partOf(exit, redemption.unredeemed) : 0n;
        stake.place = again ? "idle" : "redeemed";
      }
      from = to;
    }
  }

  private recover(payment: BridgePayment, depositHash: string): void {
    const stake = this.at("bridge").find(({ deposit }) => deposit.hash === depositHash);
    stake?.steps.push(payment);
    if (stake?.rescued && hasRun(payment, this.readings)) stake.place = "idle";
  }
}

/** A stake's part of `total`. The parts of all stakes in one redemption add up to the drop. */
export function partOf({ redemption, from, to }: Stake["exits"][number], total: Drops): Drops {
  return (total * to) / redemption.amount - (total * from) / redemption.amount;
}

/** `payments` are oldest first. */
export function traceStakes(
  payments: readonly BridgePayment[],
  readings: Readings,
  redemptions: ReadonlyMap<string, Redemption>,
): Stake[] {
  return new Trace(payments, readings, redemptions).stakes;
}
