import * as z from "zod/mini";
import type { KeyValueStore } from "@/ports";
import { toXrp } from "@shared/amounts";
import { countField, decimalField, hashField, tagField } from "@shared/fields";
import type { LedgerClient } from "@shared/ledger/client";
import { noneOn } from "@shared/ledger/rpc";
import { SUCCESS, type LedgerEntry } from "@shared/ledger/transactions";
import { bridgePayment } from "@shared/staking/payments";
import { PINS, type BridgePins } from "@shared/staking/pins";
import { StoredRecord, without } from "../store/record";

const trailFormat = z.object({
  /** The ledger of the newest transaction read. */
  newest: countField,
  /** Older history still to read: from ledger `next` down to `floor`. */
  gap: z.optional(z.object({ next: countField, floor: countField, pagesLeft: countField })),
  /** Whom the wallet has paid, most recent first, with the last tag that it used. */
  payees: z.array(z.object({ address: z.string(), tag: z.optional(tagField) })),
  deposits: z.array(
    z.object({ hash: hashField, amountXrp: decimalField, requestedAt: z.number() }),
  ),
  lastBridgeLedger: countField,
  personalAccount: z.optional(z.string()),
});

/** What a wallet's own payments say about it. All of it can be read again from the ledger. */
export type Trail = z.infer<typeof trailFormat>;

export const NO_TRAIL: Trail = { newest: 0, payees: [], deposits: [], lastBridgeLedger: 0 };

const RECENT_PAGE = 20;
const OLDER_PAGE = 200;
const MAX_OLDER_PAGES = 60;
const MAX_PAYEES = 300;

/** `entries` are newest first. */
function learn(trail: Trail, entries: LedgerEntry[], address: string, pins: BridgePins): Trail {
  const paid = entries.filter(
    ({ tx, meta }) =>
      tx.Account === address &&
      tx.TransactionType === "Payment" &&
      meta.TransactionResult === SUCCESS,
  );
  const found = paid.map(({ tx }) => ({ address: tx.Destination ?? "", tag: tx.DestinationTag }));
  const isNewer = (paid[0]?.ledgerIndex ?? 0) > trail.newest;
  const payees = new Map<string, number | undefined>();
  for (const payee of isNewer ? [...found, ...trail.payees] : [...trail.payees, ...found]) {
    payees.set(payee.address, payees.get(payee.address) ?? payee.tag);
  }

  const steps = paid.flatMap((entry) => bridgePayment(entry, address, pins) ?? []);
  const deposits = steps
    .filter(
      ({ instruction, hash }) =>
        instruction.step === "deposit" && !trail.deposits.some((one) => one.hash === hash),
    )
    .map(({ hash, paid: drops, time }) => ({ hash, amountXrp: toXrp(drops), requestedAt: time }));
  const lastStep = paid.find(({ hash }) => hash === steps[0]?.hash);

  return {
    ...trail,
    newest: Math.max(trail.newest, entries[0]?.ledgerIndex ?? 0),
    payees: [...payees].slice(0, MAX_PAYEES).map(([payee, tag]) => ({ address: payee, tag })),
    deposits: [...trail.deposits, ...deposits],
    lastBridgeLedger: Math.max(trail.lastBridgeLedger, lastStep?.ledgerIndex ?? 0),
    personalAccount:
      trail.personalAccount ?? steps.find((step) => step.personalAccount)?.personalAccount,
  };
}

export class Trails {
  readonly record: StoredRecord<Record<string, Trail>>;

  constructor(
    store: KeyValueStore,
    private readonly ledger: LedgerClient,
  ) {
    this.record = new StoredRecord(store, "trails", z.record(z.string(), trailFormat), {});
  }

  of(address: string): Trail {
    return this.record.data[address] ?? NO_TRAIL;
  }

  /** Reads the newest transactions, and notes any gap that they leave. */
  async catchUp(address: string): Promise<Trail> {
    const { entries, marker } = await this.ledger.history(address, { limit: RECENT_PAGE });
    if ((entries[0]?.ledgerIndex ?? 0) > this.of(address).newest) {
      await this.absorb(address, entries, ({ newest, gap }, oldest) =>
        marker && oldest > newest
          ? { next: oldest, floor: gap?.floor ?? newest, pagesLeft: MAX_OLDER_PAGES }
          : gap,
      );
    }
    return this.of(address);
  }

  /** Reads one page of the gap. */
  async readOlder(address: string): Promise<Trail> {
    const { gap } = this.of(address);
    if (!gap) return this.of(address);
    const page = await this.ledger
      .history(address, { to: gap.next, limit: OLDER_PAGE })
      .catch(noneOn("lgrIdxsInvalid"));
    await this.absorb(address, page?.entries ?? [], (trail, oldest) => {
      if (trail.gap !== gap) return trail.gap;
      const more = page?.marker && oldest > gap.floor && gap.pagesLeft > 1;
      return more
        ? { ...gap, next: Math.min(oldest, gap.next - 1), pagesLeft: gap.pagesLeft - 1 }
        : undefined;
    });
    return this.of(address);
  }

  forget(address: string): Promise<void> {
    return this.record.update((trails) => without(trails, address));
  }

  private absorb(
    address: string,
    entries: LedgerEntry[],
    gapAfter: (trail: Trail, oldest: number) => Trail["gap"],
  ): Promise<void> {
    return this.record.update((trails) => {
      const trail = trails[address] ?? NO_TRAIL;
      const gap = gapAfter(trail, entries.at(-1)?.ledgerIndex ?? 0);
      return {
        ...trails,
        [address]: { ...learn(trail, entries, address, PINS[this.ledger.network]), gap },
      };
    });
  }
}
