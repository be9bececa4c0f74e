import { Decimal, larger, type Drops } from "../amounts";
import type { BridgeFees } from "../api/staking";

const BIPS = 10_000n;

/** Request, claim and send back. */
export const EXIT_STEPS = 3;

function cut(amount: Drops, bips: number): Drops {
  return (amount * BigInt(bips)) / BIPS;
}

/** Taken from the whole payment, not from what is left of it. */
export function mintFee(payment: Drops, fees: BridgeFees): Drops {
  return larger(cut(payment, fees.mintBips), fees.minMintFee);
}

/** The part of a payment that arrives on Flare. */
export function bridged(payment: Drops, fees: BridgeFees): Drops {
  return payment - mintFee(payment, fees) - fees.executorFee;
}

/** A payment of which at least `amount` arrives on Flare, and at most a drop more. */
export function paymentFor(amount: Drops, fees: BridgeFees): Drops {
  const needed = amount + fees.executorFee;
  return larger(needed + fees.minMintFee, (needed * BIPS) / (BIPS - BigInt(fees.mintBips)));
}

/** The price of a step that only carries an instruction. */
export function stepFee(fees: BridgeFees): Drops {
  return paymentFor(0n, fees);
}

export function systemFee(amount: Drops, fees: BridgeFees): Drops {
  return cut(amount, fees.systemBips);
}

/** The XRP that reaches the wallet when one agent redeems `amount`. */
export function paidOut(amount: Drops, fees: BridgeFees): Drops {
  const value = amount - systemFee(amount, fees);
  return value - cut(value, fees.agentBips);
}

/** Twice the smallest redemption, so that a stake can lose value and still come home. */
export function minimumStake(fees: BridgeFees): Drops {
  return paymentFor(2n * fees.minRedemption, fees);
}

/** What the wallet gains from `value` on Flare, after `steps` more signatures. */
export function proceeds(value: Drops, steps: number, fees: BridgeFees): Drops {
  return larger(0n, paidOut(value, fees) - BigInt(steps) * stepFee(fees));
}

export interface StakeCosts {
  deposited: Drops;
  costIn: Drops;
  costOut: Drops;
  /** Undefined unless the yield is known and above zero. */
  daysToEarnBack: number | undefined;
}

export function stakeCosts(payment: Drops, fees: BridgeFees, apy: string | null): StakeCosts {
  const deposited = bridged(payment, fees);
  const costIn = stepFee(fees) + payment - deposited;
  const costOut = deposited - proceeds(deposited, EXIT_STEPS, fees);
  const daily = new Decimal(apy ?? 0).times(deposited.toString()).div(100 * 365);
  const daysToEarnBack = daily.gt(0)
    ? Math.ceil(new Decimal((costIn + costOut).toString()).div(daily).toNumber())
    : undefined;
  return { deposited, costIn, costOut, daysToEarnBack };
}
