import { Mutex } from "async-mutex";
import { toDrops } from "@shared/amounts";
import type { LedgerClient } from "@shared/ledger/client";
import { accept, refuse } from "@shared/result";
import { fundsOf } from "../account/funds";
import type { OpenVault } from "../vault/openVault";
import type { Vault } from "../vault/vault";
import { canSign } from "../vault/wallet";
import type { Outbox } from "./outbox";
import { isInFlight } from "./outboxEntry";
import type { Checked, Plan, Prepared } from "./plan";
import { lookupFailure } from "./problems";
import { needsConsent } from "./warnings";

const USUAL_FEE_LIMIT = toDrops("0.01");
const FEE_LIMIT = toDrops("2");
const LEDGERS_TO_LIVE = 20;

export type SendOutcome = { sent: string } | { changed: Prepared };

/** A fee that has fallen changes nothing: the reviewed one is still the one signed. */
function needsNewReview(reviewed: Prepared, fresh: Prepared): boolean {
  const terms = ({ tx }: Prepared): string => JSON.stringify({ ...tx, Fee: undefined });
  const unseen = fresh.warnings.filter(
    ({ kind }) => !reviewed.warnings.some((seen) => seen.kind === kind),
  );
  return (
    terms(fresh) !== terms(reviewed) ||
    fresh.funds.fee > reviewed.funds.fee ||
    unseen.some(needsConsent)
  );
}

/** The one path for everything that is signed: prepare, review, authenticate, sign, save, submit. */
export class Payments {
  private readonly queue = new Mutex();
  /** One review is good for one signature, however often its button is pressed. */
  private readonly signed = new WeakMap<Prepared, string>();

  constructor(
    private readonly ledger: LedgerClient,
    private readonly outbox: Outbox,
    private readonly vault: Vault,
  ) {}

  async prepare(address: string, plan: Plan): Promise<Checked<Prepared>> {
    const wallet = this.vault.wallets.getState().find((one) => one.address === address);
    if (!wallet || !canSign(wallet)) return refuse({ kind: "watch-only" });
    if (this.outbox.of(address).some(isInFlight)) return refuse({ kind: "in-flight" });
    return this.check(address, plan).catch(lookupFailure);
  }

  /** Makes every check again, and signs only if the review still holds. */
  send(reviewed: Prepared, vault: OpenVault): Promise<Checked<SendOutcome>> {
    return this.queue.runExclusive(async () => {
      const earlier = this.signed.get(reviewed);
      if (earlier) return accept({ sent: earlier });

      const address = reviewed.tx.Account;
      const [fresh, sequence] = await Promise.all([
        this.prepare(address, reviewed.plan),
        this.nextSequence(address).then(accept, lookupFailure),
      ]);
      if (!fresh.ok) return fresh;
      if (!sequence.ok) return sequence;
      if (needsNewReview(reviewed, fresh.value)) return accept({ changed: fresh.value });

      const { validatedIndex: firstLedger, openIndex } = fresh.value;
      const lastLedger = openIndex + LEDGERS_TO_LIVE;
      const tx = { ...reviewed.tx, Sequence: sequence.value, LastLedgerSequence: lastLedger };
      try {
        const signed = await vault.sign(tx);
        await this.outbox.post({
          ...signed,
          address,
          sequence: sequence.value,
          firstLedger,
          lastLedger,
        });
        this.signed.set(reviewed, signed.hash);
        return accept({ sent: signed.hash });
      } catch {
        return refuse({ kind: "not-saved" });
      }
    });
  }

  private async check(address: string, plan: Plan): Promise<Checked<Prepared>> {
    const { ledger } = this;
    const [status, open, account] = await Promise.all([
      ledger.status(),
      ledger.openLedger(),
      ledger.account(address),
    ]);
    if (!status.ok) return status;
    const { validatedIndex } = status.value;
    // A far-off deadline would leave the payment open, and the wallet waiting, for as long.
    if (Math.abs(open.index - validatedIndex) > LEDGERS_TO_LIVE)
      return refuse({ kind: "node-out-of-sync" });
    if (!account) return refuse({ kind: "not-activated" });
    if (account.masterKeyDisabled) return refuse({ kind: "key-disabled" });
    if (open.fee > FEE_LIMIT) return refuse({ kind: "fee-too-high", drops: open.fee });
    if (open.fee > account.balance) return refuse({ kind: "fee-unaffordable" });

    const funds = fundsOf(account, status.value, open.fee);
    const draft = await plan({ ledger, address, account, funds });
    if (!draft.ok) return draft;
    const { tx, warnings } = draft.value;
    return accept({
      ...draft.value,
      tx: { ...tx, Account: address, Fee: String(open.fee) },
      warnings:
        open.fee > USUAL_FEE_LIMIT
          ? [{ kind: "high-fee", drops: open.fee }, ...warnings]
          : warnings,
      plan,
      funds,
      validatedIndex,
      openIndex: open.index,
    });
  }

  /** A lagging node may not know of our own last payment. */
  private async nextSequence(address: string): Promise<number> {
    const account = await this.ledger.account(address, "current");
    const used = this.outbox.of(address).find(({ effect }) => effect)?.sequence ?? 0;
    return Math.max(account?.sequence ?? 0, used + 1);
  }
}
