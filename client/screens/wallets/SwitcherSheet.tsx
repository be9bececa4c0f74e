import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, Column, Inline, Option, Sheet } from "@/components";
import { useActiveWallet, useSettings, useWallets } from "@/hooks/useApp";
import { WalletRow } from "./WalletRow";

export function SwitcherSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const active = useActiveWallet();
  const wallets = useWallets();
  const [, change] = useSettings();
  const closeAnd = (next: () => void) => (): void => {
    onClose();
    next();
  };

  return (
    <Sheet title="Wallets" onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label="Wallets">
        {wallets.map((wallet) => (
          <Option
            key={wallet.address}
            chosen={wallet === active}
            onPress={closeAnd(() => change({ activeAddress: wallet.address }))}
          >
            <WalletRow wallet={wallet} />
          </Option>
        ))}
      </Column>
      <Inline gap="xxl" center wrap>
        <Button
          kind="text"
          icon="plus"
          label="Add wallet"
          onPress={closeAnd(() => navigation.navigate("AddWallet"))}
        />
        <Button
          kind="text"
          icon="settings"
          label="Manage wallets"
          onPress={closeAnd(() => navigation.navigate("Wallets"))}
        />
      </Inline>
    </Sheet>
  );
}
