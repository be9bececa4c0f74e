import { larger, toXrp, type Drops } from "@shared/amounts";
import type { NextAction, StakeOverview, Stray } from "@shared/api/staking";
import { accept, refuse } from "@shared/result";
import { bridged, EXIT_STEPS, paidOut, paymentFor, stepFee } from "@shared/staking/fees";
import { encodeMemo, type Instruction } from "@shared/staking/memo";
import { bridgePayment } from "@shared/staking/payments";
import { PINS, sameFlareAddress } from "@shared/staking/pins";
import type { Trails } from "../account/trails";
import type { Backend } from "../backend";
import type { Outbox } from "../payments/outbox";
import type { Checked, Draft, Plan, PlanContext } from "../payments/plan";
import type { StoredRecord } from "../store/record";
import { costOfSteps, distrust, mostStakeable, sizeProblem, stepProblem } from "./checks";
import type { StakeDraft } from "./drafts";

export interface StakingParts {
  backend: Pick<Backend, "overview" | "unstake">;
  trails: Trails;
  outbox: Outbox;
  stakeDrafts: StoredRecord<Record<string, StakeDraft>>;
}

interface Step {
  instruction: Instruction;
  /** Defaults to the price of a step that carries no money. */
  pays?: Drops;
  forecast?: Draft["forecast"];
}
type ChooseStep = (overview: StakeOverview, context: PlanContext) => Promise<Checked<Step>>;

/** Every staking payment is built here, from pinned addresses and the server's numbers. */
function bridgePlan({ backend, trails, outbox }: StakingParts, choose: ChooseStep): Plan {
  return async (context) => {
    const { ledger, address, account, funds } = context;
    const pins = PINS[ledger.network];
    const [overview, trail] = await Promise.all([
      backend.overview(address),
      trails.catchUp(address),
    ]);
    const { personalAccount, fees } = overview;

    const doubt = distrust(overview, pins);
    if (doubt) return refuse(doubt);
    if (!sameFlareAddress(trail.personalAccount ?? personalAccount, personalAccount)) {
      return refuse({ kind: "flare-account-changed" });
    }
    // A server that has not seen our last step would offer it again.
    const settled = outbox.of(address).map(({ effect }) => effect?.ledgerIndex ?? 0);
    if (overview.ledgerIndex < Math.max(trail.lastBridgeLedger, ...settled))
      return refuse({ kind: "catching-up" });

    const chosen = await choose(overview, context);
    if (!chosen.ok) return chosen;
    const { instruction, pays = stepFee(fees), forecast } = chosen.value;

    const problem = stepProblem(instruction.step, overview, account);
    if (problem) return refuse(problem);
    if (pays > funds.spendable) return refuse({ kind: "step-unaffordable", drops: pays });

    const MemoData = encodeMemo(instruction, {
      pins,
      address,
      personalAccount,
      executorFee: fees.executorFee,
    });
    return accept({
      tx: {
        TransactionType: "Payment",
        Account: address,
        Destination: pins.coreVault,
        Amount: String(pays),
        Memos: [{ Memo: { MemoData } }],
      },
      warnings: [],
      forecast,
    });
  };
}

/** The first signature. It costs little, and proves that the bridge is working. */
export function approvalPlan(parts: StakingParts, payment: Drops): Plan {
  return bridgePlan(parts, async (overview, { address, account, funds }) => {
    const { fees, nonce } = overview;
    const problem =
      stepProblem("approve", overview, account) ??
      sizeProblem(payment, overview, mostStakeable(funds, fees, overview.positions));
    if (problem) return refuse(problem);
    // Saved before signing, so that no crash can leave an approval without its amount.
    const draft = { amountXrp: toXrp(payment), nonce: Number(nonce) };
    if (!Number.isSafeInteger(draft.nonce)) return refuse({ kind: "bridge-mismatch" });
    return parts.stakeDrafts
      .update((drafts) => ({ ...drafts, [address]: draft }))
      .then(
        () =>
          accept<Step>({ instruction: { step: "approve", nonce, amount: bridged(payment, fees) } }),
        () => refuse({ kind: "not-saved" }),
      );
  });
}

export function depositPlan(parts: StakingParts, payment: Drops): Plan {
  return bridgePlan(parts, async (overview, { account, funds }) => {
    const { fees, nonce } = overview;
    const most = larger(0n, funds.spendable - costOfSteps(EXIT_STEPS, fees, funds.fee));
    const problem =
      stepProblem("deposit", overview, account) ?? sizeProblem(payment, overview, most);
    if (problem) return refuse(problem);
    const amount = bridged(payment, fees);
    if (!overview.approval || overview.allowance < amount)
      return refuse({ kind: "approval-needed" });
    const forecast = { claimAt: overview.estimatedUnstakeAvailableAt };
    return accept({ instruction: { step: "deposit", nonce, amount }, pays: payment, forecast });
  });
}

function stepFor(action: NextAction | null | undefined, overview: StakeOverview): Checked<Step> {
  if (!action || action.step === "recover") return refuse({ kind: "nothing-to-sign" });
  if (action.step === "request") {
    return accept({
      instruction: action,
      forecast: { claimAt: overview.estimatedUnstakeAvailableAt },
    });
  }
  if (action.step !== "redeem") return accept({ instruction: action });

  // Below the bridge's minimum, the payment carries the difference, which comes back with the rest.
  const { fees, idleFxrp } = overview;
  const amount = larger(idleFxrp, fees.minRedemption);
  return accept({
    instruction: { ...action, amount },
    pays: paymentFor(amount - idleFxrp, fees),
    forecast: { returns: paidOut(amount, fees) },
  });
}

/** Whatever moves a position on: request, claim, send back, recover, or a stalled step again. */
export function positionPlan(parts: StakingParts, id: string): Plan {
  return bridgePlan(parts, async (overview, { ledger, address }) => {
    if (!overview.positions.some((position) => position.id === id))
      return refuse({ kind: "not-our-deposit" });
    const { nextAction } = await parts.backend.unstake(id);
    if (nextAction.step !== "recover") return stepFor(nextAction, overview);

    const recorded = parts.trails.of(address).deposits.some(({ hash }) => hash === id);
    const lookup = recorded ? undefined : await ledger.transaction(id);
    const found =
      lookup?.state === "validated" && bridgePayment(lookup.entry, address, PINS[ledger.network]);
    return recorded || found
      ? accept({ instruction: { step: "recover", depositHash: id } })
      : refuse({ kind: "not-our-deposit" });
  });
}

/** Signs a stalled step again, with the same nonce. */
export function remedyPlan(parts: StakingParts): Plan {
  return bridgePlan(parts, async (overview) => stepFor(overview.pendingStep?.remedy, overview));
}

export function strayPlan(parts: StakingParts, { kind, availableAt }: Stray): Plan {
  return bridgePlan(parts, async (overview) => {
    const stray = overview.strays.find(
      (one) => one.kind === kind && one.availableAt === availableAt,
    );
    return stepFor(stray?.nextAction, overview);
  });
}
