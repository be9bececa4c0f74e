import { Paths } from "expo-file-system";
import { AuthenticationType, supportedAuthenticationTypesAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import type { BiometricStore, KeyValueStore } from "@/ports";

const LEAST_FREE_BYTES = 1_000_000;
const BIOMETRIC_KEY = "bio";

/** The default class would follow a phone backup to another device. */
const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const GUARDED = {
  ...THIS_DEVICE,
  keychainService: "tidemoor.biometric",
  requireAuthentication: true,
};

export const keyStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  async setItem(key, value) {
    // Android ignores a failed write to disk, and reads the value back from memory.
    if (Platform.OS === "android" && Paths.availableDiskSpace < LEAST_FREE_BYTES)
      throw new Error("The disk is full");
    await SecureStore.setItemAsync(key, value, THIS_DEVICE);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};

export const biometrics: BiometricStore = {
  async name() {
    if (!SecureStore.canUseBiometricAuthentication()) return undefined;
    // Android lists weak sensors too, so it cannot say which one the prompt will use.
    if (Platform.OS !== "ios") return "Biometrics";
    const kinds = await supportedAuthenticationTypesAsync();
    return kinds.includes(AuthenticationType.FACIAL_RECOGNITION) ? "Face ID" : "Touch ID";
  },
  read: (authenticationPrompt) =>
    SecureStore.getItemAsync(BIOMETRIC_KEY, { ...GUARDED, authenticationPrompt }),
  write: (value, authenticationPrompt) =>
    SecureStore.setItemAsync(BIOMETRIC_KEY, value, { ...GUARDED, authenticationPrompt }),
  clear: () => SecureStore.deleteItemAsync(BIOMETRIC_KEY, GUARDED),
};
