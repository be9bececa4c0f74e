import { LRUCache } from "lru-cache";
import type { LedgerClient } from "@shared/ledger/client";
import { noneOn } from "@shared/ledger/rpc";
import { bridgePayment, claimedPayout } from "@shared/staking/payments";
import type { BridgePayment, ClaimedPayout } from "@shared/staking/payments";
import { PINS } from "@shared/staking/pins";

/** The part of a wallet's ledger history that concerns the bridge, oldest first. */
export interface BridgeHistory {
  through: number;
  payments: BridgePayment[];
  payouts: ClaimedPayout[];
}

const PAGE_SIZE = 400;
const MAX_PAGES = 100;
const OUT_OF_RANGE = ["lgrIdxMalformed", "lgrIdxsInvalid"];

function merged<Item extends { hash: string }>(older: Item[], newer: Item[]): Item[] {
  return [...new Map([...older, ...newer].map((item) => [item.hash, item])).values()];
}

/** Reads each wallet's history once, and after that only what is new. */
export class Histories {
  private readonly known = new LRUCache<string, BridgeHistory>({
    maxSize: 50_000,
    sizeCalculation: ({ payments, payouts }) => 1 + payments.length + payouts.length,
  });

  constructor(private readonly ledger: LedgerClient) {}

  async read(address: string, hasUsedBridge: () => Promise<boolean>): Promise<BridgeHistory> {
    const known = this.known.get(address);
    // The range starts at a ledger already read, because an empty range is an error.
    const added =
      known && (await this.scan(address, MAX_PAGES, known.through).catch(noneOn(...OUT_OF_RANGE)));
    const history = added
      ? {
          through: added.through,
          payments: merged(known.payments, added.payments),
          payouts: merged(known.payouts, added.payouts),
        }
      : await this.scan(address, (await hasUsedBridge()) ? MAX_PAGES : 1);
    this.known.set(address, history);
    return history;
  }

  private async scan(address: string, maxPages: number, from?: number): Promise<BridgeHistory> {
    const pins = PINS[this.ledger.network];
    const payments: BridgePayment[] = [];
    const payouts: ClaimedPayout[] = [];
    // Nothing of ours comes before the account's very first instruction.
    const reachedStart = (): boolean =>
      payments.some(
        ({ instruction, succeeded }) => succeeded && "nonce" in instruction && !instruction.nonce,
      );

    let page = await this.ledger.history(address, { from, limit: PAGE_SIZE });
    const { through } = page;
    for (let pages = 1; ; pages++) {
      payments.push(...page.entries.flatMap((entry) => bridgePayment(entry, address, pins) ?? []));
      payouts.push(...page.entries.flatMap((entry) => claimedPayout(entry, address) ?? []));
      if (!page.marker || pages === maxPages || reachedStart()) break;
      const next = { from, to: through, limit: PAGE_SIZE, marker: page.marker };
      page = await this.ledger.history(address, next);
    }
    return { through, payments: payments.reverse(), payouts: payouts.reverse() };
  }
}
