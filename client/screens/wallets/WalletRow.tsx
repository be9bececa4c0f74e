import type { ReactElement } from "react";
import { Row } from "@/components";
import { shorten } from "@/lib/format";
import { canSign, type Wallet } from "@/lib/vault/wallet";

const KIND_NAMES = { mnemonic: "Phrase", seed: "Seed", watch: "Watch-only" };

export function kindName({ kind, keyMissing }: Wallet): string {
  return keyMissing ? "Key missing" : KIND_NAMES[kind];
}

export function WalletRow({
  wallet,
  onPress,
}: {
  wallet: Wallet;
  onPress?: () => void;
}): ReactElement {
  return (
    <Row
      icon={wallet.keyMissing ? "alert-triangle" : canSign(wallet) ? "key" : "eye"}
      tone={wallet.keyMissing ? "danger" : "accent"}
      title={wallet.label}
      detail={`${shorten(wallet.address)} · ${kindName(wallet)}`}
      onPress={onPress}
    />
  );
}
