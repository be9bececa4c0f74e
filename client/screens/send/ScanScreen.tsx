import { useEffect, useState, type ReactElement } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { Button, Footnote, Headline, Notice, Screen } from "@/components";
import { RADIUS } from "@/constants/theme";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useErrand } from "@/hooks/useErrand";
import { describeInput } from "@/lib/input/problems";
import { readRecipient } from "@/lib/input/recipient";
import type { ScreenProps } from "@/navigation/types";

export function ScanScreen({ navigation }: ScreenProps<"Scan">): ReactElement {
  const { ports, autoLock } = useApp();
  const { camera } = ports;
  const { colors, haptic } = useUi();
  const { answer } = useErrand("Scan");
  const [access, setAccess] = useState<"asking" | "granted" | "denied" | "broken">("asking");
  const [misread, setMisread] = useState<string>();
  const openSettings = useTask(
    () => autoLock.excursion(camera.openSettings),
    "Settings could not be opened.",
  );

  useEffect(() => {
    const note = (asking: Promise<boolean>): void =>
      void asking.then(
        (granted) => setAccess(granted ? "granted" : "denied"),
        () => setAccess("broken"),
      );
    note(autoLock.excursion(camera.requestAccess));
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && note(camera.hasAccess()),
    );
    return () => subscription.remove();
  }, [camera, autoLock]);

  const read = (text: string): void => {
    const request = readRecipient(text, ports.config.network);
    if (!request.ok) return setMisread(describeInput(request.problem));
    haptic("success");
    answer(request.value);
  };

  return (
    <Screen
      title="Scan"
      footer={
        <>
          {access === "denied" && <Button label="Open settings" onPress={openSettings.run} />}
          <Button kind="outline" label="Type it instead" onPress={navigation.goBack} />
        </>
      }
    >
      {access === "denied" || access === "broken" ? (
        <Headline
          icon="camera-off"
          tone="caution"
          title={access === "denied" ? "Camera access is off" : "The camera did not start"}
        >
          {access === "denied" && "Allow the camera in your device's settings to scan codes. "}
          You can still type or paste the address.
        </Headline>
      ) : (
        <>
          <View
            style={[styles.finder, { borderColor: colors.accent, backgroundColor: colors.raised }]}
          >
            {access === "granted" && (
              <camera.Viewfinder onCode={read} onFailure={() => setAccess("broken")} />
            )}
          </View>
          <Footnote>Point the camera at an XRP address or payment code.</Footnote>
          <Notice tone="danger" text={misread} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  finder: { aspectRatio: 1, borderWidth: 2, borderRadius: RADIUS.sheet, overflow: "hidden" },
});
