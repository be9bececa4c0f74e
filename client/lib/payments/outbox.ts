import * as z from "zod/mini";
import type { Clock, KeyValueStore } from "@/ports";
import type { LedgerClient } from "@shared/ledger/client";
import { SECOND } from "@shared/time";
import { StoredRecord } from "../store/record";
import { isInFlight, isSettled, outboxEntryFormat, type OutboxEntry } from "./outboxEntry";
import { verdictOn, type Verdict } from "./settle";

/** Settled payments are kept a while, because one that expired is in no ledger's history. */
const KEPT_PER_WALLET = 10;
/** About one ledger. Public nodes count a submit heavily against their rate limit. */
const RESEND_AFTER = 4 * SECOND;

/** Signed payments, newest first, from before they are first sent until their result is certain. */
export class Outbox {
  readonly record: StoredRecord<OutboxEntry[]>;
  private readonly lastSent = new Map<string, number>();

  constructor(
    store: KeyValueStore,
    private readonly ledger: LedgerClient,
    private readonly clock: Clock,
  ) {
    this.record = new StoredRecord<OutboxEntry[]>(store, "outbox", z.array(outboxEntryFormat), []);
  }

  of(address: string): OutboxEntry[] {
    return this.record.data.filter((entry) => entry.address === address);
  }

  /** Resolves once the payment is saved, and only then sends it. If saving fails, nothing is sent. */
  async post(signed: Omit<OutboxEntry, "status" | "signedAt">): Promise<void> {
    const entry: OutboxEntry = { ...signed, status: "signed", signedAt: this.clock.now() };
    await this.record.update((entries) => {
      const dropped = this.of(entry.address).slice(KEPT_PER_WALLET);
      return [entry, ...entries.filter((one) => one.hash !== entry.hash && !dropped.includes(one))];
    });
    this.submit(entry).catch(() => undefined);
  }

  /** One round of asking after every open payment. Whatever fails is left for the next round. */
  async settle(): Promise<void> {
    const open = this.record.data.filter((entry) => !isSettled(entry));
    await Promise.allSettled(
      open.map(async (entry) => {
        const verdict = await verdictOn(this.ledger, entry);
        if (verdict) await this.advance(entry, verdict);
        else if (isInFlight(entry)) await this.submit(entry);
      }),
    );
  }

  forget(address: string): Promise<void> {
    return this.record.update((entries) => entries.filter((entry) => entry.address !== address));
  }

  /** Sending the same blob again is safe: the ledger takes a sequence number only once. */
  private async submit(entry: OutboxEntry): Promise<void> {
    const now = this.clock.uptime();
    if (now - (this.lastSent.get(entry.hash) ?? -Infinity) < RESEND_AFTER) return;
    this.lastSent.set(entry.hash, now);
    const resultCode = await this.ledger.submit(entry.blob).catch(() => undefined);
    await this.advance(entry, {
      status: resultCode?.startsWith("tem") ? "failed" : "submitted",
      resultCode,
    });
  }

  /** A late reply never moves a payment backwards. */
  private advance({ hash }: OutboxEntry, verdict: Verdict): Promise<void> {
    return this.record.update((entries) => {
      const entry = entries.find((one) => one.hash === hash);
      const submitted = verdict.status === "submitted";
      if (!entry || isSettled(entry) || entry.status === verdict.status) return entries;
      if (submitted && entry.status !== "signed") return entries;
      const stamp = { [submitted ? "submittedAt" : "settledAt"]: this.clock.now() };
      return entries.map((one) =>
        one === entry ? { ...entry, resultCode: undefined, ...verdict, ...stamp } : one,
      );
    });
  }
}
