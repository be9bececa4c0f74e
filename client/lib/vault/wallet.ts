import * as z from "zod/mini";
import { savedAddressField } from "@shared/fields";
import { LIMITS } from "@shared/limits";

export const DEFAULT_PATH = "m/44'/144'/0'/0/0";
export const PASSCODE_LENGTH = 6;

export const ALGORITHMS = ["secp256k1", "ed25519"] as const;
export type Algorithm = (typeof ALGORITHMS)[number];

export const ALGORITHM_NAMES: Record<Algorithm, string> = {
  secp256k1: "secp256k1",
  ed25519: "Ed25519",
};

export function textUpTo(characters: number): z.ZodMiniString<string> {
  return z
    .string()
    .check(z.refine((text) => text.length <= characters || [...text].length <= characters));
}

// These two shapes are part of both the vault's and the backup's released formats.

/** No two wallets share an address, so the address is also a wallet's id. */
export const walletFormat = z.object({
  label: textUpTo(LIMITS.nameLength),
  address: savedAddressField,
  kind: z.enum(["mnemonic", "seed", "watch"]),
  algorithm: z.enum(ALGORITHMS),
  derivationPath: z.optional(z.string()),
  createdAt: z.iso.datetime(),
});

export const secretFormat = z.union([
  z.object({ mnemonic: z.string(), passphrase: z.optional(z.string()) }),
  z.object({ seed: z.string() }),
]);

export type WalletRecord = z.infer<typeof walletFormat>;
export type Secret = z.infer<typeof secretFormat>;

export interface Wallet extends WalletRecord {
  /** The device has lost or damaged this wallet's entry in the secure store. */
  keyMissing?: boolean;
}

export function canSign(wallet: Wallet): boolean {
  return wallet.kind !== "watch" && !wallet.keyMissing;
}

/** A wallet is added once, but a key may join one that has none. */
export function isDuplicate(existing: Wallet | undefined, kind: Wallet["kind"]): boolean {
  return existing !== undefined && (kind === "watch" || canSign(existing));
}

export function freeLabel(wallets: readonly Wallet[], first: string): string {
  const labels = [first, ...wallets.map((_, index) => `${first} ${index + 2}`)];
  return labels.find((label) => wallets.every((wallet) => wallet.label !== label)) ?? first;
}
