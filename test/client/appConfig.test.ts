import { spawnSync } from "node:child_process";

function evaluate(settings = {}) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  return spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { env, encoding: "utf8" },
  );
}

const config = JSON.parse(evaluate().stdout);
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const namesOf = (items, removed) =>
  items
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();

test("Android asks for no microphone, storage or overlay, whatever its libraries declare", () => {
  expect(namesOf(manifest["uses-permission"], false)).toEqual([
    "CAMERA",
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
  expect(namesOf(manifest["uses-permission"], true)).toEqual([
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android backs nothing up, and leaves the secure store out of device transfer", () => {
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": expect.stringContaining("secure_store"),
  });
});

test("the scanner's upload components are removed", () => {
  expect(namesOf([...application.service, ...application.receiver], true)).toEqual([
    "AlarmManagerSchedulerBroadcastReceiver",
    "JobInfoSchedulerService",
    "TransportBackendDiscovery",
  ]);
});

test("iOS explains the camera and Face ID, asks for nothing else, and supports tablets", () => {
  const reasons = Object.entries(config._internal.modResults.ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("QR"),
    NSFaceIDUsageDescription: expect.stringContaining("Tidemoor"),
  });
  expect(config).toMatchObject({ ios: { supportsTablet: true }, updates: { enabled: false } });
});

test.each([{ EXPO_PUBLIC_NETWORK: "testnet" }, { EXPO_PUBLIC_BACKEND_URL: "http://api.example" }])(
  "the build setting %j is refused",
  (settings) => {
    expect(evaluate(settings).status).not.toBe(0);
  },
);
