import AsyncStorage from "@react-native-async-storage/async-storage";
import type { BiometricStore, KeyValueStore, RecordStore } from "@/ports";
import { controls } from "./controls";

// Nothing here is secure: a browser has no keychain.

const DEVICE = "device.";

function guarded(key: string): string {
  if (controls.getState().switches.storageFails)
    throw new Error("The stand-in key store is failing");
  return `${DEVICE}keyStore.${key}`;
}

export const keyStore: KeyValueStore = {
  getItem: async (key) => AsyncStorage.getItem(guarded(key)),
  setItem: async (key, value) => AsyncStorage.setItem(guarded(key), value),
  removeItem: async (key) => AsyncStorage.removeItem(guarded(key)),
};

/** AsyncStorage without the stand-in device's own items. */
export const records: RecordStore = {
  ...AsyncStorage,
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith(DEVICE)),
};

export const biometrics: BiometricStore = {
  name: async () => (controls.getState().switches.noBiometrics ? undefined : "Face ID"),
  async read() {
    const { biometricsFail, noBiometrics } = controls.getState().switches;
    if (biometricsFail) throw new Error("Not recognised");
    return noBiometrics ? null : keyStore.getItem("bio");
  },
  write: (value) => keyStore.setItem("bio", value),
  clear: () => keyStore.removeItem("bio"),
};
