import { createStore } from "zustand/vanilla";
import type { StoredRecord } from "../store/record";
import type { Vault } from "../vault/vault";

/** `new`: there is no vault yet. `adding`: it is unlocked, and the user is adding its first wallet. */
export type Phase =
  | "starting"
  | "storage-unavailable"
  | "records-damaged"
  | "keys-missing"
  | "new"
  | "adding"
  | "locked"
  | "open";

type AnyRecord = Pick<StoredRecord<unknown>, "key" | "load" | "setAside">;

const PHASES = { empty: "new", ready: "locked", "keys-missing": "keys-missing" } as const;

/** Which part of the app the user may see. */
export class Session {
  readonly phase = createStore<Phase>(() => "starting");
  damaged: AnyRecord[] = [];

  constructor(
    private readonly vault: Vault,
    private readonly records: AnyRecord[],
  ) {}

  async start(): Promise<void> {
    try {
      const [condition, ...readable] = await Promise.all([
        this.vault.load(),
        ...this.records.map((one) => one.load()),
      ]);
      this.damaged = this.records.filter((_, index) => !readable[index]);
      this.phase.setState(this.damaged.length > 0 ? "records-damaged" : PHASES[condition]);
    } catch {
      this.phase.setState("storage-unavailable");
    }
  }

  async startWithoutDamaged(): Promise<void> {
    for (const record of this.damaged) await record.setAside();
    await this.start();
  }

  get unlocked(): boolean {
    return ["open", "adding"].includes(this.phase.getState());
  }

  /** Only for a caller that has just opened the vault. */
  unlock(): void {
    this.phase.setState(this.vault.wallets.getState().length > 0 ? "open" : "adding");
  }

  /** Moves between Home and Onboarding after wallets come or go. It never unlocks. */
  followWallets(): void {
    if (this.unlocked) this.unlock();
  }

  lock(): void {
    if (this.unlocked) this.phase.setState("locked");
  }

  async erase(): Promise<void> {
    await this.vault.erase();
    await this.start();
  }
}
