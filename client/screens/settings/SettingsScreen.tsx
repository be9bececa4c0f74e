import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, Row, Screen, SectionTitle } from "@/components";
import { useActiveWallet, useApp, useSettings, useWallets } from "@/hooks/useApp";
import { useContacts } from "@/hooks/useContacts";
import { count } from "@/lib/format";
import { canSign } from "@/lib/vault/wallet";
import { DisplaySettings } from "./DisplaySettings";
import { SecuritySettings } from "./SecuritySettings";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { config } = useApp().ports;
  const [{ nodeUrl }] = useSettings();
  const wallet = useActiveWallet();
  return (
    <Screen title="Settings" onBack={false}>
      <SectionTitle>Wallets</SectionTitle>
      <Card>
        <Row
          icon="briefcase"
          title="Wallets"
          detail={count(useWallets().length, "wallet")}
          onPress={() => navigation.navigate("Wallets")}
        />
        <Row
          icon="book-open"
          tone="good"
          title="Address book"
          detail={count(useContacts().length, "contact")}
          onPress={() => navigation.navigate("Contacts")}
        />
      </Card>

      <SectionTitle>Backup</SectionTitle>
      <Card>
        {canSign(wallet) && (
          <Row
            icon="eye"
            tone="caution"
            title={wallet.kind === "seed" ? "Reveal seed" : "Reveal phrase"}
            detail={wallet.label}
            onPress={() => navigation.navigate("Reveal", { address: wallet.address })}
          />
        )}
        <Row
          icon="upload"
          title="Export backup"
          detail="Wallets and contacts, encrypted"
          onPress={() => navigation.navigate("Export")}
        />
        <Row
          icon="download"
          tone="good"
          title="Restore backup"
          detail="Adds to what is here"
          onPress={() => navigation.navigate("Restore")}
        />
      </Card>

      <SectionTitle>Security</SectionTitle>
      <SecuritySettings />

      <SectionTitle>Display</SectionTitle>
      <DisplaySettings />

      <SectionTitle>App</SectionTitle>
      <Card>
        <Row
          icon="server"
          title="Network node"
          detail={nodeUrl ?? config.defaultNodeUrl}
          onPress={() => navigation.navigate("Node")}
        />
        <Row
          icon="info"
          tone="muted"
          title="About"
          detail="Version and disclaimers"
          onPress={() => navigation.navigate("About")}
        />
      </Card>
    </Screen>
  );
}
