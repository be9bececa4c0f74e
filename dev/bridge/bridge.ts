import { SUCCESS } from "@shared/ledger/transactions";
import { encodePayoutMemo } from "@shared/staking/memo";
import { PROOF_WINDOW } from "@shared/staking/readings";
import { DAY, fromSeconds, HOUR, SECOND, toSeconds } from "@shared/time";
import type { Faults } from "../faults";
import { GENESIS, type StandInLedger } from "../ledger/ledger";
import { Chain, CORE_VAULT, RequestStatus, type RedemptionRequest } from "./chain";
import { AGENT_DEADLINE_SECONDS, execute, type VaultPayment } from "./execute";

const RELAY_TIME = 2 * SECOND;
const RATE_LIMIT_DELAY = 2 * HOUR;

/** Rewards come in uneven lumps: days since the last one, and parts per million of the vault. */
const REWARDS = [
  [3, 260n],
  [6, 710n],
  [2, 90n],
  [5, 620n],
  [8, 640n],
  [4, 470n],
] as const;

/** Flare's side of staking: the executors, the vault's rewards and the agents who pay out. */
export class StandInBridge {
  readonly chain: Chain;
  /** Payments to the Core Vault that have not run. */
  waiting: (VaultPayment & { time: number; proven?: boolean; delayedUntil?: number })[] = [];
  private watchedThrough: number;
  private rewards = { count: 0, seconds: 0 };

  constructor(
    private readonly ledger: StandInLedger,
    readonly faults: Faults,
  ) {
    this.chain = new Chain(ledger.now);
    this.rewards.seconds = this.chain.genesisSeconds;
    ledger.arrange({
      TransactionType: "Payment",
      Account: GENESIS,
      Destination: CORE_VAULT,
      Amount: "1000000000",
    });
    this.watchedThrough = ledger.validatedIndex;
  }

  /** Does all that is due by now. */
  tick(): void {
    this.payRewards();
    this.watchLedger();
    if (!this.faults.executorsIdle) this.waiting = this.waiting.filter((one) => !this.relay(one));
    for (const request of this.chain.pending.requests.values()) this.serve(request);
  }

  /** A cover claim, which also reaches withdrawals that are still in their waiting period. */
  lose(percent: bigint): void {
    this.chain.transact((state, seconds) => {
      state.vault.assets -= (state.vault.assets * percent) / 100n;
      for (const holder of state.holders.values()) {
        for (const [period, withdrawal] of holder.withdrawals) {
          if (period < this.chain.periodAt(seconds)) continue;
          withdrawal.amount -= (withdrawal.amount * percent) / 100n;
        }
      }
      return [];
    });
  }

  private payRewards(): void {
    for (;;) {
      const [days, ppm] = REWARDS[this.rewards.count % REWARDS.length] ?? REWARDS[0];
      const seconds = this.rewards.seconds + toSeconds(days * DAY);
      if (fromSeconds(seconds) > this.ledger.now()) return;
      this.rewards = { count: this.rewards.count + 1, seconds };
      this.chain.transact(({ vault }) => {
        vault.assets += (vault.assets * ppm) / 1_000_000n;
        return [];
      }, this.chain.blockAt(seconds));
    }
  }

  private watchLedger(): void {
    while (this.watchedThrough < this.ledger.validatedIndex) {
      for (const { hash, tx, meta, time } of this.ledger.closed.get(++this.watchedThrough)
        ?.transactions ?? []) {
        const drops = meta.delivered_amount;
        if (
          tx.Destination !== CORE_VAULT ||
          tx.DestinationTag !== undefined ||
          typeof drops !== "string"
        )
          continue;
        const memo = tx.Memos?.[0]?.Memo.MemoData ?? "";
        this.waiting.push({ hash, sender: tx.Account, drops: BigInt(drops), memo, time });
      }
    }
  }

  private relay(payment: StandInBridge["waiting"][number]): boolean {
    const now = this.ledger.now();
    if (this.faults.rateLimited) payment.delayedUntil ??= now + RATE_LIMIT_DELAY;
    if (now < (payment.delayedUntil ?? payment.time + RELAY_TIME)) return false;
    if (payment.proven ? this.faults.noRetries : now > payment.time + PROOF_WINDOW) return false;
    payment.proven = true;
    return this.chain.transact((state, seconds) =>
      execute(
        { state, seconds, period: this.chain.periodAt(seconds), faults: this.faults },
        payment,
      ),
    );
  }

  private serve(request: RedemptionRequest): void {
    const waited = toSeconds(this.ledger.now()) - request.seconds;
    const due = request.doomed ? AGENT_DEADLINE_SECONDS : toSeconds(RELAY_TIME);
    if (request.status !== RequestStatus.Active || waited < due || this.faults.agentsLate) return;
    const status = request.doomed ? RequestStatus.Defaulted : this.pay(request);
    this.chain.transact(({ requests }) => {
      requests.set(request.id, { ...request, status });
      return [];
    });
  }

  private pay({ id, paymentAddress, value, fee }: RedemptionRequest): RequestStatus {
    const code = this.ledger.impersonate({
      TransactionType: "Payment",
      Account: GENESIS,
      Destination: paymentAddress,
      Amount: String(value - fee),
      Memos: [{ Memo: { MemoData: encodePayoutMemo(id) } }],
    });
    return code === SUCCESS ? RequestStatus.Paid : RequestStatus.Blocked;
  }
}
