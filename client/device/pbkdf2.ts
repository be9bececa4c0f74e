import { pbkdf2 } from "react-native-quick-crypto";
import type { Pbkdf2 } from "@/ports";

/** About a hundred times faster than JavaScript on Hermes, and off the main thread. */
export const nativePbkdf2: Pbkdf2 = (password, salt, rounds) =>
  new Promise((resolve, reject) => {
    pbkdf2(password, salt, rounds, 32, "sha256", (error, key) =>
      key ? resolve(Uint8Array.from(key)) : reject(error),
    );
  });
