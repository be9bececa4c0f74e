import { useState, type ReactElement } from "react";
import { Button, Footnote, FormScreen, Notice } from "@/components";
import { useAddWallet } from "@/hooks/useAddWallet";
import { useApp, useWallets } from "@/hooks/useApp";
import { readRecipient } from "@/lib/input/recipient";
import { readName } from "@/lib/input/text";
import { watchedAccount } from "@/lib/vault/keys";
import { freeLabel } from "@/lib/vault/wallet";
import { AddressField } from "../common/AddressField";
import { WalletNameField } from "../common/WalletNameField";

export function WatchScreen(): ReactElement {
  const { network } = useApp().ports.config;
  const [wallets] = useState(useWallets());
  const [text, setText] = useState("");
  const [label, setLabel] = useState(freeLabel(wallets, "Watched"));
  const add = useAddWallet();

  const request = readRecipient(text, network);
  const address = request.ok ? request.value.address : undefined;
  const existing = wallets.find((wallet) => wallet.address === address);
  const name = readName(label);
  const save =
    address && !existing && name.ok && (() => add.run(watchedAccount(address), name.value));

  return (
    <FormScreen
      title="Watch-only"
      footer={
        <>
          <Footnote>{text ? undefined : "Enter or scan an address."}</Footnote>
          <Button label="Watch this address" disabled={!save} onPress={() => save && save()} />
        </>
      }
    >
      <Notice
        icon="eye"
        text="You will see its balances, activity and stakes. Without its key, this device cannot spend from it."
      />
      <AddressField
        label="Address"
        value={text}
        onChange={setText}
        error={existing && `This address is already on this device, as “${existing.label}”.`}
      />
      <WalletNameField value={label} onChange={setLabel} />
    </FormScreen>
  );
}
