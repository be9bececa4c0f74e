import { sum, type Drops } from "@shared/amounts";
import type { Position, PositionStep, Stage, StakeOverview, StepName } from "@shared/api/staking";
import { EXIT_STEPS } from "@shared/staking/fees";

const ENDED: Stage[] = ["paid", "refunded", "rejected", "elsewhere", "defaulted", "blocked"];
const MOVING: Stage[] = ["bridging", "recovering", "releasing", "requesting", "claiming", "paying"];

export function hasEnded({ stage }: Position): boolean {
  return ENDED.includes(stage);
}

/** The bridge is at work on it, and its stage will change within minutes. */
export function isMoving({ stage }: Position): boolean {
  return MOVING.includes(stage);
}

/** An active position can be unstaked, but does not ask to be. */
export function needsUser({ status, stage, nextAction }: Position): boolean {
  return stage === "stranded" || (nextAction !== null && status !== "active");
}

export function lastStep({ steps }: Position, name: StepName): PositionStep | undefined {
  return steps.findLast(({ step }) => step === name);
}

/** How many more signatures bring a position home. */
export function stepsLeft(position: Position): number {
  const ran = (name: StepName): boolean => Boolean(lastStep(position, name)?.ran);
  if (hasEnded(position) || (ran("redeem") && position.stage !== "partial")) return 0;
  if (ran("claim") || ran("recover") || ["redeemable", "partial"].includes(position.stage))
    return 1;
  return ran("request") || position.status === "failed" ? 2 : EXIT_STEPS;
}

/** All that the wallet has on its way through staking. A deposit past its deadline is not counted. */
export function stakedValue({ positions, strays }: StakeOverview): Drops {
  const counted = positions.filter(({ stage }) => stage !== "expired");
  return sum([...counted, ...strays].map(({ valueXrp }) => valueXrp));
}
