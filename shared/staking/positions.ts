import { sum, type Drops } from "../amounts";
import type { NextAction, Position, PositionStep, StakeOverview, StepName } from "../api/staking";
import type { BridgePayment } from "./payments";
import { delayOf, hasRun, isLive, PROOF_WINDOW, type Readings } from "./readings";
import { redemptionsOf } from "./redemption";
import { remedyFor, standingOf } from "./stages";
import { straysOf } from "./strays";
import { partOf, traceStakes, type Stake } from "./trace";
import { shareValue } from "./vault";

export type Portfolio = Pick<StakeOverview, "positions" | "strays" | "pendingStep" | "approval">;

function stepOf(payment: BridgePayment, readings: Readings): PositionStep {
  const { hash, time, instruction } = payment;
  return { step: instruction.step, hash, sentAt: time, ran: hasRun(payment, readings) };
}

function valueOf(stake: Stake, readings: Readings): Drops {
  if (stake.place === "vault") return shareValue(stake.held, readings.price);
  if (!stake.deposit.succeeded) return 0n;
  return stake.held + sum(stake.exits.map((exit) => partOf(exit, exit.redemption.owed)));
}

function positionOf(stake: Stake, readings: Readings): Position {
  const { deposit } = stake;
  const [status, stage, next] = standingOf(stake, readings);
  const stuck = stake.place === "bridge" && deposit.succeeded;
  const payouts = stake.exits.flatMap((exit) =>
    exit.redemption.payouts.map(({ hash, time, paid }) => ({
      hash,
      paidAt: time,
      amountXrp: partOf(exit, paid),
    })),
  );
  return {
    id: deposit.hash,
    status,
    stage,
    requestedAt: deposit.time,
    amountXrp: deposit.paid,
    depositedXrp: stake.deposited,
    shares: stake.place === "vault" ? stake.held : 0n,
    valueXrp: valueOf(stake, readings),
    receivedXrp: sum(payouts.map(({ amountXrp }) => amountXrp)),
    unstakeAvailableAt: stake.withdrawal?.availableAt ?? null,
    recoverBy: stuck ? deposit.time + PROOF_WINDOW : null,
    delayedUntil: delayOf(deposit, readings) ?? null,
    nextAction: next ?? null,
    steps: [deposit, ...stake.steps].map((payment) => stepOf(payment, readings)),
    payouts,
  };
}

function pendingStepOf(
  payments: readonly BridgePayment[],
  readings: Readings,
): Portfolio["pendingStep"] {
  const live = payments.filter(
    (payment) => payment.instruction.step !== "recover" && isLive(payment, readings),
  );
  const pending = live.find(({ instruction }) => instruction.step === "deposit") ?? live.at(-1);
  if (!pending) return null;
  return { ...stepOf(pending, readings), remedy: remedyFor(pending, readings) ?? null };
}

function approvalOf(payments: readonly BridgePayment[], readings: Readings): Portfolio["approval"] {
  let approval: Portfolio["approval"] = null;
  for (const payment of payments) {
    const { instruction, hash, time } = payment;
    if (instruction.step === "deposit" && payment.succeeded) approval = null;
    if (instruction.step === "approve" && hasRun(payment, readings)) {
      approval = { hash, nonce: instruction.nonce, sentAt: time };
    }
  }
  return approval;
}

/** While a step has not run, only its remedy may go to the bridge. */
export function maySign(step: StepName, pending: Portfolio["pendingStep"]): boolean {
  if (!pending) return true;
  return step === (pending.step === "deposit" ? "recover" : pending.remedy?.step);
}

/** Each position's status, stage and next action, from a wallet's payments (oldest first). */
export function portfolioOf(payments: readonly BridgePayment[], readings: Readings): Portfolio {
  const redemptions = redemptionsOf(payments, readings);
  const stakes = traceStakes(payments, readings, redemptions);
  const pendingStep = pendingStepOf(payments, readings);

  const inTurn = <Item extends { nextAction: NextAction | null }>(item: Item): Item =>
    item.nextAction && !maySign(item.nextAction.step, pendingStep)
      ? { ...item, nextAction: null }
      : item;

  return {
    positions: stakes.map((stake) => inTurn(positionOf(stake, readings))),
    strays: straysOf(stakes, redemptions.values(), payments, readings).map(inTurn),
    pendingStep,
    approval: approvalOf(payments, readings),
  };
}
