import type { ReactElement } from "react";
import { Screen } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useHeldVault } from "@/hooks/useVault";
import type { ScreenProps } from "@/navigation/types";
import { NewPasscode } from "./NewPasscode";
import { Unlock } from "./Unlock";

export function ChangePasscodeScreen({ navigation }: ScreenProps<"ChangePasscode">): ReactElement {
  const { toast } = useUi();
  const [vault, hold] = useHeldVault();
  const save = useTask(async (passcode: string) => {
    if (!vault) return;
    await vault.setPasscode(passcode);
    toast("Passcode changed");
    navigation.popTo("Tabs");
  });

  return (
    <Screen title="Change passcode">
      {vault ? (
        <NewPasscode busy={save.busy} onChosen={save.run} />
      ) : (
        <Unlock reason="First, your current passcode." onOpen={hold} />
      )}
    </Screen>
  );
}
