import type { ReactElement } from "react";
import { Inline, Panel, SectionTitle, Text } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useReview } from "@/hooks/useReview";
import type { StakingView } from "@/hooks/useStaking";
import type { Plan } from "@/lib/payments/plan";
import { remedyPlan, strayPlan } from "@/lib/staking/plans";
import { STEP_TEXT } from "@/lib/staking/wording";
import type { Stray } from "@shared/api/staking";
import { ReviewButton } from "../common/ReviewButton";
import { stakingHold } from "./StatusNotice";

const STRAY_TEXT: Record<Stray["kind"], [title: string, detail: string]> = {
  shares: [
    "In the vault",
    "It has no deposit that we can find, but it is yours and can be unstaked.",
  ],
  withdrawal: ["Being unstaked", "It waits in the vault until you claim it."],
  idle: ["In your account on Flare", "It earns nothing there."],
  payout: ["On its way home", "The bridge has yet to pay this wallet."],
};

interface Props {
  title: string;
  value?: string;
  detail: string;
  action?: string;
  plan: Plan;
  hold: string | undefined;
}

function LooseEnd({ title, value, detail, action, plan, hold }: Props): ReactElement {
  const review = useReview(action);
  return (
    <Panel>
      <Inline spread wrap>
        <Text strong>{title}</Text>
        <Text strong figures>
          {value}
        </Text>
      </Inline>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
      {action !== undefined && (
        <ReviewButton
          kind="outline"
          review={review}
          label={action}
          plan={!hold && plan}
          hint={hold}
        />
      )}
    </Panel>
  );
}

/** Money and steps on Flare that belong to no position. */
export function LooseEnds({ staking }: { staking: StakingView }): ReactElement | null {
  const app = useApp();
  const { format } = useUi();
  if (!staking.overview) return null;

  const { strays, pendingStep: pending, positions } = staking.overview;
  const hold = stakingHold(staking);
  const unowned =
    pending && !positions.some(({ steps }) => steps.some(({ hash }) => hash === pending.hash));
  return (
    <>
      {unowned && (
        <LooseEnd
          title={STEP_TEXT[pending.step].record}
          detail={`Sent ${format.moment(pending.sentAt)}. It has not run on Flare yet, and other steps must wait for it.`}
          action={pending.remedy ? "Sign it again" : undefined}
          plan={remedyPlan(app)}
          hold={hold}
        />
      )}
      {strays.length > 0 && <SectionTitle>Found on Flare</SectionTitle>}
      {strays.map((stray) => {
        const [title, detail] = STRAY_TEXT[stray.kind];
        return (
          <LooseEnd
            key={`${stray.kind} ${stray.availableAt}`}
            title={title}
            value={format.xrp(stray.valueXrp)}
            detail={
              stray.availableAt
                ? `${detail} You can from ${format.dateTime(stray.availableAt)}.`
                : detail
            }
            action={stray.nextAction ? STEP_TEXT[stray.nextAction.step].action : undefined}
            plan={strayPlan(app, stray)}
            hold={hold}
          />
        );
      })}
    </>
  );
}
