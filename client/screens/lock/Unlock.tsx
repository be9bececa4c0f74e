import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { AppState } from "react-native";
import { Keypad } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp, useSettings } from "@/hooks/useApp";
import { useBiometrics } from "@/hooks/useVault";
import { duration } from "@/lib/format";
import { FIRST_WAIT, type Standing } from "@/lib/vault/lockout";
import type { OpenVault } from "@/lib/vault/openVault";
import { PASSCODE_LENGTH } from "@/lib/vault/wallet";
import { SECOND } from "@shared/time";

const STORAGE_FAILED =
  "Secure storage is unavailable. Check this device's free space and try again.";

interface Props {
  reason?: string;
  busy?: boolean;
  /** `biometricsLapsed`: they were on, but the device no longer releases the key to them. */
  onOpen: (vault: OpenVault, biometricsLapsed: boolean) => void;
}

function describe({ failures, triesLeft, wait }: Standing): string | undefined {
  if (wait > 0) return `Too many wrong passcodes. Try again in ${duration(wait)}.`;
  if (failures === 0 || triesLeft === 0) return undefined;
  return `Wrong passcode. ${triesLeft} more ${triesLeft === 1 ? "try" : "tries"} before a ${duration(FIRST_WAIT)} wait.`;
}

/** Biometrics first, then the passcode. */
export function Unlock({ reason, busy, onOpen }: Props): ReactElement {
  const { vault, autoLock } = useApp();
  const { haptic } = useUi();
  const [{ biometricsEnabled }, change] = useSettings();
  const { name } = useBiometrics();
  const [standing, setStanding] = useState<Standing>();
  const [lapsed, setLapsed] = useState(false);

  const byPasscode = useTask(async (passcode: string) => {
    const opened = await vault.openWithPasscode(passcode);
    if (opened.ok) return onOpen(opened.value, lapsed);
    haptic("error");
    setStanding(opened.problem);
  }, STORAGE_FAILED);

  const byBiometrics = useTask(async () => {
    const opened = await autoLock.excursion(() =>
      vault.openWithBiometrics(reason ?? "Unlock Tidemoor"),
    );
    if (opened.ok) return onOpen(opened.value, false);
    if (opened.problem === "declined") return;
    setLapsed(true);
    change({ biometricsEnabled: false });
  }, STORAGE_FAILED);

  // Prompts once, and not before the app is in front.
  const prompt = useEffectEvent(() => biometricsEnabled && byBiometrics.run());
  useEffect(() => {
    if (!["background", "inactive"].includes(AppState.currentState)) return void prompt();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      prompt();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (standing?.wait === 0) return;
    const reread = (): void => void vault.standing().then(setStanding, () => undefined);
    const timer = setTimeout(reread, standing ? SECOND : 0);
    return () => clearTimeout(timer);
  }, [vault, standing]);

  return (
    <Keypad
      title="Enter passcode"
      length={PASSCODE_LENGTH}
      hint={
        lapsed
          ? "Biometrics have changed on this device, so they are off. Use your passcode."
          : reason
      }
      error={standing && describe(standing)}
      disabled={Boolean(standing?.wait)}
      busy={busy || byPasscode.busy}
      extra={biometricsEnabled && name ? { label: name, onPress: byBiometrics.run } : undefined}
      onComplete={byPasscode.run}
    />
  );
}
