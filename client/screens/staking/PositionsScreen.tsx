import type { ReactElement } from "react";
import { Card, Placeholder, Row, Screen, SectionTitle } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useActiveWallet } from "@/hooks/useApp";
import { useStaking } from "@/hooks/useStaking";
import { hasEnded } from "@/lib/staking/position";
import { stageSummary, STATUS_TEXT } from "@/lib/staking/wording";
import type { ScreenProps } from "@/navigation/types";
import { toDrops } from "@shared/amounts";
import type { Position } from "@shared/api/staking";
import { LooseEnds } from "./LooseEnds";
import { STATUS_LOOK } from "./PositionHeadline";
import { RisksButton } from "./StakeRisksScreen";
import { StatusNotice } from "./StatusNotice";

export function PositionsScreen({ navigation }: ScreenProps<"Positions">): ReactElement {
  const { format } = useUi();
  const staking = useStaking(useActiveWallet().address, true);
  const { overview, unreported } = staking;
  const positions = [...(overview?.positions ?? [])].reverse();
  const [open, past] = [positions.filter((one) => !hasEnded(one)), positions.filter(hasEnded)];

  const row = (position: Position): ReactElement => (
    <Row
      key={position.id}
      {...STATUS_LOOK[position.status]}
      title={STATUS_TEXT[position.status]}
      detail={stageSummary(position)}
      value={format.roughXrp(hasEnded(position) ? position.receivedXrp : position.valueXrp)}
      subvalue={format.shortDate(position.requestedAt)}
      onPress={() => navigation.navigate("Position", { id: position.id })}
    />
  );

  return (
    <Screen title="Your stakes" action={<RisksButton />}>
      <StatusNotice staking={staking} />
      {open.length + unreported.length > 0 ? (
        <Card>
          {unreported.map(({ hash, amountXrp, requestedAt }) => (
            <Row
              key={hash}
              {...STATUS_LOOK.pending}
              title="Deposit"
              detail="Status not known yet"
              value={format.roughXrp(toDrops(amountXrp))}
              subvalue={format.shortDate(requestedAt)}
              onPress={() => navigation.navigate("Position", { id: hash })}
            />
          ))}
          {open.map(row)}
        </Card>
      ) : (
        !overview?.strays.length && (
          <Placeholder title="Nothing is staked" detail="You can start a stake from Home." />
        )
      )}
      <LooseEnds staking={staking} />
      {past.length > 0 && (
        <>
          <SectionTitle>Past</SectionTitle>
          <Card>{past.map(row)}</Card>
        </>
      )}
    </Screen>
  );
}
