import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { AddressBlock, Button, Card, Fact, FormScreen, Headline, Notice } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useOtherAccount } from "@/hooks/useAccount";
import { useAddWallet } from "@/hooks/useAddWallet";
import { useWallets } from "@/hooks/useApp";
import { UNKNOWN } from "@/lib/format";
import { readName } from "@/lib/input/text";
import type { Account } from "@/lib/vault/keys";
import { ALGORITHM_NAMES, freeLabel, isDuplicate } from "@/lib/vault/wallet";
import { WalletNameField } from "../common/WalletNameField";

export function ImportPreview({
  account,
  onBack,
}: {
  account: Account;
  onBack: () => void;
}): ReactElement {
  const { format } = useUi();
  const [wallets] = useState(useWallets());
  const existing = wallets.find(({ address }) => address === account.address);
  const [label, setLabel] = useState(freeLabel(wallets, "Imported"));
  const { account: onLedger, failed } = useOtherAccount(account.address);
  const add = useAddWallet();
  usePreventRemove(!add.busy, onBack);

  const duplicate = isDuplicate(existing, account.kind);
  const name = readName(label);
  const settings = account.derivationPath ? "the passphrase and derivation path" : "the algorithm";

  return (
    <FormScreen
      title="Import a wallet"
      footer={
        <>
          {duplicate && (
            <Notice
              tone="danger"
              text={`This address is already on this device, as “${existing?.label}”.`}
            />
          )}
          <Button
            label="Import this wallet"
            disabled={duplicate || !name.ok}
            onPress={() => name.ok && add.run(account, name.value)}
          />
        </>
      }
    >
      <Headline title="Is this your account?" />
      <Card>
        <AddressBlock label="Address" address={account.address} />
        <Fact
          label="Balance"
          value={onLedger === undefined ? UNKNOWN : format.xrp(onLedger?.balance ?? 0n)}
        />
        <Fact
          label={account.derivationPath ? "Path" : "Algorithm"}
          value={account.derivationPath ?? ALGORITHM_NAMES[account.algorithm]}
        />
      </Card>
      {onLedger === null && (
        <Notice
          tone="caution"
          title="This account is empty."
          text={`If you expected XRP here, go back and check what you typed, and ${settings} under Advanced.`}
        />
      )}
      {onLedger?.masterKeyDisabled && (
        <Notice
          tone="caution"
          text="This account's master key is switched off, so Tidemoor can show it but not sign for it."
        />
      )}
      {failed && (
        <Notice
          icon="wifi-off"
          text="The balance cannot be read just now. You can still import the wallet."
        />
      )}
      {existing && !duplicate && (
        <Notice
          tone="good"
          text={`This adds the key to “${existing.label}”, which can then sign.`}
        />
      )}
      {(!existing || existing.keyMissing) && <WalletNameField value={label} onChange={setLabel} />}
    </FormScreen>
  );
}
