import type { ReactElement } from "react";
import { Card, CopyFact, Fact, Footnote, Inline, Panel, Skeleton, Text } from "@/components";
import { Chart, CHART_HEIGHT } from "@/components/Chart";
import { useUi } from "@/hooks/ui/useUi";
import { useValueHistory } from "@/hooks/useStaking";
import { EXIT_STEPS, proceeds } from "@shared/staking/fees";
import { toXrp } from "@shared/amounts";
import type { Position, StakeOverview } from "@shared/api/staking";
import { YieldFact } from "./Risks";

/** Cancel, then send back. */
const RECOVERY_STEPS = 2;

export function ValueChart({ position }: { position: Position }): ReactElement {
  const { format } = useUi();
  const { series, failed } = useValueHistory(position);
  const change = position.valueXrp - position.depositedXrp;
  return (
    <Panel>
      <Inline spread wrap role="group" aria-label="Change since deposit">
        <Text tone="muted">Change since deposit</Text>
        <Text strong figures tone={change < 0n ? "danger" : "good"}>
          {format.signed(toXrp(change), (size) => `${format.brief(size, 2)} XRP`)}
        </Text>
      </Inline>
      {series?.length ? (
        <Chart label="Value since the deposit" series={series} stepped />
      ) : failed ? (
        <Footnote>The chart is unavailable just now.</Footnote>
      ) : (
        <Skeleton height={CHART_HEIGHT} />
      )}
    </Panel>
  );
}

export function PositionFacts({
  position,
  overview,
}: {
  position: Position;
  overview: StakeOverview;
}): ReactElement {
  const { format } = useUi();
  const { valueXrp, receivedXrp, recoverBy } = position;
  const { fees, apy } = overview;
  const active = position.status === "active";
  const recoverable = position.nextAction?.step === "recover";
  return (
    <Card>
      {active ? (
        <Fact label="Deposited" value={format.xrp(position.depositedXrp)} />
      ) : (
        <Fact label="You staked" value={format.xrp(position.amountXrp)} />
      )}
      {receivedXrp > 0n && <Fact label="Received" value={format.xrp(receivedXrp)} />}
      {active && <YieldFact apy={apy} />}
      {active && (
        <Fact
          label="If you unstake today, about"
          value={format.roughXrp(proceeds(valueXrp, EXIT_STEPS, fees))}
        />
      )}
      {active && (
        <Fact
          label="You could claim on"
          value={format.date(overview.estimatedUnstakeAvailableAt)}
        />
      )}
      {recoverBy !== null && <Fact label="Deadline" value={format.date(recoverBy)} />}
      {recoverable && <Fact label="Recovery takes" value={`${RECOVERY_STEPS} signatures`} />}
      {recoverable && (
        <Fact
          label="You would get back, about"
          value={format.roughXrp(proceeds(valueXrp, RECOVERY_STEPS, fees))}
        />
      )}
      <CopyFact label="Account on Flare" value={overview.personalAccount} />
    </Card>
  );
}
