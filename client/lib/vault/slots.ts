import * as z from "zod/mini";
import type { Ports } from "@/ports";
import { countField, savedAddressField } from "@shared/fields";
import { LIMITS } from "@shared/limits";
import { shorten } from "../format/addresses";
import { parseJson, StoredRecord } from "../store/record";
import { deleteItem, writeItem } from "./keyStore";
import { walletFormat, type Wallet } from "./wallet";

// Released formats.
const slotFormat = z.object({
  version: z.literal(1),
  wallet: walletFormat,
  sealed: z.optional(z.base64()),
});
const rollFormat = z.array(z.object({ slot: countField, address: savedAddressField }));

export type Slot = Omit<z.infer<typeof slotFormat>, "version">;
type Content = Slot | "empty" | "damaged";

const ALL_SLOTS = Array.from({ length: LIMITS.wallets }, (_, slot) => slot);
const keyOf = (slot: number): string => `wallet.${slot}`;

/**
 * One secure-store item for each wallet. That store cannot list its keys, so the slots are fixed,
 * and the roll, which says which to read first, can be rebuilt from them.
 */
export class Slots {
  private readonly contents = new Map<number, Content>();
  private readonly roll;

  constructor(private readonly ports: Pick<Ports, "keyStore" | "records">) {
    this.roll = new StoredRecord<z.infer<typeof rollFormat>>(ports.records, "roll", rollFormat, []);
  }

  get wallets(): Wallet[] {
    return this.entries.map(
      ({ address }) =>
        this.find(address)?.wallet ?? {
          address,
          label: shorten(address).replace("…", "-"),
          kind: "watch",
          algorithm: "secp256k1",
          createdAt: new Date(0).toISOString(),
          keyMissing: true,
        },
    );
  }

  /** True once every slot is known to hold nothing. */
  get allEmpty(): boolean {
    return this.free.length === LIMITS.wallets;
  }

  get free(): number[] {
    const listed = new Set(this.roll.data.map(({ slot }) => slot));
    return ALL_SLOTS.filter((slot) => this.contents.get(slot) === "empty" && !listed.has(slot));
  }

  find(address: string): Slot | undefined {
    return this.filled.find(([, { wallet }]) => wallet.address === address)?.[1];
  }

  /** A slot that cannot be read affects only its wallet; if none can be, the store is at fault. */
  async loadListed(): Promise<void> {
    this.contents.clear();
    await this.roll.load();
    const reads = await Promise.allSettled(this.roll.data.map(({ slot }) => this.read(slot)));
    if (reads.length > 0 && reads.every(({ status }) => status === "rejected")) {
      throw new Error("The secure store cannot be read");
    }
  }

  async loadUnlisted(): Promise<void> {
    const listed = new Set(this.roll.data.map(({ slot }) => slot));
    const unread = ALL_SLOTS.filter((slot) => !this.contents.has(slot) && !listed.has(slot));
    await Promise.allSettled(unread.map((slot) => this.read(slot)));
    if (this.entries.length > listed.size) await this.saveRoll();
  }

  markDamaged(address: string): void {
    const slot = this.slotOf(address);
    if (slot !== undefined) this.contents.set(slot, "damaged");
  }

  async write(content: Slot): Promise<void> {
    const slot = this.slotOf(content.wallet.address) ?? this.free[0];
    if (slot === undefined) throw new Error("The vault is full");
    await writeItem(this.ports.keyStore, keyOf(slot), { version: 1, ...content });
    this.contents.set(slot, content);
    await this.saveRoll();
  }

  async remove(address: string): Promise<void> {
    const slot = this.slotOf(address);
    await this.roll.update((roll) => roll.filter((entry) => entry.address !== address));
    if (slot !== undefined) await this.delete(slot);
  }

  async erase(): Promise<void> {
    for (const slot of ALL_SLOTS) await this.delete(slot);
  }

  private get filled(): [number, Slot][] {
    return [...this.contents].filter(
      (entry): entry is [number, Slot] => typeof entry[1] === "object",
    );
  }

  /** The roll, corrected and completed by what the slots really hold. */
  private get entries(): { slot: number; address: string }[] {
    const bySlot = new Map(this.roll.data.map(({ slot, address }) => [slot, address]));
    for (const [slot, { wallet }] of this.filled) bySlot.set(slot, wallet.address);
    return [...bySlot].map(([slot, address]) => ({ slot, address }));
  }

  private slotOf(address: string): number | undefined {
    return this.entries.find((entry) => entry.address === address)?.slot;
  }

  /** If this fails the wallet is still safe in its slot, where the next launch finds it. */
  private saveRoll(): Promise<void> {
    return this.roll.update(() => this.entries).catch(() => undefined);
  }

  private async read(slot: number): Promise<void> {
    const text = await this.ports.keyStore.getItem(keyOf(slot));
    this.contents.set(slot, text === null ? "empty" : (parseJson(text, slotFormat) ?? "damaged"));
  }

  private async delete(slot: number): Promise<void> {
    await deleteItem(this.ports.keyStore, keyOf(slot));
    this.contents.set(slot, "empty");
  }
}
