import { base64 } from "@scure/base";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { Ports } from "@/ports";
import { accept, attempt, refuse, type Result } from "@shared/result";
import { Head } from "./head";
import { Lockout, type Standing } from "./lockout";
import { openSlot, OpenVault } from "./openVault";
import { Slots } from "./slots";
import type { Stretch } from "./stretch";
import type { Wallet } from "./wallet";

type VaultPorts = Pick<
  Ports,
  "keyStore" | "biometrics" | "records" | "clock" | "randomBytes" | "config"
>;

/** `keys-missing`: there are wallets, but the passcode record that opens them is gone. */
export type VaultCondition = "empty" | "ready" | "keys-missing";

/** `stale`: the biometric copy is gone or wrong, as after a new face or finger is enrolled. */
export type BiometricProblem = "declined" | "stale";

/** The only way to the keys. docs/security.md gives the design and the order of writes. */
export class Vault {
  readonly wallets = createStore<Wallet[]>(() => []);
  private readonly queue = new Mutex();
  private readonly head: Head;
  private readonly slots: Slots;
  private readonly lockout: Lockout;

  constructor(
    private readonly ports: VaultPorts,
    stretch: Stretch,
  ) {
    this.head = new Head(ports, stretch);
    this.slots = new Slots(ports);
    this.lockout = new Lockout(ports);
  }

  /** Throws if storage cannot be read: that is never "no wallets". */
  load(): Promise<VaultCondition> {
    return this.queued(() => this.inspect());
  }

  /** Finds wallets that a crash left off the roll. It can wait until the first screen is up. */
  sweep(): Promise<void> {
    return this.queued(() => this.slots.loadUnlisted());
  }

  create(passcode: string): Promise<OpenVault> {
    return this.queued(async () => {
      if ((await this.inspect()) !== "empty") throw new Error("There is already a vault");
      await this.ports.biometrics.clear();
      await this.lockout.clear();
      const key = this.ports.randomBytes(32);
      await this.head.write(key, passcode);
      return this.opened(key);
    });
  }

  standing(): Promise<Standing> {
    return this.queued(() => this.lockout.standing());
  }

  openWithPasscode(passcode: string): Promise<Result<OpenVault, Standing>> {
    return this.queued(async () => {
      const standing = await this.lockout.standing();
      if (standing.wait > 0) return refuse(standing);
      // Counted before it is checked, so killing the app does not undo a wrong guess.
      await this.lockout.save(standing.failures + 1);
      const key = await this.head.open(passcode);
      if (!key) return refuse(await this.lockout.standing());
      await this.lockout.clear();
      return accept(this.opened(key));
    });
  }

  openWithBiometrics(prompt: string): Promise<Result<OpenVault, BiometricProblem>> {
    return this.queued(async () => {
      const copy = await this.ports.biometrics.read(prompt).catch(() => undefined);
      if (copy === undefined) return refuse("declined");
      const key = copy === null ? undefined : attempt(() => base64.decode(copy));
      const opensSlot = (): boolean =>
        this.slots.wallets.some(({ address }) => key && openSlot(key, this.slots.find(address)));
      if (!key || !((await this.head.holds(key)) ?? opensSlot())) return refuse("stale");
      await this.lockout.clear();
      return accept(this.opened(key));
    });
  }

  disableBiometrics(): Promise<void> {
    return this.queued(() => this.ports.biometrics.clear());
  }

  rename(address: string, label: string): Promise<void> {
    return this.queued(async () => {
      const slot = this.slots.find(address);
      if (slot) await this.slots.write({ ...slot, wallet: { ...slot.wallet, label } });
    });
  }

  /** The count of wrong guesses goes last, so a failed erase gives no free guesses. */
  erase(): Promise<void> {
    return this.queued(async () => {
      const { records, biometrics } = this.ports;
      for (const key of await records.getAllKeys()) await records.removeItem(key);
      await this.slots.erase();
      await biometrics.clear();
      await this.head.erase();
      await this.lockout.clear();
    });
  }

  private async inspect(): Promise<VaultCondition> {
    const [head] = await Promise.all([this.head.condition(), this.slots.loadListed()]);
    if (head !== "sound" || this.slots.wallets.length === 0) await this.slots.loadUnlisted();
    if (this.slots.wallets.length === 0 && !this.slots.allEmpty)
      throw new Error("A wallet cannot be read");
    if (head === "sound") return "ready";
    return head === "absent" && this.slots.allEmpty ? "empty" : "keys-missing";
  }

  private opened(key: Uint8Array): OpenVault {
    const { ports, head, slots } = this;
    return new OpenVault(key, { ports, head, slots, queued: (work) => this.queued(work) });
  }

  private queued<Value>(work: () => Promise<Value> | Value): Promise<Value> {
    return this.queue.runExclusive(work).finally(() => {
      const { wallets } = this.slots;
      const changed = JSON.stringify(wallets) !== JSON.stringify(this.wallets.getState());
      if (changed) this.wallets.setState(wallets, true);
    });
  }
}
