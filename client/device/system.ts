import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Clipboard from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import * as SplashScreen from "expo-splash-screen";
import type { Ports } from "@/ports";

type SystemPorts = Pick<
  Ports,
  | "locale"
  | "clock"
  | "randomBytes"
  | "records"
  | "clipboard"
  | "haptic"
  | "onConnectionChange"
  | "hideSplash"
>;

const FEEDBACK = {
  choice: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** The ports whose Expo modules work on phones and in browsers alike. */
export function systemPorts(): SystemPorts {
  SplashScreen.preventAutoHideAsync().catch(() => undefined);
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  return {
    locale: { languageTag, decimalSeparator, digitGroupingSeparator },
    clock: { now: () => Date.now(), uptime: () => performance.now() },
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    records: AsyncStorage,
    clipboard: {
      async copy(text) {
        if (!(await Clipboard.setStringAsync(text))) throw new Error("The clipboard refused");
      },
      paste: () => Clipboard.getStringAsync(),
    },
    haptic: (kind) => void FEEDBACK[kind]().catch(() => undefined),
    onConnectionChange(listener) {
      // Android reports every change in signal strength; only going on or off line matters.
      let wasConnected: boolean | undefined = true;
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected !== wasConnected) listener();
        wasConnected = isConnected;
      });
      return () => subscription.remove();
    },
    hideSplash: () => SplashScreen.hide(),
  };
}
