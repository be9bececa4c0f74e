import type { Milestone } from "@/components";
import { duration, type Format } from "@/lib/format";
import { hasEnded, lastStep } from "@/lib/staking/position";
import { STEP_TEXT } from "@/lib/staking/wording";
import type { Position, Stage, StakeOverview, StepName } from "@shared/api/staking";
import { stepFee } from "@shared/staking/fees";

type Entry = Omit<Milestone, "state"> & { done: boolean };

const HELD_UP: Stage[] = ["delayed", "stalled", "recoverable", "stranded", "expired", "late"];

export function isHeldUp({ stage }: Position): boolean {
  return HELD_UP.includes(stage);
}

function entriesOf(position: Position, { fees, asOf }: StakeOverview, format: Format): Entry[] {
  const { stage, unstakeAvailableAt: claimAt, delayedUntil, payouts } = position;

  const signed = (name: StepName, title = STEP_TEXT[name].action): Entry => {
    const step = stage === "partial" && name === "redeem" ? undefined : lastStep(position, name);
    if (!step) return { title, detail: `You sign · ${format.xrp(stepFee(fees))}`, done: false };
    return { title, detail: format.moment(step.sentAt), hash: step.hash, done: step.ran };
  };
  const deposit = {
    title: stage === "rejected" ? "Deposit refused" : "Deposit validated",
    detail: format.moment(position.requestedAt),
    hash: position.id,
    done: stage !== "rejected",
  };
  const arrivals = payouts.map(({ hash, paidAt, amountXrp }) => ({
    title: `${format.xrp(amountXrp)} arrived`,
    detail: format.moment(paidAt),
    hash,
    done: true,
  }));
  const awaited = {
    title: payouts.length > 0 ? "The rest arrives" : "XRP arrives in your wallet",
    detail: hasEnded(position) ? "Not paid" : "Usually within 15 minutes",
    done: false,
  };
  const sendBack = signed("redeem");
  const wayHome = [
    ...(sendBack.done ? [sendBack, ...arrivals] : [...arrivals, sendBack]),
    ...(["paid", "refunded"].includes(stage) ? [] : [awaited]),
  ];

  if (stage === "rejected" || stage === "elsewhere") return [deposit];
  if (lastStep(position, "recover")) {
    const release = {
      title: "A relayer releases it",
      detail: "Not in our hands",
      done: position.recoverBy === null,
    };
    return [deposit, signed("recover", "Cancel the deposit"), release, ...wayHome];
  }
  if (lastStep(position, "request")) {
    const wait = {
      title: "Waiting period",
      detail: claimAt ? `Until ${format.dateTime(claimAt)}` : "30 to 60 days",
      done: claimAt !== null && asOf >= claimAt,
    };
    const claim = signed("claim");
    const claimedElsewhere = !claim.hash && wait.done && stage !== "claimable";
    return [
      deposit,
      signed("request", "Unstake requested"),
      wait,
      ...(claimedElsewhere ? [] : [claim]),
      ...wayHome,
    ];
  }

  const waited = isHeldUp(position)
    ? `Not run after ${duration(asOf - position.requestedAt)}`
    : "Usually 2 to 3 minutes";
  const crossing =
    stage === "delayed" && delayedUntil ? `Delayed until ${format.moment(delayedUntil)}` : waited;
  const earning = stage === "earning";
  return [
    deposit,
    { title: "Bridge to Flare", detail: earning ? "In the vault" : crossing, done: earning },
    { title: "Earning", detail: "Variable yield", done: false },
  ];
}

/** A position's whole road, with the first unfinished part marked. */
export function positionMilestones(
  position: Position,
  overview: StakeOverview,
  format: Format,
): Milestone[] {
  const entries = entriesOf(position, overview, format);
  const next = entries.find(({ done }) => !done);
  const now = hasEnded(position) ? "failed" : isHeldUp(position) ? "stuck" : "current";
  return entries.map((entry) => ({
    ...entry,
    state: entry.done ? "done" : entry === next ? now : "ahead",
  }));
}
