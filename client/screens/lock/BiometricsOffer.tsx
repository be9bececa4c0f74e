import type { ReactElement } from "react";
import { Button, Column, Headline, Screen } from "@/components";
import { useBackHandler } from "@/hooks/ui/useBackHandler";
import { useTask } from "@/hooks/ui/useTask";
import { useBiometrics } from "@/hooks/useVault";
import type { OpenVault } from "@/lib/vault/openVault";

export function BiometricsOffer({
  vault,
  onDone,
}: {
  vault: OpenVault;
  onDone: () => void;
}): ReactElement {
  const { name, enable } = useBiometrics();
  const turnOn = useTask(
    () => enable(vault).then(onDone),
    `${name} could not be turned on. Try again, or choose Not now.`,
  );
  useBackHandler(onDone);
  return (
    <Screen
      footer={
        <>
          <Button label={`Use ${name}`} busy={turnOn.busy} onPress={turnOn.run} />
          <Button kind="text" label="Not now" onPress={onDone} />
        </>
      }
    >
      <Column fill center>
        <Headline icon="smile" title={`Unlock with ${name}?`}>
          It also confirms payments, for anyone enrolled on this device. Your passcode always works
          too.
        </Headline>
      </Column>
    </Screen>
  );
}
