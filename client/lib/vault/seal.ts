import { gcm } from "@noble/ciphers/aes.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import type { Ports } from "@/ports";
import { attempt } from "@shared/result";

export const NONCE_BYTES = 12;

/** AES-256-GCM as base64 of nonce, ciphertext and tag. `owner` ties the result to its place. */
export function seal(
  key: Uint8Array,
  plain: Uint8Array,
  owner: string,
  randomBytes: Ports["randomBytes"],
): string {
  const nonce = randomBytes(NONCE_BYTES);
  return base64.encode(concatBytes(nonce, gcm(key, nonce, utf8ToBytes(owner)).encrypt(plain)));
}

export function unseal(key: Uint8Array, sealed: string, owner: string): Uint8Array | undefined {
  return attempt(() => {
    const bytes = base64.decode(sealed);
    return gcm(key, bytes.slice(0, NONCE_BYTES), utf8ToBytes(owner)).decrypt(
      bytes.slice(NONCE_BYTES),
    );
  });
}
