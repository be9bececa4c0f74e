import { useState, type ReactElement, type ReactNode } from "react";
import { Button, Headline, Screen, type IconName } from "@/components";
import { useBackHandler } from "@/hooks/ui/useBackHandler";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useBiometrics, useHeldVault } from "@/hooks/useVault";
import { EraseForm } from "./EraseForm";
import { NewPasscode } from "./NewPasscode";

interface Props {
  icon: IconName;
  title: string;
  onBack?: () => void;
  firstChoice?: ReactNode;
  children: ReactNode;
}

/** When no passcode opens the vault: biometrics may set a new one, or all is erased and restored. */
export function WayOut({ icon, title, onBack, firstChoice, children }: Props): ReactElement {
  const { vault, session, autoLock } = useApp();
  const { toast } = useUi();
  const { name } = useBiometrics();
  const [held, hold] = useHeldVault();
  const [erasing, setErasing] = useState(false);
  useBackHandler(erasing ? () => setErasing(false) : onBack);

  const prove = useTask(async () => {
    const opened = await autoLock.excursion(() => vault.openWithBiometrics("Set a new passcode"));
    if (opened.ok) hold(opened.value);
    else
      toast(
        opened.problem === "stale"
          ? `${name} is not set up for Tidemoor.`
          : `${name} did not confirm it.`,
      );
  });
  const save = useTask(async (passcode: string) => {
    if (!held) return;
    await held.setPasscode(passcode);
    await session.start();
    if (session.phase.getState() === "locked") session.unlock();
  });

  if (erasing) return <EraseForm onBack={() => setErasing(false)} />;
  if (held) {
    return (
      <Screen title="New passcode" onBack={() => hold(undefined)}>
        <NewPasscode busy={save.busy} onChosen={save.run} />
      </Screen>
    );
  }
  return (
    <Screen
      title=""
      onBack={onBack}
      footer={
        <>
          {firstChoice}
          {name !== undefined && (
            <Button kind="outline" label={`Set a new passcode with ${name}`} onPress={prove.run} />
          )}
          <Button kind="danger" label="Erase and restore" onPress={() => setErasing(true)} />
        </>
      }
    >
      <Headline icon={icon} tone="caution" title={title}>
        {children}
      </Headline>
    </Screen>
  );
}
