import { useEffect, useState, type ReactElement } from "react";
import {
  Button,
  Card,
  CardBlock,
  Ending,
  Fact,
  Footnote,
  Headline,
  Screen,
  Text,
  WordGrid,
} from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useWalletAt } from "@/hooks/useApp";
import { useOnBackground } from "@/hooks/useLifecycle";
import { useWithVault } from "@/hooks/useVault";
import { count } from "@/lib/format";
import { ALGORITHM_NAMES, type Secret } from "@/lib/vault/wallet";
import type { ScreenProps } from "@/navigation/types";
import { MINUTE } from "@shared/time";
import { SecretArea } from "../common/SecretArea";

const SHOWN_MINUTES = 2;

function Verbatim({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <CardBlock>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text mono selectable={false}>
        {text}
      </Text>
    </CardBlock>
  );
}

export function RevealScreen({ route }: ScreenProps<"Reveal">): ReactElement | null {
  const { address } = route.params;
  const wallet = useWalletAt(address);
  const withVault = useWithVault();
  const [secret, setSecret] = useState<Secret>();
  const reveal = useTask(
    async () =>
      setSecret(
        await withVault("To reveal this wallet's secret", (vault) => vault.reveal(address)),
      ),
    "This wallet's key cannot be read.",
  );

  useOnBackground(() => setSecret(undefined));
  useEffect(() => {
    const timer = secret && setTimeout(() => setSecret(undefined), SHOWN_MINUTES * MINUTE);
    return () => clearTimeout(timer);
  }, [secret]);
  if (!wallet) return null;

  const title = wallet.kind === "seed" ? "Family seed" : "Recovery phrase";
  if (!secret) {
    return (
      <Screen title={title} footer={<Button icon="lock" label="Reveal" onPress={reveal.run} />}>
        <Headline icon="eye-off" tone="caution" title="Make sure no one is watching">
          Whoever sees this can take everything in “{wallet.label}”. Only a thief will ever ask you
          for it.
        </Headline>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <SecretArea>
        {"mnemonic" in secret && (
          <>
            <Footnote>{`All ${secret.mnemonic.split(" ").length} words are needed${secret.passphrase ? ", and the passphrase below them" : ""}.`}</Footnote>
            <WordGrid phrase={secret.mnemonic} />
          </>
        )}
        <Card>
          {"seed" in secret && <Verbatim label="Seed" text={secret.seed} />}
          {"mnemonic" in secret && secret.passphrase !== undefined && (
            <Verbatim label="Passphrase, between the brackets" text={`[${secret.passphrase}]`} />
          )}
          {wallet.derivationPath !== undefined && (
            <Fact label="Derivation path" value={wallet.derivationPath} />
          )}
          <Fact label="Algorithm" value={ALGORITHM_NAMES[wallet.algorithm]} />
        </Card>
      </SecretArea>
      <Ending>
        <Footnote>{`This closes by itself after ${count(SHOWN_MINUTES, "minute")}.`}</Footnote>
        <Button kind="outline" label="Hide" onPress={() => setSecret(undefined)} />
      </Ending>
    </Screen>
  );
}
