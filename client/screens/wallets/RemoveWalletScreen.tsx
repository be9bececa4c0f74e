import { useState, type ReactElement } from "react";
import { AddressBlock, Button, Card, Fact, Field, FormScreen, Notice } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useApp, useWalletAt } from "@/hooks/useApp";
import { useStaking } from "@/hooks/useStaking";
import { useWithVault } from "@/hooks/useVault";
import { useWalletSync } from "@/hooks/useWalletSync";
import { UNKNOWN } from "@/lib/format";
import { folded } from "@/lib/input/text";
import { removeWallet } from "@/lib/services";
import { stakedValue } from "@/lib/staking/position";
import { canSign } from "@/lib/vault/wallet";
import type { ScreenProps } from "@/navigation/types";

function LeftBehind({ address }: { address: string }): ReactElement {
  const { format } = useUi();
  useWalletSync(address);
  const { funds } = useAccount(address);
  const { overview, unreported } = useStaking(address);
  const staked = overview ? stakedValue(overview) : 0n;
  const stakes =
    staked > 0n ? format.roughXrp(staked) : unreported.length > 0 || !funds ? "Not known" : "None";
  return (
    <Card>
      <AddressBlock label="Address" address={address} />
      <Fact label="Balance left behind" value={funds ? format.xrp(funds.balance) : UNKNOWN} />
      <Fact label="Open stakes left behind" value={stakes} />
      {Boolean(funds?.ownerCount) && (
        <Fact label="Trust lines and other items" value={String(funds?.ownerCount)} />
      )}
    </Card>
  );
}

export function RemoveWalletScreen({
  navigation,
  route,
}: ScreenProps<"RemoveWallet">): ReactElement | null {
  const { address } = route.params;
  const app = useApp();
  const { toast } = useUi();
  const wallet = useWalletAt(address);
  const withVault = useWithVault();
  const [typed, setTyped] = useState("");

  const remove = useTask(async () => {
    const removed = await withVault("To remove this wallet", async (vault) => {
      await removeWallet(app, vault, address);
      return true;
    });
    if (!removed) return;
    toast("Wallet removed");
    app.session.followWallets();
    if (navigation.isFocused()) navigation.popTo("Wallets");
  });
  if (!wallet) return null;

  return (
    <FormScreen
      title="Remove wallet"
      footer={
        <Button
          kind="danger"
          label="Remove from this device"
          disabled={folded(typed) !== folded(wallet.label)}
          onPress={remove.run}
        />
      }
    >
      {canSign(wallet) && (
        <Notice
          tone="caution"
          title="This deletes the wallet's key."
          text="Without its recovery phrase, seed or a backup, all that it holds is lost for good."
        />
      )}
      <LeftBehind address={address} />
      <Field
        kind="code"
        label="Type the wallet's name to confirm"
        hint={wallet.label}
        value={typed}
        onChange={setTyped}
      />
    </FormScreen>
  );
}
