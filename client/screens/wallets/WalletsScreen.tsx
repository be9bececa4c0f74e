import type { ReactElement } from "react";
import { Button, Card, Notice, Row, Screen } from "@/components";
import { WALLET_LIMIT_TEXT } from "@/hooks/useAddWallet";
import { useWallets } from "@/hooks/useApp";
import type { ScreenProps } from "@/navigation/types";
import { LIMITS } from "@shared/limits";
import { WalletRow } from "./WalletRow";

export function WalletsScreen({ navigation }: ScreenProps<"Wallets">): ReactElement {
  return (
    <Screen
      title="Wallets"
      footer={
        <Button icon="plus" label="Add wallet" onPress={() => navigation.navigate("AddWallet")} />
      }
    >
      <Card>
        {useWallets().map((wallet) => (
          <WalletRow
            key={wallet.address}
            wallet={wallet}
            onPress={() => navigation.navigate("Wallet", { address: wallet.address })}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function AddWalletScreen({ navigation }: ScreenProps<"AddWallet">): ReactElement {
  const hasRoom = useWallets().length < LIMITS.wallets;
  return (
    <Screen title="Add wallet">
      {!hasRoom && (
        <Notice
          tone="caution"
          text={`${WALLET_LIMIT_TEXT} You can still add a key to one that has none.`}
        />
      )}
      <Card>
        {hasRoom && (
          <Row
            icon="plus"
            title="Create a wallet"
            detail="With a new 24-word phrase"
            onPress={() => navigation.navigate("Create")}
          />
        )}
        <Row
          icon="download"
          tone="good"
          title="Import a wallet"
          detail="From a phrase, seed or secret numbers"
          onPress={() => navigation.navigate("Import")}
        />
        {hasRoom && (
          <Row
            icon="eye"
            tone="caution"
            title="Watch-only"
            detail="Follow an address without its key"
            onPress={() => navigation.navigate("Watch")}
          />
        )}
        <Row
          icon="archive"
          tone="muted"
          title="Restore backup"
          detail="From a Tidemoor backup file"
          onPress={() => navigation.navigate("Restore")}
        />
      </Card>
    </Screen>
  );
}
