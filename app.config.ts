import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

const network = process.env.EXPO_PUBLIC_NETWORK;
const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
if (network && network !== "main" && network !== "test")
  throw new Error("EXPO_PUBLIC_NETWORK must be main or test");
if (backendUrl && !/^https:\/\/\S+$/.test(backendUrl))
  throw new Error("EXPO_PUBLIC_BACKEND_URL must be an https address");

// A test build is a separate app, so it never sees the real one's keys.
const isTest = network === "test";
const id = isTest ? "app.tidemoor.wallet.test" : "app.tidemoor.wallet";

/** Android's scanner, ML Kit, uploads diagnostics to Google through these three components. */
const withoutScannerUploads: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const removal = (name: string) => ({
      $: {
        "android:name": `com.google.android.datatransport.runtime.${name}`,
        "tools:node": "remove",
      },
    });
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const isOurs = ({ $ }: { $: { "android:name": string } }): boolean =>
      !$["android:name"].includes(".datatransport.");
    app.service = [
      ...(app.service ?? []).filter(isOurs),
      removal("backends.TransportBackendDiscovery"),
      removal("scheduling.jobscheduling.JobInfoSchedulerService"),
    ];
    app.receiver = [
      ...(app.receiver ?? []).filter(isOurs),
      removal("scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"),
    ];
    return mod;
  });

const faceIDPermission = "Tidemoor uses Face ID to unlock your wallet and confirm payments.";

const config: ExpoConfig = {
  name: isTest ? "Tidemoor Test" : "Tidemoor",
  slug: "tidemoor",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  ios: { bundleIdentifier: id, supportsTablet: true },
  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#4F46E5",
    },
    blockedPermissions: [
      "RECORD_AUDIO",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: "Tidemoor uses the camera only to scan address QR codes.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // Also keeps the secure store out of Android's device-to-device transfer.
    ["expo-secure-store", { faceIDPermission }],
    ["expo-local-authentication", { faceIDPermission }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 96,
        backgroundColor: "#F6F7FB",
        dark: { backgroundColor: "#0A0E13" },
      },
    ],
    "react-native-quick-crypto",
  ],
};

export default withoutScannerUploads(config);
