import { Platform } from "react-native";
import { releaseConfig } from "@/device/config";
import { files } from "@/device/files";
import { systemPorts } from "@/device/system";
import type { Pbkdf2, Ports } from "@/ports";
import { BACKEND_URL, NODE_URL } from "../panel/remote";
import { camera } from "./camera";
import { controls } from "./controls";
import { browserFiles } from "./files";
import { biometrics, keyStore, records } from "./stores";

const webPbkdf2: Pbkdf2 = async (password, salt, iterations) => {
  const key = await crypto.subtle.importKey("raw", Uint8Array.from(password), "PBKDF2", false, [
    "deriveBits",
  ]);
  const algorithm = { name: "PBKDF2", hash: "SHA-256", salt: Uint8Array.from(salt), iterations };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
};

export function devPorts(): Ports {
  const system = systemPorts();
  const release = releaseConfig("main", BACKEND_URL);
  // Expo Go has no WebCrypto, and JavaScript would take many seconds over each passcode.
  const hasWebCrypto = globalThis.crypto.subtle !== undefined;
  return {
    ...system,
    config: {
      ...release,
      defaultNodeUrl: NODE_URL,
      allowsPlainHttp: true,
      passcodeRounds: hasWebCrypto ? release.passcodeRounds : 2_000,
    },
    clock: { ...system.clock, now: () => Date.now() + controls.getState().clockOffset },
    onConnectionChange(listener) {
      const stops = [
        system.onConnectionChange(listener),
        controls.subscribe((now, before) => now.commands !== before.commands && listener()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    // A browser refuses to vibrate before the first tap, and says so in its console.
    haptic: Platform.OS === "web" ? () => undefined : system.haptic,
    fastPbkdf2: hasWebCrypto ? webPbkdf2 : undefined,
    keyStore,
    biometrics,
    records,
    camera,
    files: Platform.OS === "web" ? browserFiles : files,
    screenGuard: {
      blockCapture: async (reason, blocked) =>
        controls.setState(({ captureBlocks }) => ({
          captureBlocks: [
            ...captureBlocks.filter((one) => one !== reason),
            ...(blocked ? [reason] : []),
          ],
        })),
      hideInSwitcher: async () => undefined,
    },
  };
}
