import { useState, type ReactElement } from "react";
import { Button, Screen } from "@/components";
import { useApp } from "@/hooks/useApp";
import { useBiometrics, useHeldVault } from "@/hooks/useVault";
import type { OpenVault } from "@/lib/vault/openVault";
import { BiometricsOffer } from "./BiometricsOffer";
import { WayOut } from "./WayOut";
import { Unlock } from "./Unlock";

export function LockScreen(): ReactElement {
  const { session, settings, vault } = useApp();
  const biometrics = useBiometrics();
  const [held, hold] = useHeldVault();
  const [forgot, setForgot] = useState(false);

  const open = (opened: OpenVault, biometricsLapsed: boolean): void => {
    if (biometricsLapsed && biometrics.name) return hold(opened);
    opened.close();
    // A reinstall on iOS resets the setting but keeps the copy. Off must mean off.
    if (!settings.data.biometricsEnabled) vault.disableBiometrics().catch(() => undefined);
    session.unlock();
  };

  if (held) return <BiometricsOffer vault={held} onDone={() => session.unlock()} />;
  if (forgot) {
    return (
      <WayOut icon="help-circle" title="Forgot your passcode?" onBack={() => setForgot(false)}>
        No one can look it up for you. You can erase Tidemoor on this device, then bring your
        wallets back from their recovery phrases or a backup.
      </WayOut>
    );
  }
  return (
    <Screen
      footer={<Button kind="text" label="Forgot passcode?" onPress={() => setForgot(true)} />}
    >
      <Unlock onOpen={open} />
    </Screen>
  );
}
