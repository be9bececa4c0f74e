import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, Column, Hero, Placeholder, Screen, Tag, Text, Timeline } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useActiveWallet, useApp } from "@/hooks/useApp";
import { useReview } from "@/hooks/useReview";
import { useStaking } from "@/hooks/useStaking";
import { approvalPlan, depositPlan, remedyPlan } from "@/lib/staking/plans";
import { without } from "@/lib/store/record";
import { ReviewButton } from "../common/ReviewButton";
import { RisksButton } from "./StakeRisksScreen";
import { stakingHold, StatusNotice } from "./StatusNotice";

const STAGES = {
  approving: {
    tag: { label: "Waiting for the bridge", tone: "caution", icon: "clock" },
    state: "current",
    lead: "This usually takes 2 to 3 minutes, and you can leave meanwhile.",
  },
  stalled: {
    tag: { label: "Taking longer than usual", tone: "caution", icon: "alert-triangle" },
    state: "stuck",
    lead: "The bridge has not run the approval. Wait, or sign it again.",
  },
  outdated: {
    tag: { label: "Your turn", tone: "caution", icon: "edit-3" },
    state: "stuck",
    lead: "The approval that ran covers less than this stake, so it needs a new one.",
  },
  ready: {
    tag: { label: "Your turn", tone: "accent", icon: "edit-3" },
    state: "done",
    lead: "The bridge answered.",
  },
} as const;

export function StakeProgressScreen(): ReactElement {
  const app = useApp();
  const { format } = useUi();
  const navigation = useNavigation();
  const { address } = useActiveWallet();
  const staking = useStaking(address, true);
  const { draft, overview } = staking;
  const review = useReview(draft?.stage);
  const cancel = useTask(async () => {
    await app.stakeDrafts.update((drafts) => without(drafts, address));
    navigation.goBack();
  });

  if (!draft) {
    return (
      <Screen title="Stake">
        <Placeholder title="No stake is waiting for a signature" detail="Start one from Home." />
      </Screen>
    );
  }

  const { tag, state, lead } = STAGES[draft.stage];
  const amount = format.xrp(draft.payment);
  const ready = draft.stage === "ready";
  const approval = ready ? overview?.approval : overview?.pendingStep;
  const hold = stakingHold(staking);
  const plans = {
    approving: undefined,
    stalled: remedyPlan(app),
    outdated: approvalPlan(app, draft.payment),
    ready: depositPlan(app, draft.payment),
  };

  return (
    <Screen
      title={`Stake ${amount}`}
      action={<RisksButton />}
      footer={
        <>
          <ReviewButton
            review={review}
            label={state === "stuck" ? "Sign the approval again" : "Review the deposit"}
            plan={!hold && plans[draft.stage]}
            hint={hold ?? "The deposit opens once the approval has run."}
          />
          <Button kind="text" label="Cancel this stake" onPress={cancel.run} />
        </>
      }
    >
      <StatusNotice staking={staking} />
      <Column gap="xs" center>
        <Tag {...tag} />
        <Hero>{`Step ${ready ? 2 : 1} of 2`}</Hero>
        <Text tone="muted" center>
          {lead} Your {amount} is still in your wallet.
        </Text>
      </Column>
      <Timeline
        milestones={[
          {
            title: "Approve the vault",
            detail: approval ? format.moment(approval.sentAt) : "Sent",
            hash: approval?.hash,
            state,
          },
          { title: "Sign the deposit", detail: amount, state: ready ? "current" : "ahead" },
          { title: "Bridge to Flare", detail: "Usually 2 to 3 minutes", state: "ahead" },
          { title: "Earning", detail: "Variable yield", state: "ahead" },
        ]}
      />
    </Screen>
  );
}
