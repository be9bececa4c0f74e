import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button, Ending, Headline, Notice, Screen, WordGrid } from "@/components";
import { useAddWallet } from "@/hooks/useAddWallet";
import { useApp, useWallets } from "@/hooks/useApp";
import { deriveAccount, newPhrase, placesToConfirm, type Account } from "@/lib/vault/keys";
import { freeLabel } from "@/lib/vault/wallet";
import { SecretArea } from "../common/SecretArea";
import { ConfirmWords } from "./ConfirmWords";
import { Precautions } from "./Precautions";

type Step = { name: "precautions" | "words" } | { name: "confirm"; places: number[] };

/** One route for all three steps, so that the phrase lives only in this component. */
export function CreateScreen(): ReactElement {
  const { randomBytes } = useApp().ports;
  const wallets = useWallets();
  const add = useAddWallet();
  const [step, setStep] = useState<Step>({ name: "precautions" });
  const [fresh, setFresh] = useState<{ phrase: string; account: Promise<Account> }>();

  usePreventRemove(step.name !== "precautions" && !add.busy, () =>
    setStep({ name: step.name === "confirm" ? "words" : "precautions" }),
  );

  const reveal = (): void => {
    setStep({ name: "words" });
    if (fresh) return;
    const phrase = newPhrase(randomBytes);
    // The key is derived while the user writes.
    setFresh({ phrase, account: deriveAccount({ mnemonic: phrase }) });
  };

  if (!fresh || step.name === "precautions") return <Precautions onReveal={reveal} />;
  if (step.name === "confirm") {
    return (
      <ConfirmWords
        phrase={fresh.phrase}
        places={step.places}
        onConfirmed={() => add.run(fresh.account, freeLabel(wallets, "Savings"))}
      />
    );
  }
  return (
    <Screen title="Step 1 of 3">
      <Headline title="Write down these 24 words">
        In order, on paper. They are the only way back in if you lose this device.
      </Headline>
      <SecretArea>
        <WordGrid phrase={fresh.phrase} />
        <Notice
          tone="caution"
          text="Anyone who sees them can take your XRP. No one can recover them for you."
        />
        <Ending>
          <Button
            label="I have written them down"
            onPress={() => setStep({ name: "confirm", places: placesToConfirm(randomBytes) })}
          />
        </Ending>
      </SecretArea>
    </Screen>
  );
}
