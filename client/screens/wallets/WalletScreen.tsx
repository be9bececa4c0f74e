import { useState, type ReactElement } from "react";
import { AddressBlock, Button, Card, Fact, FormScreen, Row } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp, useWalletAt } from "@/hooks/useApp";
import { readName } from "@/lib/input/text";
import { canSign } from "@/lib/vault/wallet";
import type { ScreenProps } from "@/navigation/types";
import { DiscardGuard } from "../common/DiscardGuard";
import { kindName } from "./WalletRow";
import { WalletNameField } from "../common/WalletNameField";

export function WalletScreen({ navigation, route }: ScreenProps<"Wallet">): ReactElement | null {
  const { address } = route.params;
  const { vault } = useApp();
  const { toast } = useUi();
  const wallet = useWalletAt(address);
  const [label, setLabel] = useState(wallet?.label ?? "");
  const rename = useTask((to: string) => vault.rename(address, to).then(() => toast("Name saved")));
  if (!wallet) return null;

  const name = readName(label);
  const renamed = name.ok && name.value !== wallet.label;
  return (
    <FormScreen
      title="Wallet"
      footer={
        renamed && (
          <Button label="Save name" busy={rename.busy} onPress={() => rename.run(name.value)} />
        )
      }
    >
      <WalletNameField value={label} onChange={setLabel} />
      <Card>
        <AddressBlock label="Address" address={address} />
        <Fact label="Kind" value={kindName(wallet)} />
      </Card>
      <Card>
        {canSign(wallet) && (
          <Row
            icon="eye"
            tone="caution"
            title={wallet.kind === "seed" ? "Reveal seed" : "Reveal phrase"}
            detail="All that you need to recover it"
            onPress={() => navigation.navigate("Reveal", { address })}
          />
        )}
        <Row
          icon="trash-2"
          tone="danger"
          title="Remove wallet"
          detail="From this device"
          onPress={() => navigation.navigate("RemoveWallet", { address })}
        />
      </Card>
      <DiscardGuard edited={renamed} />
    </FormScreen>
  );
}
