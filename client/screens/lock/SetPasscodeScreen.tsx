import type { ReactElement } from "react";
import { Screen } from "@/components";
import { useBackHandler } from "@/hooks/ui/useBackHandler";
import { useTask } from "@/hooks/ui/useTask";
import { useApp } from "@/hooks/useApp";
import { useErrand } from "@/hooks/useErrand";
import { useBiometrics, useHeldVault } from "@/hooks/useVault";
import { BiometricsOffer } from "./BiometricsOffer";
import { NewPasscode } from "./NewPasscode";

export function SetPasscodeScreen(): ReactElement {
  const { vault, session } = useApp();
  const { input, answer } = useErrand("SetPasscode");
  const biometrics = useBiometrics();
  const [held, hold] = useHeldVault(() => answer(true));

  const { run, busy } = useTask(async (passcode: string) => {
    const created = await vault.create(passcode).catch(async (error: unknown) => {
      // The write may have landed all the same.
      await session.start();
      throw error;
    });
    session.unlock();
    if ((await input.work(created)) && biometrics.name) return hold(created);
    created.close();
    answer(true);
  });
  useBackHandler(busy ? () => undefined : undefined);

  if (held) return <BiometricsOffer vault={held} onDone={() => answer(true)} />;
  return (
    <Screen title="Last step" onBack={busy ? false : undefined}>
      <NewPasscode busy={busy} onChosen={run} />
    </Screen>
  );
}
