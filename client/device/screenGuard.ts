import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenGuard } from "@/ports";

const blockCapture: ScreenGuard["blockCapture"] = (reason, blocked) =>
  blocked
    ? ScreenCapture.preventScreenCaptureAsync(reason)
    : ScreenCapture.allowScreenCaptureAsync(reason);

export const screenGuard: ScreenGuard = {
  blockCapture,
  hideInSwitcher(hidden) {
    // Android has one flag for both: it blanks the preview and blocks screenshots.
    if (Platform.OS === "android") return blockCapture("privacy screen", hidden);
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
