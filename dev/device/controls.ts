import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { pause } from "@shared/time";
import type { Faults } from "../faults";

/** The dev panel's switches for the stand-in device, with their labels. */
export const DEVICE_SWITCHES = {
  biometricsFail: "Biometrics fail",
  noBiometrics: "No biometrics",
  cameraDenied: "Camera denied",
  storageFails: "Secure storage fails",
} as const;
export type DeviceSwitch = keyof typeof DEVICE_SWITCHES;

interface Controls {
  switches: Partial<Record<DeviceSwitch, boolean>>;
  /** Which run of the stand-ins the browser's cached data came from. */
  worldId?: string;
  clockOffset: number;
  faults: Faults;
  /** The text of the code in front of the camera. */
  code?: string;
  captureBlocks: string[];
  running: boolean;
  /** Raised after the panel's commands. The app takes that as a change of connection, and reads afresh. */
  commands: number;
}

const CONTROLS_KEY = "device.controls";

export const controls: StoreApi<Controls> & { persist: { rehydrate(): unknown } } =
  createStore<Controls>()(
    persist(
      (): Controls => ({
        switches: {},
        clockOffset: 0,
        faults: {},
        captureBlocks: [],
        running: false,
        commands: 0,
      }),
      {
        name: CONTROLS_KEY,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ switches, worldId, clockOffset }) => ({ switches, worldId, clockOffset }),
        skipHydration: true,
      },
    ),
  );

/** The app saves its cache up to a second late. */
const LAST_WRITES = 1_100;

/** Stops the app, changes its storage, and starts it afresh. */
export async function relaunch(change: () => Promise<unknown>): Promise<void> {
  controls.setState({ running: false });
  await pause(LAST_WRITES);
  await change().finally(() => controls.setState({ running: true }));
}
