import { BlurView } from "expo-blur";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider, Snackbar } from "react-native-paper";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, Mark, Text } from "@/components";
import { paperTheme } from "@/components/themes";
import { PALETTES, RADIUS, SIZE, SPACE, wash } from "@/constants/theme";
import { UiContext, useUi, type Ui } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useLifecycle } from "@/hooks/useLifecycle";
import { createFormat } from "@/lib/format";
import { useStore } from "zustand";

function PrivacyCover(): ReactElement | null {
  const { scheme, colors } = useUi();
  const wanted = useStore(useApp().settings.state, ({ privacyScreen }) => privacyScreen);
  if (useLifecycle() || !wanted) return null;
  // Android cannot always blur, so the veil over the blur is nearly opaque.
  return (
    <BlurView
      role="img"
      aria-label="Privacy screen"
      intensity={100}
      tint={scheme}
      style={StyleSheet.absoluteFill}
    >
      <Column center fill style={{ backgroundColor: `${colors.page}EB` }}>
        <Mark size={96} />
      </Column>
    </BlurView>
  );
}

function TestNetworkFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const below = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <>
      <View
        style={{
          paddingTop: insets.top + SPACE.xs,
          padding: SPACE.xs,
          backgroundColor: wash("caution", useUi().scheme),
        }}
      >
        <Text variant="caption" tone="caution" strong center>
          Test network: this XRP has no value
        </Text>
      </View>
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </>
  );
}

/** What surrounds every screen: the theme, brief messages and the privacy screen. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const { ports, settings } = useApp();
  const { top } = useSafeAreaInsets();
  const chosen = useStore(settings.state, ({ theme }) => theme);
  const system = useColorScheme() === "light" ? "light" : "dark";
  const scheme = chosen === "system" ? system : chosen;
  const [message, toast] = useState<string>();

  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  const ui = useMemo<Ui>(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      format: createFormat(ports.locale, ports.config.network, ports.clock.now),
      haptic: ports.haptic,
      toast,
      copy: (text, what) =>
        void ports.clipboard.copy(text).then(
          () => toast(`${what} copied`),
          () => toast("That could not be copied."),
        ),
    }),
    [scheme, ports],
  );

  return (
    <UiContext value={ui}>
      <Column gap="none" fill style={{ backgroundColor: ui.colors.page }}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <PaperProvider theme={theme}>
          {ports.config.network === "test" ? (
            <TestNetworkFrame>{children}</TestNetworkFrame>
          ) : (
            children
          )}
          {message !== undefined && (
            <View style={[styles.toast, { top }]}>
              <Snackbar
                key={message}
                visible
                duration={1_500 + 60 * message.length}
                onDismiss={() => toast(undefined)}
                wrapperStyle={styles.flow}
                style={styles.round}
              >
                {message}
              </Snackbar>
            </View>
          )}
        </PaperProvider>
        <PrivacyCover />
      </Column>
    </UiContext>
  );
}

const styles = StyleSheet.create({
  // At the top, where neither the keyboard nor a screen's main button is.
  toast: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZE.form,
    paddingHorizontal: SIZE.target,
    pointerEvents: "box-none",
  },
  flow: { position: "relative", paddingBottom: 0 },
  round: { borderRadius: RADIUS.input },
});
