import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, Card, Inline, Notice, Row } from "@/components";
import { useActiveWallet } from "@/hooks/useApp";
import { useOutbox } from "@/hooks/useOutbox";
import { isInFlight } from "@/lib/payments/outboxEntry";

/** Why the actions above are closed, where nothing else on Home says so. */
export function WalletNotices(): ReactElement | null {
  const navigation = useNavigation();
  const wallet = useActiveWallet();
  const pending = useOutbox().find(isInFlight);

  if (wallet.keyMissing) {
    return (
      <Notice
        tone="danger"
        title="Keys missing."
        text="This device cannot read this wallet's key. If restarting does not help, its recovery phrase, seed or a backup brings it back."
      >
        <Inline gap="lg" wrap>
          <Button
            kind="text"
            label="Import its key"
            onPress={() => navigation.navigate("Import")}
          />
          <Button
            kind="text"
            label="Restore backup"
            onPress={() => navigation.navigate("Restore")}
          />
        </Inline>
      </Notice>
    );
  }
  if (wallet.kind === "watch")
    return (
      <Notice
        icon="eye"
        title="Watch-only."
        text="This device holds no key for this address, so it cannot sign."
      />
    );
  if (!pending) return null;
  return (
    <Card>
      <Row
        icon="clock"
        tone="caution"
        title="A payment is pending"
        detail="You can sign again once it settles."
        onPress={() => navigation.navigate("Result", { hash: pending.hash })}
      />
    </Card>
  );
}
