import { LRUCache } from "lru-cache";
import type { Withdrawal } from "@shared/staking/readings";
import { periodEnd } from "@shared/staking/vault";
import type { AccountView } from "./account";
import { together } from "./flare";

interface Known {
  /** Periods up to this one take no more requests, so an empty one stays empty. */
  closedThrough: bigint;
  withdrawals: Withdrawal[];
}

const MAX_PERIODS = 1_000n;

/** Finds an account's withdrawals, including those that another app asked for. */
export class Withdrawals {
  private readonly known = new LRUCache<string, Known>({ max: 10_000 });

  async read(view: AccountView, current: bigint, deployed: boolean): Promise<Withdrawal[]> {
    const firstLook = deployed ? current - MAX_PERIODS : current - 2n;
    const known = this.known.get(view.account) ?? { closedThrough: firstLook, withdrawals: [] };

    const periods = new Set(known.withdrawals.map(({ period }) => period));
    for (let period = current + 1n; period > known.closedThrough && period >= 0n; period--) {
      periods.add(period);
    }
    const found = await Promise.all(
      [...periods].map((period) => {
        const before = known.withdrawals.find((one) => one.period === period);
        return before?.claimed ? before : this.readPeriod(view, period, before !== undefined);
      }),
    );
    const withdrawals = found.filter((one) => one !== undefined);
    this.known.set(view.account, { closedThrough: current, withdrawals });
    return withdrawals;
  }

  private async readPeriod(
    { flare: { vault }, head: { at }, account }: AccountView,
    period: bigint,
    expected: boolean,
  ): Promise<Withdrawal | undefined> {
    const amount = vault.withdrawalsOf([period, account], at);
    if (!expected && (await amount) === 0n) return undefined;
    const { schedule, ...state } = await together({
      amount,
      claimed: vault.isWithdrawClaimed([period, account], at),
      schedule: vault.periodConfigurationAtNumber([period], at),
    });
    return { ...state, period, availableAt: periodEnd(period, schedule) };
  }
}
