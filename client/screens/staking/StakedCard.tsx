import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, Row } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useActiveWallet } from "@/hooks/useApp";
import { useMask } from "@/hooks/useMask";
import { useStaking } from "@/hooks/useStaking";
import { useWorth } from "@/hooks/useTokens";
import { count, UNKNOWN } from "@/lib/format";
import { hasEnded, needsUser, stakedValue } from "@/lib/staking/position";
import { stageSummary, STATUS_TEXT } from "@/lib/staking/wording";
import { xrpAmount } from "@shared/assets";

/** The staked amount, and whatever is waiting for the user. Absent for a wallet that never staked. */
export function StakedCard(): ReactElement | null {
  const { format } = useUi();
  const mask = useMask();
  const navigation = useNavigation();
  const { overview, unavailable, draft, unreported } = useStaking(useActiveWallet().address);
  const staked = overview && xrpAmount(stakedValue(overview));
  const worth = useWorth(staked);

  const { positions = [], strays = [] } = overview ?? {};
  const stalledAlone = !draft && Boolean(overview?.pendingStep?.remedy);
  const hasStakes = positions.length + strays.length + unreported.length > 0 || stalledAlone;
  if (!hasStakes && !draft) return null;

  const open = positions.filter((position) => !hasEnded(position));
  const summary = (): string => {
    const [only] = open;
    if (unavailable) return "Status unavailable";
    if (!overview) return "Checking…";
    if (open.length > 1) return count(open.length, "position");
    if (only) return `${STATUS_TEXT[only.status]} · ${stageSummary(only).toLowerCase()}`;
    if (strays.length > 0) return "Found on Flare";
    return unreported.length > 0
      ? "Status not known yet"
      : stalledAlone
        ? "A step has stalled"
        : "Past stakes";
  };

  return (
    <Card>
      {hasStakes && (
        <Row
          icon="layers"
          tone="good"
          title="Staked"
          detail={summary()}
          value={staked ? mask(format.brief(staked.value, 2)) : UNKNOWN}
          subvalue={worth ? mask(worth) : UNKNOWN}
          onPress={() => navigation.navigate("Positions")}
        />
      )}
      {draft && (
        <Row
          icon={draft.stage === "approving" ? "clock" : "edit-3"}
          tone="caution"
          title={
            draft.stage === "approving" ? "Your stake is being approved" : "Your stake needs you"
          }
          detail={
            {
              approving: "Step 1 of 2",
              stalled: "The approval has stalled",
              outdated: "Approve it again",
              ready: "Sign the deposit",
            }[draft.stage]
          }
          onPress={() => navigation.navigate("StakeProgress")}
        />
      )}
      {open.filter(needsUser).map((position) => (
        <Row
          key={position.id}
          icon="edit-3"
          tone="caution"
          title="Your stake needs you"
          detail={stageSummary(position)}
          onPress={() => navigation.navigate("Position", { id: position.id })}
        />
      ))}
    </Card>
  );
}
