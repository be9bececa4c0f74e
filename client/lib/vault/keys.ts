import { bytesToHex } from "@noble/hashes/utils.js";
import { HDKey } from "@scure/bip32";
import { entropyToMnemonic, mnemonicToSeed } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";
import {
  decodeSeed,
  deriveAddress,
  deriveKeypair,
  ECDSA,
  Wallet as Signer,
  type SubmittableTransaction,
} from "xrpl";
import type { Ports } from "@/ports";
import { pause } from "@shared/time";
import { DEFAULT_PATH, type Algorithm, type Secret, type WalletRecord } from "./wallet";

export interface KeyPair {
  publicKey: string;
  privateKey: string;
}

/** An account and, unless it is only watched, all that is needed to sign for it. */
export interface Account extends Omit<WalletRecord, "label" | "createdAt"> {
  sealable?: { secret: Secret } & KeyPair;
}

export interface SignedTransaction {
  blob: string;
  hash: string;
}

/** 256 random bits as 24 words. */
export function newPhrase(randomBytes: Ports["randomBytes"]): string {
  return entropyToMnemonic(randomBytes(32), wordlist);
}

/** Three different places in a 24-word phrase, counting from 0, in order. */
export function placesToConfirm(randomBytes: Ports["randomBytes"]): number[] {
  const places = new Set<number>();
  while (places.size < 3) {
    const [byte = 0] = randomBytes(1);
    if (byte < 240) places.add(byte % 24);
  }
  return [...places].sort((a, b) => a - b);
}

// xrpl's own fromMnemonic ignores a passphrase, and so gives another account without an error.
async function phraseKeys(
  mnemonic: string,
  passphrase: string | undefined,
  path: string,
): Promise<KeyPair> {
  const { publicKey, privateKey } = HDKey.fromMasterSeed(
    await mnemonicToSeed(mnemonic, passphrase),
  ).derive(path);
  if (!publicKey || !privateKey) throw new Error("The path gives no key");
  return {
    publicKey: bytesToHex(publicKey).toUpperCase(),
    privateKey: `00${bytesToHex(privateKey).toUpperCase()}`,
  };
}

export async function deriveAccount(
  secret: Secret,
  {
    algorithm,
    derivationPath = DEFAULT_PATH,
  }: { algorithm?: Algorithm; derivationPath?: string } = {},
): Promise<Account> {
  // Deriving holds the thread, so the screen gets a turn to draw first.
  await pause(0);
  const withKeys = (keys: KeyPair) => ({
    address: deriveAddress(keys.publicKey),
    sealable: { secret, ...keys },
  });

  if ("seed" in secret) {
    const used = algorithm ?? decodeSeed(secret.seed).type ?? "secp256k1";
    const keys = deriveKeypair(secret.seed, { algorithm: ECDSA[used] });
    return { kind: "seed", algorithm: used, ...withKeys(keys) };
  }
  const keys = await phraseKeys(secret.mnemonic, secret.passphrase, derivationPath);
  return { kind: "mnemonic", algorithm: "secp256k1", derivationPath, ...withKeys(keys) };
}

export function watchedAccount(address: string): Account {
  return { kind: "watch", algorithm: "secp256k1", address };
}

export function signWith(
  { publicKey, privateKey }: KeyPair,
  tx: SubmittableTransaction,
): SignedTransaction {
  const { tx_blob: blob, hash } = new Signer(publicKey, privateKey).sign(tx);
  return { blob, hash };
}
