import { equalBytes } from "@noble/ciphers/utils.js";
import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import type { Pbkdf2 } from "@/ports";

/** Turns a passcode or password into a 32-byte key. */
export type Stretch = (password: string, salt: Uint8Array, rounds: number) => Promise<Uint8Array>;

const reference: Pbkdf2 = (password, salt, rounds) =>
  pbkdf2Async(sha256, password, salt, { c: rounds, dkLen: 32 });

async function agreesWithReference(candidate: Pbkdf2): Promise<boolean> {
  const sample = [utf8ToBytes("tidë\0moor ⚓"), sha256(new Uint8Array()), 3] as const;
  return equalBytes(await candidate(...sample), await reference(...sample));
}

/** A faulty fast version would seal keys that nothing else could open, so it is tried first. */
export function createStretch(fast: Pbkdf2 | undefined): Stretch {
  let trusted: Promise<boolean> | undefined;
  return async (password, salt, rounds) => {
    trusted ??= fast && agreesWithReference(fast).catch(() => false);
    const pbkdf2 = fast && (await trusted) ? fast : reference;
    return pbkdf2(utf8ToBytes(password.normalize("NFKC")), salt, rounds);
  };
}
