import { larger, toDrops, type Drops } from "@shared/amounts";
import type {
  BridgeFees,
  Position,
  StakeOverview,
  StakeParams,
  StepName,
} from "@shared/api/staking";
import type { AccountState } from "@shared/ledger/accounts";
import { blockerOf } from "@shared/staking/blockers";
import { EXIT_STEPS, minimumStake, stepFee } from "@shared/staking/fees";
import { MEMO_FORMAT, sameFlareAddress, type BridgePins } from "@shared/staking/pins";
import { maySign } from "@shared/staking/positions";
import type { Funds } from "../account/funds";
import type { PaymentProblem } from "../payments/problems";
import { stepsLeft } from "./position";

const FEE_CAPS: BridgeFees = {
  mintBips: 100,
  minMintFee: toDrops(1),
  executorFee: toDrops(1),
  systemBips: 100,
  agentBips: 100,
  minRedemption: toDrops(50),
};

/** The server is trusted with nothing that could send money elsewhere or inflate a fee. */
export function distrust(params: StakeParams, pins: BridgePins): PaymentProblem | undefined {
  const names = Object.keys(pins.contracts) as (keyof BridgePins["contracts"])[];
  const agrees =
    params.destination === pins.coreVault &&
    params.memoFormat === MEMO_FORMAT &&
    params.chainId === pins.chainId &&
    names.every((name) => sameFlareAddress(params.contracts[name], pins.contracts[name]));
  if (!agrees) return { kind: "bridge-mismatch" };
  const capped = Object.keys(FEE_CAPS) as (keyof BridgeFees)[];
  return capped.some((name) => params.fees[name] > FEE_CAPS[name])
    ? { kind: "bridge-fees" }
    : undefined;
}

type PayoutFlags = Pick<AccountState, "requiresTag" | "approvesSenders" | "refusesXrp">;

/** What stands in the way of a step, whatever its amount. */
export function stepProblem(
  step: StepName,
  { blockers, pendingStep }: StakeOverview,
  account: PayoutFlags | undefined,
): PaymentProblem | undefined {
  if (!maySign(step, pendingStep)) return { kind: "step-pending" };
  const blocker = blockerOf(step, blockers);
  if (blocker) return { kind: "bridge-blocked", blocker };
  // An agent whose payment bounces keeps the money.
  const bounces = account?.requiresTag || account?.approvesSenders || account?.refusesXrp;
  return bounces && ["approve", "deposit", "redeem"].includes(step)
    ? { kind: "payout-blocked" }
    : undefined;
}

export function costOfSteps(steps: number, fees: BridgeFees, ledgerFee: Drops): Drops {
  return BigInt(steps) * (stepFee(fees) + ledgerFee);
}

function stepsToFinish(positions: readonly Position[]): number {
  return positions.reduce((steps, position) => steps + stepsLeft(position), 0);
}

/** What finishing the open stakes will cost. With no word from the server, it assumes the worst. */
export function neededForStakes(
  overview: StakeOverview | undefined,
  unreported: number,
  ledgerFee: Drops,
): Drops {
  const steps = stepsToFinish(overview?.positions ?? []) + unreported * EXIT_STEPS;
  return costOfSteps(steps, overview?.fees ?? FEE_CAPS, ledgerFee);
}

/** Keeps enough for the approval, for leaving twice over, and for the stakes already open. */
export function mostStakeable(
  funds: Funds,
  fees: BridgeFees,
  positions: readonly Position[],
): Drops {
  return larger(
    0n,
    funds.spendable - costOfSteps(1 + 2 * EXIT_STEPS + stepsToFinish(positions), fees, funds.fee),
  );
}

export function sizeProblem(
  payment: Drops,
  params: StakeParams,
  most: Drops,
): PaymentProblem | undefined {
  const least = larger(params.minAmount, minimumStake(params.fees));
  if (payment < least) return { kind: "below-minimum-stake", drops: least };
  if (payment > most) return { kind: "above-stakeable", drops: most };
  return payment > params.maxAmount
    ? { kind: "above-vault-room", drops: params.maxAmount }
    : undefined;
}
