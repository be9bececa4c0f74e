import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashGuard } from "@/components/CrashGuard";
import { createSnapshots } from "@/hooks/snapshots";
import { AppContext, type AppParts } from "@/hooks/useApp";
import { createServices } from "@/lib/services";
import { Gate } from "@/navigation/Gate";
import { Shell } from "@/navigation/Shell";
import type { Ports } from "@/ports";

export function App({ ports }: { ports: Ports }): ReactElement {
  const [app] = useState<AppParts>(() => ({
    ...createServices(ports),
    ports,
    snapshots: createSnapshots(ports),
  }));
  const { client, persistOptions } = app.snapshots;

  // A bad cached reply would crash the same screen again.
  const restart = (): void => {
    client.clear();
    app.session.lock();
  };

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={app}>
            <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
              <Shell>
                <CrashGuard onRestart={restart}>
                  <Gate />
                </CrashGuard>
              </Shell>
            </PersistQueryClientProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
