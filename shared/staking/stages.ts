import { larger } from "../amounts";
import type { NextAction, PositionStatus, Stage } from "../api/staking";
import type { BridgePayment } from "./payments";
import {
  delayOf,
  hasRun,
  isExpired,
  isOvertaken,
  isStalled,
  topUpIn,
  type Readings,
} from "./readings";
import type { Stake } from "./trace";

export type Standing = [status: PositionStatus, stage: Stage, next?: NextAction];

const RECOVER: NextAction = { step: "recover" };

/** Redeems all idle FXRP. Below the bridge's minimum, the payment carries the difference. */
export function redeemAll({ nonce, idleFxrp, fees }: Readings): NextAction {
  return { step: "redeem", nonce, amount: larger(idleFxrp, fees.minRedemption) };
}

/** A stalled step that carries no money is signed again with the same nonce: only one can run. */
export function remedyFor(payment: BridgePayment, readings: Readings): NextAction | undefined {
  const { instruction } = payment;
  if (!isStalled(payment, readings) || topUpIn(payment, readings) > 0n) return undefined;
  if (instruction.step === "recover" || instruction.step === "deposit") return undefined;
  if (instruction.step === "redeem") return redeemAll(readings);
  return { ...instruction, nonce: readings.nonce } as NextAction;
}

function atBridge({ deposit, steps }: Stake, readings: Readings): Standing {
  if (!deposit.succeeded) return ["failed", "rejected"];

  const released = steps.find((recovery) => hasRun(recovery, readings));
  const underWay = steps.some((recovery) => !isStalled(recovery, readings));
  if (isExpired(deposit, readings)) {
    // Recovery still works if someone proved the payment in time.
    return ["failed", "expired", released || underWay ? undefined : RECOVER];
  }
  if (released) return ["failed", isStalled(released, readings) ? "stranded" : "releasing"];

  const overtaken = isOvertaken(deposit, readings.nonce);
  if (underWay) return [overtaken ? "failed" : "pending", "recovering"];
  if (overtaken) return ["failed", "recoverable", RECOVER];
  if (isStalled(deposit, readings)) return ["pending", "stalled", RECOVER];
  return ["pending", delayOf(deposit, readings) ? "delayed" : "bridging"];
}

function afterRedemption({ exits, rescued }: Stake, leaving: PositionStatus): Standing {
  const states = exits.map(({ redemption }) => redemption.state);
  if (states.includes("late")) return [leaving, "late"];
  if (states.includes("paying")) return [leaving, "paying"];
  if (states.includes("blocked")) return ["failed", "blocked"];
  if (states.includes("defaulted")) return ["failed", "defaulted"];
  return rescued ? ["failed", "refunded"] : ["completed", "paid"];
}

const IN_FLIGHT = { vault: "requesting", queue: "claiming", idle: "paying" } as const;

export function standingOf(stake: Stake, readings: Readings): Standing {
  const { nonce, now } = readings;
  const leaving = stake.rescued ? "failed" : "unstaking";
  if (stake.place === "bridge") return atBridge(stake, readings);
  if (stake.place === "redeemed") return afterRedemption(stake, leaving);
  if (stake.place === "elsewhere") return ["completed", "elsewhere"];

  const last = stake.steps.at(-1);
  if (last && !hasRun(last, readings)) {
    return isStalled(last, readings)
      ? [leaving, "stalled", remedyFor(last, readings)]
      : [leaving, IN_FLIGHT[stake.place]];
  }
  if (stake.place === "vault") {
    return ["active", "earning", { step: "request", nonce, shares: stake.held }];
  }
  if (stake.place === "idle") {
    const first = stake.rescued ? "idle" : "redeemable";
    return [leaving, stake.exits.length > 0 ? "partial" : first, redeemAll(readings)];
  }
  return stake.withdrawal && now >= stake.withdrawal.availableAt
    ? [leaving, "claimable", { step: "claim", nonce, period: stake.withdrawal.period }]
    : [leaving, "waiting"];
}
