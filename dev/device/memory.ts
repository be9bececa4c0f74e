import { pbkdf2Sync, randomBytes } from "node:crypto";
import { releaseConfig } from "@/device/config";
import type { CorePorts } from "@/lib/services";
import type { RecordStore } from "@/ports";

export interface MemoryDevice {
  keyStore: Map<string, string>;
  records: Map<string, string>;
}

export function blankDevice(): MemoryDevice {
  return { keyStore: new Map(), records: new Map() };
}

/** Ports for running the app's core in Node. `beforeWrite` may throw, to fail or kill a write. */
export function memoryPorts(
  device: MemoryDevice,
  beforeWrite: (key: string) => void = () => undefined,
): CorePorts {
  const storeOn = (items: Map<string, string>): RecordStore => ({
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      beforeWrite(key);
      items.set(key, value);
    },
    async removeItem(key) {
      beforeWrite(key);
      items.delete(key);
    },
  });
  const keyStore = storeOn(device.keyStore);
  return {
    // Port 0 cannot be connected to, so nothing is called unless a test names its own node.
    config: {
      ...releaseConfig("main", undefined),
      defaultNodeUrl: "http://127.0.0.1:0",
      passcodeRounds: 10,
    },
    clock: { now: () => Date.now(), uptime: () => performance.now() },
    randomBytes: (length) => Uint8Array.from(randomBytes(length)),
    fastPbkdf2: async (password, salt, rounds) =>
      Uint8Array.from(pbkdf2Sync(password, salt, rounds, 32, "sha256")),
    keyStore,
    records: storeOn(device.records),
    biometrics: {
      name: async () => "Face ID",
      read: () => keyStore.getItem("bio"),
      write: (value) => keyStore.setItem("bio", value),
      clear: () => keyStore.removeItem("bio"),
    },
  };
}
