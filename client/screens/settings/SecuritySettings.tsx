import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Card, ChoiceSheet, Row, SwitchRow } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useApp, useSettings } from "@/hooks/useApp";
import { useBiometrics, useWithVault } from "@/hooks/useVault";
import { AUTO_LOCK_MINUTES } from "@/lib/store/settings";

const lockName = (minutes: number): string =>
  minutes === 0 ? "Immediately" : `After ${minutes} min`;

export function SecuritySettings(): ReactElement {
  const navigation = useNavigation();
  const { vault } = useApp();
  const [settings, change] = useSettings();
  const { name, enable } = useBiometrics();
  const withVault = useWithVault();
  const [choosing, setChoosing] = useState(false);

  const title = name ?? "Biometrics";
  const setBiometrics = useTask(async (on: boolean) => {
    if (on) return withVault(`To turn on ${title}`, enable);
    await vault.disableBiometrics();
    change({ biometricsEnabled: false });
  }, `${title} could not be changed.`);

  return (
    <>
      <Card>
        <Row
          icon="clock"
          title="Auto-lock"
          detail={lockName(settings.autoLockMinutes)}
          onPress={() => setChoosing(true)}
        />
        {(name !== undefined || settings.biometricsEnabled) && (
          <SwitchRow
            icon="smile"
            tone="good"
            title={title}
            detail="Unlocks and confirms"
            on={settings.biometricsEnabled}
            onChange={setBiometrics.run}
          />
        )}
        <SwitchRow
          icon="eye-off"
          tone="caution"
          title="Privacy screen"
          detail="Hides the app in the switcher"
          on={settings.privacyScreen}
          onChange={(privacyScreen) => change({ privacyScreen })}
        />
        <Row
          icon="lock"
          title="Change passcode"
          detail="Six digits, for this device"
          onPress={() => navigation.navigate("ChangePasscode")}
        />
      </Card>
      {choosing && (
        <ChoiceSheet
          label="Auto-lock"
          options={AUTO_LOCK_MINUTES}
          chosen={settings.autoLockMinutes}
          nameOf={lockName}
          onChoose={(autoLockMinutes) => change({ autoLockMinutes })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
