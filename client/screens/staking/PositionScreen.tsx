import type { ReactElement } from "react";
import { Button, Card, CopyFact, Fact, Headline, Notice, Screen, Timeline } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useActiveWallet, useApp } from "@/hooks/useApp";
import { useReview } from "@/hooks/useReview";
import { useRegistration, useStaking, type StakingView } from "@/hooks/useStaking";
import { describeProblem } from "@/lib/payments/problems";
import { positionPlan } from "@/lib/staking/plans";
import { relayInstructions, STEP_TEXT, whereabouts } from "@/lib/staking/wording";
import type { ScreenProps } from "@/navigation/types";
import { toDrops } from "@shared/amounts";
import type { Position, Stage, StepName } from "@shared/api/staking";
import { ReviewButton } from "../common/ReviewButton";
import { isHeldUp, positionMilestones } from "./milestones";
import { PositionFacts, ValueChart } from "./PositionFacts";
import { PositionHeadline } from "./PositionHeadline";
import { RisksButton } from "./StakeRisksScreen";
import { stakingHold, StatusNotice } from "./StatusNotice";

/** The step that comes next, for naming a button that cannot be pressed yet. */
const UPCOMING: Partial<Record<Stage, StepName>> = {
  earning: "request",
  waiting: "claim",
  claimable: "claim",
  redeemable: "redeem",
  partial: "redeem",
  idle: "redeem",
};

function NextStep({
  position,
  staking,
}: {
  position: Position;
  staking: StakingView;
}): ReactElement | null {
  const app = useApp();
  const { format } = useUi();
  const { id, stage, nextAction, unstakeAvailableAt } = position;
  const review = useReview(stage);
  const step = nextAction?.step ?? UPCOMING[stage];
  if (!step) return null;

  const hold = stakingHold(staking);
  const notYet =
    stage === "waiting"
      ? `You can claim from ${format.date(unstakeAvailableAt ?? 0)}.`
      : describeProblem({ kind: "step-pending" }, format);
  return (
    <ReviewButton
      review={review}
      kind={stage === "earning" ? "outline" : "main"}
      label={stage === "stalled" && step !== "recover" ? "Sign it again" : STEP_TEXT[step].action}
      plan={!hold && nextAction !== null && positionPlan(app, id)}
      hint={hold ?? notYet}
    />
  );
}

function Unreported({ id, staking }: { id: string; staking: StakingView }): ReactElement {
  const { format } = useUi();
  const refusal = useRegistration(id);
  const deposit = staking.unreported.find(({ hash }) => hash === id);
  return (
    <>
      <Headline icon="clock" tone="caution" title="Status not known yet">
        The deposit is on the ledger. We are asking what the bridge has done with it.
      </Headline>
      {!staking.unavailable && <Notice tone="caution" text={refusal} />}
      <Card>
        {deposit && <Fact label="You staked" value={format.xrp(toDrops(deposit.amountXrp))} />}
        <CopyFact label="Hash" value={id} />
      </Card>
    </>
  );
}

export function PositionScreen({ route }: ScreenProps<"Position">): ReactElement {
  const { id } = route.params;
  const { pins } = useApp();
  const { format, copy } = useUi();
  const staking = useStaking(useActiveWallet().address, true);
  const { overview } = staking;
  const position = overview?.positions.find((one) => one.id === id);
  const troubled = position && (isHeldUp(position) || position.status === "failed");

  return (
    <Screen
      title="Stake position"
      action={<RisksButton />}
      footer={position && <NextStep position={position} staking={staking} />}
    >
      <StatusNotice staking={staking} />
      {overview && position ? (
        <>
          <PositionHeadline position={position} asOf={overview.asOf} />
          {position.status === "active" && <ValueChart position={position} />}
          {position.status === "active" && (
            <PositionFacts position={position} overview={overview} />
          )}
          <Notice
            tone={troubled ? "caution" : "accent"}
            text={whereabouts(position, overview, format)}
          />
          {["stranded", "expired"].includes(position.stage) && (
            <Button
              kind="outline"
              icon="copy"
              label="Copy the details for a relayer"
              onPress={() => copy(relayInstructions(position, { ...overview, ...pins }), "Details")}
            />
          )}
          <Timeline milestones={positionMilestones(position, overview, format)} />
          {position.status !== "active" && (
            <PositionFacts position={position} overview={overview} />
          )}
        </>
      ) : (
        <Unreported id={id} staking={staking} />
      )}
    </Screen>
  );
}
