import type { ReactElement } from "react";
import { Screen } from "@/components";
import { useBackHandler } from "@/hooks/ui/useBackHandler";
import { useTask } from "@/hooks/ui/useTask";
import { useErrand } from "@/hooks/useErrand";
import type { OpenVault } from "@/lib/vault/openVault";
import { Unlock } from "./Unlock";

export function AuthenticateScreen(): ReactElement {
  const { input, answer, isWanted } = useErrand("Authenticate");
  const { run, busy } = useTask(async (vault: OpenVault) => {
    // The user may have turned back, or the app locked, while the passcode was being checked.
    if (isWanted()) await input.work(vault);
    vault.close();
    answer(true);
  });
  useBackHandler(busy ? () => undefined : undefined);

  return (
    <Screen title="" onBack={busy ? false : undefined}>
      <Unlock reason={input.reason} busy={busy} onOpen={run} />
    </Screen>
  );
}
