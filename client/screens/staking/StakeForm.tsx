import { useState, type ReactElement } from "react";
import { Card, Fact, FormScreen, Notice, Skeleton } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useActiveWallet, useApp } from "@/hooks/useApp";
import { useReview } from "@/hooks/useReview";
import type { StakingView } from "@/hooks/useStaking";
import { UNKNOWN } from "@/lib/format";
import { describeProblem } from "@/lib/payments/problems";
import { payableAmount } from "@/lib/payments/typedAmount";
import { distrust, mostStakeable, sizeProblem, stepProblem } from "@/lib/staking/checks";
import { approvalPlan } from "@/lib/staking/plans";
import { smaller, toDrops, toXrp } from "@shared/amounts";
import type { StakeOverview } from "@shared/api/staking";
import { XRP } from "@shared/assets";
import { stakeCosts, type StakeCosts } from "@shared/staking/fees";
import { AmountField } from "../common/AmountField";
import { ReviewButton } from "../common/ReviewButton";
import { YieldFact } from "./Risks";
import { StakedCard } from "./StakedCard";
import { RisksButton } from "./StakeRisksScreen";
import { stakingHold, StatusNotice } from "./StatusNotice";

function Terms({
  overview,
  costs,
}: {
  overview: StakeOverview;
  costs: StakeCosts | undefined;
}): ReactElement {
  const { format } = useUi();
  const payback = costs?.daysToEarnBack
    ? `If the past 30 days' yield held, it would take about ${format.exact(costs.daysToEarnBack)} days to earn back these costs. Yield is variable.`
    : "With no yield to go by, there is no saying whether you would earn these costs back.";
  return (
    <>
      <Card>
        <YieldFact apy={overview.apy} />
        <Fact label="Reaches the vault" value={costs ? format.xrp(costs.deposited) : UNKNOWN} />
        <Fact label="Cost to stake" value={costs ? format.xrp(costs.costIn) : UNKNOWN} />
        <Fact label="Cost to leave, about" value={costs ? format.xrp(costs.costOut) : UNKNOWN} />
        <Fact label="Earliest claim" value={format.date(overview.estimatedUnstakeAvailableAt)} />
      </Card>
      {costs && <Notice icon="trending-up" text={payback} />}
    </>
  );
}

export function StakeForm({ staking }: { staking: StakingView }): ReactElement {
  const app = useApp();
  const { format } = useUi();
  const { funds, account } = useAccount(useActiveWallet().address);
  const [text, setText] = useState("");
  const review = useReview(text);

  const doubt = staking.overview && distrust(staking.overview, app.pins);
  const overview = doubt ? undefined : staking.overview;
  const closed = overview ? stepProblem("approve", overview, account) : doubt;
  const most = overview && funds && mostStakeable(funds, overview.fees, overview.positions);

  const { amount, error } = payableAmount(text, XRP, undefined, format);
  const payment = amount && toDrops(amount.value);
  const sized = overview && most !== undefined && payment !== undefined;
  const misfit = sized ? sizeProblem(payment, overview, most) : undefined;
  const hold = stakingHold(staking);

  return (
    <FormScreen
      title="Stake"
      action={<RisksButton />}
      footer={
        <ReviewButton
          review={review}
          plan={sized && !misfit && !closed && !hold && approvalPlan(app, payment)}
          hint={hold ?? (closed ? "Staking is closed for now." : "Enter an amount to stake.")}
        />
      }
    >
      <StatusNotice staking={staking} />
      <Notice tone="danger" text={closed && describeProblem(closed, format)} />
      <StakedCard />
      {overview && most !== undefined ? (
        <>
          <AmountField
            label="Amount in XRP"
            value={text}
            onChange={setText}
            most={toXrp(smaller(most, overview.maxAmount))}
            hint={`Minimum ${format.xrp(overview.minAmount)}. You can stake up to ${format.roughXrp(most)}; Max keeps enough to unstake.`}
            error={misfit && !closed ? describeProblem(misfit, format) : error}
          />
          <Terms
            overview={overview}
            costs={sized && !misfit ? stakeCosts(payment, overview.fees, overview.apy) : undefined}
          />
          {!closed && !hold && (
            <Notice
              tone="good"
              text="The bridge is open, the vault has room, and this wallet can receive the payout."
            />
          )}
        </>
      ) : (
        !staking.unavailable && !doubt && <Skeleton height={320} />
      )}
    </FormScreen>
  );
}
