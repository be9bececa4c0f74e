import { pbkdf2Sync } from "node:crypto";
import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import * as Clipboard from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { disk, File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { supportedAuthenticationTypesAsync } from "expo-local-authentication";
import { addNetworkStateListener } from "expo-network";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { pbkdf2 } from "react-native-quick-crypto";
import { camera } from "@/device/camera";
import { releaseConfig } from "@/device/config";
import { files } from "@/device/files";
import { nativePbkdf2 } from "@/device/pbkdf2";
import { screenGuard } from "@/device/screenGuard";
import { biometrics, keyStore } from "@/device/secureStore";
import { systemPorts } from "@/device/system";

jest.mock("expo-secure-store", () => jest.requireActual("./support").secureStoreMock());
jest.mock("expo-file-system", () => jest.requireActual("./support").fileSystemMock());
jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(7)) }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker");
jest.mock("expo-haptics");
jest.mock("expo-local-authentication");
jest.mock("expo-network");
jest.mock("expo-screen-capture");

const ios = Platform.OS === "ios";
const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
afterEach(() => jest.clearAllMocks());

test("the release reads the main network over HTTPS, with full key stretching", () => {
  expect(releaseConfig(undefined, "")).toMatchObject({
    network: "main",
    defaultNodeUrl: expect.stringMatching(/^https:/),
    backendUrl: undefined,
    allowsPlainHttp: false,
    passcodeRounds: 310_000,
  });
});

describe("the key store", () => {
  test("keeps every item on this device", async () => {
    await keyStore.setItem("head", "x");
    expect(await keyStore.getItem("head")).toBe("x");
    await keyStore.removeItem("head");
    for (const call of [
      SecureStore.setItemAsync,
      SecureStore.getItemAsync,
      SecureStore.deleteItemAsync,
    ]) {
      expect(call.mock.lastCall.at(-1)).toEqual(THIS_DEVICE);
    }
  });

  test("never turns a failed read into an empty one", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
    await expect(keyStore.getItem("head")).rejects.toThrow();
  });

  test("refuses to write to a full disk on Android, which would hide the failure", async () => {
    const full = jest.replaceProperty(Paths, "availableDiskSpace", 4_096);
    expect(
      await keyStore.setItem("head", "x").then(
        () => true,
        () => false,
      ),
    ).toBe(ios);
    full.restore();
  });
});

describe("biometrics", () => {
  test("guard their item by authentication, under a service of its own", async () => {
    await biometrics.write("key", "Turn on");
    expect([await biometrics.read("Unlock"), await keyStore.getItem("bio")]).toEqual(["key", null]);
    expect(SecureStore.setItemAsync.mock.lastCall[2]).toMatchObject({
      ...THIS_DEVICE,
      requireAuthentication: true,
    });
    expect(SecureStore.getItemAsync.mock.calls[0][1]).toMatchObject({
      requireAuthentication: true,
      authenticationPrompt: "Unlock",
    });
    await biometrics.clear();
    expect(await biometrics.read("Unlock")).toBeNull();
  });

  test("report a cancelled prompt as a failure, not as a missing key", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User canceled the operation"));
    await expect(biometrics.read("Unlock")).rejects.toThrow();
  });

  test("are offered only where the secure store can use them", async () => {
    supportedAuthenticationTypesAsync.mockResolvedValue([2]);
    expect(await biometrics.name()).toBe(ios ? "Face ID" : "Biometrics");
    SecureStore.canUseBiometricAuthentication.mockReturnValueOnce(false);
    expect(await biometrics.name()).toBeUndefined();
  });
});

test("the privacy screen uses each system's own protection, apart from the phrase screens' block", async () => {
  await screenGuard.blockCapture("phrase", true);
  await screenGuard.hideInSwitcher(true);
  await screenGuard.hideInSwitcher(false);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(ios ? [[1]] : []);
  expect(ScreenCapture.preventScreenCaptureAsync.mock.calls.flat()).toEqual(
    ios ? ["phrase"] : ["phrase", "privacy screen"],
  );
  expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalledWith("phrase");

  ScreenCapture.preventScreenCaptureAsync.mockRejectedValueOnce(new Error("No activity"));
  await expect(screenGuard.blockCapture("phrase", true)).rejects.toThrow();
});

test("native PBKDF2 is SHA-256 at 32 bytes, and fails by rejecting", async () => {
  const [password, salt] = [Uint8Array.of(1), Uint8Array.of(2)];
  expect([...(await nativePbkdf2(password, salt, 9))]).toEqual([
    ...pbkdf2Sync(password, salt, 9, 32, "sha256"),
  ]);
  pbkdf2.mockImplementationOnce((...args) => args.at(-1)(new Error("OpenSSL")));
  await expect(nativePbkdf2(password, salt, 9)).rejects.toThrow("OpenSSL");
  await expect(nativePbkdf2(password, salt, -1)).rejects.toBeDefined();
});

test("the camera scans only QR codes, and reports denial and failure", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await camera.requestAccess()).toBe(false);

  const [onCode, onFailure] = [jest.fn(), jest.fn()];
  render(<camera.Viewfinder onCode={onCode} onFailure={onFailure} />);
  const [props] = CameraView.mock.lastCall;
  props.onBarcodeScanned({ data: "text" });
  props.onMountError({ message: "in use" });
  expect([props.barcodeScannerSettings, onCode.mock.calls, onFailure.mock.calls.length]).toEqual([
    { barcodeTypes: ["qr"] },
    [["text"]],
    1,
  ]);
});

describe("files", () => {
  test("are shared and picked through the cache, and no copy stays there", async () => {
    await files.share("backup.json", "{}");
    expect(shareAsync).toHaveBeenCalledWith("cache/exports/backup.json", {
      mimeType: "application/json",
      UTI: "public.json",
    });

    disk.set("cache/DocumentPicker/1.json", "[1]").set("cache/fonts/icons.ttf", "");
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: "mine.json", uri: "cache/DocumentPicker/1.json" }],
    });
    const picked = await files.pick();
    expect([picked.name, picked.size, await picked.text()]).toEqual(["mine.json", 3, "[1]"]);

    await files.clearCopies();
    await files.clearCopies();
    expect([...disk.keys()]).toEqual(["cache/fonts/icons.ttf"]);
  });

  test("a cancelled pick is no file, and a half-written file is not shared", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeUndefined();
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});
    await expect(files.share("backup.json", "{}")).rejects.toThrow("whole");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("the system ports", () => {
  test("take randomness from the call that is always native", () => {
    expect([...systemPorts().randomBytes(3)]).toEqual([7, 7, 7]);
    expect(getRandomValues).toHaveBeenCalledTimes(1);
  });

  test("report a refused copy, and shrug off a missing vibrator", async () => {
    Clipboard.setStringAsync.mockResolvedValue(false);
    await expect(systemPorts().clipboard.copy("r")).rejects.toThrow();
    Haptics.selectionAsync.mockRejectedValue(new Error("unavailable"));
    systemPorts().haptic("choice");
    expect(Haptics.selectionAsync).toHaveBeenCalled();
  });

  test("report a connection only when it comes or goes", () => {
    const listener = jest.fn();
    systemPorts().onConnectionChange(listener);
    for (const isConnected of [true, true, false, false, true])
      addNetworkStateListener.mock.lastCall[0]({ isConnected });
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
