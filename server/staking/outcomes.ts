import { LRUCache } from "lru-cache";
import type { BridgePayment } from "@shared/staking/payments";
import { isOvertaken, type Outcome } from "@shared/staking/readings";
import { fromSeconds } from "@shared/time";
import type { AccountView } from "./account";
import { vaultOutcome } from "./events";
import { findByShares } from "./receipts";

const NOT_DELAYED = 0;

/** What Flare did with each of a wallet's payments. Settled facts are read only once. */
export class Outcomes {
  private readonly ran = new LRUCache<string, true>({ max: 50_000 });
  private readonly traced = new LRUCache<string, Outcome>({ max: 20_000 });

  async read(
    view: AccountView,
    payments: readonly BridgePayment[],
    nonce: bigint,
  ): Promise<Map<string, Outcome>> {
    const paid = payments.filter(({ succeeded }) => succeeded);
    await Promise.all(paid.map(({ hash }) => this.check(view, hash)));
    const outcomes = paid.map(async (payment, index) => {
      const outcome = this.ran.has(payment.hash)
        ? await this.trace(view, payment, paid.slice(index + 1), nonce)
        : await this.waiting(view, payment.hash);
      return [payment.hash, outcome] as const;
    });
    return new Map(await Promise.all(outcomes));
  }

  private async check({ flare, head }: AccountView, hash: string): Promise<void> {
    if (this.ran.get(hash)) return;
    if (await flare.controller.isTransactionIdUsed([`0x${hash}`], head.at))
      this.ran.set(hash, true);
  }

  private async waiting({ flare, head }: AccountView, hash: string): Promise<Outcome> {
    const [state, until] = await flare.assetManager.directMintingDelayState([`0x${hash}`], head.at);
    return {
      kind: "waiting",
      delayedUntil: state === NOT_DELAYED ? undefined : fromSeconds(until),
    };
  }

  private async trace(
    view: AccountView,
    payment: BridgePayment,
    later: readonly BridgePayment[],
    nonce: bigint,
  ): Promise<Outcome> {
    const { instruction, hash } = payment;
    if (instruction.step !== "deposit" && instruction.step !== "request") return { kind: "ran" };
    const known = this.traced.get(hash);
    if (known) return known;

    const ranLater = later.filter((one) => this.ran.has(one.hash)).map((one) => one.instruction);
    const released = ranLater.some((one) => one.step === "recover" && one.depositHash === hash);
    // A rescue leaves the nonce for the next step to use.
    const nonceUnused =
      !isOvertaken(payment, nonce) ||
      ranLater.some(
        (one) => "nonce" in one && one.nonce === instruction.nonce && one.step !== "deposit",
      );
    if (released && nonceUnused) return { kind: "rescued" };

    const execution = await findByShares(view, payment, later);
    const outcome = execution && vaultOutcome(execution, view.account, view.flare.pins);
    if (outcome) this.traced.set(hash, outcome);
    return outcome ?? { kind: released ? "rescued" : "ran" };
  }
}
