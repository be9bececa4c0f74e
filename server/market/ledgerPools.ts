import { XRP, type Token } from "@shared/assets";
import type { LedgerClient } from "@shared/ledger/client";
import type { Pool } from "@shared/ledger/exchange";
import { noneOn } from "@shared/ledger/rpc";
import { MINUTE } from "@shared/time";
import { createCache, type Cache } from "../cache";
import { validatedIndexOf } from "../validatedIndex";
import type { PoolSource } from "./market";

/** Every node keeps at least this many ledgers. */
const PACE_SAMPLE = 250;
const CLOSE_ENOUGH = MINUTE;
const MAX_GUESSES = 6;

/** Pool reserves, now and in the past, from a ledger node. */
export class LedgerPools implements PoolSource {
  private readonly validatedIndex: () => Promise<number>;
  private readonly anchor: Cache<{ index: number; time: number; pace: number }>;
  private readonly indexAt = createCache<number | undefined>(500);

  constructor(
    private readonly ledger: LedgerClient,
    private readonly archive: LedgerClient,
    now: () => number,
  ) {
    this.validatedIndex = validatedIndexOf(ledger, now);
    this.anchor = createCache(1, { now, ttl: MINUTE });
  }

  async current(token: Token): Promise<Pool | undefined> {
    if (token.currency === XRP.currency) return undefined;
    const index = await this.validatedIndex();
    return this.ledger.pool(token, index).catch(noneOn("issueMalformed", "invalidParams"));
  }

  async past(token: Token, time: number): Promise<Pool | undefined> {
    const index = await this.indexAt(String(time), () => this.findLedger(time));
    return index ? this.archive.pool(token, index).catch(noneOn("lgrNotFound")) : undefined;
  }

  /** Guesses from the recent pace of ledgers, then corrects by the pace actually found. */
  private async findLedger(time: number): Promise<number | undefined> {
    const newest = await this.anchor("header", async () => {
      const last = await this.archive.header("validated");
      const earlier = await this.archive.header(last.index - PACE_SAMPLE);
      return { ...last, pace: (last.time - earlier.time) / PACE_SAMPLE };
    });
    let { pace, ...known } = newest;
    for (let guesses = 0; Math.abs(known.time - time) > CLOSE_ENOUGH; guesses++) {
      const index = Math.min(newest.index, known.index - Math.round((known.time - time) / pace));
      if (index === known.index) break;
      if (index < 1 || guesses === MAX_GUESSES) return undefined;
      const found = await this.archive.header(index).catch(noneOn("lgrNotFound"));
      if (!found) return undefined;
      pace = (known.time - found.time) / (known.index - found.index) || pace;
      known = found;
    }
    return known.index;
  }
}
