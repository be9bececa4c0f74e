import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconButton, Screen } from "@/components";
import { useActiveWallet } from "@/hooks/useApp";
import { useStaking } from "@/hooks/useStaking";
import { Risks } from "./Risks";

export function RisksButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="info"
      label="Staking risks"
      onPress={() => navigation.navigate("StakeRisks")}
    />
  );
}

export function StakeRisksScreen(): ReactElement {
  return (
    <Screen title="Staking risks">
      <Risks staking={useStaking(useActiveWallet().address, true)} />
    </Screen>
  );
}
