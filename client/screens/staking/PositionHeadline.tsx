import type { ReactElement } from "react";
import { Column, Hero, Progress, Tag, Text, type IconName } from "@/components";
import type { Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { useNow } from "@/hooks/useNow";
import { useWorth } from "@/hooks/useTokens";
import { duration } from "@/lib/format";
import { hasEnded, lastStep } from "@/lib/staking/position";
import { stageSummary, STATUS_TEXT } from "@/lib/staking/wording";
import type { Position, PositionStatus } from "@shared/api/staking";
import { xrpAmount } from "@shared/assets";
import { SECOND } from "@shared/time";

export const STATUS_LOOK: Record<PositionStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "clock", tone: "caution" },
  active: { icon: "trending-up", tone: "good" },
  unstaking: { icon: "clock", tone: "caution" },
  completed: { icon: "check", tone: "good" },
  failed: { icon: "alert-triangle", tone: "danger" },
};

export function PositionHeadline({
  position,
  asOf,
}: {
  position: Position;
  asOf: number;
}): ReactElement {
  const { format } = useUi();
  const now = Math.max(useNow(10 * SECOND), asOf);
  const { status, stage, valueXrp, unstakeAvailableAt: claimAt, recoverBy } = position;
  const worth = useWorth(xrpAmount(valueXrp));
  const askedAt = lastStep(position, "request")?.sentAt ?? now;
  const counting = stage === "waiting" && claimAt !== null;

  const figure = (): string => {
    if (counting) return `${duration(claimAt - now)} left`;
    if (recoverBy || stage === "rejected" || stage === "elsewhere")
      return format.xrp(position.amountXrp);
    return hasEnded(position) ? format.xrp(position.receivedXrp) : format.roughXrp(valueXrp);
  };
  const caption = (): string => {
    if (counting) return `Claim ${format.roughXrp(valueXrp)} from ${format.date(claimAt)}`;
    return stage === "earning"
      ? [worth, `as of ${format.moment(asOf)}`].filter(Boolean).join(" · ")
      : stageSummary(position);
  };

  return (
    <>
      <Column gap="xs" center>
        <Tag {...STATUS_LOOK[status]} label={STATUS_TEXT[status]} />
        <Hero>{figure()}</Hero>
        <Text tone="muted" center>
          {caption()}
        </Text>
      </Column>
      {counting && (
        <Progress label="Waiting period" fraction={(now - askedAt) / (claimAt - askedAt)} />
      )}
    </>
  );
}
