// First, so that the key libraries find a secure source of randomness.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { camera } from "./device/camera";
import { releaseConfig } from "./device/config";
import { files } from "./device/files";
import { nativePbkdf2 } from "./device/pbkdf2";
import { screenGuard } from "./device/screenGuard";
import { biometrics, keyStore } from "./device/secureStore";
import { systemPorts } from "./device/system";
import type { Ports } from "./ports";

const ports: Ports = {
  ...systemPorts(),
  config: releaseConfig(process.env.EXPO_PUBLIC_NETWORK, process.env.EXPO_PUBLIC_BACKEND_URL),
  fastPbkdf2: nativePbkdf2,
  keyStore,
  biometrics,
  screenGuard,
  camera,
  files,
};

registerRootComponent(() => createElement(App, { ports }));
