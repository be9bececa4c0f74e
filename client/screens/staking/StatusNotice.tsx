import type { ReactElement } from "react";
import { Button, Inline, Notice } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import type { StakingView } from "@/hooks/useStaking";
import { useRefresh } from "@/hooks/useWalletSync";

export function StatusNotice({
  staking: { unavailable, failure, overview },
}: {
  staking: StakingView;
}): ReactElement | null {
  const { format } = useUi();
  const refresh = useRefresh();
  if (!unavailable) return null;
  const known = overview
    ? `This is the last known state, from ${format.moment(overview.asOf)}.`
    : "Your XRP is not affected.";
  return (
    <Notice
      tone="caution"
      icon="cloud-off"
      title="Staking status unavailable."
      text={`${known} ${failure ?? ""}`}
    >
      <Inline>
        <Button kind="text" label="Retry" busy={refresh.busy} onPress={refresh.run} />
      </Inline>
    </Notice>
  );
}

/** Why no staking step can be offered just now, if none can. */
export function stakingHold({ unavailable, behind }: StakingView): string | undefined {
  if (unavailable) return "Nothing can be signed while the status is unavailable.";
  return behind ? "Checking your last step…" : undefined;
}
