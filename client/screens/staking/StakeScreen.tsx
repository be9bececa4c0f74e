import type { ReactElement } from "react";
import { Button, Ending, Screen } from "@/components";
import { useActiveWallet, useApp, useSettings } from "@/hooks/useApp";
import { useStaking } from "@/hooks/useStaking";
import { Risks } from "./Risks";
import { StakedCard } from "./StakedCard";
import { StakeForm } from "./StakeForm";
import { StakeProgressScreen } from "./StakeProgressScreen";
import { StatusNotice } from "./StatusNotice";

export function StakeScreen(): ReactElement {
  const { clock } = useApp().ports;
  const [{ stakingRisksAcceptedAt }, change] = useSettings();
  const staking = useStaking(useActiveWallet().address, true);

  if (staking.draft) return <StakeProgressScreen />;
  if (stakingRisksAcceptedAt) return <StakeForm staking={staking} />;
  return (
    <Screen title="Stake">
      <StatusNotice staking={staking} />
      <StakedCard />
      <Risks staking={staking} />
      <Ending>
        <Button
          label="I understand, continue"
          onPress={() => change({ stakingRisksAcceptedAt: clock.now() })}
        />
      </Ending>
    </Screen>
  );
}
