import { keyOf, keys, listedBy, type AccountRoot, type Amm, type Entry } from "./entries";
import type { Token } from "@shared/assets";

export const BASE_FEE = 10n;
export const BASE_RESERVE = 1_000_000n;
export const OWNER_RESERVE = 200_000n;

export const reserveFor = (owned: number): bigint => BASE_RESERVE + BigInt(owned) * OWNER_RESERVE;

/** Ends a transaction or a request with a result or error code. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

/** Changes laid over an earlier state, which they leave untouched. */
export class View {
  readonly changes = new Map<string, Entry | undefined>();

  constructor(readonly before: (key: string) => Entry | undefined) {}

  readonly get = (key: string): Entry | undefined =>
    this.changes.has(key) ? this.changes.get(key) : this.before(key);

  put(entry: Entry): void {
    this.changes.set(keyOf(entry), entry);
  }

  findAccount(address: string): AccountRoot | undefined {
    return this.get(keys.account(address)) as AccountRoot | undefined;
  }

  account(address: string, ifAbsent = "actNotFound"): AccountRoot {
    const account = this.findAccount(address);
    if (!account) throw new Refusal(ifAbsent);
    return account;
  }

  pool(token: Token): Amm | undefined {
    return this.get(keys.pool(token)) as Amm | undefined;
  }

  createAccount(Account: string, Sequence: number, Flags = 0): void {
    this.put({
      LedgerEntryType: "AccountRoot",
      Account,
      Balance: "0",
      Flags,
      OwnerCount: 0,
      Sequence,
    });
  }

  addDrops(address: string, drops: bigint): void {
    const account = this.account(address);
    this.put({ ...account, Balance: String(BigInt(account.Balance) + drops) });
  }

  addOwned(address: string, count: number): void {
    const account = this.account(address);
    this.put({ ...account, OwnerCount: account.OwnerCount + count });
  }
}

/** Every validated version of every entry, so that any past ledger can be read. */
export class Archive {
  private readonly versions = new Map<string, { ledger: number; entry: Entry | undefined }[]>();
  private readonly directories = new Map<string, Set<string>>();

  at(ledger: number): View {
    return new View(
      (key) => this.versions.get(key)?.findLast((one) => one.ledger <= ledger)?.entry,
    );
  }

  objectsOf(address: string, view: View): Entry[] {
    return [...(this.directories.get(address) ?? [])].flatMap((key) => view.get(key) ?? []);
  }

  commit(ledger: number, view: View): void {
    for (const [key, entry] of view.changes) {
      if (!this.versions.has(key)) this.versions.set(key, []);
      this.versions.get(key)?.push({ ledger, entry });
      for (const address of entry ? listedBy(entry) : []) {
        this.directories.set(address, (this.directories.get(address) ?? new Set()).add(key));
      }
    }
  }
}
