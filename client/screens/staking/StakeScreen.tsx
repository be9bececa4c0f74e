import type { ReactElement } from "react";
import { Button, Screen } from "@/components";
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
    <Screen
      title="Stake"
      footer={
        <Button
          label="I understand, continue"
          onPress={() => change({ stakingRisksAcceptedAt: clock.now() })}
        />
      }
    >
      <StatusNotice staking={staking} />
      <StakedCard />
      <Risks staking={staking} />
    </Screen>
  );
}
