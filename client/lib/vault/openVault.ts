import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import type { SubmittableTransaction } from "xrpl";
import * as z from "zod/mini";
import type { Ports } from "@/ports";
import { accept, refuse, type Result } from "@shared/result";
import { parseJson } from "../store/record";
import type { Head } from "./head";
import { signWith, type Account, type SignedTransaction } from "./keys";
import { seal, unseal } from "./seal";
import type { Slot, Slots } from "./slots";
import { isDuplicate, secretFormat, type Secret, type WalletRecord } from "./wallet";

// A released format: what a slot's `sealed` field holds.
const sealedFormat = z.object({
  secret: secretFormat,
  publicKey: z.string(),
  privateKey: z.string(),
});

export type NewWallet = Account & Pick<WalletRecord, "label" | "createdAt">;

export interface VaultParts {
  ports: Pick<Ports, "biometrics" | "randomBytes">;
  head: Head;
  slots: Slots;
  /** Runs one storage operation at a time, and publishes the wallets afterwards. */
  queued<Value>(work: () => Promise<Value> | Value): Promise<Value>;
}

export function openSlot(
  key: Uint8Array,
  slot: Slot | undefined,
): z.infer<typeof sealedFormat> | undefined {
  const plain = slot?.sealed && unseal(key, slot.sealed, slot.wallet.address);
  return plain ? parseJson(new TextDecoder().decode(plain), sealedFormat) : undefined;
}

/** What one authentication allows. It holds the vault key until it is closed. */
export class OpenVault {
  #key: Uint8Array | undefined;

  constructor(
    key: Uint8Array,
    private readonly parts: VaultParts,
  ) {
    this.#key = key;
  }

  close(): void {
    const key = this.#key;
    this.#key = undefined;
    // Behind any operation that is still using it.
    void this.parts.queued(() => key?.fill(0));
  }

  sign(tx: SubmittableTransaction): Promise<SignedTransaction> {
    return this.use((key) => {
      if (!tx.Fee || !tx.Sequence || !tx.LastLedgerSequence)
        throw new Error("The transaction is incomplete");
      return signWith(this.contentsOf(key, tx.Account), tx);
    });
  }

  reveal(address: string): Promise<Secret> {
    return this.use((key) => this.contentsOf(key, address).secret);
  }

  /** Skips duplicates, and gives the addresses that were added or gained their key. */
  add(wallets: NewWallet[]): Promise<Result<string[], { kind: "too-many-wallets" }>> {
    const { slots, ports } = this.parts;
    return this.use(async (key) => {
      await slots.loadUnlisted();
      const existing = new Map(slots.wallets.map((wallet) => [wallet.address, wallet]));
      const wanted = wallets.filter(
        ({ address, kind }) => !isDuplicate(existing.get(address), kind),
      );
      if (wanted.filter(({ address }) => !existing.has(address)).length > slots.free.length) {
        return refuse({ kind: "too-many-wallets" });
      }
      for (const { sealable, ...wallet } of wanted) {
        const label = slots.find(wallet.address)?.wallet.label ?? wallet.label;
        const plain = sealable && utf8ToBytes(JSON.stringify(sealable));
        const sealed = plain && seal(key, plain, wallet.address, ports.randomBytes);
        await slots.write({ wallet: { ...wallet, label }, sealed });
        // No address is shown until its saved secret has been opened again.
        if (sealed) this.contentsOf(key, wallet.address);
      }
      return accept(wanted.map(({ address }) => address));
    });
  }

  remove(address: string): Promise<void> {
    return this.use(() => this.parts.slots.remove(address));
  }

  setPasscode(passcode: string): Promise<void> {
    return this.use((key) => this.parts.head.write(key, passcode));
  }

  enableBiometrics(prompt: string): Promise<void> {
    const { biometrics } = this.parts.ports;
    return this.use(async (key) => {
      await biometrics.clear();
      await biometrics.write(base64.encode(key), prompt);
    });
  }

  private async use<Value>(work: (key: Uint8Array) => Promise<Value> | Value): Promise<Value> {
    const key = this.#key;
    if (!key) throw new Error("The vault is closed");
    return this.parts.queued(() => work(key));
  }

  private contentsOf(key: Uint8Array, address: string): z.infer<typeof sealedFormat> {
    const slot = this.parts.slots.find(address);
    const contents = openSlot(key, slot);
    if (contents) return contents;
    if (slot?.sealed) this.parts.slots.markDamaged(address);
    throw new Error("This device holds no key for that wallet");
  }
}
